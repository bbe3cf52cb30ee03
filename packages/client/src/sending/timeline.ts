import type { DeliveryDetail, SendStory } from '@multipush/contract/deliveries';
import type { Reason } from '@multipush/contract/reasons';

export type EventKind =
  | 'sent'
  | 'delivered'
  | 'failed'
  | 'due'
  | 'fallback'
  | 'escalationPending'
  | 'escalated'
  | 'escalationCancelled'
  | 'shown'
  | 'read';

export interface StoryEvent {
  kind: EventKind;
  /** Null where the server does not record it. */
  at: string | null;
  /** Names such as `webhook:db`. */
  targets?: string[];
  device?: string;
  /** The server's error or note. */
  remark?: string | null;
  reason?: Reason | null;
  attempt?: { number: number; ms: number };
}

function eventsOfDelivery(delivery: DeliveryDetail): StoryEvent[] {
  const { channel, instanceCode, status, history, attempts, nextAttemptAt, updatedAt, error, note, reason } = delivery;
  const targets = [instanceCode ? `${channel}:${instanceCode}` : channel];
  const events = history.map((attempt, index): StoryEvent => ({
    kind: attempt.error === null ? 'delivered' : 'failed',
    at: attempt.startedAt,
    targets,
    remark: attempt.error ?? note,
    reason: attempt.error === null && note ? reason : attempt.reason,
    attempt: { number: index + 1, ms: attempt.durationMs },
  }));
  if (status === 'queued' && nextAttemptAt) events.push({ kind: 'due', at: nextAttemptAt, targets });
  // A delivery with nothing to call is settled without an attempt.
  if ((status === 'delivered' || status === 'failed') && (attempts === 0 || events.at(-1)?.kind !== status))
    events.push({ kind: status, at: updatedAt, targets, remark: error ?? note, reason });
  return events;
}

const momentOf = ({ at }: StoryEvent) => (at ? Date.parse(at) : Number.MAX_SAFE_INTEGER);

/** Everything that happened to a send, then what is still to come. Within one moment, a cause precedes its effect. */
export function timelineOf({ items, createdAt, readAt, shownOn, fallback, escalation }: SendStory) {
  const causedBy = (cause: DeliveryDetail['cause']) => items.filter((delivery) => delivery.cause === cause);
  const escalated = causedBy('escalation');
  const targets = escalation?.channels;

  const events: StoryEvent[] = [{ kind: 'sent', at: createdAt }, ...causedBy('requested').flatMap(eventsOfDelivery)];
  if (fallback?.usedAt) events.push({ kind: 'fallback', at: fallback.usedAt, targets: fallback.channels });
  events.push(...causedBy('fallback').flatMap(eventsOfDelivery));
  if (escalation?.state === 'pending') events.push({ kind: 'escalationPending', at: escalation.dueAt, targets });
  if (escalation?.state === 'sent')
    events.push({ kind: 'escalated', at: escalated[0]?.createdAt ?? escalation.dueAt, targets });
  events.push(...escalated.flatMap(eventsOfDelivery));
  for (const { deviceName, shownAt } of shownOn) events.push({ kind: 'shown', at: shownAt, device: deviceName });
  if (readAt) events.push({ kind: 'read', at: readAt });
  if (escalation?.state === 'cancelled') events.push({ kind: 'escalationCancelled', at: readAt, targets });

  return events.sort((a, b) => momentOf(a) - momentOf(b));
}
