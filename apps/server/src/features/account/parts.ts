import { connectApple } from '../../outside/identity/apple.ts';
import { connectWeChat } from '../../outside/identity/wechat.ts';
import type { Parts } from '../../parts.ts';
import { createAppleRevoker } from './apple-revocations.ts';

/** The shared parts and the sign-in providers. A provider without settings is undefined. */
export type AccountParts = ReturnType<typeof withProviders>;

export function withProviders(parts: Parts) {
  const apple = connectApple(parts.settings.account, parts);
  const wechat = connectWeChat(parts.settings.account, parts);
  return { ...parts, providers: { apple, wechat }, revokeApple: createAppleRevoker(parts, apple) };
}
