import { breakingUp } from '../text/signs.ts';
import type { Syntax } from '../text/syntax.ts';
import { unescapable } from './common-mark.ts';

const { escape, indent, bold, italic, needsSpace, link, bullet } = unescapable;

/** A TextRun, which still fills in dates. */
export const teamsText: Syntax = { defuse: breakingUp(/\{(?=\{(?:DATE|TIME)\()/g) };

/** The Markdown of an Adaptive Card's TextBlock. A mention takes an entity beside the text, so text alone makes none. */
export const teams: Syntax = {
  escape,
  indent,
  bold,
  italic,
  needsSpace,
  link,
  bullet,
  lineBreak: '\n\n',
  ...teamsText,
};
