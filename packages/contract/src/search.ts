// What a search means, for the server and for a client that searches its offline copy.
import type { ContentType } from './message.ts';
import { singleLine } from './text.ts';

/** A message matches if it has all of these, in any case and order. The longest, and so likely the rarest, is first. */
export const searchWords = (search = '') =>
  [...new Set(singleLine(search).split(' '))].filter(Boolean).sort((a, b) => b.length - a.length);

export const anyOfWords = (words: string[]) =>
  new RegExp(`(${words.map((word) => word.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&')).join('|')})`, 'iu');

const withoutMarkdown = (line: string) =>
  line
    .replace(/^(?:#{1,6}|[-+*>|]) |\*\*|`|\|$|<\/?[a-z][^<>]*>/gi, '')
    .replace(/!?\[([^[\]]*)\]\([^()]*\)/g, '$1')
    .replaceAll(' | ', ' · ')
    .trim();

/** Little enough that the word is still in sight in a narrow row of Chinese. */
const CHARACTERS_BEFORE = 16;
const CHARACTERS_FROM = 120;

/** The part of a matching line around its first match, for an inbox row. */
export function excerptOfMatch(line: string, words: string[], contentType: ContentType) {
  const sought = anyOfWords(words);
  const written = singleLine(line);
  const plain = contentType === 'markdown' ? withoutMarkdown(written) : written;
  const text = sought.test(plain) ? plain : written;
  const at = Math.max(0, text.search(sought));

  const before = Array.from(text.slice(Math.max(0, at - 2 * CHARACTERS_BEFORE), at))
    .slice(-CHARACTERS_BEFORE)
    .join('');
  const from = Array.from(text.slice(at, at + 2 * CHARACTERS_FROM))
    .slice(0, CHARACTERS_FROM)
    .join('');
  const start = before.length < at ? `…${before.replace(/^\w* /, '')}` : before;
  return start + from + (at + from.length < text.length ? '…' : '');
}
