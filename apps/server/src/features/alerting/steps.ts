import type { Step } from '@multipush/contract/message';
import { expire, reopen, restartLadder, type Alert } from '../../alerts/alert.ts';
import { stepsDueBy } from '../../alerts/ladder.ts';
import { passOnIfUnheard } from '../../alerts/on-call.ts';
import { holdIfMuted, isPutOff } from '../../alerts/silence.ts';
import { findDueAlerts, updateAlerts } from '../../alerts/store.ts';
import { anyOf, type Db } from '../../db/database.ts';
import type { Account } from '../../delivery/accounts.ts';
import { targetOf, type NewDelivery } from '../../delivery/delivery.ts';
import { addDeliveries, restartDeliveries } from '../../delivery/queue.ts';
import { changeEntries } from '../../live/entries.ts';
import { currentTime } from '../../outside/clock.ts';
import type { BatchNeeds } from '../../send/batch.ts';
import { namesOfPaged, routeAgain, routeAll, type Routing } from '../../send/route.ts';
import { exceptOngoingCalls } from './calls.ts';

type Needs = Pick<BatchNeeds, 'channels' | 'clock'>;

/** A page carries the alert's latest occurrence. */
function routingOf({ clock }: Needs, account: Account, alert: Alert, cause: Routing['cause']): Routing {
  const { messageId, sourceId, priority } = alert;
  return {
    account,
    alert,
    messageId,
    sourceId,
    priority,
    cause,
    now: clock.now(),
    isResolution: alert.state === 'resolved',
  };
}

/** A target that several of the steps name is paged once. */
export function escalateTo(needs: Needs, account: Account, alert: Alert, steps: Pick<Step, 'channels' | 'to'>[]) {
  const routing = routingOf(needs, account, alert, 'escalation');
  const pages: NewDelivery[] = [];
  for (const { channels, to } of steps)
    pages.push(...routeAll(needs.channels, { ...routing, to }, channels, { except: pages }));
  return pages.map((page) => Object.assign(page, { needsFollowUp: page.status === 'failed' }));
}

/** The targets that its latest occurrence asked for. */
export async function requestedNamesOf(tx: Db, { messageId }: Alert) {
  const requested = await tx
    .selectFrom('deliveries as d')
    .leftJoin('channelInstances as i', 'i.id', 'targetId')
    .select((eb) => ['channel', eb.fn.coalesce('code', 'instanceCode').as('code')])
    .distinct()
    .where((eb) => eb.and({ messageId, cause: 'requested' }))
    .execute();
  return requested.map(({ channel, code }) => (code ? `${channel}:${code}` : channel));
}

async function takeDueSteps(tx: Db, account: Account, alert: Alert, now: number) {
  if (alert.endsAt && alert.endsAt <= now) expire(alert, now);
  const isAwake = alert.snoozedUntil && alert.snoozedUntil <= now;
  if (isAwake) reopen(alert, now);
  if (holdIfMuted(account, alert, now)) return [];
  // Someone else may be on call by now, so a team's alert starts over.
  if (alert.heldUntil || (isAwake && account.team)) {
    alert.heldUntil = null;
    restartLadder(alert, now);
    if ((alert.priority === 'low' || alert.rule?.inboxOnly) && !isAwake) return [];
    return [{ channels: [...(await requestedNamesOf(tx, alert)), 'app'] }];
  }
  if (isAwake) {
    const paged = namesOfPaged(alert, account);
    return [{ channels: paged.length > 0 ? paged : ['app'] }];
  }
  const due = stepsDueBy(alert, now);
  if (due.length > 0) alert.steppedAt = now;
  return due;
}

async function takeDuePages(needs: Needs, tx: Db, account: Account, alert: Alert) {
  const now = needs.clock.now();
  const steps = await takeDueSteps(tx, account, alert, now);
  const pages = escalateTo(needs, account, alert, steps);
  if (account.team && steps.length > 0) passOnIfUnheard(alert, pages, now);
  return pages;
}

/** Delivers after all what was put off, though not to a person who has read it since. */
async function remind(needs: Needs, tx: Db, account: Account, alert: Alert) {
  alert.remindAt = null;
  const silenced = await tx
    .selectFrom('deliveries as d')
    .innerJoin('inboxEntries as e', (join) =>
      join
        .onRef('e.messageId', '=', 'd.messageId')
        .on((eb) => eb('e.userId', '=', eb.fn.coalesce('recipientId', 'd.userId'))),
    )
    .innerJoin('messages as m', 'm.id', 'd.messageId')
    .select(['d.id', 'channel', 'instanceCode', 'targetId', 'd.userId', 'recipientId', 'cause', 'note', 'e.readAt'])
    .select('m.tags')
    .where('d.messageId', '=', alert.messageId)
    .where('state', '<>', 'deleted')
    .execute();
  const owed = silenced.flatMap(({ id, note, readAt, cause, tags, ...place }) => {
    const channel = needs.channels.get(place.channel);
    const wasPagedSince = (alert.paged[targetOf(place)] ?? 0) > alert.occurredAt;
    if (!isPutOff(alert, note) || wasPagedSince || (readAt && channel.setup !== 'instances')) return [];
    alert.paged[targetOf(place)] = 0;
    const again = routeAgain(
      needs.channels,
      { ...routingOf(needs, account, alert, cause), tags: tags ?? undefined },
      place,
    );
    return again ? { ...again, id } : [];
  });
  await restartDeliveries(tx, currentTime(needs.clock), owed);
}

/** A message that was deleted without being acknowledged comes back, so that its page has something to open. */
export async function addPages(tx: Db, time: string, { id: userId }: Account, pages: NewDelivery[]) {
  const idsOf = (some: NewDelivery[]) => [...new Set(some.map(({ messageId }) => messageId))];
  const restored = await tx
    .updateTable('messages')
    .set({ deletedAt: null })
    .where('id', '=', anyOf(idsOf(pages)))
    .where('deletedAt', 'is not', null)
    .returning('id')
    .execute();
  if (restored.length > 0)
    await changeEntries(tx, { userId, messageIds: restored.map(({ id }) => id) }, { state: 'listed' });
  for (const [memberId, theirs] of Map.groupBy(pages, ({ recipientId }) => recipientId))
    if (memberId) await changeEntries(tx, { userId: memberId, messageIds: idsOf(theirs) }, { state: 'listed' });
  await addDeliveries(tx, time, await exceptOngoingCalls(tx, time, pages));
}

/** Does what has come due for a locked user's alerts. Gives how many there were. */
export async function runDueAlerts(needs: Needs, tx: Db, account: Account) {
  const time = currentTime(needs.clock);
  const alerts = await findDueAlerts(tx, account.id, time);
  if (alerts.length === 0) return 0;

  const pages = [];
  for (const alert of alerts) pages.push(...(await takeDuePages(needs, tx, account, alert)));
  if (account.isActive) await addPages(tx, time, account, pages);
  for (const alert of alerts)
    if (alert.remindAt && alert.remindAt <= needs.clock.now()) await remind(needs, tx, account, alert);
  await updateAlerts(tx, time, alerts);
  return alerts.length;
}
