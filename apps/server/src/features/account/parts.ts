import { returnFromOidc } from '@multipush/contract/sign-in';
import { connectApple } from '../../outside/identity/apple.ts';
import type { IdentityAccess } from '../../outside/identity/ask.ts';
import { connectOidc } from '../../outside/identity/oidc.ts';
import { connectWeChat } from '../../outside/identity/wechat.ts';
import type { Parts } from '../../parts.ts';
import { createAppleRevoker } from './apple-revocations.ts';

/** The shared parts and the sign-in providers. A provider without settings is undefined. */
export type AccountParts = ReturnType<typeof withProviders>;

export function connectSignInProviders(needs: IdentityAccess & Pick<Parts, 'settings'>) {
  const { account, PUBLIC_URL } = needs.settings;
  return {
    apple: connectApple(account, needs),
    wechat: connectWeChat(account, needs),
    oidc: connectOidc(account, PUBLIC_URL + returnFromOidc.path, needs),
  };
}

export function withProviders(parts: Parts) {
  const providers = connectSignInProviders(parts);
  return { ...parts, providers, revokeApple: createAppleRevoker(parts, providers.apple) };
}
