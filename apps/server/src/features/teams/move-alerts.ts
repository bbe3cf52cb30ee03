// A source's open alerts go with it to a team. Its messages stay the person's, so the team gets a copy of each latest one.
import { randomUUID } from 'node:crypto';
import type { Alert } from '../../alerts/alert.ts';
import { findOpenAlerts, saveAlerts, updateAlerts } from '../../alerts/store.ts';
import { anyOf, statement, type Db } from '../../db/database.ts';
import { newId } from '../../db/ids.ts';
import { announceChange } from '../../live/announce.ts';
import { currentTime } from '../../outside/clock.ts';
import { startBatch, type BatchNeeds } from '../../send/batch.ts';
import { isPersonal } from '../../send/route.ts';
import { lockActiveSender } from '../../send/senders.ts';

interface Move {
  userId: string;
  teamId: string;
  source: { id: string; name: string };
}

// This frees its keys for the team.
const detachAlerts = statement('update alerts set source_id = $2 where source_id = $1');

/** It awaits its first occurrence. Whoever was paged is remembered, for the all-clear, and rung again if it is firing. */
function successorOf(alert: Alert, teamId: string, now: number): Alert {
  const pagedAt = alert.state === 'firing' ? 0 : now;
  const paged = Object.fromEntries(Object.keys(alert.paged).map((target) => [target, pagedAt]));
  const counts = { count: 0, firedCount: 1, newsCount: 1, changedCount: 1 };
  const occurrence = { messageId: newId(), occurredAt: now, bodyHash: null, rule: null };
  return { ...alert, ...counts, ...occurrence, id: newId(), userId: teamId, paged, steps: [] };
}

/** It is left as mere history, which pages nobody and which no screen shows as an alert. */
const retired = (alert: Alert): Alert => ({
  ...alert,
  state: 'acknowledged',
  isTracked: false,
  snoozedUntil: null,
  remindAt: null,
});

/** The team must be locked, and have the source already. A question stays with the person who was asked. */
export async function moveAlerts(needs: BatchNeeds, tx: Db, { userId, teamId, source }: Move) {
  const { accounts, channels, clock } = needs;
  const time = currentTime(clock);
  const open = (await findOpenAlerts(tx, userId, time)).filter(({ sourceId }) => sourceId === source.id);
  const latest = await tx
    .selectFrom('messages')
    .select(['id', 'content', 'contentType', 'url', 'params', 'tags', 'requestedChannels', 'question', 'deletedAt'])
    .where('id', '=', anyOf(open.map(({ messageId }) => messageId)))
    .execute();
  const messages = new Map(latest.filter(({ deletedAt }) => !deletedAt).map((message) => [message.id, message]));
  const moving = open.filter(({ messageId }) => !messages.get(messageId)?.question).reverse();

  await updateAlerts(tx, time, moving.map(retired));
  await detachAlerts(tx, source.id, randomUUID());
  await announceChange(tx, [userId], 'alerts');

  const team = await lockActiveSender(accounts, tx, teamId);
  if (!team) return;
  const successors = moving.map((alert) => successorOf(alert, teamId, clock.now()));
  await saveAlerts(tx, time, successors);
  const batch = startBatch(needs, tx);
  await batch.loadAlerts(successors);
  const token = team.account.tokens.find(({ id }) => id === source.id);
  for (const { messageId, key, title, priority, members, steps } of moving) {
    const { content = '', contentType, url, params, tags, requestedChannels = [] } = messages.get(messageId) ?? {};
    const text = { title, content, contentType: contentType ?? 'text', url: url ?? undefined };
    const labels = { key, params: params ?? undefined, tags: tags ?? undefined, members: members ?? undefined };
    const routing = {
      priority,
      channels: ['app', ...requestedChannels.filter((name) => isPersonal(channels, name))],
      escalate: steps.length > 0 ? steps : undefined,
      mustAcknowledge: true,
    };
    batch.add(team, { ...text, ...labels, ...routing }, { token, source: source.name, sourceId: source.id });
  }
  await batch.store();
}
