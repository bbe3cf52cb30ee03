import type { AccountPlatform } from '../account.ts';
import { startMonitor } from '../sentry.ts';

export const account: AccountPlatform = {
  loadScanner: async () => (await import('./scanner.tsx')).prepareScanner(),
  startMonitor,
};
