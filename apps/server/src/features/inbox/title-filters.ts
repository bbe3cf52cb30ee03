import { statement, type Db } from '../../db/database.ts';

const BLOCK_LENGTH = 128;
/** Small enough for PostgreSQL to keep in the row. */
const FILTER_BYTES = 1920;
/** One character is a word in Chinese, and it takes four to tell numbers apart. */
const GRAM_LENGTHS = [1, 2, 4];
const BLOCKS_AT_ONCE = 20;

/** The bits that a text sets. Those of any part of it are among them. */
function bitsOf(text: string) {
  const characters = Array.from(text, (character) => character.toLowerCase().codePointAt(0) ?? 0);
  const bits: number[] = [];
  for (const length of GRAM_LENGTHS) {
    for (let end = length; end <= characters.length; end++) {
      let hash = length;
      for (let index = end - length; index < end; index++)
        hash = Math.imul(hash ^ (characters[index] ?? 0), 0x9e3779b1) >>> 1;
      bits.push(hash % (FILTER_BYTES * 8));
    }
  }
  return bits;
}

function filterOf(titles: { title: string }[]) {
  const filter = Buffer.alloc(FILTER_BYTES);
  for (const { title } of titles) {
    for (const bit of bitsOf(title)) filter[bit >> 3] = (filter[bit >> 3] ?? 0) | (1 << (bit & 7));
  }
  return filter;
}

const countFiltered = statement<{ blocks: number }>(
  'select coalesce(max(block) + 1, 0) as blocks from title_filters where user_id = $1',
);

const selectTitles = statement<{ block: number; title: string }>(`
  select seq / ${BLOCK_LENGTH} as block, title from inbox_entries e join messages on id = message_id
  where e.user_id = $1 and seq >= $2 and seq < $3`);

const insertFilters = statement(
  'insert into title_filters select $1, * from unnest($2::int[], $3::bytea[]) on conflict do nothing',
);

async function filterFullBlocks(db: Db, userId: string, fullBlocks: number) {
  const [filtered] = await countFiltered(db, userId);
  for (let first = filtered?.blocks ?? 0; first < fullBlocks; first += BLOCKS_AT_ONCE) {
    const blocks = Array.from({ length: Math.min(BLOCKS_AT_ONCE, fullBlocks - first) }, (_, index) => first + index);
    const titles = await selectTitles(db, userId, first * BLOCK_LENGTH, (first + blocks.length) * BLOCK_LENGTH);
    const byBlock = Map.groupBy(titles, ({ block }) => block);
    await insertFilters(
      db,
      userId,
      blocks,
      blocks.map((block) => filterOf(byBlock.get(block) ?? [])),
    );
  }
}

const selectCandidates = statement<{ block: number }>(`
  select block from title_filters
  where user_id = $1 and block < $2 and not exists (select from unnest($3::int[]) as n where get_bit(bits, n) = 0)
  order by block desc`);

/**
 * The stretches of an inbox, newest first and all before `below`, in which a title may contain `search`.
 * They come in groups that double, so that a search takes few queries however it goes.
 */
export async function* stretchesToSearch(db: Db, userId: string, search: string, below: number) {
  const newestBlock = Math.floor((below - 1) / BLOCK_LENGTH);
  await filterFullBlocks(db, userId, newestBlock);
  const candidates = await selectCandidates(db, userId, newestBlock, bitsOf(search).toReversed());
  const blocks = [newestBlock, ...candidates.map(({ block }) => block)];
  for (let count = 2; blocks.length > 0; count = Math.min(2 * count, 64)) {
    yield blocks.splice(0, count).map((block) => [block * BLOCK_LENGTH, (block + 1) * BLOCK_LENGTH - 1] as const);
  }
}
