import { z } from 'zod';
import { many, maybe, Text } from './lenient.ts';
import { dialectRoutes, FORMS } from './routes.ts';

const DiscordEmbed = z.object({
  author: maybe(z.object({ name: Text })),
  title: Text,
  url: Text,
  description: Text,
  fields: many(z.object({ name: Text, value: Text })),
  image: maybe(z.object({ url: Text })),
  footer: maybe(z.object({ text: Text })),
});
export type DiscordEmbed = z.infer<typeof DiscordEmbed>;

export const DiscordMessage = z
  .object({ content: Text, embeds: many(DiscordEmbed) })
  .meta({ example: { content: 'Backup of **db-1** failed' } });

const paths = ['/discord/api/webhooks/:webhook/:token'];
const refusal = { description: "In Discord's words", schema: z.looseObject({ code: z.int(), message: z.string() }) };

export const discordRoutes = [
  ...dialectRoutes(['POST'], paths, {
    summary: 'Send as to a Discord webhook',
    description: '`webhook` may be any number. Without `wait` or a file, the reply is a 204.',
    query: z.object({ wait: Text }),
    body: DiscordMessage,
    alsoTakes: FORMS,
    reply: z.looseObject({ id: z.string(), content: z.string() }),
    refusal,
  }),
  ...dialectRoutes(['GET'], paths, {
    summary: 'Check a token as a Discord webhook',
    body: z.object({}),
    reply: z.looseObject({ id: z.string(), name: z.string() }),
    refusal,
  }),
];
