import type { Access, ParsedRequestOf, ReplyOf, Route, Scope, TeamRole } from '@multipush/contract/route';
import type { FastifyInstance, FastifyReply, FastifyRequest, RouteOptions } from 'fastify';
import type { Db } from '../db/database.ts';
import { parseInput } from './api-error.ts';
import { readJsonOnly } from './body.ts';
import { createOnce, type CreationNeeds } from './create-once.ts';
import { countHandlers } from './drain.ts';
import { keepTokenInBody } from './presented-token.ts';
import { receiveBody, releaseBody } from './receive.ts';
import { repliesWithWarnings, warnOfUnknownFields } from './warnings.ts';

export interface SignedIn {
  userId: string;
  deviceId: string;
}

/** On a route with a scope: a signed-in device, or else an API key. */
interface UserOrKey {
  userId: string;
  deviceId?: string;
  keyId?: string;
}

/** On a route that declares a role in a team, `userId` may be a team's, and `member` is then who acts for it. */
export interface Acting {
  userId: string;
  member?: { userId: string; role: TeamRole };
}

export interface Callers extends Record<Access, object> {
  public: object;
  sender: object;
  user: SignedIn;
  reviewer: SignedIn;
  operator: SignedIn;
  token: { userId: string; tokenId: string };
  key: { userId: string; keyId: string; isPhone: boolean };
  userOrToken: { userId: string; tokenId?: string };
  userOrTopicToken: { userId: string; tokenId?: string; topicId?: string };
}

type CallerOf<R extends Route> = R extends { scope: Scope }
  ? Omit<Callers[R['access']], 'deviceId'> & UserOrKey
  : Callers[R['access']];

/** Tells who is calling, or throws if the route's access rule and scope do not admit them. */
export type Gate = (request: FastifyRequest, route: Route) => Promise<{ userId?: string }>;

/** A reply before it is serialised, when a time may still be a Date. */
export type Unsent<T> = string extends T ? T | Date : T extends object ? { [K in keyof T]: Unsent<T[K]> } : T;

type Exchange<R extends Route> = CallerOf<R> &
  (R extends { team: TeamRole } ? Acting : object) & { request: FastifyRequest; reply: FastifyReply };
/** The handler of an idempotent route must make all its queries on `tx`. */
type Creating<R extends Route> = R extends { idempotent: true } ? { tx: Db } : object;
type Awaitable<T> = T | Promise<T>;

interface RawOptions extends Pick<RouteOptions, 'bodyLimit' | 'errorHandler' | 'exposeHeadRoute'> {
  /** The handler finds out who is calling, and then calls `receiveBody` or takes `request.raw` as a stream. */
  leavesBodyUnread?: true;
}

/** Unless a public route says otherwise. A sign-in or a provider's event takes a few thousand. */
const PUBLIC_BODY_BYTES = 64 * 1024;

export type Api = ReturnType<typeof createApi>;

/** The only way to add a route, so that each has an access rule and a place in the reference. */
export function createApi(app: FastifyInstance, gate: Gate, needs: CreationNeeds) {
  const routes: Route[] = [];
  const handlers = countHandlers(app);

  app.addHook('onRoute', ({ url }) => {
    const servesFiles = /^\/(app\/?)?$|\*$/.test(url);
    if (!servesFiles && !routes.some(({ path }) => path === url)) throw new Error(`${url} has no declared access rule`);
  });

  /** For a route that reads the request itself, with the functions of body.ts. */
  function raw<R extends Route>(
    route: R,
    handle: (exchange: Exchange<R>) => unknown,
    { leavesBodyUnread, ...options }: RawOptions = {},
  ) {
    routes.push(route);
    app.route({
      ...(route.access === 'public' && { bodyLimit: PUBLIC_BODY_BYTES }),
      ...options,
      method: route.method,
      url: route.path,
      async handler(request, reply) {
        handlers.underway++;
        try {
          const caller = await gate(request, route);
          if (!leavesBodyUnread) await receiveBody(request, caller.userId);
          return await handle({ ...caller, request, reply } as Exchange<R>);
        } catch (error) {
          if (route.access === 'sender') keepTokenInBody(request);
          throw error;
        } finally {
          handlers.underway--;
          releaseBody(request);
        }
      },
    });
  }

  /** For a JSON route: the handler gets the parts that the route declares, validated. */
  function on<R extends Route>(
    route: R,
    handle: (exchange: Exchange<R> & ParsedRequestOf<R> & Creating<R>) => Awaitable<NoInfer<Unsent<ReplyOf<R>>>>,
  ) {
    const warns = repliesWithWarnings(route);
    raw(route, async (exchange) => {
      const { request, reply } = exchange;
      const given = route.body && readJsonOnly(request);
      const parts = {
        params: route.params && parseInput(route.params, request.params),
        query: route.query && parseInput(route.query, request.query),
        headers: route.headers && parseInput(route.headers, request.headers),
        body: route.body && parseInput(route.body, given),
      };
      async function run(tx?: Db) {
        const answer = await handle({ ...exchange, ...({ ...parts, tx } as ParsedRequestOf<R> & Creating<R>) });
        return warns ? warnOfUnknownFields(answer as object, given, parts.body) : answer;
      }
      if (route.idempotent) {
        const { userId } = exchange as Exchange<R> & { userId: string };
        const key = parts.headers?.['idempotency-key'] as string | undefined;
        return createOnce(needs, { userId, path: route.path, key, input: [parts.params, parts.body] }, run);
      }
      const answer = await run();
      return route.reply ? answer : reply.code(204).send();
    });
  }

  return { on, raw, routes };
}
