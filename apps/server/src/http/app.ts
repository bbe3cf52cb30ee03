import { randomBytes } from 'node:crypto';
import Fastify, { type FastifyInstance, type FastifyReply, type FastifyRequest } from 'fastify';
import { limits } from '@multipush/contract/limits';
import type { Core } from '../core.ts';
import { basePathOf } from '../settings/environment.ts';
import { MINUTE } from '../outside/clock.ts';
import { ApiError } from './api-error.ts';
import { answerBrowsers } from './browsers.ts';
import { drainOnClose } from './drain.ts';
import { refuse, refuseUnparsedRequest, toApiError } from './errors.ts';
import { inGroups } from './in-groups.ts';
import { mendPath } from './path.ts';
import { leaveBodiesUnread } from './receive.ts';

type Needs = Pick<Core, 'settings' | 'log' | 'report'> & Pick<FastifyInstance, 'noteRefusal'>;

// Bark's clients put the whole text in the path, at nine bytes a Chinese character.
const MAX_URL_AND_HEADERS = 64 * 1024;

export function createApp({ settings, log, report, noteRefusal }: Needs) {
  const basePath = basePathOf(settings.PUBLIC_URL);
  const idPrefix = randomBytes(4).toString('hex');
  let requestCount = 0;

  function answerError(error: unknown, request: FastifyRequest, reply: FastifyReply) {
    const refusal = toApiError(error, request, report);
    void refuse(reply, refusal).type('application/json').send(refusal.toJSON());
  }

  // A proxy may pass our sub-path on or strip it.
  const withoutBasePath = (url: string) =>
    basePath && url.startsWith(`${basePath}/`) ? url.slice(basePath.length) : url;

  const app = Fastify({
    bodyLimit: limits.requestBytes,
    // Long enough for 20 MB of files over a slow link. Headers still get only Node's one minute.
    requestTimeout: 10 * MINUTE,
    http: {
      maxHeaderSize: MAX_URL_AND_HEADERS,
      // Java's client and `curl --http2` offer an upgrade to h2c on ordinary requests.
      shouldUpgradeCallback: ({ headers }) => headers.upgrade?.toLowerCase() === 'websocket',
    },
    routerOptions: { ignoreTrailingSlash: true, maxParamLength: MAX_URL_AND_HEADERS },
    // Some tools send with GET, and a link preview's HEAD must not.
    exposeHeadRoutes: false,
    trustProxy: settings.TRUST_PROXY.length > 0 && settings.TRUST_PROXY,
    genReqId: () => `${idPrefix}-${++requestCount}`,
    rewriteUrl: ({ url = '/' }) => withoutBasePath(mendPath(url)),
    clientErrorHandler: refuseUnparsedRequest,
    frameworkErrors: answerError,
  });

  leaveBodiesUnread(app);
  app.decorate('noteRefusal', noteRefusal).decorateRequest('tokenInBody');
  app.setErrorHandler(answerError);
  app.setNotFoundHandler((request, reply) =>
    request.url === basePath ? reply.redirect(`${basePath}/`) : answerError(new ApiError('not_found'), request, reply),
  );

  app.addHook('onRequest', answerBrowsers);
  app.addHook('onRequest', inGroups());
  drainOnClose(app);

  if (log.isLevelEnabled('debug')) {
    app.addHook('onResponse', async ({ id, method, routeOptions }, { statusCode, elapsedTime }) => {
      log.debug(
        { requestId: id, method, route: routeOptions.url, statusCode, ms: Math.round(elapsedTime) },
        'Answered',
      );
    });
  }
  return app;
}
