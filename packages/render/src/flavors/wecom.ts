import { breakingUp } from '../text/signs.ts';
import type { Syntax } from '../text/syntax.ts';
import { unescapable } from './common-mark.ts';

export const wecomText: Syntax = { defuse: breakingUp(/<(?=@)/g) };

/** The `markdown_v2` message type. */
export const wecom: Syntax = { ...unescapable, ...wecomText, tables: Infinity };

const { escape, bold, link, code, headings } = unescapable;

/** The older `markdown` message type. */
export const wecomLegacy: Syntax = { ...wecomText, escape, bold, link, code, headings };
