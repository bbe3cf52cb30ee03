// What each provider shows of the text that it is given, as far as its documentation and its users tell.
import { Parser } from 'htmlparser2';
import MarkdownIt from 'markdown-it';
import { type Flavor, isFlagged } from '../src/index.ts';
import { write } from './support.ts';

export function textIn(html: string) {
  let text = '';
  new Parser({ ontext: (piece) => (text += piece) }).end(html);
  return text;
}

const commonMark = new MarkdownIt({ html: true });
commonMark.normalizeLinkText = (url) => url;
const withoutLists = new MarkdownIt({ html: true }).disable('list');

const asWritten = (written: string) => written;
const asMarkdown = (written: string) => textIn(commonMark.render(written));

const withEmoji = (written: string) =>
  written.replace(/(`+)[^]+?\1|\\.|:(ab|cd|100):/g, (match, _fence, name) => (name ? '🙂' : match));

const MRKDWN =
  /```([^]+?)```|`([^`\n]+)`|<(https:[^|>]*)(?:\|([^>]*))?>|(?<![a-z\d])([*_~])((?=\S)(?:`[^`\n]+`|[^`\n])+?)\5|^(?:&gt;|>)/gim;

const asMrkdwn = (written: string): string =>
  written.replace(MRKDWN, (_match, block, code, url, label, _marker, inner = label) =>
    inner ? asMrkdwn(` ${inner}`) : (block ?? code ?? url ?? ''),
  );

const readers: Record<Flavor, (written: string) => string> = {
  text: asWritten,
  markdown: asMarkdown,
  dingtalk: asMarkdown,
  feishu: asMarkdown,
  feishuText: asWritten,
  wecom: asMarkdown,
  wecomLegacy: (written) => textIn(withoutLists.render(written)),
  wecomText: asWritten,
  telegram: textIn,
  telegramText: asWritten,
  slack: (written) => textIn(asMrkdwn(withEmoji(written))),
  slackText: textIn,
  discord: (written) => asMarkdown(withEmoji(written)),
  teams: asMarkdown,
  teamsText: asWritten,
  googleChat: (written) => asMrkdwn(written.replace(/(```[^]+?```)|^[-*] /gm, '$1')),
  matrix: textIn,
  matrixText: asWritten,
  mattermost: (written) => asMarkdown(written.replace(/<([^\n<|>]+)\|([^|\n>]+)>/g, '[$2]($1)')),
  qq: asMarkdown,
  qqText: asWritten,
  clawbot: asMarkdown,
};

/** What these channels send in place of a text that is flagged. */
const plainFlavors = {
  dingtalk: 'text',
  wecom: 'wecomText',
  wecomLegacy: 'wecomText',
  slack: 'slackText',
  teams: 'teamsText',
  qq: 'qqText',
};

export function shownBy(flavor, body): string {
  const written = write(flavor, body);
  if (isFlagged(written) && flavor in plainFlavors) return shownBy(plainFlavors[flavor], body);
  return readers[flavor](written).replace(/[\u200b\u2060]/g, '');
}
