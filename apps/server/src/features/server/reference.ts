import { hash } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import serveStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { buildOpenApi, getOpenApi, getReference } from '@multipush/contract/openapi';
import type { Api } from '../../http/api.ts';
import { PAGE_HEADERS } from '../../http/pages.ts';
import { referenceStyles } from './reference-styles.ts';

const ASSETS = ['/swagger-ui.css', '/swagger-ui-bundle.js'];

const script = `
  document.documentElement.classList.toggle('dark-mode', matchMedia('(prefers-color-scheme: dark)').matches);
  SwaggerUIBundle({ url: 'api/openapi.json', dom_id: 'main', deepLinking: true, validatorUrl: null });`;

const page = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Multipush API</title>
<link rel="icon" href="data:,">
<link rel="stylesheet" href="docs/assets/swagger-ui.css">
<style>${referenceStyles}</style>
<main id="reference"></main>
<script src="docs/assets/swagger-ui-bundle.js"></script>
<script>${script}</script>
</html>`;

const policy = [
  "default-src 'self'",
  `script-src 'self' 'sha256-${hash('sha256', script, 'base64')}'`,
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' data:",
  "frame-ancestors 'self'",
].join('; ');

export function addReference(app: FastifyInstance, api: Api, publicUrl: string) {
  let document: string | undefined;

  api.raw(getOpenApi, ({ reply }) => {
    document ??= JSON.stringify(buildOpenApi(api.routes, publicUrl));
    return reply.type('application/json').send(document);
  });

  api.raw(getReference, ({ request, reply }) =>
    request.url.startsWith('/docs/')
      ? reply.redirect('../docs')
      : reply
          .headers({ ...PAGE_HEADERS, 'content-security-policy': policy })
          .type('text/html')
          .send(page),
  );

  void app.register(serveStatic, {
    root: fileURLToPath(new URL('.', import.meta.resolve('swagger-ui-dist/package.json'))),
    prefix: '/docs/assets/',
    allowedPath: (path) => ASSETS.includes(path),
    decorateReply: false,
    maxAge: '1d',
  });
}
