// The server's search, for what is on this device.
import type { InboxFilter, InboxItem, Message } from '@multipush/contract/inbox';
import { anyOfWords, excerptOfMatch, searchWords } from '@multipush/contract/search';
import type { InboxCache } from './cache.ts';
import { matching } from './filter.ts';

/** Each costs a read of the cache. */
const MOST_MATCHES = 200;

const hasAll = (words: string[]) => (text: string) => words.every((word) => anyOfWords([word]).test(text));

/** By what its row shows. */
export const rowMentions =
  (words: string[]) =>
  ({ title, tags, preview, match }: InboxItem) =>
    hasAll(words)([title, tags, preview, match].flat().join(' '));

const ENTITIES: Partial<Record<string, string>> = { nbsp: ' ', lt: '<', gt: '>', quot: '"', '#39': "'", amp: '&' };

const textOfHtml = (html: string) =>
  html
    .replace(/<(style|script)\b[^<]*|<\/?(p|br|div|li|t[dh]|h\d)\b[^<>]*>/gi, '\n')
    .replace(/<[!/a-z][^<>]*>/gi, '')
    .replace(/&(#39|[a-z]{2,4});/g, (entity, name: string) => ENTITIES[name] ?? entity);

/** A body that an earlier version stored has no tags or attachments. */
function matchIn({ title, tags, content, contentType, params, attachments }: Message, words: string[]) {
  const lines = [
    ...(contentType === 'html' ? textOfHtml(content) : content).split('\n'),
    ...Object.entries(params).map(([name, value]) => `${name}: ${value}`),
    ...(attachments ?? []).map(({ name }) => name),
  ];
  if (!hasAll(words)([title, tags, lines].flat().join(' '))) return undefined;
  const tests = [words, ...words.map((word) => [word])].map(hasAll);
  const line = tests.reduce<string | undefined>((found, test) => found ?? lines.find(test), undefined);
  return { match: line && excerptOfMatch(line, words, contentType) };
}

/** For each row whose body is cached, by its id, the latest of its kept occurrences to match. */
export async function searchBodies(cache: InboxCache, asked: InboxFilter, signal: AbortSignal) {
  const words = searchWords(asked.search);
  const isWanted = matching({ ...asked, filter: 'all' });
  // The cache holds JSON and HTML, and folds the case of ASCII alone.
  const [piece = ''] = searchWords(words.join(' ').replace(/["\\&<>']|[^ -~\u2e80-\u9fff]/g, ' '));
  const found = new Map<string, InboxItem>();

  for (const id of await cache.idsWithText(piece.toLowerCase())) {
    if (signal.aborted || found.size === MOST_MATCHES) break;
    const body = await cache.readBody(id);
    for (const message of body ? [body, ...(body.earlier ?? [])].filter(isWanted) : []) {
      const match = found.has(id) ? undefined : matchIn(message, words);
      if (match) found.set(id, { ...message, ...match });
    }
  }
  return found;
}

/** The text in parts, of which every second is one of the words. */
export const splitAtWords = (text: string, search = '') =>
  search.trim() ? text.split(anyOfWords(searchWords(search))) : [text];
