import { z } from 'zod';
import { many, maybe, Text } from './lenient.ts';
import { dialectRoutes } from './routes.ts';

export const DingTalkMessage = z
  .object({
    msgtype: Text,
    text: maybe(z.object({ content: Text })),
    markdown: maybe(z.object({ title: Text, text: Text })),
    link: maybe(z.object({ title: Text, text: Text, messageUrl: Text, picUrl: Text })),
    actionCard: maybe(
      z.object({ title: Text, text: Text, singleURL: Text, btns: many(z.object({ title: Text, actionURL: Text })) }),
    ),
    feedCard: maybe(z.object({ links: many(z.object({ title: Text, messageURL: Text })) })),
  })
  .meta({ example: { msgtype: 'text', text: { content: 'Backup failed' } } });
export type DingTalkMessage = z.infer<typeof DingTalkMessage>;

/** WeCom's too. */
export const ErrcodeReply = z.object({ errcode: z.int(), errmsg: z.string() });

export const dingTalkRoutes = dialectRoutes(['POST'], ['/dingtalk/robot/send'], {
  summary: 'Send as to a DingTalk robot',
  query: z.object({ access_token: Text.describe('The send token.') }),
  body: DingTalkMessage,
  reply: ErrcodeReply,
  refusal: { description: "In DingTalk's words", schema: ErrcodeReply },
});
