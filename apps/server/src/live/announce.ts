import type { LiveEvent, LiveSubject } from '@multipush/contract/live';
import { statement, type Db } from '../db/database.ts';

export const LIVE_CHANNEL = 'live';

export interface Notice {
  userIds: string[];
  event: LiveEvent;
}

/** A notice is limited to 8,000 bytes. */
const USERS_PER_NOTICE = 180;
const notify = statement(`select pg_notify('${LIVE_CHANNEL}', notice) from unnest($1::text[]) as notice`);

/** Tells these users' live connections, on every process, once `db` commits. */
export async function announce(db: Db, userIds: string[], event: { type: string; [detail: string]: unknown }) {
  const waiting = [...new Set(userIds)];
  const notices = [];
  while (waiting.length > 0) notices.push(JSON.stringify({ userIds: waiting.splice(-USERS_PER_NOTICE), event }));
  if (notices.length > 0) await notify(db, notices);
}

/** The same as SQL, for a statement to end with. `rows` have a `user_id`, of few enough for one notice. */
export const announcing = (rows: string, event: LiveEvent) => `
  select pg_notify('${LIVE_CHANNEL}',
    json_build_object('userIds', json_agg(distinct user_id), 'event', json '${JSON.stringify(event)}')::text)
  from ${rows} having count(*) > 0`;

/** For any number of rows, such as the members of several teams. */
export const announcingToMany = (rows: string, event: LiveEvent) => `
  select (${announcing('unnest(user_ids) as user_id', event)})
  from (
    select array_agg(user_id) as user_ids
    from (select user_id, row_number() over () / ${USERS_PER_NOTICE} as notice from ${rows} group by user_id) as numbered
    group by notice
  ) as notices`;

export const announceChange = (db: Db, userIds: string[], subject: LiveSubject) =>
  announce(db, userIds, { type: 'changed', subject });

export const announceInbox = (db: Db, userIds: string[]) => announce(db, userIds, { type: 'inbox' });
