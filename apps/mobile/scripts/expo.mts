import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

/** Runs Expo's command line without its calls home. */
export function expo(...args: string[]) {
  execFileSync(process.execPath, [fileURLToPath(import.meta.resolve('expo/bin/cli')), ...args], {
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}
