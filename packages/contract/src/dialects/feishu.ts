import { z } from 'zod';
import { many, maybe, rowsOf, Text } from './lenient.ts';
import { dialectRoutes } from './routes.ts';

/** Anything in a card or a post. We read them all alike, so that a kind we don't know still gives up its words. */
export interface FeishuElement {
  tag?: string;
  content?: string;
  text?: string | FeishuElement;
  user_name?: string;
  href?: string;
  url?: string;
  multi_url?: { url?: string };
  behaviors?: { default_url?: string }[];
  extra?: FeishuElement;
  fields?: FeishuElement[];
  elements?: FeishuElement[];
  columns?: FeishuElement[];
  actions?: FeishuElement[];
  rows?: unknown;
}

const FeishuElement: z.ZodType<FeishuElement> = z
  .lazy(() =>
    z.object({
      tag: Text,
      content: Text,
      text: z.union([z.string(), FeishuElement, Text]).optional(),
      user_name: Text,
      href: Text,
      url: Text,
      multi_url: maybe(z.object({ url: Text })),
      behaviors: many(z.object({ default_url: Text })),
      extra: maybe(FeishuElement),
      fields: many(FeishuElement),
      elements: many(FeishuElement),
      columns: many(FeishuElement),
      actions: many(FeishuElement),
      rows: z.unknown().optional(),
    }),
  )
  .meta({ id: 'FeishuElement' });

const Elements = many(FeishuElement);
const Lines = rowsOf(FeishuElement);
const byLanguage = <Part extends z.ZodType>(part: Part) => maybe(z.record(z.string(), part));
const Heading = maybe(z.object({ content: Text, i18n: byLanguage(Text) }));

export const FeishuMessage = z
  .object({
    msg_type: Text,
    content: maybe(z.object({ text: Text, post: byLanguage(maybe(z.object({ title: Text, content: Lines }))) })),
    card: maybe(
      z.object({
        header: maybe(z.object({ title: Heading, subtitle: Heading })),
        card_link: maybe(z.object({ url: Text })),
        elements: Elements,
        i18n_elements: byLanguage(Elements),
        body: maybe(FeishuElement),
      }),
    ),
  })
  .meta({ example: { msg_type: 'text', content: { text: 'Backup failed' } } });
export type FeishuMessage = z.infer<typeof FeishuMessage>;

const FeishuReply = z.looseObject({ code: z.int(), msg: z.string() });

export const feishuRoutes = dialectRoutes(['POST'], ['/feishu/open-apis/bot/v2/hook/:token'], {
  summary: 'Send as to a Feishu or Lark robot',
  body: FeishuMessage,
  reply: FeishuReply,
  refusal: { description: "In Feishu's words", schema: FeishuReply },
});
