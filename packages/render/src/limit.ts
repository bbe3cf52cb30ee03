import { graphemeSegments } from 'unicode-segmenter/grapheme';

/** Counted in code points, UTF-16 units, UTF-8 bytes, or UTF-8 bytes once escaped inside a JSON string. */
export type Limit = { max: number; unit: 'characters' | 'utf16' | 'bytes' | 'jsonBytes' };

export const ELLIPSIS = '…';

const utf8 = new TextEncoder();

export function measure(text: string, unit: Limit['unit']): number {
  switch (unit) {
    case 'utf16':
      return text.length;
    case 'characters':
      return text.replace(/[\ud800-\udbff][\udc00-\udfff]/g, '.').length;
    case 'bytes':
      return utf8.encode(text).length;
    case 'jsonBytes':
      return utf8.encode(JSON.stringify(text)).length - '""'.length;
  }
}

/** A UTF-16 unit is from half to six of any other, so a far shorter or longer text need not be measured. */
export const fits = (text: string, { max, unit }: Limit) =>
  6 * text.length <= max || (text.length <= 2 * max && measure(text, unit) <= max);

/** Nothing joins two ASCII or Chinese characters, so most cuts need no segmenting. */
const NEVER_JOINED = /^[ -~\u4e00-\u9fff]{2}$/;

/** The whole graphemes within the first `length` UTF-16 units. */
export function graphemePrefix(text: string, length: number): string {
  if (length >= text.length) return text;
  if (NEVER_JOINED.test(text.substring(length - 1, length + 1))) return text.slice(0, length);
  // Whether a place is a boundary depends on the one code point after it.
  for (const { index, segment } of graphemeSegments(text.slice(0, length + 2))) {
    if (index + segment.length > length) return text.slice(0, index);
  }
  return text;
}

/** Bisects for the largest accepted number up to `most`; 0 when none is. */
export function largest(most: number, accepts: (n: number) => boolean): number {
  let [low, high] = [0, most];
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (accepts(middle)) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** Cuts on a grapheme boundary, and ends with an ellipsis when it cuts. */
export function clip(text: string, limit: Limit): string {
  if (fits(text, limit)) return text;
  if (!fits(ELLIPSIS, limit)) return '';
  // Half a surrogate pair would measure more than the whole pair in JSON.
  const start = (length: number) => text.slice(0, length).replace(/[\ud800-\udbff]$/, '');
  const isOneUnitEach = limit.unit === 'characters' && !/[\ud800-\udbff]/.test(text.slice(0, limit.max));
  const length = isOneUnitEach
    ? limit.max - 1
    : largest(Math.min(text.length, 2 * limit.max), (n) => fits(start(n) + ELLIPSIS, limit));
  return graphemePrefix(text, length).trimEnd() + ELLIPSIS;
}
