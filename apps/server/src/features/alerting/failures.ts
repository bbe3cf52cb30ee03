// What follows a delivery that has failed for good: its fallback, another try of an open alert, and a notice.
import type { Alert } from '../../alerts/alert.ts';
import { passOnIfUnheard } from '../../alerts/on-call.ts';
import { alertWithId, saveAlerts } from '../../alerts/store.ts';
import { spend } from '../../db/allowances.ts';
import type { Db } from '../../db/database.ts';
import type { Account } from '../../delivery/accounts.ts';
import { addDeliveries, supersedeOvertaken, takeFailures, type Failure } from '../../delivery/queue.ts';
import { currentTime, DAY, HOUR } from '../../outside/clock.ts';
import { sendFromServer, type BatchNeeds } from '../../send/batch.ts';
import { failureNotice, NOTICE, otherChannelsOf } from '../../send/notices.ts';
import { hasDeviceFor, routeAll } from '../../send/route.ts';
import { escalateTo } from './steps.ts';

const STEP_RETRY_SPAN = 7 * DAY;

async function fallBack({ channels, clock }: BatchNeeds, tx: Db, account: Account, messageId: string, alert?: Alert) {
  const made = await tx
    .selectFrom('deliveries')
    .select(['channel', 'instanceCode', 'recipientId', 'cause', 'status'])
    .where('messageId', '=', messageId)
    .execute();
  if (!made.some(({ cause, status }) => cause === 'requested' && status === 'failed')) return [];

  const due = await tx
    .updateTable('messages')
    .set({ fellBackAt: new Date(clock.now()) })
    .where((eb) => eb.and({ id: messageId, fellBackAt: null }))
    .where('fallback', 'is not', null)
    .returning(['fallback', 'priority', 'tokenId as sourceId', 'resolved as isResolution'])
    .executeTakeFirst();
  if (!due?.fallback) return [];
  const routing = { ...due, account, messageId, alert, cause: 'fallback', now: clock.now() } as const;
  return supersedeOvertaken(tx, routeAll(channels, routing, due.fallback, { except: made }));
}

/** A step whose target may come back is tried again. For a target that cannot, the owner's devices ring. */
function keepPaging(needs: BatchNeeds, account: Account, alert: Alert, failure: Failure) {
  const { channel, targetId, recipientId, cause, failingSince, hasLater } = failure;
  const code = account.targets.find(({ id }) => id === targetId)?.code;
  const isTriedAgain =
    cause === 'escalation' && failingSince && !hasLater && needs.clock.now() - alert.ladderAt < STEP_RETRY_SPAN;
  const names = isTriedAgain ? [code ? `${channel}:${code}` : channel] : [];
  const personIds = recipientId ? [recipientId] : (account.people ?? [account]).map(({ id }) => id);
  const rangAt = Math.max(0, ...personIds.map((id) => alert.paged[id] ?? 0));
  const isOwnerTold = cause === 'escalation' ? rangAt >= Date.parse(failure.createdAt) : Boolean(rangAt);
  const mayRing = cause === 'escalation' || alert.priority !== 'low';
  if (channel !== 'app' && !failingSince && !isOwnerTold && mayRing) names.push('app');
  return escalateTo(needs, account, alert, [{ channels: names, to: recipientId ?? undefined }]);
}

/** The pages that a failure stands or falls with. A repeat takes nothing from those whom the alert's news reached. */
async function pagesAround(tx: Db, { id: alertId, newsCount }: Alert, failure: Failure) {
  const pages = tx.selectFrom('deliveries').select(['recipientId', 'status', 'note']);
  const since = (time: Date) => pages.where('alertId', '=', alertId).where('createdAt', '>=', time);
  const latestNews = tx
    .selectFrom('messages')
    .select(['id', 'createdAt'])
    .where((eb) => eb.and({ alertId, count: newsCount, deletedAt: null }));
  const news = failure.cause !== 'escalation' && (await latestNews.executeTakeFirst());
  if (!news) return since(new Date(failure.createdAt)).execute();
  // One that was silenced as a repeat is not among its alert's deliveries.
  return since(news.createdAt)
    .unionAll(pages.where('messageId', '=', news.id))
    .execute();
}

async function isNews({ clock }: BatchNeeds, db: Db, { channel, instanceCode, ...failure }: Failure) {
  const userId = failure.recipientId ?? failure.userId;
  const targetId = channel === 'app' ? userId : failure.targetId;
  // A target may fail every other message, and one that is not set up can never be seen to recover.
  const key = `notices:${userId}:${channel}:${targetId && instanceCode}`;
  const allowance = { key, max: 1, periodMs: targetId ? HOUR : DAY };
  const isKnown =
    targetId && (await db.selectFrom('failingTargets').selectAll().where('targetId', '=', targetId).executeTakeFirst());
  if (isKnown || (await spend({ db, clock }, allowance))) return false;
  if (targetId) await db.insertInto('failingTargets').values({ targetId, userId }).execute();
  return true;
}

async function followUp(needs: BatchNeeds, tx: Db, account: Account, failure: Failure) {
  const { messageId, channel, instanceCode, error } = failure;
  const message = await tx
    .selectFrom('messages')
    .select(['priority', alertWithId('messages.alertId').as('alert')])
    .where('id', '=', messageId)
    .executeTakeFirst();
  if (!message || !error) return;
  const alert = message.alert ?? undefined;

  const deliveries = await fallBack(needs, tx, account, messageId, alert);
  if (alert?.isTracked && alert.state === 'firing') deliveries.push(...keepPaging(needs, account, alert, failure));
  await addDeliveries(tx, currentTime(needs.clock), deliveries);
  if (alert?.state === 'firing' && account.team)
    passOnIfUnheard(alert, await pagesAround(tx, alert, failure), needs.clock.now());
  if (alert) await saveAlerts(tx, currentTime(needs.clock), [alert]);

  const recipient = account.people?.find(({ id }) => id === failure.recipientId);
  if ((failure.recipientId && !recipient) || !(await isNews(needs, tx, failure))) return;
  // Only a member can put their own channel right.
  const owner = recipient ?? account;
  const target = needs.channels.get(channel).name[owner.language] + (instanceCode ? ` (${instanceCode})` : '');
  const canRing = channel !== 'app' && (owner.team || hasDeviceFor(owner));
  const others = canRing ? [] : otherChannelsOf(owner, failure.targetId);
  // A robot's group must not read a provider's words, which may name a person's address.
  const reason = others.length > 0 ? { ...error, providerText: undefined, cause: undefined } : error;
  const notice = failureNotice(owner.language, target, reason, message.priority === 'urgent');
  await sendFromServer(needs, tx, owner.id, { ...notice, channels: ['app', ...others] }, NOTICE);
}

/** Follows up a locked user's failures. Gives how many there were. */
export async function followUpFailures(needs: BatchNeeds, tx: Db, account: Account) {
  const failures = await takeFailures(tx, account.id);
  for (const failure of failures) if (account.isActive) await followUp(needs, tx, account, failure);
  return failures.length;
}
