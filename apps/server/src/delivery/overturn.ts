import { sql } from 'kysely';
import type { Db } from '../db/database.ts';
import { currentTime, type Clock } from '../outside/clock.ts';
import type { Failure } from '../outside/outcome.ts';
import { recordResults } from './queue.ts';
import { resultOf } from './result.ts';

type Accepted = { channel: string; id?: string; providerMessageId?: string };

/**
 * For a provider's report that what it had accepted did not arrive. Judges that attempt anew, so that retries and
 * fallbacks follow as usual. False if there is no such attempt.
 */
export async function overturn(clock: Clock, tx: Db, { id, ...others }: Accepted, outcome: Failure) {
  const accepted = await tx
    .selectFrom('deliveries as d')
    .leftJoin('alerts', 'alerts.id', 'alertId')
    .select(['d.id', 'd.messageId', 'd.userId', 'targetId', 'alertId', 'channel', 'cause', 'status', 'error'])
    .select(['loudness', 'attempts', 'claim', sql<boolean>`alerts.message_id <> d.message_id`.as('isOutdated')])
    .where((eb) => eb.and({ ...others, 'd.id': id, status: 'delivered' }))
    .forUpdate('d')
    .executeTakeFirst();
  if (!accepted) return false;

  const { id: deliveryId, claim } = accepted;
  const { attempt: _alreadyInHistory, ...result } = resultOf(
    accepted,
    { outcome, startedAt: clock.now() },
    clock.now(),
  );
  await recordResults(tx, currentTime(clock), [result]);
  await tx
    .updateTable('deliveryAttempts')
    .set({ error: outcome.reason })
    .where((eb) => eb.and({ deliveryId, claim }))
    .execute();
  return true;
}
