import { globSync, readFileSync, writeFileSync } from 'node:fs';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { frameScriptHash } from '@multipush/render';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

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

const release: Plugin = {
  name: 'multipush-release',
  apply: 'build',
  transformIndexHtml: () => [{ tag: 'meta', attrs: { 'http-equiv': 'Content-Security-Policy', content: POLICY } }],
  writeBundle({ dir }) {
    for (const file of globSync(`${dir}/**/*.{js,css}`)) {
      writeFileSync(`${file}.gz`, gzipSync(readFileSync(file), { level: 9 }));
      writeFileSync(`${file}.br`, brotliCompressSync(readFileSync(file)));
    }
  },
};

export default defineConfig({
  base: './',
  plugins: [react(), release],
  build: { outDir: process.env.CONSOLE_DIST, emptyOutDir: true },
});
