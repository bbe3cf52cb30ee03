import type { Syntax } from '../text/syntax.ts';
import { unescapable } from './common-mark.ts';

/** What Tencent's own client lets through to WeChat. Italic markers would show around Chinese text. */
export const clawbot: Syntax = { ...unescapable, italic: undefined, image: undefined, headings: 4, tables: Infinity };
