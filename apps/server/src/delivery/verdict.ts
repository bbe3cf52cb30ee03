import type { DeliveryStatus } from '@multipush/contract/deliveries';
import type { Reason } from '@multipush/contract/reasons';
import { SECOND } from '../outside/clock.ts';
import type { Attempted } from './attempt.ts';
import type { Claim } from './claim.ts';

const RETRY_DELAYS = [10 * SECOND, 60 * SECOND, 300 * SECOND];

/** What a delivery becomes. With `nextAttemptAt`, it is queued again. */
export interface Verdict {
  deliveryId: string;
  claim: number;
  status: DeliveryStatus;
  attempts: number;
  error?: Reason | null;
  note?: Reason;
  nextAttemptAt?: Date;
  isPaced?: boolean;
  /** Whether a fallback, or a notice about its target, may be due. */
  needsFollowUp?: boolean;
  providerMessageId?: string;
  pushedDevices?: string[];
  /** These three describe the attempt, if one was spent. */
  startedAt?: Date;
  durationMs?: number;
  attemptError?: Reason;
}

export type Standing = Pick<Claim, 'deliveryId' | 'claim' | 'attempts' | 'error' | 'hasFallback' | 'isFailing'>;

export function judge(
  claimed: Standing,
  { outcome, pushedDevices }: Attempted,
  startedAt: number,
  now: number,
): Verdict {
  const { deliveryId, claim, attempts, error } = claimed;
  if (outcome.kind === 'paced') {
    return {
      deliveryId,
      claim,
      status: 'queued',
      attempts,
      error,
      isPaced: true,
      nextAttemptAt: new Date(now + outcome.afterMs),
    };
  }

  const spent = {
    deliveryId,
    claim,
    attempts: attempts + 1,
    pushedDevices,
    startedAt: new Date(startedAt),
    durationMs: now - startedAt,
  };
  if (outcome.kind === 'delivered') {
    return { ...spent, status: 'delivered', note: outcome.note, providerMessageId: outcome.providerMessageId };
  }

  const { reason } = outcome;
  const delay = RETRY_DELAYS[attempts];
  const nextAttemptAt =
    outcome.kind === 'retry' && delay ? new Date(now + Math.max(delay, outcome.afterMs ?? 0)) : undefined;
  const failed = { ...spent, attemptError: reason, nextAttemptAt };
  if (pushedDevices?.length)
    return { ...failed, status: 'delivered', note: { code: 'some_devices_failed', cause: reason } };
  if (nextAttemptAt) return { ...failed, status: 'queued', error: reason };
  return { ...failed, status: 'failed', error: reason, needsFollowUp: claimed.hasFallback || !claimed.isFailing };
}
