import { anyOf, statement, type Db } from '../../db/database.ts';
import type { Account } from '../../delivery/accounts.ts';
import { currentDate } from '../../outside/clock.ts';
import type { Parts } from '../../parts.ts';
import { sendFromServer, type BatchNeeds } from '../../send/batch.ts';
import { pollDueWork, type DueWorkNeeds } from '../housekeeping/due-work.ts';
import { draftOf } from './queries.ts';

/** The owner's other sends wait for the transaction. */
const SENDS_AT_ONCE = 20;

// A disabled account's sends wait until it is enabled again.
export const selectUsersWithDueSends = statement<{ accountId: string }>(`
  select user_id as account_id from scheduled_sends join users u on u.id = user_id
  where send_at <= $1 and u.status = 'active' and disabled_at is null
  union
  select owner_id from posts p join topics t on t.id = topic_id where send_at <= $1 and p.status = 'scheduled'`);

async function releaseSends(needs: BatchNeeds, tx: Db, { id: userId, tokens }: Account) {
  const due = await tx
    .selectFrom('scheduledSends')
    .selectAll()
    .where('userId', '=', userId)
    .where('sendAt', '<=', currentDate(needs.clock))
    .orderBy('sendAt')
    .orderBy('position')
    .limit(SENDS_AT_ONCE)
    .execute();
  for (const row of due) {
    const { id: scheduledId, tokenId: sourceId } = row;
    const token = tokens.find(({ id }) => id === sourceId);
    const origin = token && { token, source: token.name, sourceId, scheduledId };
    if (origin) await sendFromServer(needs, tx, userId, draftOf(needs.vault, row), origin);
  }
  const ids = due.map(({ id }) => id);
  await tx.deleteFrom('scheduledSends').where('id', '=', anyOf(ids)).execute();
  return due.length;
}

/** Releases sends and posts whose time has come, each either wholly before it is cancelled or not at all. */
export const createScheduler = (needs: BatchNeeds & DueWorkNeeds & Pick<Parts, 'fanOut'>) =>
  pollDueWork(needs, {
    doing: 'releasing scheduled sends',
    selectDue: selectUsersWithDueSends,
    async work(tx, account) {
      const sends = account.isActive ? await releaseSends(needs, tx, account) : 0;
      return sends + (await needs.fanOut.releaseDue(tx, account.id)) > 0;
    },
  });
