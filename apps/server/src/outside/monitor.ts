import { z } from 'zod';
import { privateReporting, tagsOf } from '@multipush/contract/scrub';
import { SECOND } from './clock.ts';
import { delivered, rejected, retry, type Outcome } from './outcome.ts';

// Given anything else, the SDK would start and report nothing.
const Dsn = z
  .string()
  .regex(/^https?:\/\/\w+(:\w*)?@\S+\/\d+$/, 'must look like https://KEY@sentry.example.com/1')
  // An old DSN also holds a secret, which Sentry ignores and the app must not be told.
  .overwrite((dsn) => dsn.replace(/:\w*@/, '@'));

export const MonitorSettings = z.object({ SENTRY_DSN: Dsn.optional(), SENTRY_APP_DSN: Dsn.optional() });

export interface Monitor {
  capture(error: unknown, doing: string): void;
  /** Reports an error that is none, and waits for Sentry's answer. */
  sendTest(signal: AbortSignal): Promise<Outcome>;
  close(): Promise<unknown>;
}

function outcomeOf(status: number | undefined) {
  if (!status) return retry({ code: 'connection_failed' });
  if (status < 300) return delivered;
  const said = { provider: 'Sentry', providerCode: String(status) };
  if (status === 429 || status >= 500) return retry({ code: 'provider_busy', ...said });
  return rejected({ code: 'setting_refused', setting: 'SENTRY_DSN', ...said });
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
    async sendTest(signal) {
      const { promise, resolve } = Promise.withResolvers<Outcome>();
      const id = Sentry.captureException(new Error(), { tags: { doing: 'testing Sentry, on purpose' } });
      const stopListening = client?.on('afterSendEvent', (event, { statusCode }) => {
        if (event.event_id === id) resolve(outcomeOf(statusCode));
      });
      signal.addEventListener('abort', () => resolve(retry({ code: 'timeout' })));
      return promise.finally(stopListening);
    },
    close: async () => client?.close(2 * SECOND),
  };
}
