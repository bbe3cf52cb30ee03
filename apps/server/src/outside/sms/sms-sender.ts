import type { Outcome } from '../outcome.ts';

/** Mainland providers fill approved templates, so they take `params`. Those that take free text use `text`. */
type Sms = { to: string; text: string } & (
  { kind: 'code'; params: { code: string; minutes: string } } | { kind: 'notice'; params: { title: string } }
);

export interface SmsSender {
  /** An operator may hold a template for codes and none for notices. */
  kinds: Sms['kind'][];
  send(sms: Sms, signal: AbortSignal): Promise<Outcome>;
}
