import { returnFromOidc } from '@multipush/contract/sign-in';
import { connectApple } from '../../outside/identity/apple.ts';
import { connectOidc } from '../../outside/identity/oidc.ts';
import { connectWeChat } from '../../outside/identity/wechat.ts';
import type { Parts } from '../../parts.ts';
import { createAppleRevoker } from './apple-revocations.ts';

/** The shared parts and the sign-in providers. A provider without settings is undefined. */
export type AccountParts = ReturnType<typeof withProviders>;

export function withProviders(parts: Parts) {
  const apple = connectApple(parts.settings.account, parts);
  const wechat = connectWeChat(parts.settings.account, parts);
  const oidc = connectOidc(parts.settings.account, parts.settings.PUBLIC_URL + returnFromOidc.path, parts);
  return { ...parts, providers: { apple, wechat, oidc }, revokeApple: createAppleRevoker(parts, apple) };
}
