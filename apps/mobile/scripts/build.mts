import { cpSync, globSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { generateSW } from 'workbox-build';
import { precompress } from '../../precompress.ts';
import { basePathOf, loadEnvironment } from '../../server/src/settings/environment.ts';
import { expo } from './expo.mts';

const target = process.env.APP_DIST ?? 'dist';
// Expo writes only inside the project, and a server goes on serving the old build until this one is whole.
const staging = `.expo/web-${process.pid}`;
const { PUBLIC_URL } = loadEnvironment('../../.env');
const appPath = `${PUBLIC_URL ? basePathOf(PUBLIC_URL) : ''}/app`;
process.env.APP_PATH = appPath;

try {
  expo('export', '--platform', 'web', '--output-dir', staging);
  const page = readFileSync(`${staging}/index.html`, 'utf8').replaceAll('%APP_PATH%', appPath);
  writeFileSync(`${staging}/index.html`, page);
  // The scanner and crash reports are loaded on use, and are of no use offline.
  const loadedOnUse = globSync('_expo/**/*.js', { cwd: staging }).filter(
    (file) => !page.includes(file) && !/worker|SignedIn/.test(file),
  );
  await generateSW({
    swDest: `${staging}/service-worker.js`,
    globDirectory: staging,
    globPatterns: ['**/*.{html,js,wasm,png,svg,webmanifest}'],
    globIgnores: ['web-push.js', '**/zxing*', ...loadedOnUse],
    maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
    dontCacheBustURLsMatching: /[0-9a-f]{32}/,
    navigateFallback: 'index.html',
    importScripts: ['web-push.js'],
    inlineWorkboxRuntime: true,
    skipWaiting: true,
    clientsClaim: true,
    sourcemap: false,
  });
  await precompress(staging);
  rmSync(`${target}/_expo`, { recursive: true, force: true });
  cpSync(staging, target, { recursive: true });
} finally {
  rmSync(staging, { recursive: true, force: true });
}
