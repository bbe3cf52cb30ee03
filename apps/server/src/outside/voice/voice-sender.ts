import type { Language } from '@multipush/contract/text';
import type { Outcome } from '../outcome.ts';

export interface Call {
  to: string;
  title: string;
  language: Language;
  /** Where a provider that can hear the keypad reports a key. Given for an alert that can be acknowledged. */
  keypressUrl?: string;
}

export interface VoiceSender {
  /** Delivered means that the provider has agreed to make the call. */
  send(call: Call, signal: AbortSignal): Promise<Outcome>;
}
