import { TEAM_HEADER, type ReplyOf, type RequestOf, type Route } from '@multipush/contract/route';
import { refreshSession, type Session, type SessionTokens } from '@multipush/contract/sign-in';
import { ApiError, hasCode } from './api-error.ts';
import { type CallOptions, exchange, type RequestParts } from './transport.ts';

type NeededParts<Parts> = { [P in keyof Parts as object extends Parts[P] ? never : P]: Parts[P] };

/** A route's `params`, `query` and `body`. A part with nothing required in it may be left out. */
export type Request<R extends Route> = NeededParts<RequestOf<R>> & Partial<RequestOf<R>>;

export type RequestAnd<R extends Route, Options> =
  object extends Request<R> ? [request?: Request<R>, options?: Options] : [request: Request<R>, options?: Options];

export interface TokenStore {
  get(): SessionTokens | undefined;
  set(session: Session): void;
  /** Where tabs share the tokens: runs `renewal` alone, once `get` gives the latest ones. */
  exclusively?(renewal: () => Promise<void>): Promise<void>;
}

interface ApiOptions {
  /** Without a trailing slash. */
  serverUrl: string;
  /** The app's tokens. Without them, the browser's cookie is the sign-in. */
  tokens?: TokenStore;
  /** Called when the server says that the sign-in is over, and never because it cannot be reached. */
  onSignedOut?: () => void;
}

type FailureListener = (error: ApiError, route: Route) => void;

/** Whether the route needs telling which team to act for. */
export const takesTeam = ({ team, teamFrom }: Route) => team !== undefined && !teamFrom;

export type Api = ReturnType<typeof createApi> & {
  /** The team that `call` acts for, where a route can. */
  teamId?: string;
};

export function createApi({ serverUrl, tokens, onSignedOut }: ApiOptions) {
  const failureListeners = new Set<FailureListener>();
  let renewal: Promise<void> | undefined;

  async function refreshTokens(store: TokenStore, refusedToken: string | undefined) {
    const held = store.get();
    if (!held || held.accessToken !== refusedToken) return;
    const isStillHeld = () => store.get()?.refreshToken === held.refreshToken;
    try {
      const session = await exchange(serverUrl, refreshSession, { body: { refreshToken: held.refreshToken } });
      if (isStillHeld()) store.set(session);
    } catch (error) {
      if (!hasCode(error, 'not_signed_in', 'account_disabled')) throw error;
      if (isStillHeld()) onSignedOut?.();
    }
  }

  /** Says whether trying again can help. Callers share one refresh, as a refresh token is good once. */
  async function renew(refusedToken: string | undefined) {
    if (!tokens) {
      onSignedOut?.();
      return false;
    }
    const run = () => refreshTokens(tokens, refusedToken);
    renewal ??= (tokens.exclusively?.(run) ?? run()).finally(() => (renewal = undefined));
    await renewal;
    return tokens.get() !== undefined;
  }

  const accessToken = () => tokens?.get()?.accessToken;

  async function asUser<R extends Route>(route: R, parts: RequestParts, options: CallOptions) {
    const bearer = accessToken();
    try {
      return await exchange(serverUrl, route, parts, { ...options, bearer });
    } catch (error) {
      if (!hasCode(error, 'not_signed_in') || !(await renew(bearer))) throw error;
      return exchange(serverUrl, route, parts, { ...options, bearer: accessToken() });
    }
  }

  async function call<R extends Route>(route: R, ...given: RequestAnd<R, CallOptions>): Promise<ReplyOf<R>> {
    const [parts = {}, options = {}] = given as [RequestParts?, CallOptions?];
    try {
      return await (route.access === 'public' || options.bearer
        ? exchange(serverUrl, route, parts, options)
        : asUser(route, parts, options));
    } catch (error) {
      if (error instanceof ApiError) for (const listener of failureListeners) listener(error, route);
      throw error;
    }
  }

  function callFor(teamId: string | undefined): typeof call {
    return <R extends Route>(route: R, ...given: RequestAnd<R, CallOptions>) => {
      if (!teamId || !takesTeam(route)) return call(route, ...given);
      const [parts, options] = given as [RequestParts?, CallOptions?];
      const request = { ...parts, headers: { ...parts?.headers, [TEAM_HEADER]: teamId } };
      return call(route, ...([request, options] as unknown as RequestAnd<R, CallOptions>));
    };
  }

  function onFailure(listener: FailureListener) {
    failureListeners.add(listener);
    return () => void failureListeners.delete(listener);
  }

  return { serverUrl, call, callFor, accessToken, renew, onFailure };
}
