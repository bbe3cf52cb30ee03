import type { SendStory } from '@multipush/contract/deliveries';
import type { AlertStatus } from '@multipush/contract/message';
import { SECOND } from '../outside/clock.ts';
import type { Alert } from './alert.ts';
import { channelsOf, nextStepTime, stepsDueBy } from './ladder.ts';

const iso = (time: number) => new Date(time).toISOString();
const isoOrNull = (time: number | null) => (time === null ? null : iso(time));

function nextStepOf(alert: Alert) {
  const time = nextStepTime(alert);
  if (!time || alert.heldUntil) return null;
  const steps = stepsDueBy(alert, time);
  const { to } = steps.at(-1) ?? {};
  const standIn = (to ?? 'oncall') === 'oncall' && alert.handedTo;
  return { dueAt: iso(time), channels: channelsOf(steps), to: standIn || to };
}

function holderOf({ acknowledgedBy, handedTo, holderName: name, handoverNote: note }: Alert) {
  const userId = acknowledgedBy ?? handedTo;
  return userId && name ? { userId, name, note } : undefined;
}

export const describeAlert = (alert: Alert): AlertStatus => ({
  id: alert.id,
  messageId: alert.messageId,
  state: alert.state,
  isTracked: alert.isTracked,
  mustAcknowledge: alert.mustAcknowledge,
  firedAt: iso(alert.firedAt),
  acknowledgedAt: isoOrNull(alert.acknowledgedAt),
  snoozedUntil: isoOrNull(alert.snoozedUntil),
  resolvedAt: isoOrNull(alert.resolvedAt),
  nextStep: nextStepOf(alert),
  acknowledgedBy: alert.acknowledgedBy,
  holder: holderOf(alert),
  isHeld: alert.heldUntil ? true : undefined,
});

/** The ladder's next step, or else what became of its first. */
export function describeEscalation(alert: Alert): SendStory['escalation'] {
  const next = nextStepOf(alert);
  const [first] = alert.steps;
  if (next || !first) return next && { ...next, state: 'pending' };
  const dueAt = alert.ladderAt + first.afterSeconds * SECOND;
  return { channels: first.channels, dueAt: iso(dueAt), state: dueAt <= alert.steppedAt ? 'sent' : 'cancelled' };
}
