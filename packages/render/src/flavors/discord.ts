import type { Syntax } from '../text/syntax.ts';
import { between, commonMark, fixedFence, markdown, widen } from './common-mark.ts';

export const discord: Syntax = {
  ...markdown,
  // Text between two pairs of bars would be hidden as a spoiler, and two underscores underline even inside a word.
  escape: (text, place) => commonMark.escape(text, place).replace(/(?<!\\)([|_])\1/g, '\\$1\\$1'),
  defuse: widen(/<(?=@)|@(?=everyone|here)/g),
  lineBreak: undefined,
  needsSpace: undefined,
  strike: between('~~'),
  // A bare `>` on an empty line would show as text.
  quote: (text) => text.replace(/^/gm, '> '),
  image: undefined,
  codeBlock: fixedFence,
  headings: 3,
  rule: undefined,
};
