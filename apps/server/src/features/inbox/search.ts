import { sql, type RawBuilder } from 'kysely';

/** The name by which a query knows a row of `messages`. */
export type MessageRow = 'messages' | 'later';

const CASED_BEYOND_ASCII = /(?!\p{ASCII})\p{Cased}/u;

export const containing = (text: string) => `%${text.replace(/[\\%_]/g, '\\$&')}%`;

/** Spelled out, since the database's own idea of case depends on its locale. */
const inAnyCase = (word: string) =>
  word.replace(/[!-/:-@[-`{-~]/g, '\\$&').replace(/\p{Cased}/gu, (letter) => {
    const forms = [letter, letter.toLowerCase(), letter.toUpperCase()];
    return `[${forms.filter((form) => form.length === letter.length).join('')}]`;
  });

/** Folds only as much as the words need, and skips ahead with `strpos`: `ilike` takes several times as long. */
function has(quantity: 'all' | 'any', words: string[], text: RawBuilder<unknown>) {
  if (CASED_BEYOND_ASCII.test(words.join(''))) return sql`${text} ~ ${sql.raw(quantity)} (${words.map(inAnyCase)})`;
  const folded = /[a-z]/i.test(words.join('')) ? sql`lower(${text} collate "C")` : text;
  const tests = words.map((word) => sql`strpos(folded, ${word.toLowerCase()}) > 0`);
  // The offset has it folded once for all the words.
  return sql`(select ${sql.join(tests, quantity === 'all' ? sql` and ` : sql` or `)}
    from (select ${folded} as folded offset 0) as once)`;
}

const fileNames = (row: MessageRow) => String.raw`case when ${row}.file_count > 0 then (
  select string_agg(name, E'\n') from files where message_id = ${row}.id) end`;

const heading = (row: MessageRow) => `${row}.title, array_to_string(${row}.tags, ' ')`;

/** Quick to make, with its JSON and HTML left as they are stored. */
const storedText = (row: MessageRow) =>
  sql.raw(`(concat_ws(' ', ${heading(row)}, ${row}.params, ${fileNames(row)}, '') || ${row}.content)`);

/** What JSON or HTML may have stored another way. */
const ESCAPED = /["\\&<>']/;
const ENTITIES = { nbsp: ' ', lt: '<', gt: '>', quot: '"', '#39': "''", amp: '&' };

const textOfHtml = (html: string) =>
  Object.entries(ENTITIES).reduce(
    (text, [name, character]) => `replace(${text}, '&${name};', '${character}')`,
    String.raw`regexp_replace(
      regexp_replace(${html}, '<(style|script)\M[^<]*|</?(p|br|div|li|t[dh]|h\d)\M[^<>]*>', E'\n', 'gi'),
      '<[!/a-z][^<>]*>', '', 'gi')`,
  );

/** What a reader sees below the title. */
const shownText = (row: MessageRow) => String.raw`concat_ws(E'\n',
  case when ${row}.content_type = 'html' then ${textOfHtml(`${row}.content`)} else ${row}.content end,
  (select string_agg(key || ': ' || value, E'\n') from json_each_text(${row}.params)),
  ${fileNames(row)})`;

/** Parts that a matching text has as it is stored. Most of a word such as Störung can be sought the quick way. */
function piecesOf(words: string[]) {
  const pieces = words.flatMap((word) => word.split(ESCAPED));
  const plain = pieces.flatMap((piece) => piece.split(CASED_BEYOND_ASCII));
  return plain.some(({ length }) => length >= 3) ? plain.sort((a, b) => b.length - a.length) : pieces;
}

/** Whether a message has all these words. Only one whose stored text has them is read closely. */
export function mentions(row: MessageRow, words: string[]) {
  const whole = sql.raw(`concat_ws(' ', ${heading(row)}, ${shownText(row)})`);
  return sql<boolean>`case when ${has('all', piecesOf(words), storedText(row))} then ${has('all', words, whole)} end`;
}

/** The first line with all the words, or else with the longest, or else with any. */
export function matchingLine(words: string[]) {
  const line = sql.ref('line');
  return sql<string | null>`(
    select line from string_to_table(${sql.raw(shownText('messages'))}, chr(10)) with ordinality as lines (line, number)
    where ${has('any', words, line)}
    order by ${has('all', words, line)} desc, ${has('all', words.slice(0, 1), line)} desc, number limit 1)`;
}

export const hasTag = (row: MessageRow, tag: string) =>
  sql<boolean>`array_to_string(${sql.ref(`${row}.tags`)}, chr(10)) ~ ${`(?n)^${inAnyCase(tag)}$`}`;
