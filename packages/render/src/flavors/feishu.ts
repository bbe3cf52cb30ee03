import type { Syntax } from '../text/syntax.ts';
import { between, commonMark, escapeWith, widen } from './common-mark.ts';

const entity = (sign: string) => `&#${sign.charCodeAt(0)};`;
const escapeMarkdown = escapeWith(entity);

export const feishuText: Syntax = { defuse: widen(/<(?=\s*(?:at|person)\b)/gi) };

/** Markdown in a card. An image by address, or too many tables, gets the whole card refused. */
export const feishu: Syntax = {
  ...commonMark,
  ...feishuText,
  escape: (text, place) => escapeMarkdown(text, place).replace(/</g, entity),
  lineBreak: '<br>',
  strike: between('~~'),
  image: undefined,
  tables: 3,
};
