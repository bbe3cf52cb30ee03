import { z } from 'zod';
import { ErrcodeReply } from './dingtalk.ts';
import { many, maybe, Text } from './lenient.ts';
import { dialectRoutes } from './routes.ts';

const Content = maybe(z.object({ content: Text }));
const Heading = maybe(z.object({ title: Text, desc: Text }));

export const WeComMessage = z
  .object({
    msgtype: Text,
    text: Content,
    markdown: Content,
    markdown_v2: Content,
    image: maybe(z.object({ base64: Text })),
    news: maybe(z.object({ articles: many(z.object({ title: Text, description: Text, url: Text, picurl: Text })) })),
    template_card: maybe(
      z.object({
        main_title: Heading,
        emphasis_content: Heading,
        sub_title_text: Text,
        quote_area: maybe(z.object({ quote_text: Text })),
        vertical_content_list: many(z.object({ title: Text, desc: Text })),
        horizontal_content_list: many(z.object({ keyname: Text, value: Text })),
        jump_list: many(z.object({ title: Text, url: Text })),
        card_image: maybe(z.object({ url: Text })),
        card_action: maybe(z.object({ url: Text })),
      }),
    ),
  })
  .meta({ example: { msgtype: 'markdown', markdown: { content: 'Backup of **db-1** failed' } } });
export type WeComMessage = z.infer<typeof WeComMessage>;

export const weComRoutes = dialectRoutes(['POST'], ['/wecom/cgi-bin/webhook/send'], {
  summary: 'Send as to a WeCom robot',
  query: z.object({ key: Text.describe('The send token.') }),
  body: WeComMessage,
  reply: ErrcodeReply,
  refusal: { description: "In WeCom's words", schema: ErrcodeReply },
});
