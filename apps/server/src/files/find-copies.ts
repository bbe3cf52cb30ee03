import { statement, type Db } from '../db/database.ts';
import { waitFor, type WaitNeeds } from '../live/wait.ts';
import type { Reading } from './picture-address.ts';

interface Found {
  urlHash: string;
  copy: { id: string; userId: string; type: string; size: number } | null;
  /** Its first attempt has yet to end. */
  isAwaited: boolean;
}

const select = statement<Found>(`
  select wanted as url_hash,
    (select json_build_object('id', id, 'userId', user_id, 'type', type, 'size', size)
      from files where id = p.file_id and state = 'copy') as copy,
    p.message_id is null and exists (select from picture_fetches where message_id = m.id) as is_awaited
  from messages m cross join unnest($3::text[]) as wanted
    left join message_pictures p on p.message_id = m.id and url_hash = wanted
  where m.id = $2 and m.deleted_at is null
    and (m.user_id = $1 or m.user_id in (select team_id from team_members where user_id = $1))
    and exists (select from users where id = $1 and status = 'active' and disabled_at is null)`);

/**
 * The copies of these pictures by their addresses' hashes, waiting up to `end` for those that are on their way. There
 * are none unless the message is this reader's, or their team's.
 */
export async function findCopies(needs: WaitNeeds & { db: Db }, reading: Reading, urlHashes: string[], end: number) {
  const found = await waitFor(needs, {
    on: reading.messageId,
    look: () => select(needs.db, reading.userId, reading.messageId, urlHashes),
    until: (seen) => (seen.some(({ isAwaited }) => isAwaited) ? end : 0),
  });
  return new Map(found.flatMap(({ urlHash, copy }) => (copy ? [[urlHash, copy]] : [])));
}
