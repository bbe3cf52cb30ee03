import { reasonSentence } from '@multipush/contract/reasons/word';
import type { Answered } from '../../channels/access-token.ts';
import type { Core } from '../../core.ts';
import { spend } from '../../db/allowances.ts';
import { ApiError } from '../../http/api-error.ts';
import { HOUR, SECOND, withDeadline } from '../../outside/clock.ts';
import type { Failure } from '../../outside/outcome.ts';
import type { BindingRequest, BindingKey } from './requests.ts';

const STARTS_PER_HOUR = 30;
/** The app gives up on a request after ten seconds. */
const START_TIMEOUT = 8 * SECOND;

/** One channel's way of binding. */
export interface Flow {
  /** Opens the request. */
  start(binding: BindingKey, given: { address?: string; ip: string }): Promise<unknown>;
  enterCode?(request: BindingRequest, code: string): Promise<unknown>;
}

/** Gets a QR code from a provider. These come out of the operator's quota, so each user's are limited. */
export async function askProvider<Value>(
  core: Pick<Core, 'db' | 'clock'>,
  { userId }: BindingKey,
  call: (signal: AbortSignal) => Promise<Answered<Value> | Failure>,
) {
  const waitMs = await spend(core, { key: `bindings:${userId}`, max: STARTS_PER_HOUR, periodMs: HOUR });
  if (waitMs) throw new ApiError('too_many_codes', { waitMs });
  const answer = await withDeadline(core.clock, call, START_TIMEOUT);
  if (answer.kind === 'ok') return answer.value;
  throw new ApiError('binding_failed', {
    message: `the binding could not be started: ${reasonSentence(answer.reason)}`,
  });
}
