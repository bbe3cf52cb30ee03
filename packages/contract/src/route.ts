import type { z } from 'zod';
import type { ErrorCode } from './errors.ts';

/**
 * Who may call a route.
 * - `public`: anyone; the route checks whatever proof it takes
 * - `user`: a signed-in person
 * - `reviewer`: a signed-in person whom the operator has appointed, or an operator
 * - `operator`: a signed-in person who runs this server
 * - `token`: a send token
 * - `userOrToken`: either of them
 * - `userOrTopicToken`: a signed-in person, or a token that posts to one topic
 * - `sender`: a send token that is checked in the commit of the send itself
 * - `key`: an API key alone, which may also come as a Basic password or in `auth`, as from ntfy's clients
 */
export type Access =
  'public' | 'user' | 'reviewer' | 'operator' | 'token' | 'userOrToken' | 'userOrTopicToken' | 'sender' | 'key';

export const SCOPES = ['read', 'manage'] as const;
export type Scope = (typeof SCOPES)[number];

export const TEAM_HEADER = 'multipush-team';
export const TEAM_ROLES = ['admin', 'member'] as const;
export type TeamRole = (typeof TEAM_ROLES)[number];

/** One declaration gives the server its validation, the clients their types and the reference its page. */
export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  access: Access;
  /** Also admits an API key with this scope, as its owner. Any other key gets 403. */
  scope?: Scope;
  /** With the Multipush-Team header, it acts for that team if the caller has this role. Elsewhere the header gets 403. */
  team?: TeamRole;
  /** What its `:id` names. If that is a team's, no header is needed. */
  teamFrom?: 'team' | 'message' | 'delivery';
  /** Lets in an account that is being deleted, which can do nothing else. */
  whileDeleting?: true;
  /** A repeat with the same Idempotency-Key gets the first reply. Declared by spreading `idempotent`. */
  idempotent?: true;
  tag: string;
  summary: string;
  description?: string;
  params?: z.ZodObject;
  query?: z.ZodObject;
  headers?: z.ZodObject;
  body?: z.ZodType;
  /** Media types that the body may have besides JSON. */
  alsoTakes?: readonly string[];
  /** Without one, the route answers 204. */
  reply?: z.ZodType;
  /** For a dialect whose service does not answer 200. */
  replyStatus?: number;
  /** The reply's media type, where it is not JSON. */
  replyType?: string;
  /** Those that follow from `access` and from validation need no listing. */
  errors?: readonly ErrorCode[];
  /** In place of `errors`, for a route that refuses in another service's words. */
  refusal?: { description: string; schema: z.ZodType; type?: string };
}

export const routesTagged =
  (tag: string) =>
  <const Declared extends Omit<Route, 'tag'>>(declared: Declared) => ({ ...declared, tag });

type Part = 'params' | 'query' | 'headers' | 'body';

/** What a client passes. */
export type RequestOf<R extends Route> = { [P in Part & keyof R]: z.input<R[P]> };
/** What a handler receives. */
export type ParsedRequestOf<R extends Route> = { [P in Part & keyof R]: z.output<R[P]> };
export type ReplyOf<R extends Route> = R extends { reply: infer Reply } ? z.output<Reply> : void;
