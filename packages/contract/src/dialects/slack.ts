import { z } from 'zod';
import { many, maybe, rowsOf, Text } from './lenient.ts';
import { dialectRoutes } from './routes.ts';

/** A block, or anything inside one. We read them all alike, so that a kind we don't know still gives up its words. */
export interface SlackElement {
  type?: string;
  text?: string | SlackElement;
  url?: string;
  image_url?: string;
  alt_text?: string;
  accessory?: SlackElement;
  fields?: SlackElement[];
  elements?: SlackElement[];
  rows?: (SlackElement[] | undefined)[];
}

const SlackElement: z.ZodType<SlackElement> = z
  .lazy(() =>
    z.object({
      type: Text,
      text: z.union([z.string(), SlackElement, Text]).optional(),
      url: Text,
      image_url: Text,
      alt_text: Text,
      accessory: maybe(SlackElement),
      fields: many(SlackElement),
      elements: many(SlackElement),
      rows: rowsOf(SlackElement),
    }),
  )
  .meta({ id: 'SlackElement' });

const SlackAttachment = z.object({
  pretext: Text,
  author_name: Text,
  title: Text,
  title_link: Text,
  text: Text,
  fallback: Text,
  footer: Text,
  image_url: Text,
  fields: many(z.object({ title: Text, value: Text })),
  actions: many(SlackElement),
  blocks: many(SlackElement),
});
export type SlackAttachment = z.infer<typeof SlackAttachment>;

export const SlackMessage = z
  .object({ text: Text, mrkdwn: Text, blocks: many(SlackElement), attachments: many(SlackAttachment) })
  .meta({ example: { text: 'Backup of *db-1* failed' } });

export const slackRoutes = dialectRoutes(['POST'], ['/slack/:token', '/slack/hooks/:token'], {
  summary: 'Send as to a Slack or Mattermost incoming webhook',
  description: 'The JSON may also come in the form field `payload`.',
  body: SlackMessage,
  reply: z.literal('ok'),
  replyType: 'text/plain',
  refusal: { description: 'One word, such as `invalid_token`', schema: z.string(), type: 'text/plain' },
});
