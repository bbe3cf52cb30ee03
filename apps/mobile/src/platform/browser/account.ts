import { leaveForOidc, readOidcReturn } from '@multipush/client/sign-in/oidc-redirect';
import { privateReporting } from '@multipush/contract/scrub';
import type { AccountPlatform } from '../account.ts';

readOidcReturn();

export const account: AccountPlatform = {
  oidc: { client: 'app', authorize: async (started, intent) => leaveForOidc(started, intent) },

  onPairingCode(listener) {
    function report() {
      const [, code] = /^#pair=(\d+)$/.exec(location.hash) ?? [];
      if (!code) return;
      history.replaceState(history.state, '', location.pathname);
      listener(code);
    }
    report();
    addEventListener('hashchange', report);
    return () => removeEventListener('hashchange', report);
  },

  mustInstallToRing: isSecureContext && !('PushManager' in self) && 'standalone' in navigator && !navigator.standalone,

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
