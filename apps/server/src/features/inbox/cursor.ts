/**
 * A cursor is a position in an inbox's feed, with proof of the history that led there: the id of the latest arrival by
 * then and, where the position is a later change, of the message that changed. A database that is restored from a
 * backup gives the same numbers out again, but to other messages, so the proof fails however the restore was done.
 */
import { statement, type Db } from '../../db/database.ts';
import { ApiError } from '../../http/api-error.ts';

const latestArrival = 'select message_id from inbox_entries where user_id = $1 and seq <= $2 order by seq desc limit 1';
const changeAtPosition = 'select message_id from inbox_entries where user_id = $1 and changed_seq = $2';

const selectProof = statement<{ arrivedId: string | null; changedId: string | null }>(
  `select (${latestArrival}) as arrived_id, (${changeAtPosition}) as changed_id`,
);

export async function cursorAt(db: Db, userId: string, position: number) {
  const [proof] = await selectProof(db, userId, position);
  if (!proof?.arrivedId) return String(position);
  return [position, proof.arrivedId, proof.changedId].filter(Boolean).join('.');
}

// A message that has changed again since has given up its position, but no other can have taken it.
const selectIfValid = statement(`
  select from inboxes
  where user_id = $1 and seq >= $2
    and ($3::uuid is null or $3 = (${latestArrival}))
    and ($4::uuid is null or $4 = all (${changeAtPosition})
      and (select changed_seq from inbox_entries where message_id = $4 and user_id = $1) >= $2)`);

/** A bare number, as version 0.3 gave out, has no proof to check. */
export async function positionOf(db: Db, userId: string, cursor: string) {
  const [position, arrivedId, changedId] = cursor.split('.');
  const valid = await selectIfValid(db, userId, position, arrivedId, changedId);
  if (valid.length === 0) throw new ApiError('cursor_expired');
  return Number(position);
}
