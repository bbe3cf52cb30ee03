import type { Syntax } from '../text/syntax.ts';
import { backslashed, between, fixedFence, markdown } from './common-mark.ts';
import { EMOJI_IN_WORD } from './slack.ts';

/** Text in an embed mentions nobody, so nothing needs to be defused. */
export const discord: Syntax = {
  ...markdown,
  escape: (text, place) =>
    markdown
      .escape(text, place)
      // Text between two pairs of bars would be hidden as a spoiler, and two underscores underline even inside a word.
      .replace(/(?<!\\)([|_])\1/g, '\\$1\\$1')
      // An id would be shown as a name.
      .replace(/<(?=[@#])/g, backslashed)
      .replace(EMOJI_IN_WORD, backslashed),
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
