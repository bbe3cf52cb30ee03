import type { PushProvider, PushRegistration } from '@multipush/contract/devices';
import type { Priority } from '@multipush/contract/message';
import { fingerprint } from '../../vault.ts';
import type { Outcome } from '../outcome.ts';
import type { WebPushKeys } from './vapid.ts';

export interface PushDevice extends PushRegistration {
  id: string;
  userId: string;
  registeredAt: Date;
  /**
   * A subscription takes only the keys that it was made for. Where those are the server's own, they are sealed with it,
   * so that it goes on ringing if the settings later bring others.
   */
  webPushKeys?: WebPushKeys;
}

/** What a registration is looked up by. */
export const pushHashOf = ({ provider, token }: PushRegistration) => fingerprint(`${provider}:${token}`);

export interface PushPayload {
  title: string;
  /** Plain text of any length: each provider cuts it to what it takes. */
  body: string;
  messageId: string;
  /** The address of a picture to show, where the platform can. */
  picture?: string;
  /** A notification replaces the last one of its alert. */
  alertId?: string;
  /** Gives it an Acknowledge button. The words are for a service worker, which has none of its own. */
  acknowledge?: { label: string; failed: string };
}

interface PushOptions {
  priority: Priority;
  /** The reader's unread count. */
  badge: number;
  signal: AbortSignal;
}

export interface PushSender {
  /** Web Push, and the providers that have settings on this server. */
  providers: PushProvider[];
  /** `gone` means that the provider has unregistered the device, and disables it. */
  send(device: PushDevice, payload: PushPayload, options: PushOptions): Promise<Outcome>;
  close?(): void;
}
