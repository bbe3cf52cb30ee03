import { privateReporting, tagsOf } from '@multipush/contract/scrub';
import type { Monitor } from './account.ts';

/** The SDK is not even loaded until there is a DSN. */
export async function startMonitor(dsn: string): Promise<Monitor> {
  const Sentry = await import('@sentry/react-native');
  Sentry.init({
    ...privateReporting,
    dsn,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    integrations: (defaults) => defaults.filter(({ name }) => name !== 'Breadcrumbs'),
  });
  return {
    capture: (error, doing) => void Sentry.captureException(error, { tags: tagsOf(error, doing) }),
    stop: Sentry.close,
  };
}
