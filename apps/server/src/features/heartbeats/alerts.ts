// Each heartbeat has one alert, whose member is the way in which it is down and when that was told.
import { acknowledge, type Alert } from '../../alerts/alert.ts';
import { findAlertsByKey, updateAlerts } from '../../alerts/store.ts';
import type { Db } from '../../db/database.ts';
import { currentTime, HOUR, type Clock } from '../../outside/clock.ts';
import { startBatch, type BatchNeeds } from '../../send/batch.ts';
import type { Draft } from '../../send/draft.ts';
import { lockSenders } from '../../send/senders.ts';
import { lastFailureOf } from './calls.ts';
import type { News } from './states.ts';
import type { HeartbeatRow } from './tables.ts';
import { wordNews } from './wording.ts';

/** Short of a day, so that each failure of a nightly job is told. */
const TOLD_FOR = 22 * HOUR;

const keyOf = ({ id }: HeartbeatRow) => `heartbeat:${id}`;
const alertNameOf = (heartbeat: HeartbeatRow) => ({ sourceId: heartbeat.id, key: keyOf(heartbeat) });

/** By their heartbeats' ids. */
export async function openAlertsOf(tx: Db, heartbeats: HeartbeatRow[]) {
  const open = (await findAlertsByKey(tx, heartbeats.map(alertNameOf))).filter(({ state }) => state !== 'resolved');
  return new Map(open.map((alert) => [alert.sourceId, alert]));
}

/** Stops its escalation. With no members left, the heartbeat's next trouble of any kind is news. */
export async function acknowledgeAlertOf(clock: Clock, tx: Db, heartbeat: HeartbeatRow) {
  const alert = (await openAlertsOf(tx, [heartbeat])).get(heartbeat.id);
  if (!alert) return;
  acknowledge(alert, { userId: heartbeat.userId }, clock.now());
  await updateAlerts(tx, currentTime(clock), [{ ...alert, members: [] }]);
}

/** Having only been opened, or not even that, an alert stands for its heartbeat's trouble for about a day. */
export const isStillTold = (open: Alert | undefined, now: number) =>
  open !== undefined && (open.isTaken || now - open.occurredAt < TOLD_FOR);

function isWorthSending({ kind }: News, open: Alert | undefined, now: number) {
  if (kind === 'up') return true;
  if (kind === 'deleted') return open !== undefined;
  return !isStillTold(open, now) || !open?.members?.some((member) => member.startsWith(kind));
}

function routingOf(heartbeat: HeartbeatRow, { kind }: News, now: number): Partial<Draft> {
  const { channels, fallback, priority, escalate, mustAcknowledge } = heartbeat;
  const routing = { key: keyOf(heartbeat), channels, fallback };
  return kind === 'up' || kind === 'deleted'
    ? { ...routing, members: [], resolved: true, priority: priority === 'low' ? 'low' : 'normal' }
    : { ...routing, members: [`${kind} ${now}`], priority, escalate: escalate ?? undefined, mustAcknowledge };
}

/** Sends what the owners, who must be locked, do not know yet, and sets each `isAlerted`. Tells whether it sent any. */
export async function sendNews(needs: BatchNeeds, tx: Db, told: { heartbeat: HeartbeatRow; news: News }[]) {
  const heartbeats = told.map(({ heartbeat }) => heartbeat);
  const userIds = heartbeats.map(({ userId }) => userId);
  const senders = await lockSenders(needs.accounts, tx, userIds, 'wait');
  const open = await openAlertsOf(tx, heartbeats);
  const batch = startBatch(needs, tx);
  await batch.loadAlerts(heartbeats.map(alertNameOf));

  const now = needs.clock.now();
  let hasSent = false;
  for (const { heartbeat, news } of told) {
    const { id, userId, name } = heartbeat;
    const sender = senders.get(userId);
    if (!sender?.account.isActive) continue;
    const routing = routingOf(heartbeat, news, now);
    heartbeat.isAlerted = !routing.resolved;
    if (!isWorthSending(news, open.get(id), now)) continue;

    const failure = news.kind === 'failed' && (await lastFailureOf(tx, id));
    const isReminder = !routing.resolved && open.has(id) && !isStillTold(open.get(id), now);
    const draft = { ...routing, ...wordNews(heartbeat, { ...news, ...failure, isReminder }, sender.account) };
    batch.add(sender, draft, { source: name, sourceId: id, actor: news.kind === 'deleted' ? { userId } : undefined });
    hasSent = true;
  }
  await batch.store();
  return hasSent;
}
