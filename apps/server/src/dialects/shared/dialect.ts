import type { FastifyReply, FastifyRequest } from 'fastify';
import { DIALECT_REQUEST_BYTES } from '@multipush/contract/dialects/lenient';
import type { Route } from '@multipush/contract/route';
import type { SendReply, SendRequest } from '@multipush/contract/send';
import type { FileHandle } from '../../files/handles.ts';
import { ApiError } from '../../http/api-error.ts';
import type { Api } from '../../http/api.ts';
import { bearerToken } from '../../http/body.ts';
import { refuse, toApiError } from '../../http/errors.ts';
import { receiveBody } from '../../http/receive.ts';
import { SECOND, type Clock } from '../../outside/clock.ts';
import type { Parts } from '../../parts.ts';
import type { SendOrder } from '../../send/send.ts';
import { fingerprint } from '../../vault.ts';
import { wholeRequest, wholeText } from './files.ts';
import { fit, SHORTENED, type Incoming } from './fit.ts';
import { readPath } from './read.ts';

interface Sending extends Incoming {
  /** Needed only where it is in the body. */
  token?: string;
  /** What is firing under `key`, each made by `memberOf`. */
  members?: string[];
  /** The sender's own id for this request, by which a redelivery is known. */
  deliveryId?: string;
  /** What the request uploaded, which includes the whole of a long text. */
  files?: FileHandle[];
}

export type Send = (sending: Sending) => Promise<SendReply & { stored: SendRequest }>;
export type Describe = (payload: unknown, request: FastifyRequest) => Sending;

/** Another service's way of taking a message. */
export interface Dialect {
  routes: Route[];
  /** Finds a token outside the body that is neither the path's `:token` nor a Bearer credential. */
  tokenOf?(request: FastifyRequest): string | undefined;
  /** Whether `answer` takes this body as it arrives. */
  streamsBody?(request: FastifyRequest): boolean;
  /** Its messages are composed from the request's body, so it is that which a shortened one keeps. */
  keepsRequest?: boolean;
  /** Reads the request, sends it, and gives the reply's body. With none, the reply is a 204. */
  answer(request: FastifyRequest, send: Send): Promise<unknown>;
  /** Without this, a refusal is in our own words. */
  refusal?(error: ApiError): { status?: number; body: unknown };
}

export const unixTime = (clock: Clock) => Math.floor(clock.now() / SECOND);

export function serveDialect(api: Api, parts: Pick<Parts, 'send' | 'withUpload' | 'report'>, dialect: Dialect) {
  const sendWithWhole = (order: SendOrder, { name, bytes }: { name: string; bytes: Buffer }) =>
    parts.withUpload(async (upload) => {
      if (bytes.length <= upload.bytesLeft) await upload.add(await parts.send.ownerOf(order.token), { name }, [bytes]);
      return parts.send({ ...order, files: upload.files });
    });

  async function answer(request: FastifyRequest) {
    const pathToken = readPath(request).token;
    const earlyToken = pathToken ?? dialect.tokenOf?.(request) ?? bearerToken(request);
    const userId = earlyToken && (await parts.send.ownerOf(earlyToken));
    if (!dialect.streamsBody?.(request)) await receiveBody(request, userId);

    return dialect.answer(request, async ({ token, members, deliveryId, files, ...incoming }) => {
      const credential = pathToken ?? token ?? earlyToken;
      if (!credential) throw new ApiError('invalid_token');
      // Fitting a long text is work that a wrong token must not cause.
      if (credential !== earlyToken) await parts.send.ownerOf(credential);
      const stored = fit(incoming);
      const order = {
        token: credential,
        request: stored,
        keepPastRate: true,
        members,
        files,
        // With the message in it, an id that a sender reuses cannot be refused as a conflict.
        idempotencyKey: deliveryId && fingerprint(deliveryId + JSON.stringify(stored)),
      };
      const sent = await (!files && stored.content?.includes(SHORTENED)
        ? sendWithWhole(order, dialect.keepsRequest ? wholeRequest(request) : wholeText(incoming))
        : parts.send(order));
      return { ...sent, stored };
    });
  }

  function errorHandler(error: unknown, request: FastifyRequest, reply: FastifyReply) {
    const refusal = toApiError(error, request, parts.report);
    const { status = refusal.status, body } = dialect.refusal?.(refusal) ?? { body: refusal.toJSON() };
    void refuse(reply, refusal).code(status).send(body);
  }

  const options = { bodyLimit: DIALECT_REQUEST_BYTES, leavesBodyUnread: true, errorHandler } as const;
  for (const route of dialect.routes) {
    api.raw(
      route,
      async ({ request, reply }) => {
        const body = await answer(request);
        reply.code(body === undefined ? 204 : (route.replyStatus ?? 200));
        return body;
      },
      options,
    );
  }
}
