const FILTER_BYTES = 2048;
const FILTER_BITS = FILTER_BYTES * 8;
/** One character is a word in Chinese, and it takes four to tell numbers apart. */
const GRAM_LENGTHS = [1, 2, 4];

/** Gives two bits for each short piece of the text, so those of any part of it are among them. */
function forEachBit(text: string, take: (bit: number) => void) {
  for (const length of GRAM_LENGTHS) {
    for (let end = length; end <= text.length; end++) {
      let hash = length;
      for (let index = end - length; index < end; index++) {
        hash = Math.imul(hash ^ text.charCodeAt(index), 0x9e3779b1);
        hash ^= hash >>> 15;
      }
      take((hash >>> 16) % FILTER_BITS);
      take((hash >>> 0) % FILTER_BITS);
    }
  }
}

/** Filters are stored, so a change to this file needs a migration that empties `inbox_runs`. */
export function bloomOf(texts: string[]) {
  const filter = Buffer.alloc(FILTER_BYTES);
  for (const text of new Set(texts)) {
    forEachBit(text, (bit) => (filter[bit >> 3] = (filter[bit >> 3] ?? 0) | (1 << (bit & 7))));
  }
  return filter;
}

/** The bits that a filter has if all these occur in its texts, with the rarer ones first. */
export function bitsOf(parts: string[]) {
  const bits: number[] = [];
  for (const part of parts) forEachBit(part, (bit) => bits.push(bit));
  return bits.toReversed();
}
