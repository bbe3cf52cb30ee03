import { breakingUp } from '../text/signs.ts';
import type { Syntax } from '../text/syntax.ts';
import { between, commonMarkWith } from './common-mark.ts';

const entity = (sign: string) => `&#${sign.charCodeAt(0)};`;
const commonMark = commonMarkWith(entity);

export const feishuText: Syntax = { defuse: breakingUp(/<(?=\s*(?:at|person)\b)/gi) };

/** Markdown in a card. An image by address, or too many tables, gets the whole card refused. */
export const feishu: Syntax = {
  ...commonMark,
  ...feishuText,
  escape: (text, place) => commonMark.escape(text, place).replace(/</g, entity),
  lineBreak: '<br>',
  strike: between('~~'),
  image: undefined,
  tables: 3,
};
