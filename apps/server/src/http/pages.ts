import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import serveStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { fromRoot } from '../root.ts';
import { basePathOf } from '../settings/environment.ts';
import { StartupError } from '../settings/startup-error.ts';

/** The folders that `npm run build` fills. */
export interface BuiltPages {
  app: string;
  console: string;
}

export const builtPages: BuiltPages = {
  app: fromRoot('apps/mobile/dist'),
  console: fromRoot('apps/console/dist'),
};

export const PAGE_HEADERS = {
  'content-security-policy': "frame-ancestors 'self'; object-src 'none'; base-uri 'self'; form-action 'self'",
  'referrer-policy': 'same-origin',
};

const NAMED_BY_CONTENT = /\/(assets|_expo)\//;

/** Expo fixes the app's base path when it is built. */
export function checkAppBuild({ app }: BuiltPages, publicUrl: string) {
  const page = join(app, 'index.html');
  if (existsSync(page) && !readFileSync(page, 'utf8').includes(`"${basePathOf(publicUrl)}/app/_expo/`)) {
    throw new StartupError(
      'The app was built for another sub-path than that of PUBLIC_URL: run `npm run build` again.',
    );
  }
}

/** Serves the browser build of the app at /app, and the console at the root. */
export function servePages(server: FastifyInstance, pages: BuiltPages) {
  const serve = (prefix: string, root: string, extend?: (scope: FastifyInstance) => void) => {
    if (!existsSync(root)) return;
    void server.register(
      async (scope) => {
        scope.addHook('onSend', async ({ url }, reply) => {
          const lasting = reply.statusCode < 400 && NAMED_BY_CONTENT.test(url);
          reply.headers({ ...PAGE_HEADERS, 'cache-control': lasting ? 'max-age=31536000, immutable' : 'no-cache' });
        });
        await scope.register(serveStatic, { root, preCompressed: true, cacheControl: false });
        extend?.(scope);
      },
      { prefix },
    );
  };

  serve('/', pages.console);
  serve('/app', pages.app, (scope) => {
    // The service worker's scope ends in a slash.
    scope.get('/', ({ url }, reply) =>
      url.startsWith('/app/') ? reply.sendFile('index.html') : reply.redirect(url.replace('/app', 'app/')),
    );
    scope.setNotFoundHandler(({ headers }, reply) =>
      headers.accept?.includes('text/html') ? reply.sendFile('index.html') : reply.code(404).send(),
    );
  });
}
