import type { FastifyRequest } from 'fastify';
import { bodyBytes } from './body.ts';

declare module 'fastify' {
  interface FastifyRequest {
    /** Outlasts the body, which is released before a refusal is answered. */
    tokenInBody: string | undefined;
  }
}

export const sendTokenIn = (text: string) => /mp_[\da-f]{32}/.exec(text)?.[0];

const fromBase64 = (text = '') => Buffer.from(text, 'base64').toString('latin1');

export function keepTokenInBody(request: FastifyRequest) {
  request.tokenInBody ??= sendTokenIn(bodyBytes(request).toString('latin1'));
}

/** Finds a send token by its shape, since a refused request may be unreadable or have it in the wrong place. */
export function presentedToken({ url, headers, tokenInBody }: FastifyRequest) {
  // ntfy's clients may put a whole Authorization value in the query.
  const authorization = headers.authorization ?? fromBase64(/[?&]auth=([\w-]+)/.exec(url)?.[1]);
  const login = fromBase64(/^basic\s+(\S+)/i.exec(authorization)?.[1]);
  return sendTokenIn([authorization, login, url, ...Object.values(headers)].join(' ')) ?? tokenInBody;
}

/** The route's pattern. A path may hold a token or a message, so only the first word of an unknown one is given. */
export const wayInOf = ({ method, url, routeOptions }: FastifyRequest) =>
  routeOptions.url && !routeOptions.url.endsWith('*')
    ? `${method} ${routeOptions.url}`
    : `${method} ${/^\/[a-z-]{1,20}\//.exec(url)?.[0] ?? '/'}…`;
