import type { Reason, ReasonCode } from '@multipush/contract/reasons';
import { type Failure, retry } from '../outcome.ts';

const CAUSES: [systemCode: RegExp, code: ReasonCode][] = [
  [/^(ENOTFOUND|EAI_|ESERVFAIL|ETIMEOUT)/, 'host_not_found'],
  [/^ECONNREFUSED/, 'connection_refused'],
  [/TIME(D)?OUT$/, 'timeout'],
  [/^(ECONNRESET|EPIPE|UND_ERR_SOCKET)/, 'connection_closed'],
  [/CERT|LEAF_SIGNATURE/, 'untrusted_certificate'],
  [/SSL|TLS|^EPROTO$/, 'tls_failed'],
];

/** Says why a call got no answer. Only the error's code is used, since its message may quote the URL. */
export function networkReason(error: unknown, signal: AbortSignal): Reason {
  if (signal.aborted) return { code: 'timeout' };
  const providerCode = error instanceof Error && 'code' in error ? error.code : undefined;
  if (typeof providerCode !== 'string') return { code: 'connection_failed' };
  return { code: CAUSES.find(([pattern]) => pattern.test(providerCode))?.[1] ?? 'connection_failed', providerCode };
}

/** Ends a call whose failure is already known. */
export class CallError extends Error {
  readonly failure: Failure;

  constructor(failure: Failure) {
    super(failure.reason.code);
    this.failure = failure;
  }
}

export const networkFailure = (error: unknown, signal: AbortSignal) =>
  error instanceof CallError ? error.failure : retry(networkReason(error, signal));
