import { escapeAngles } from '../escape-html.ts';
import { breakingUp } from '../text/signs.ts';
import type { Syntax, Wrap } from '../text/syntax.ts';

const tag =
  (name: string): Wrap =>
  (inner) =>
    `<${name}>${inner}</${name}>`;

/** Rewrites each `@name`, except inside a web or mail address. */
const replaceMentions = (text: string, replace: Wrap) =>
  text.replace(/\bhttps?:\/\/[\w-]+\.[\w./@-]+|(?<!\w)(?:@\w*)+/g, (match) =>
    match.startsWith('@') ? replace(match) : match,
  );

export const telegramText: Syntax = {
  defuse: (text) => replaceMentions(text, breakingUp(/@(?=\w)/g)),
};

/** Telegram's HTML parse mode, in which a name inside `<code>` alerts nobody. */
export const telegram: Syntax = {
  escape: (text) => replaceMentions(escapeAngles(text), tag('code')),
  bold: tag('b'),
  italic: tag('i'),
  strike: tag('s'),
  quote: tag('blockquote'),
  link: (label, url) => `<a href="${escapeAngles(url)}">${label}</a>`,
  code: (code) => tag('code')(escapeAngles(code)),
  codeBlock: (code) => tag('pre')(escapeAngles(code)),
};
