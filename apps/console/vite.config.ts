import { frameScriptHash } from '@multipush/render';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';
import { precompress } from '../precompress.ts';

// A message's frame inherits this policy, so it admits that frame's script, inline styles and images.
const POLICY = [
  "default-src 'none'",
  `script-src 'self' ${frameScriptHash}`,
  "style-src 'self' 'unsafe-inline'",
  'img-src https: http: data:',
  "connect-src 'self'",
  "base-uri 'none'",
  "form-action 'none'",
].join('; ');

const chunks = [
  // Browsers keep these across upgrades. Zod's setting goes with it, to run before any schema is made.
  { name: 'libraries', test: /node_modules.(react-dom|react-router|axios|zod)|without-eval/ },
  // All that Sign-In and the shell need, and nothing that only the pages do.
  { name: 'start', tags: ['$initial' as const] },
  // One request in place of dozens of small ones.
  { name: 'shared', minShareCount: 4 },
];

const release: Plugin = {
  name: 'multipush-release',
  apply: 'build',
  transformIndexHtml: () => [{ tag: 'meta', attrs: { 'http-equiv': 'Content-Security-Policy', content: POLICY } }],
  writeBundle: ({ dir = 'dist' }) => precompress(dir),
};

export default defineConfig({
  base: './',
  plugins: [react(), release],
  build: {
    outDir: process.env.CONSOLE_DIST,
    emptyOutDir: true,
    rolldownOptions: { output: { codeSplitting: { groups: chunks } } },
  },
});
