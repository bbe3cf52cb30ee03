import { cpSync, globSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { generateSW } from 'workbox-build';
import { expo } from './expo.mts';

const target = process.env.APP_DIST ?? 'dist';
// Expo writes only inside the project, and a server goes on serving the old build until this one is whole.
const staging = `.expo/web-${process.pid}`;

try {
  expo('export', '--platform', 'web', '--output-dir', staging);
  await generateSW({
    swDest: `${staging}/service-worker.js`,
    globDirectory: staging,
    globPatterns: ['**/*.{html,js,wasm,png,svg,webmanifest}'],
    globIgnores: ['web-push.js'],
    maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
    dontCacheBustURLsMatching: /[0-9a-f]{32}/,
    navigateFallback: 'index.html',
    importScripts: ['web-push.js'],
    inlineWorkboxRuntime: true,
    skipWaiting: true,
    clientsClaim: true,
    sourcemap: false,
  });
  for (const file of globSync(`${staging}/**/*.{js,wasm}`))
    writeFileSync(`${file}.gz`, gzipSync(readFileSync(file), { level: 9 }));
  rmSync(`${target}/_expo`, { recursive: true, force: true });
  cpSync(staging, target, { recursive: true });
} finally {
  rmSync(staging, { recursive: true, force: true });
}
