/** Signed addresses of the server's copies of the pictures that messages name. */
import { addressOfCopy, needsCopy } from '@multipush/contract/pictures';
import { DAY } from '../outside/clock.ts';
import type { Settings } from '../settings/settings.ts';
import { isSameSecret, type Vault } from '../vault.ts';
import type { AddressNeeds } from './describe.ts';

/** Signed in place of a message's id, in a key that only its own account is given. */
const ANY_MESSAGE = '';

interface Access {
  userId: string;
  messageId: string;
  /** It lasts at least this many. */
  days?: number;
}

const sign = (vault: Vault, ...parts: string[]) => vault.digest('picture', ...parts).slice(0, 22);

export const trustOf = ({ PUBLIC_URL, TRUSTED_DOMAINS }: Settings) => ({
  publicUrl: PUBLIC_URL,
  trustedDomains: [new URL(PUBLIC_URL).hostname, ...TRUSTED_DOMAINS],
});

/** It stays the same all day, so that caches can keep a picture. */
export function copiesUrlOf(
  { settings, vault, clock }: AddressNeeds,
  userId: string,
  messageId = ANY_MESSAGE,
  days = 1,
) {
  const lastDay = String(Math.floor(clock.now() / DAY) + days);
  return `${settings.PUBLIC_URL}/p/${userId}.${lastDay}.${sign(vault, userId, lastDay, messageId)}`;
}

/** Where a device that is not signed in gets the picture at `url`. */
export const pictureAddressOf = (needs: AddressNeeds, { userId, messageId, days }: Access, url: string) =>
  needsCopy(url, trustOf(needs.settings))
    ? addressOfCopy(copiesUrlOf(needs, userId, messageId, days), messageId, url)
    : url;

/** Gives nobody for a key that is forged, has expired or is another message's. */
export function holderOfPictureKey({ vault, clock }: AddressNeeds, key: string, messageId: string) {
  const [userId = '', lastDay = '', signature = ''] = key.split('.');
  const isSigned = [messageId, ANY_MESSAGE].some((id) => isSameSecret(signature, sign(vault, userId, lastDay, id)));
  return isSigned && Math.floor(clock.now() / DAY) <= Number(lastDay) ? userId : undefined;
}
