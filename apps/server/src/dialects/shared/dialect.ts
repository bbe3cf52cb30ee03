import type { FastifyReply, FastifyRequest } from 'fastify';
import { DIALECT_REQUEST_BYTES } from '@multipush/contract/dialects/lenient';
import type { Route } from '@multipush/contract/route';
import type { SendReply, SendRequest } from '@multipush/contract/send';
import { ApiError } from '../../http/api-error.ts';
import type { Api } from '../../http/api.ts';
import { bearerToken } from '../../http/body.ts';
import { refuse, toApiError } from '../../http/errors.ts';
import { receiveBody } from '../../http/receive.ts';
import { SECOND, type Clock } from '../../outside/clock.ts';
import type { Parts } from '../../parts.ts';
import { fingerprint } from '../../vault.ts';
import { fit, type Incoming } from './fit.ts';
import { readPath } from './read.ts';

interface Sending extends Incoming {
  /** Needed only where it is in the body. */
  token?: string;
  /** What is firing under `key`, each made by `memberOf`. */
  members?: string[];
  /** The sender's own id for this request, by which a redelivery is known. */
  deliveryId?: string;
}

type Send = (sending: Sending) => Promise<SendReply & { stored: SendRequest }>;
export type Describe = (payload: unknown, request: FastifyRequest) => Sending;

/** Another service's way of taking a message. */
export interface Dialect {
  routes: Route[];
  /** Finds a token outside the body that is neither the path's `:token` nor a Bearer credential. */
  tokenOf?(request: FastifyRequest): string | undefined;
  /** Reads the request, sends it, and gives the reply's body. */
  answer(request: FastifyRequest, send: Send): Promise<unknown>;
  /** Without this, a refusal is in our own words. */
  refusal?(error: ApiError): { status?: number; body: unknown };
}

export const unixTime = (clock: Clock) => Math.floor(clock.now() / SECOND);

export function serveDialect(api: Api, parts: Pick<Parts, 'send' | 'report'>, dialect: Dialect) {
  async function answer({ request }: { request: FastifyRequest }) {
    const pathToken = readPath(request).token;
    const earlyToken = pathToken ?? dialect.tokenOf?.(request) ?? bearerToken(request);
    await receiveBody(request, earlyToken && (await parts.send.ownerOf(earlyToken)));

    return dialect.answer(request, async ({ token, members, deliveryId, ...incoming }) => {
      const credential = pathToken ?? token ?? earlyToken;
      if (!credential) throw new ApiError('invalid_token');
      // Fitting a long text is work that a wrong token must not cause.
      if (credential !== earlyToken) await parts.send.ownerOf(credential);
      const stored = fit(incoming);
      const sent = await parts.send({
        token: credential,
        request: stored,
        keepPastRate: true,
        members,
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

  const options = { bodyLimit: DIALECT_REQUEST_BYTES, leavesBodyUnread: true, errorHandler } as const;
  for (const route of dialect.routes) api.raw(route, answer, options);
}
