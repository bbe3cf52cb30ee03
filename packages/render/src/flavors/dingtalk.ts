import type { Syntax } from '../text/syntax.ts';
import { unescapable } from './common-mark.ts';

/** Code and single newlines render differently on desktop and phone. Text alone mentions nobody. */
export const dingtalk: Syntax = { ...unescapable, lineBreak: '\n\n', code: undefined, codeBlock: undefined };
