import { reopen, type Alert } from '../../alerts/alert.ts';
import { channelsOf, stepsDueBy } from '../../alerts/ladder.ts';
import { findDueAlerts, updateAlerts } from '../../alerts/store.ts';
import { anyOf, type Db } from '../../db/database.ts';
import type { Account } from '../../delivery/accounts.ts';
import { targetOf } from '../../delivery/delivery.ts';
import { addDeliveries, restartDeliveries } from '../../delivery/queue.ts';
import { changeEntries } from '../../live/entries.ts';
import { currentTime } from '../../outside/clock.ts';
import type { BatchNeeds } from '../../send/batch.ts';
import { namesOfPaged, routeAll, routeTo, type Routing } from '../../send/route.ts';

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

export function escalateTo(needs: Needs, account: Account, alert: Alert, names: string[]) {
  const pages = routeAll(needs.channels, routingOf(needs, account, alert, 'escalation'), names);
  return pages.map((page) => Object.assign(page, { needsFollowUp: page.status === 'failed' }));
}

function takeDueSteps(needs: Needs, account: Account, alert: Alert) {
  const now = needs.clock.now();
  if (alert.snoozedUntil && alert.snoozedUntil <= now) {
    reopen(alert, now);
    const paged = namesOfPaged(alert, account);
    return escalateTo(needs, account, alert, paged.length > 0 ? paged : ['app']);
  }
  const due = stepsDueBy(alert, now);
  if (due.length > 0) alert.steppedAt = now;
  return escalateTo(needs, account, alert, channelsOf(due));
}

/** Delivers after all what was silenced as a repeat, though not to a person who has read it since. */
async function remind(needs: Needs, tx: Db, account: Account, alert: Alert) {
  alert.remindAt = null;
  const silenced = await tx
    .selectFrom('deliveries as d')
    .innerJoin('inboxEntries as e', (join) =>
      join.onRef('e.messageId', '=', 'd.messageId').onRef('e.userId', '=', 'd.userId'),
    )
    .select(['id', 'channel', 'instanceCode', 'targetId', 'd.userId', 'cause', 'note', 'readAt'])
    .where('d.messageId', '=', alert.messageId)
    .where('state', '<>', 'deleted')
    .execute();
  const owed = silenced.flatMap(({ id, note, readAt, cause, ...place }) => {
    const channel = needs.channels.get(place.channel);
    const wasPagedSince = (alert.paged[targetOf(place)] ?? 0) > alert.occurredAt;
    if (note?.code !== 'repeat' || wasPagedSince || (readAt && channel.setup !== 'instances')) return [];
    alert.paged[targetOf(place)] = 0;
    const code = account.targets.find((target) => target.id === place.targetId)?.code ?? place.instanceCode;
    return { ...routeTo(routingOf(needs, account, alert, cause), channel, code), id };
  });
  await restartDeliveries(tx, currentTime(needs.clock), owed);
}

/** A message that was deleted without being acknowledged comes back, so that its page has something to open. */
async function restoreDeleted(tx: Db, messageIds: string[]) {
  const restored = await tx
    .updateTable('messages')
    .set({ deletedAt: null })
    .where('id', '=', anyOf(messageIds))
    .where('deletedAt', 'is not', null)
    .returning('id')
    .execute();
  if (restored.length > 0) await changeEntries(tx, { messageIds: restored.map(({ id }) => id) }, { state: 'listed' });
}

/** Does what has come due for a locked user's alerts. Gives how many there were. */
export async function runDueAlerts(needs: Needs, tx: Db, account: Account) {
  const time = currentTime(needs.clock);
  const alerts = await findDueAlerts(tx, account.id, time);
  if (alerts.length === 0) return 0;

  const pages = alerts.flatMap((alert) => takeDueSteps(needs, account, alert));
  if (account.isActive) {
    await restoreDeleted(
      tx,
      pages.map(({ messageId }) => messageId),
    );
    await addDeliveries(tx, time, pages);
  }
  for (const alert of alerts)
    if (alert.remindAt && alert.remindAt <= needs.clock.now()) await remind(needs, tx, account, alert);
  await updateAlerts(tx, time, alerts);
  return alerts.length;
}
