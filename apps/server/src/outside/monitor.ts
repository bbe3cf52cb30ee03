import { z } from 'zod';
import { privateReporting, tagsOf } from '@multipush/contract/scrub';
import { SECOND } from './clock.ts';

// Given anything else, the SDK would start and report nothing.
const Dsn = z
  .string()
  .regex(/^https?:\/\/\w+(:\w*)?@\S+\/\d+$/, 'must look like https://KEY@sentry.example.com/1')
  // An old DSN also holds a secret, which Sentry ignores and the app must not be told.
  .overwrite((dsn) => dsn.replace(/:\w*@/, '@'));

export const MonitorSettings = z.object({ SENTRY_DSN: Dsn.optional(), SENTRY_APP_DSN: Dsn.optional() });

export interface Monitor {
  capture(error: unknown, doing: string): void;
  close(): Promise<unknown>;
}

export async function connectMonitor({ SENTRY_DSN }: z.infer<typeof MonitorSettings>): Promise<Monitor | undefined> {
  if (!SENTRY_DSN) return undefined;
  const Sentry = await import('@sentry/node');
  // The default integrations wrap every request and query, which costs time and gathers what must not be sent.
  const client = Sentry.initWithoutDefaultIntegrations({
    ...privateReporting,
    dsn: SENTRY_DSN,
    enableRuntimeChannelInjection: false,
    // Node raises an unhandled rejection as an uncaught exception too. The process still ends, once the report is out.
    integrations: [Sentry.onUncaughtExceptionIntegration()],
  });
  return {
    capture: (error, doing) => void Sentry.captureException(error, { tags: tagsOf(error, doing) }),
    close: async () => client?.close(2 * SECOND),
  };
}
