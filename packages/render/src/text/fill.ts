import { type Limit, measure } from '../limit.ts';

export type Draft = { text: string; isWhole: boolean };

/** Most alerts are whole at this size. For the others it is a sample, which tells how much more will fit. */
const FIRST_SIZE = 150;
const SAMPLED_SHARE = 1 / 40;

/** Finding the very last character that fits would take a dozen more drafts. */
const FULL_ENOUGH = 0.98;

/** A body too uneven for this many estimates is bisected. */
const ESTIMATES = 4;

/** A draft that is whole or nearly fills `room`, found in two or three tries that are none much larger than it. */
export function fill(room: Limit, write: (size: number) => Draft): Draft & { size: number } {
  const aim = (room.max * (1 + FULL_ENOUGH)) / 2;
  let under = { text: '', isWhole: false, size: 0, used: 0 };
  let over = { size: room.max > 0 ? Infinity : 0, used: Infinity };

  function nextSize(tries: number) {
    if (tries === 0) return Math.max(FIRST_SIZE, room.max * SAMPLED_SHARE);
    if (tries > ESTIMATES) return Math.min(2 * under.size + FIRST_SIZE, (under.size + over.size) / 2);
    if (over.size === Infinity) return (under.size * aim) / Math.max(under.used, under.size / 2);
    return under.size + ((over.size - under.size) * (aim - under.used)) / (over.used - under.used);
  }

  for (let tries = 0; over.size - under.size > 1; tries++) {
    const size = Math.min(Math.max(Math.round(nextSize(tries)), under.size + 1), over.size - 1);
    const draft = write(size);
    const used = measure(draft.text, room.unit);
    if (used > room.max) over = { size, used };
    else under = { ...draft, size, used };
    if (under.isWhole || under.used >= room.max * FULL_ENOUGH) break;
  }
  return under;
}
