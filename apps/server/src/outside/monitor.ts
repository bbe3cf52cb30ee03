import { z } from 'zod';

export const MonitorSettings = z.object({ SENTRY_DSN: z.url().optional(), SENTRY_APP_DSN: z.url().optional() });

export interface Monitor {
  capture(error: unknown, doing: string): void;
  close(): Promise<unknown>;
}

export async function connectMonitor(_settings: z.infer<typeof MonitorSettings>): Promise<Monitor | undefined> {
  return undefined;
}
