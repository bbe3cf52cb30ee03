import type { onRequestHookHandler } from 'fastify';

const HEADERS = {
  'x-content-type-options': 'nosniff',
  'cache-control': 'no-store',
  // Any page may call us with a token that it holds. No other page can with our cookie.
  'access-control-allow-origin': '*',
  'access-control-expose-headers': 'retry-after',
};

const PREFLIGHT_HEADERS = {
  'access-control-allow-methods': 'GET,POST,PUT,PATCH,DELETE',
  'access-control-max-age': 7200,
};

/** A browser names its origin on every request but GET and HEAD, so a script's send is spared all this. */
export const answerBrowsers: onRequestHookHandler = ({ method, headers }, reply, done) => {
  if (method !== 'POST' || headers.origin) reply.headers(HEADERS);
  if (method !== 'OPTIONS') return done();
  const asked = headers['access-control-request-headers'] ?? '';
  reply
    .code(204)
    .headers({ ...PREFLIGHT_HEADERS, 'access-control-allow-headers': asked })
    .send();
};
