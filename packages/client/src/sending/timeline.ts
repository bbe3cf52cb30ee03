import type { AlertEvent, getAlertTimeline } from '@multipush/contract/alerts';
import type { DeliveryDetail, SendStory } from '@multipush/contract/deliveries';
import type { RuleName } from '@multipush/contract/message';
import type { Reason } from '@multipush/contract/reasons';
import type { ReplyOf } from '@multipush/contract/route';
import type { TargetLike } from '../channels/use-targets.ts';
import { type ShownStatus, shownStatusOf } from './status.ts';

export type AlertStory = ReplyOf<typeof getAlertTimeline>;

export type EventKind =
  | AlertEvent['kind']
  | Exclude<ShownStatus, 'queued' | 'sending'>
  | 'sent'
  | 'due'
  | 'fallback'
  | 'escalationPending'
  | 'escalated'
  | 'escalationCancelled'
  | 'shown'
  | 'read';

interface StoryEvent {
  kind: EventKind;
  /** Null where the server does not record it. */
  at: string | null;
  targets?: TargetLike[];
  /** In a team: who did it, and whom they handed it to. */
  people?: string[];
  /** In a team: who was not rung. */
  unrung?: string[];
  device?: string;
  rule?: RuleName;
  /** How a person did it: `read`, `delete`, `hand` or a channel. */
  via?: string;
  cause?: DeliveryDetail['cause'];
  /** The server's error or note. */
  remark?: string | null;
  reason?: Reason | null;
  attempt?: { number: number; ms: number };
}

function eventsOfDelivery(delivery: DeliveryDetail): StoryEvent[] {
  const { channel, instanceCode, history, attempts, nextAttemptAt, updatedAt, error, note, reason } = delivery;
  const status = shownStatusOf(delivery);
  const targets = [delivery.recipient ? delivery : instanceCode ? `${channel}:${instanceCode}` : channel];
  const events = history.map((attempt, index): StoryEvent => ({
    kind: attempt.error === null ? 'delivered' : 'failed',
    at: attempt.startedAt,
    targets,
    remark: attempt.error ?? note,
    reason: attempt.error === null && note ? reason : attempt.reason,
    attempt: { number: index + 1, ms: attempt.durationMs },
  }));
  if (status === 'queued' && nextAttemptAt) events.push({ kind: 'due', at: nextAttemptAt, targets });
  // Its words name no target, and so no member.
  const unrung = status === 'inboxOnly' && delivery.recipient?.name ? [delivery.recipient.name] : undefined;
  // A delivery with nothing to call is settled without an attempt.
  if (status !== 'queued' && status !== 'sending' && (attempts === 0 || events.at(-1)?.kind !== status))
    events.push({ kind: status, at: updatedAt, targets, unrung, remark: error ?? note, reason });
  return events;
}

const momentOf = ({ at }: StoryEvent) => (at ? Date.parse(at) : Number.MAX_SAFE_INTEGER);
const SAME_MOMENT_MS = 5000;

const repeats = (first: StoryEvent, next: StoryEvent) =>
  next.cause === first.cause && next.remark === first.remark && momentOf(next) - momentOf(first) < SAME_MOMENT_MS;

/** A step that rings nobody leads straight to the next, so those who were not rung share a line. */
function inOrder(events: StoryEvent[]) {
  const lines: StoryEvent[] = [];
  for (const event of events.sort((a, b) => momentOf(a) - momentOf(b))) {
    const last = lines.at(-1);
    if (last?.unrung && event.unrung && repeats(last, event))
      last.unrung = [...new Set([...last.unrung, ...event.unrung])];
    else lines.push(event);
  }
  return lines;
}

/** Everything that happened to a send, then what is still to come. Within one moment, a cause precedes its effect. */
export function timelineOf({ items, createdAt, readAt, shownOn, fallback, escalation, alert, rule }: SendStory) {
  const causedBy = (cause: DeliveryDetail['cause']) => items.filter((delivery) => delivery.cause === cause);
  const escalated = causedBy('escalation');
  const targets = escalation?.channels;

  const events: StoryEvent[] = [
    { kind: 'sent', at: createdAt, rule },
    ...causedBy('requested').flatMap(eventsOfDelivery),
  ];
  if (fallback?.usedAt) events.push({ kind: 'fallback', at: fallback.usedAt, targets: fallback.channels });
  events.push(...causedBy('fallback').flatMap(eventsOfDelivery));
  if (escalation?.state === 'pending') events.push({ kind: 'escalationPending', at: escalation.dueAt, targets });
  if (escalation?.state === 'sent') {
    const first = escalated.find((delivery) => delivery.createdAt >= escalation.dueAt);
    events.push({ kind: 'escalated', at: first?.createdAt ?? escalation.dueAt, targets });
  }
  events.push(...[...escalated, ...causedBy('answer')].flatMap(eventsOfDelivery));
  for (const { deviceName, shownAt } of shownOn) events.push({ kind: 'shown', at: shownAt, device: deviceName });
  if (readAt) events.push({ kind: 'read', at: readAt });
  const handledAt = alert?.acknowledgedAt ?? alert?.resolvedAt ?? null;
  if (escalation?.state === 'cancelled') events.push({ kind: 'escalationCancelled', at: handledAt, targets });

  return inOrder(events);
}

/** The same for the latest firing of an alert, across all its occurrences. */
export function alertTimelineOf({ alert: { state, firedAt, nextStep }, events, deliveries }: AlertStory) {
  const isOfFiring = ({ createdAt }: { createdAt: string }) => createdAt >= firedAt;
  const changes = events.filter(isOfFiring).map(({ kind, createdAt, userId, via, name, toName, note }) => ({
    kind,
    at: createdAt,
    via: via ?? (userId && !name ? 'hand' : undefined),
    people: [name, toName].filter((each) => each !== null),
    remark: note,
  }));
  const tries = deliveries
    .filter(isOfFiring)
    .flatMap((delivery) => eventsOfDelivery(delivery).map((event) => ({ ...event, cause: delivery.cause })))
    // Once the alert is handled, its pages are not tried again.
    .filter(({ kind, cause }) => state === 'firing' || kind !== 'due' || cause !== 'escalation');
  const next: StoryEvent[] = nextStep
    ? [{ kind: 'escalationPending', at: nextStep.dueAt, targets: nextStep.channels }]
    : [];
  return inOrder([...changes, ...tries, ...next]);
}
