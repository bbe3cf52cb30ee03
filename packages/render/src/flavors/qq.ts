import { breakingUp } from '../text/signs.ts';
import type { Syntax } from '../text/syntax.ts';
import { between, unescapable } from './common-mark.ts';

export const qqText: Syntax = { defuse: breakingUp(/<(?=@|qqbot-)|@(?=everyone)/gi) };

/** QQ lists no code or tables, and shows an image only when told its size. */
export const qq: Syntax = {
  ...unescapable,
  ...qqText,
  strike: between('~~'),
  image: undefined,
  code: undefined,
  codeBlock: undefined,
  headings: 2,
  rule: '***',
};
