import { cancelScheduled, listScheduled, type ScheduledSend } from '@multipush/contract/scheduled';
import type { Core } from '../../core.ts';
import { statement, withUserLock, type Db } from '../../db/database.ts';
import { ApiError, orFail } from '../../http/api-error.ts';
import type { Api, Callers } from '../../http/api.ts';
import { cancelScheduledPost } from '../topics/stop.ts';

type Caller = Callers['userOrToken'];

const selectScheduled = statement<Omit<ScheduledSend, 'sendAt'> & { sendAt: Date }>(`
  select id, title, send_at, key, source, token_id, topic_id from (
    select s.id, title, send_at, key, name as source, token_id, null::uuid as topic_id, position
    from scheduled_sends s join send_tokens t on t.id = token_id where s.user_id = $1
    union all
    select p.id, title, send_at, null, name, p.token_id, t.id, null
    from topics t join posts p on p.topic_id = t.id join messages m on m.id = p.id
    where owner_id = $1 and p.status = 'scheduled'
  ) as waiting
  where $2::uuid is null or token_id = $2 order by send_at, position`);

export const scheduledBy = async (db: Db, { userId, tokenId }: Caller) => ({
  items: await selectScheduled(db, userId, tokenId),
});

export async function cancelSend(db: Db, { userId, tokenId }: Caller, id: string) {
  const own = { id, userId, tokenId };
  const cancelled = await withUserLock(db, userId, (tx) =>
    tx
      .deleteFrom('scheduledSends')
      .where((eb) => eb.and(own))
      .returning('id')
      .executeTakeFirst(),
  );
  if (cancelled) return;

  const { topicId } = await db
    .selectFrom('messages')
    .select('topicId')
    .where((eb) => eb.and(own))
    .executeTakeFirstOrThrow(orFail('message_not_found'));
  if (!topicId || !(await cancelScheduledPost(db, userId, id))) throw new ApiError('already_sent');
}

export function addScheduled(api: Api, { db }: Pick<Core, 'db'>) {
  api.on(listScheduled, (caller) => scheduledBy(db, caller));
  api.on(cancelScheduled, ({ params, ...caller }) => cancelSend(db, caller, params.id));
}
