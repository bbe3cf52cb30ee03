import { FeishuMessage, feishuRoutes, type FeishuElement } from '@multipush/contract/dialects/feishu';
import { literalMarkdown } from '@multipush/render';
import { listFields } from './hooks/json.ts';
import type { Dialect } from './shared/dialect.ts';
import type { Incoming } from './shared/fit.ts';
import { asLines, linkOrText } from './shared/html.ts';
import { jsonOrText, readObject } from './shared/read.ts';
import { chooseType, paragraphs, robotCodeOf } from './shared/robot.ts';

const CODES = { wrongToken: 19001, tooFast: 11232, invalid: 9499 };

const inFirstLanguage = <Part>(versions: Record<string, Part> = {}) => Object.values(versions).find(Boolean);

const withNames = (text = '') => text.replace(/<at [^<>]*>([^<>]*)<\/at>/g, (_, name: string) => name && `@${name}`);

const writeRun = ({ text, user_name: name, href }: FeishuElement) =>
  linkOrText(typeof text === 'string' ? text : name && `@${name}`, href);

/** As Markdown. */
function writeElement(element: FeishuElement = {}): string {
  const { tag, content = '', text, extra, fields = [], elements = [], columns = [], actions = [] } = element;
  const label = typeof text === 'string' ? { content: text } : text;
  const url = element.url ?? element.multi_url?.url ?? element.behaviors?.[0]?.default_url;
  if (url) return linkOrText(label?.content, url);
  if (element.rows) return listFields(element.rows);
  const inner = [label, ...fields, ...elements, ...columns, ...actions, extra].filter(Boolean).map(writeElement);
  return paragraphs(tag === 'plain_text' ? literalMarkdown(content) : withNames(content), ...inner);
}

function typesOf({ content, card = {} }: FeishuMessage): Record<string, Incoming> {
  const post = inFirstLanguage(content?.post);
  const [title, subtitle = ''] = [card.header?.title, card.header?.subtitle].map(
    (heading) => heading?.content ?? inFirstLanguage(heading?.i18n),
  );
  const body = card.body ?? { elements: card.elements ?? inFirstLanguage(card.i18n_elements) };
  return {
    text: { content: withNames(content?.text), contentType: 'text' },
    post: {
      title: post?.title,
      content: asLines(post?.content?.map((runs = []) => runs.map(writeRun).join('')) ?? []),
      contentType: 'html',
    },
    interactive: {
      title,
      content: paragraphs(literalMarkdown(subtitle), writeElement(body)),
      contentType: 'markdown',
      url: card.card_link?.url,
    },
  };
}

/** Feishu's other APIs take these as JSON within a string, and its robots do too. */
const unquoted = (value: unknown) => (typeof value === 'string' ? jsonOrText(value) : value);

export const feishu = (): Dialect => ({
  routes: feishuRoutes,

  async answer(request, send) {
    const payload = await readObject(request);
    const message = FeishuMessage.parse({
      ...payload,
      content: unquoted(payload.content),
      card: unquoted(payload.card),
    });
    await send(chooseType(typesOf(message), message.msg_type, payload));
    return { code: 0, msg: 'success', data: {}, StatusCode: 0, StatusMessage: 'success' };
  },

  refusal: (error) => ({ body: { code: robotCodeOf(error, CODES), msg: error.message, data: {} } }),
});
