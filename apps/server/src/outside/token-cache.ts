import type { Clock } from './clock.ts';
import type { Failure } from './outcome.ts';

export interface AccessToken {
  kind: 'token';
  value: string;
  renewAt: number;
}

/** Keeps a provider's access token until it is due. Sends that find none share one renewal. */
export function tokenCache(clock: Clock, issue: (signal: AbortSignal) => Promise<AccessToken | Failure>) {
  let current: AccessToken | undefined;
  let renewal: Promise<AccessToken | Failure> | undefined;

  async function renew(signal: AbortSignal) {
    const issued = await issue(signal);
    if (issued.kind === 'token') current = issued;
    return issued;
  }

  return {
    async get(signal: AbortSignal) {
      if (current && clock.now() < current.renewAt) return current;
      renewal ??= renew(signal).finally(() => (renewal = undefined));
      return renewal;
    },
    /** A late refusal of an old token leaves its successor alone. */
    forget(refused: AccessToken) {
      if (current === refused) current = undefined;
    },
  };
}
