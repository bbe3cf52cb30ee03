import { ApiError } from './api-error.ts';

const MAX_DEPTH = 64;
/** What opens a string, opens or closes a list or an object, parts two values, or is a number. */
const MARK = /["[\]{},]|[-\d][-+.\deE]*/g;

/** Gives the position after a string's closing quote. */
function endOfString(text: string, start: number) {
  for (let quote = text.indexOf('"', start); quote >= 0; quote = text.indexOf('"', quote + 1)) {
    let backslashes = 0;
    while (text[quote - backslashes - 1] === '\\') backslashes++;
    if (backslashes % 2 === 0) return quote + 1;
  }
  return text.length;
}

/**
 * Refuses JSON that is too deep or too wide before any of it is built, which is what takes the time.
 * Gives the places of the numbers that JavaScript would write differently. Syntax is left to the parser.
 */
export function scanJson(text: string, maxValues: number) {
  const inexact: { start: number; end: number }[] = [];
  let depth = 0;
  let values = 1;
  let marks = 0;
  MARK.lastIndex = 0;
  for (let found; (found = MARK.exec(text));) {
    const mark = found[0];
    if (mark === '"') MARK.lastIndex = endOfString(text, MARK.lastIndex);
    else if (mark === ',') values++;
    else if (mark === ']' || mark === '}') depth--;
    else if (mark === '[' || mark === '{') {
      depth++;
      values++;
    } else if (String(Number(mark)) !== mark) inexact.push({ start: found.index, end: MARK.lastIndex });

    if (depth > MAX_DEPTH) {
      throw new ApiError('invalid_json', { message: `JSON may be nested at most ${MAX_DEPTH} levels deep` });
    }
    if (values > maxValues) {
      throw new ApiError('request_too_large', { message: `JSON may have at most ${maxValues} values` });
    }
    // No value has more marks than this, so the parser will stop before here.
    if (++marks > 4 * values) break;
  }
  return inexact;
}
