import { privateReporting } from '@multipush/contract/scrub';
import type { AccountPlatform } from '../account.ts';

export const account: AccountPlatform = {
  loadScanner: async () => (await import('./scanner.tsx')).prepareScanner(),

  async startMonitor(dsn) {
    const Sentry = await import('@sentry/browser');
    const integrations = [
      Sentry.globalHandlersIntegration(),
      Sentry.eventFiltersIntegration(),
      Sentry.dedupeIntegration(),
    ];
    Sentry.init({ ...privateReporting, dsn, defaultIntegrations: false, integrations });
    return Sentry;
  },
};
