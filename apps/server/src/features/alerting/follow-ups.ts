import type { Delivery } from '@multipush/contract/deliveries';
import { spend } from '../../db/allowances.ts';
import { withUserLock, type Db } from '../../db/database.ts';
import { newId } from '../../db/ids.ts';
import { currentDate, DAY, HOUR } from '../../outside/clock.ts';
import type { Parts } from '../../parts.ts';
import { selectDeliveries } from '../deliveries/queries.ts';
import { startDeliveries } from '../deliveries/start.ts';
import { sendFromServer } from '../../send/from-server.ts';
import { loadSenders } from '../../send/senders.ts';
import { preferencesOf } from '../sign-in/users.ts';
import { resolveTargets } from '../../send/resolve.ts';
import { failureNotice, NOTICE } from '../../send/notices.ts';

interface OneMessage {
  userId: string;
  messageId: string;
}

async function deliverAlso(
  parts: Parts,
  tx: Db,
  { userId, messageId }: OneMessage,
  names: string[],
  cause: Delivery['cause'],
) {
  const [sender] = await loadSenders(tx, [userId]);
  if (!sender) return;
  // An escalation may well ring the same place again. A fallback has no reason to.
  const except = cause === 'fallback' ? await selectDeliveries(tx).where('messageId', '=', messageId).execute() : [];
  const routes = resolveTargets(parts.channels, sender, names, { except }).map((routed) => ({
    id: newId(),
    ...routed,
  }));
  if (routes.length === 0) return;
  const now = currentDate(parts.clock);
  const shared = { messageId, userId, cause, status: 'queued', createdAt: now, updatedAt: now } as const;
  await tx
    .insertInto('deliveries')
    .values(routes.map(({ id, channel }) => ({ id, channel, ...shared })))
    .execute();
  await startDeliveries(parts, tx, userId, routes);
}

/** A read takes the same lock, so it comes either wholly before this or wholly after. */
const escalate = (parts: Parts, { userId, messageId }: OneMessage) =>
  withUserLock(parts.db, userId, async (tx) => {
    const stillUnread = tx
      .selectFrom('inboxEntries')
      .select('messageId')
      .where((eb) => eb.and({ userId, messageId, readAt: null }))
      .where('state', '<>', 'deleted');
    const due = await tx
      .updateTable('messages')
      .set({ escalatedAt: currentDate(parts.clock) })
      .where('id', 'in', stillUnread)
      .where('escalatedAt', 'is', null)
      .returning('escalateTo')
      .executeTakeFirst();
    if (due?.escalateTo) await deliverAlso(parts, tx, { userId, messageId }, due.escalateTo, 'escalation');
  });

async function fallBack(parts: Parts, tx: Db, message: OneMessage) {
  const due = await tx
    .updateTable('messages')
    .set({ fellBackAt: currentDate(parts.clock) })
    .where('id', '=', message.messageId)
    .where('fallback', 'is not', null)
    .where('fellBackAt', 'is', null)
    .returning('fallback')
    .executeTakeFirst();
  if (due?.fallback) await deliverAlso(parts, tx, message, due.fallback, 'fallback');
}

const findFailure = (db: Db, id: string) =>
  db.selectFrom('deliveries').selectAll().where('id', '=', id).where('status', '=', 'failed').executeTakeFirst();

type Failure = NonNullable<Awaited<ReturnType<typeof findFailure>>>;

async function isNews({ clock }: Parts, db: Db, { userId, channel, instanceCode, ...failure }: Failure) {
  const targetId = channel === 'app' ? userId : failure.targetId;
  // A target may fail every other message, and one that is not set up can never be seen to recover.
  const allowance = { key: `notices:${userId}:${channel}:${instanceCode}`, max: 1, periodMs: targetId ? HOUR : DAY };
  const isKnown =
    targetId && (await db.selectFrom('failingTargets').selectAll().where('targetId', '=', targetId).executeTakeFirst());
  if (isKnown || (await spend({ db, clock }, allowance))) return false;
  if (targetId) await db.insertInto('failingTargets').values({ targetId, userId }).execute();
  return true;
}

async function tellOwner(parts: Parts, tx: Db, { userId, channel, instanceCode, error }: Failure) {
  if (!error) return;
  const { language } = await preferencesOf(tx, userId);
  const target = parts.channels.get(channel).name[language] + (instanceCode ? ` (${instanceCode})` : '');
  await sendFromServer(parts, tx, userId, failureNotice(language, target, error), NOTICE);
}

async function followUpFailure(parts: Parts, deliveryId: string) {
  const failure = await findFailure(parts.db, deliveryId);
  if (!failure) return;
  await withUserLock(parts.db, failure.userId, async (tx) => {
    if (failure.cause === 'requested') await fallBack(parts, tx, failure);
    if (await isNews(parts, tx, failure)) await tellOwner(parts, tx, failure);
  });
}

/** Each step marks itself done in the transaction that does it, so a job may safely run twice. */
export function workOnFollowUps(parts: Parts) {
  parts.deliveryQueue.followUps.work(
    async (followUp) => {
      await (followUp.kind === 'escalation' ? escalate(parts, followUp) : followUpFailure(parts, followUp.deliveryId));
      parts.worker.wake();
    },
    { batchSize: 20, burstWhenBatchFull: true },
  );
}
