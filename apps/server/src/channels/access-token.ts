import type { Reason } from '@multipush/contract/reasons';
import type { ProviderAccess } from '../outside/http/provider-http.ts';
import { retry, type Failure } from '../outside/outcome.ts';
import { tokenCache, type AccessToken } from '../outside/token-cache.ts';

/** Shares one provider account's token among processes. */
interface TokenStore {
  /** Gives nothing once the token is due for renewal. */
  load(): Promise<AccessToken | undefined>;
  save(token: AccessToken): Promise<unknown>;
}

export interface TokenAccess extends ProviderAccess {
  tokens: TokenStore;
}

export interface TokenRefused {
  kind: 'token_refused';
  reason: Reason;
}

export interface Answered<Value> {
  kind: 'ok';
  value: Value;
}

/** Gives a function that makes a call with the current token, and once more with a new one if that is refused. */
export function withAccessToken(
  { clock, tokens }: TokenAccess,
  issue: (signal: AbortSignal) => Promise<AccessToken | Failure>,
) {
  let refusedValue: string | undefined;

  const cache = tokenCache(clock, async (signal) => {
    const stored = await tokens.load();
    if (stored && stored.value !== refusedValue) return stored;
    // WeChat and QQ give every caller the same token, so processes that ask at once need no lock.
    const issued = await issue(signal);
    if (issued.kind === 'token') await tokens.save(issued);
    return issued;
  });

  return async <Value>(
    signal: AbortSignal,
    call: (token: string) => Promise<Answered<Value> | TokenRefused | Failure>,
  ): Promise<Answered<Value> | Failure> => {
    async function attempt() {
      const token = await cache.get(signal);
      if (token.kind !== 'token') return token;
      const result = await call(token.value);
      if (result.kind === 'token_refused') {
        refusedValue = token.value;
        cache.forget(token);
      }
      return result;
    }

    const first = await attempt();
    const result = first.kind === 'token_refused' ? await attempt() : first;
    return result.kind === 'token_refused' ? retry(result.reason) : result;
  };
}
