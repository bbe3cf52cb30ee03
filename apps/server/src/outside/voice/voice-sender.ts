import type { Language } from '@multipush/contract/text';
import type { Failure, Outcome } from '../outcome.ts';

export interface Call {
  to: string;
  title: string;
  language: Language;
  /** Where a provider that can hear the keypad reports a key. Given for an alert that can be acknowledged. */
  keypressUrl?: string;
}

export interface PlacedCall {
  /** The provider's own. */
  id: string;
  placedAt: number;
}

/** A failure here is of the question, and not of the call. */
export type CallReport = { kind: 'ended'; outcome: Outcome } | { kind: 'under_way' } | Failure;

export interface VoiceSender {
  /** Delivered means that the provider has agreed to make the call. */
  send(call: Call, signal: AbortSignal): Promise<Outcome>;
  check(call: PlacedCall, signal: AbortSignal): Promise<CallReport>;
}
