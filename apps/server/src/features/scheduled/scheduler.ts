import { anyOf, statement, type Db } from '../../db/database.ts';
import type { Account } from '../../delivery/accounts.ts';
import { currentDate, SECOND } from '../../outside/clock.ts';
import type { Parts } from '../../parts.ts';
import { sendFromServer, type BatchNeeds } from '../../send/batch.ts';
import { lockSenders } from '../../send/senders.ts';
import { draftOf } from './queries.ts';

/** The owner's other sends wait for the transaction. */
const SENDS_AT_ONCE = 20;

// A disabled account's sends wait until it is enabled again.
export const selectUsersWithDueSends = statement<{ userId: string }>(`
  select user_id from scheduled_sends join users u on u.id = user_id
  where send_at <= $1 and u.status = 'active' and disabled_at is null
  union
  select owner_id from posts p join topics t on t.id = topic_id where send_at <= $1 and p.status = 'scheduled'`);

/**
 * Releases sends and posts whose time has come. Each stops waiting in the transaction that sends it, under its owner's
 * lock, so it goes out once, and either wholly before it is cancelled or not at all.
 */
export function createScheduler(
  needs: BatchNeeds & Pick<Parts, 'preparedDb' | 'background' | 'worker' | 'fanOut' | 'report'>,
) {
  const { preparedDb, accounts, clock, vault, background, worker, fanOut, report } = needs;

  async function releaseSends(tx: Db, { id: userId, tokens }: Account) {
    const due = await tx
      .selectFrom('scheduledSends')
      .selectAll()
      .where('userId', '=', userId)
      .where('sendAt', '<=', currentDate(clock))
      .orderBy('sendAt')
      .orderBy('position')
      .limit(SENDS_AT_ONCE)
      .execute();
    for (const row of due) {
      const { id: scheduledId, tokenId: sourceId, isPastRate } = row;
      const token = tokens.find(({ id }) => id === sourceId);
      const origin = token && { token, source: token.name, sourceId, isPastRate, scheduledId };
      if (origin) await sendFromServer(needs, tx, userId, draftOf(vault, row), origin);
    }
    const ids = due.map(({ id }) => id);
    await tx.deleteFrom('scheduledSends').where('id', '=', anyOf(ids)).execute();
    return due.length;
  }

  const releaseFor = (userId: string) =>
    preparedDb.transaction().execute(async (tx) => {
      const account = (await lockSenders(accounts, tx, [userId], 'skip')).get(userId)?.account;
      if (!account) return 0;
      return (account.isActive ? await releaseSends(tx, account) : 0) + (await fanOut.releaseDue(tx, userId));
    });

  return background.poll('releasing scheduled sends', SECOND, async () => {
    let didWork = false;
    for (const { userId } of await selectUsersWithDueSends(preparedDb, currentDate(clock))) {
      if (!(await releaseFor(userId).catch((error) => report(error, 'releasing a scheduled send')))) continue;
      didWork = true;
      worker.wake();
    }
    return didWork;
  });
}
