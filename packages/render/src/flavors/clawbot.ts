import { flag } from '../text/signs.ts';
import type { Place, Syntax } from '../text/syntax.ts';
import { unescapable } from './common-mark.ts';

/** WeChat takes any two underscores for italics, even inside a word. An address must keep its own. */
function escape(text: string, place: Place) {
  const escaped = unescapable.escape(text, place);
  if (place.isAlone && escaped.indexOf('_') === escaped.lastIndexOf('_')) return escaped;
  return escaped.replace(/https?:\/\/[!-~]+|_/g, (match) => (match === '_' ? flag(match) : match));
}

/** What Tencent's own client lets through to WeChat. Italic markers would show around Chinese text. */
export const clawbot: Syntax = {
  ...unescapable,
  escape,
  italic: undefined,
  image: undefined,
  headings: 4,
  tables: Infinity,
};
