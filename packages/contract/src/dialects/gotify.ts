import { z } from 'zod';
import { Timestamp } from '../text.ts';
import { maybe, Numeric, Text } from './lenient.ts';
import { dialectRoutes, FORMS } from './routes.ts';

const Extras = z.object({
  'client::display': maybe(z.object({ contentType: Text })),
  'client::notification': maybe(z.object({ click: maybe(z.object({ url: Text })), bigImageUrl: Text })),
});

export const GotifyMessage = z
  .object({
    token: Text.describe('Or in the query, or as `X-Gotify-Key`.'),
    title: Text,
    message: Text,
    priority: Numeric.describe("Below 0 is low, 0 the token's default, 1 to 7 normal, 8 and 9 high, 10 urgent."),
    extras: maybe(Extras),
  })
  .meta({ example: { title: 'Backup failed', message: 'No space left on device', priority: 8 } });

const GotifyReply = z.object({
  id: z.int(),
  appid: z.int(),
  title: z.string(),
  message: z.string(),
  priority: z.int(),
  date: Timestamp,
});

const GotifyRefusal = z.object({ error: z.string(), errorCode: z.int(), errorDescription: z.string() });

export const gotifyRoutes = dialectRoutes(['POST'], ['/gotify/message'], {
  summary: 'Send as to Gotify',
  body: GotifyMessage,
  alsoTakes: FORMS,
  reply: GotifyReply,
  refusal: { description: "In Gotify's words", schema: GotifyRefusal },
});
