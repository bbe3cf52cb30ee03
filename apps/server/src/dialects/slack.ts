import { SlackMessage, slackRoutes, type SlackAttachment, type SlackElement } from '@multipush/contract/dialects/slack';
import type { Dialect } from './shared/dialect.ts';
import { loadEmoji } from './shared/emoji.ts';
import { asLines, bold, inRow, link, plain } from './shared/html.ts';
import { readObject } from './shared/read.ts';
import { mrkdwnToHtml, unescapeSlack } from './slack-markup.ts';

const WORDS: Partial<Record<string, string>> = { invalid_json: 'invalid_payload', empty_message: 'no_text' };

/** The first branch passes over code and links, where a colon is only a colon. */
const EMOJI_NAME = /<(a|code|pre)\b[^<]*<\/\1>|(?<!\w):([\w+-]{1,40}):/g;

const wordsOf = (text: SlackElement['text']): string =>
  typeof text === 'object' ? wordsOf(text.text) : unescapeSlack(text ?? '');

function writeElement(element: SlackElement | undefined): string {
  if (!element) return '';
  const { type = '', text, url, image_url: image, alt_text: alt, accessory, fields = [], elements = [] } = element;
  if (image) return link(alt ?? 'Image', image);
  if (url) return link(wordsOf(text) || url, url) || plain(wordsOf(text));
  if (typeof text === 'string')
    return type === 'mrkdwn' || type === 'markdown' ? mrkdwnToHtml(text) : plain(wordsOf(text));

  if (element.rows?.length) return asLines(element.rows.map((cells = []) => inRow(cells.map(writeElement))));

  const inner = elements.map(writeElement);
  if (type === 'actions' || type === 'context') return inRow(inner);
  if (/^rich_text_(?!list)/.test(type)) return inner.join('');
  return asLines([writeElement(text), ...fields.map(writeElement), ...inner, writeElement(accessory)]);
}

function writeAttachment(attachment: SlackAttachment, heading: object | undefined) {
  const { title = '', fallback, fields = [], blocks = [], actions = [] } = attachment;
  const told = [
    mrkdwnToHtml(attachment.text),
    asLines(
      fields.map((field) => [bold(plain(wordsOf(field.title))), mrkdwnToHtml(field.value)].filter(Boolean).join(': ')),
    ),
    ...blocks.filter((block) => block !== heading).map(writeElement),
  ];
  const ownTitle = attachment === heading ? '' : wordsOf(title);
  return [
    asLines([
      mrkdwnToHtml(attachment.pretext),
      plain(wordsOf(attachment.author_name)),
      ownTitle && bold(link(ownTitle, attachment.title_link) || plain(ownTitle)),
    ]),
    ...(told.some(Boolean) || fallback === title ? told : [mrkdwnToHtml(fallback)]),
    inRow([link('Image', attachment.image_url), ...actions.map(writeElement), mrkdwnToHtml(attachment.footer)]),
  ];
}

export const slack = (): Dialect => ({
  routes: slackRoutes,
  keepsRequest: true,

  async answer(request, send) {
    const { text, mrkdwn, blocks = [], attachments = [] } = SlackMessage.parse(await readObject(request));

    const everyBlock = [blocks, ...attachments.map((attachment) => attachment.blocks ?? [])].flat();
    const header = everyBlock.find(({ type }) => type === 'header');
    // Without a header, the first line of the text makes a better title than that of an attachment below it.
    const titled = header || text ? undefined : attachments.find(({ title }) => title);
    const button = everyBlock
      .flatMap(({ elements = [] }) => elements)
      .find(({ type, url }) => type === 'button' && url);
    const sections = [
      mrkdwn === 'false' ? plain(wordsOf(text)) : mrkdwnToHtml(text),
      ...blocks.filter((block) => block !== header).map(writeElement),
      ...attachments.flatMap((attachment) => writeAttachment(attachment, header ?? titled)),
    ];
    // Where there are blocks, the text often repeats one of them.
    const [lead = '', ...rest] = sections;
    const content = (rest.includes(lead) ? rest : sections).filter(Boolean).join('<br><br>');

    const emojiFor = await loadEmoji();
    const withEmoji = (html: string) =>
      html.replace(EMOJI_NAME, (written, _tag, name = '') => emojiFor(name) ?? written);
    await send({
      title: withEmoji(wordsOf(header?.text ?? titled?.title).replace(/^#{2,6} +/, '')),
      content: withEmoji(content),
      contentType: 'html',
      url: attachments.find(({ title_link }) => title_link)?.title_link ?? button?.url,
    });
    return 'ok';
  },

  refusal: ({ code, status }) => ({ status: code === 'invalid_token' ? 403 : status, body: WORDS[code] ?? code }),
});
