import { sql, type Expression } from 'kysely';

/** The texts of a message that a search looks in, shortest first. */
const SEARCHED = [sql<string>`messages.title`];

const CASED_BEYOND_ASCII = /(?!\p{ASCII})\p{Cased}/u;

export const containing = (text: string) => `%${text.replace(/[\\%_]/g, '\\$&')}%`;

/** Folding only ASCII is three times as quick as `ilike`, and is enough for English and Chinese. */
const contains = (searched: Expression<string>, text: string) =>
  CASED_BEYOND_ASCII.test(text)
    ? sql`${searched} ilike ${containing(text)}`
    : sql`lower(${searched} collate "C") like ${containing(text.toLowerCase())}`;

/** Whether a message has this text, in any case. */
export function mentions(text: string) {
  const places = SEARCHED.map((searched) => contains(searched, text));
  return sql<boolean>`(${sql.join(places, sql` or `)})`;
}
