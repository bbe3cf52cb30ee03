import type { PushProvider, PushRegistration } from '@multipush/contract/devices';
import type { Priority } from '@multipush/contract/message';
import type { Outcome } from '../outcome.ts';

export type PushDevice = PushRegistration & { id: string; userId: string; registeredAt: Date };

export interface PushPayload {
  title: string;
  /** Plain text of any length: each provider cuts it to what it takes. */
  body: string;
  messageId: string;
}

export interface PushOptions {
  priority: Priority;
  /** The reader's unread count. */
  badge: number;
  signal: AbortSignal;
}

export interface PushSender {
  /** The providers that have settings on this server. */
  providers: PushProvider[];
  /** `gone` means that the provider has unregistered the device, and disables it. */
  send(device: PushDevice, payload: PushPayload, options: PushOptions): Promise<Outcome>;
  close?(): void;
}
