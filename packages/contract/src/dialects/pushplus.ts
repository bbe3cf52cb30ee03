import { z } from 'zod';
import { Numeric, Text } from './lenient.ts';
import { dialectRoutes, FORMS } from './routes.ts';

export const PushPlusMessage = z
  .object({
    token: Text,
    title: Text,
    content: Text,
    template: Text.describe('`html` unless it is `txt`, `markdown` or `json`.'),
    channel: Text.describe("PushPlus's name for a channel, or ours. Absent means the token's default channels."),
    option: Text.describe('The instance code.'),
    webhook: Text.describe('The older name of `option`.'),
    timestamp: Numeric.describe('In Unix milliseconds. A request that arrives later is refused.'),
    topic: Text.describe('Not applied.'),
    to: Text.describe('Not applied.'),
    callbackUrl: Text.describe('Not applied.'),
  })
  .meta({ example: { title: 'Backup failed', content: 'No space left on device', channel: 'app' } });
export type PushPlusMessage = z.infer<typeof PushPlusMessage>;

const replyWith = (data: z.ZodType) =>
  z.object({
    code: z.int().describe('200 is accepted. Refusals come under HTTP 200 too: 903 token, 900 rate, 999 input.'),
    msg: z.string(),
    data: data.nullable(),
  });

const shared = {
  body: PushPlusMessage,
  alsoTakes: FORMS,
  refusal: { description: 'A fault of the server', schema: replyWith(z.string()) },
};

const ChannelResult = z.object({ shortCode: z.string(), channel: z.string(), code: z.int(), message: z.string() });

export const BATCH_PATH = '/pushplus/batchSend';

export const pushPlusRoutes = [
  ...dialectRoutes(['POST', 'GET', 'PUT', 'DELETE'], ['/pushplus/send', '/pushplus/send/:token'], {
    ...shared,
    summary: 'Send as to PushPlus',
    reply: replyWith(z.string()),
  }),
  ...dialectRoutes(['POST', 'GET'], [BATCH_PATH], {
    ...shared,
    summary: 'Send as to PushPlus, on several channels',
    description: '`channel` and `option` are lists with commas, matched by position.',
    reply: replyWith(z.array(ChannelResult)),
  }),
];
