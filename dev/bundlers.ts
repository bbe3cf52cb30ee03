import { spawn } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { createServer } from 'vite';
import { StartupError } from '@multipush/server/settings/startup-error';

const pathOf = (specifier: string) => fileURLToPath(import.meta.resolve(specifier));

/** Serves the app's dev entry, and ends with this process. */
export function startExpo(host: string, port: number, serverUrl: string) {
  const reach = host === '127.0.0.1' ? '--localhost' : '--lan';
  const expo = spawn(process.execPath, [pathOf('expo/bin/cli'), 'start', '--web', reach, '--port', String(port)], {
    cwd: pathOf('./phone'),
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      EXPO_PUBLIC_SERVER_URL: serverUrl,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      // No desktop debugger, and no announcements on the network.
      EXPO_UNSTABLE_HEADLESS: '1',
      // Headless would skip Expo's web check, with a warning at each start.
      EXPO_NO_WEB_SETUP: '0',
      BROWSER: 'none',
    },
  });
  process.on('exit', () => expo.kill());
  return new Promise<void>((resolve, reject) => {
    expo.stdout.on('data', (text: Buffer) => text.includes(`:${port}`) && resolve());
    expo.on('exit', () => reject(new StartupError('Expo did not start: its reason is above.')));
  });
}

export async function startVite(host: string, port: number, serverUrl: string) {
  const server = { target: serverUrl, ws: true };
  const vite = await createServer({
    root: pathOf('../apps/console'),
    logLevel: 'warn',
    server: { host, port, strictPort: true, proxy: { '/api': server, '/docs': server } },
  });
  await vite.listen();
}
