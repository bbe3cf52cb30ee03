import type { FastifyReply, FastifyRequest } from 'fastify';
import { DIALECT_REQUEST_BYTES } from '@multipush/contract/dialects/lenient';
import type { Route } from '@multipush/contract/route';
import type { SendReply, SendRequest } from '@multipush/contract/send';
import { findToken } from '../../features/tokens/tokens.ts';
import { ApiError } from '../../http/api-error.ts';
import type { Api } from '../../http/api.ts';
import { bearerToken, bodyBytes } from '../../http/body.ts';
import { refuse, toApiError } from '../../http/errors.ts';
import { SECOND, type Clock } from '../../outside/clock.ts';
import type { Parts } from '../../parts.ts';
import { fingerprint } from '../../vault.ts';
import { fit, type Incoming } from './fit.ts';
import { readPath } from './read.ts';

interface Sending extends Incoming {
  /** Needed only where it is neither the path's `:token` nor a Bearer credential. */
  token?: string;
  /** Names each alert that is firing under `key`. */
  members?: string[];
  /** The sender's own id for this request, by which a redelivery is known. */
  deliveryId?: string;
}

type Send = (sending: Sending) => Promise<SendReply & { stored: SendRequest }>;
export type Describe = (payload: unknown, request: FastifyRequest) => Sending;

/** Another service's way of taking a message. */
export interface Dialect {
  routes: Route[];
  /** Reads the request, sends it, and gives the reply's body. */
  answer(request: FastifyRequest, send: Send): Promise<unknown>;
  /** Without this, a refusal is in our own words. */
  refusal?(error: ApiError): { status?: number; body: unknown };
}

/** A larger body is not parsed for a caller whose token is wrong. */
const TRUSTED_BYTES = 64 * 1024;

export const unixTime = (clock: Clock) => Math.floor(clock.now() / SECOND);

export function serveDialect(api: Api, parts: Parts, dialect: Dialect) {
  async function answer({ request }: { request: FastifyRequest }) {
    const pathToken = readPath(request).token;
    if (pathToken !== undefined && bodyBytes(request).length > TRUSTED_BYTES) {
      if (!(await findToken(parts.db, pathToken.trim()))) throw new ApiError('invalid_token');
    }

    return dialect.answer(request, async ({ token, members, deliveryId, ...incoming }) => {
      const credential = pathToken ?? token ?? bearerToken(request);
      if (!credential) throw new ApiError('invalid_token');
      const stored = fit(incoming);
      const sent = await parts.send({
        token: credential,
        request: stored,
        keepPastRate: true,
        members: members?.map(fingerprint),
        // With the message in it, an id that a sender reuses cannot be refused as a conflict.
        idempotencyKey: deliveryId && fingerprint(deliveryId + JSON.stringify(stored)),
      });
      return { ...sent, stored };
    });
  }

  function errorHandler(error: unknown, request: FastifyRequest, reply: FastifyReply) {
    const refusal = toApiError(error, request, parts.report);
    const { status = refusal.status, body } = dialect.refusal?.(refusal) ?? { body: refusal.toJSON() };
    void refuse(reply, refusal).code(status).send(body);
  }

  for (const route of dialect.routes) api.raw(route, answer, { bodyLimit: DIALECT_REQUEST_BYTES, errorHandler });
}
