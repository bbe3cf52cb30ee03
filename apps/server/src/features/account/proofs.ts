import type { Proof, ProviderProof } from '@multipush/contract/account';
import { spend } from '../../db/allowances.ts';
import { ApiError } from '../../http/api-error.ts';
import { networkOf } from '../../http/network.ts';
import { MINUTE } from '../../outside/clock.ts';
import { requireAddress } from '../../outside/address.ts';
import { purposeOf } from '../codes/codes.ts';
import type { CodeUse } from '../codes/wording.ts';
import { redeemEitherCode } from '../sign-in/operator-code.ts';
import type { Identity } from '../sign-in/users.ts';
import { spendNonce } from './apple-nonces.ts';
import { checkOidcProof } from './oidc.ts';
import type { AccountParts } from './parts.ts';

type Needs = Pick<AccountParts, 'db' | 'clock' | 'vault' | 'settings' | 'providers'>;

/** Each attempt is a call that the provider counts against this server. */
const ATTEMPTS_PER_NETWORK_A_MINUTE = 60;

export interface ProvenIdentity extends Identity {
  /** What the provider needs to revoke the sign-in. */
  sealedSecret?: string;
  /** An address that the provider has verified. */
  email?: Identity;
}

export async function checkProviderProof(parts: Needs, proof: ProviderProof, ip: string): Promise<ProvenIdentity> {
  const { apple, wechat } = parts.providers;
  const key = `proofs-from:${networkOf(ip)}`;
  const waitMs = await spend(parts, { key, max: ATTEMPTS_PER_NETWORK_A_MINUTE, periodMs: MINUTE });
  if (waitMs) throw new ApiError('too_many_codes', { message: 'too many sign-ins were tried; wait a minute', waitMs });

  if (proof.method === 'oidc') return checkOidcProof(parts, proof);
  if (proof.method === 'wechat' && wechat) return { kind: 'wechat', value: await wechat.exchangeCode(proof.code) };
  if (proof.method === 'apple' && apple) {
    const { subject, nonce } = await apple.readToken(proof.identityToken);
    await spendNonce(parts, nonce);
    const refreshToken = await apple.exchangeCode(proof.authorizationCode, subject);
    return { kind: 'apple', value: subject, sealedSecret: parts.vault.seal(refreshToken) };
  }
  throw new ApiError('method_unavailable');
}

/** Spends a signed-in user's proof. An operator's code does for any use, as a server may have no mail or SMS. */
export async function checkProof(
  parts: Needs,
  proof: Proof,
  { userId, use, ip }: { userId: string; use: CodeUse; ip: string },
): Promise<ProvenIdentity> {
  if (proof.method !== 'code') return checkProviderProof(parts, proof, ip);
  const address = requireAddress(proof.address, parts.settings.signIn.PHONE_COUNTRY);
  const purpose = purposeOf({ use, userId });
  await redeemEitherCode(parts, { address: address.value, guesser: userId, purpose, code: proof.code });
  return address;
}
