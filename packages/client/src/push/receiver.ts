import type { PushObstacle, PushRegistration } from '@multipush/contract/devices';
import type { ServerInfo } from '@multipush/contract/server';

export type Permission = 'granted' | Exclude<PushObstacle, 'no_provider' | 'no_service'>;

/** What a phone or a browser does to be rung. */
export interface PushReceiver {
  getPermission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  /** Gives nothing when the server has no provider that reaches this device. */
  register(server: ServerInfo): Promise<PushRegistration | undefined>;
  unregister(): Promise<void>;
  onTokenChange(listener: () => void): () => void;
}
