import type { Reason } from '@multipush/contract/reasons';
import { isReadByPeople } from '../channels/channel.ts';
import type { DeliveryWait } from '../db/tables.ts';
import { DAY, MINUTE, SECOND } from '../outside/clock.ts';
import type { Failure, Outcome } from '../outside/outcome.ts';
import type { Delivery } from './delivery.ts';

export const RETRY_DELAYS = [10 * SECOND, 60 * SECOND, 300 * SECOND];
const RETRY_SPAN = RETRY_DELAYS.reduce((sum, delay) => sum + delay);
const SUMMARY = { every: MINUTE, atMost: 3 * DAY };

export type Answer = Outcome & { pushedDevices?: string[] };

export interface Attempt {
  /** A pause for pacing is our own wait, and spends no attempt. */
  outcome: Answer | { kind: 'paced'; afterMs: number; pushedDevices?: never };
  /** Absent if nothing was called. */
  startedAt?: number;
}

/** What a claimed delivery becomes. */
export interface Result extends Delivery {
  note?: Reason;
  waitsFor?: DeliveryWait;
  dueAt?: Date;
  needsFollowUp?: boolean;
  providerMessageId?: string;
  attempt?: { startedAt: Date; durationMs: number; error?: Reason };
}

/** The attempt that a newer message brings forward is an extra one. */
const retriesMade = ({ attempts, isOutdated }: Delivery) => Math.max(0, attempts - (isOutdated ? 2 : 1));

/** True of a claim that follows the last attempt, whose result was never recorded. */
export const isExhausted = (delivery: Delivery) =>
  delivery.status !== 'failed' && retriesMade(delivery) > RETRY_DELAYS.length;

const failingFor = ({ failingSince }: Delivery, now: number) => (failingSince ? now - Date.parse(failingSince) : 0);

function afterFailure(delivery: Delivery, failure: Failure, now: number): Partial<Result> {
  const { channel, cause, isOutdated, pushedDevices } = delivery;
  const isTemporary = failure.kind === 'retry';
  const failingSince = isTemporary ? (delivery.failingSince ?? new Date(now).toISOString()) : null;
  // Without this, an alert that keeps repeating would never be seen to fail.
  const hasLineFailed = isOutdated && failingFor(delivery, now) >= RETRY_SPAN;
  const isSuperseded = isOutdated && isReadByPeople(channel) && !hasLineFailed;

  const delay = RETRY_DELAYS[retriesMade(delivery)];
  const retry =
    isTemporary && delay && !isSuperseded && !hasLineFailed
      ? ({ waitsFor: 'retry', dueAt: new Date(now + Math.max(delay, failure.afterMs ?? 0)) } as const)
      : undefined;

  if (pushedDevices?.length)
    return { ...retry, status: 'delivered', error: null, note: { code: 'some_devices_failed', cause: failure.reason } };
  if (retry) return { ...retry, status: 'queued', error: failure.reason, failingSince };
  if (isSuperseded) return { status: 'failed', error: { code: 'superseded' }, failingSince };

  const needsFollowUp = cause !== 'broadcast';
  const failed = { status: 'failed', error: failure.reason, failingSince, needsFollowUp } as const;
  const isMissed = needsFollowUp && isTemporary && isReadByPeople(channel);
  return isMissed ? { ...failed, waitsFor: 'summary', dueAt: new Date(now + SUMMARY.every) } : failed;
}

function afterSummary(delivery: Delivery, { outcome }: Attempt, now: number): Partial<Result> {
  if (outcome.kind === 'paced') return { waitsFor: 'summary', dueAt: new Date(now + outcome.afterMs) };
  if (outcome.kind !== 'retry' || failingFor(delivery, now) > SUMMARY.atMost) return {};
  return { waitsFor: 'summary', dueAt: new Date(now + Math.max(SUMMARY.every, outcome.afterMs ?? 0)) };
}

export function resultOf(delivery: Delivery, attempted: Attempt, now: number): Result {
  if (delivery.status === 'failed') return { ...delivery, ...afterSummary(delivery, attempted, now) };

  const { outcome, startedAt } = attempted;
  const { pushedDevices = delivery.pushedDevices } = outcome;
  const result: Result = { ...delivery, pushedDevices, waitsFor: undefined };
  if (outcome.kind === 'delivered' && outcome.awaitsReport) {
    const { note, providerMessageId } = outcome;
    return { ...result, status: 'sending', waitsFor: 'report', note, providerMessageId };
  }
  if (outcome.kind === 'paced' || startedAt === undefined) {
    result.attempts--;
  } else {
    const error = outcome.kind === 'delivered' ? undefined : outcome.reason;
    result.attempt = { startedAt: new Date(startedAt), durationMs: now - startedAt, error };
  }

  switch (outcome.kind) {
    case 'paced':
      return { ...result, status: 'queued', waitsFor: 'pace', dueAt: new Date(now + outcome.afterMs) };
    case 'delivered': {
      const { note, providerMessageId } = outcome;
      return Object.assign(result, { status: 'delivered', error: null, failingSince: null, note, providerMessageId });
    }
    default:
      return { ...result, ...afterFailure({ ...delivery, pushedDevices }, outcome, now) };
  }
}
