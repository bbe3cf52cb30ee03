/** Signed addresses at which the server fetches a picture that a message names, on one account's allowance. */
import { kindOf, type Attachment } from '@multipush/contract/attachments';
import { needsProxy, throughProxy } from '@multipush/contract/pictures';
import { DAY } from '../outside/clock.ts';
import type { Settings } from '../settings/settings.ts';
import { isSameSecret, type Vault } from '../vault.ts';
import type { AddressNeeds } from './describe.ts';

/** Signed in place of a picture's address, in a key that only its own account is given. */
const ANY_PICTURE = '';

const sign = (vault: Vault, ...parts: string[]) => vault.digest('picture', ...parts).slice(0, 22);

export const trustedDomainsOf = ({ PUBLIC_URL, TRUSTED_DOMAINS }: Settings) => [
  new URL(PUBLIC_URL).hostname,
  ...TRUSTED_DOMAINS,
];

/** It lasts at least `days`, and stays the same all day. */
export function proxyUrlOf({ settings, vault, clock }: AddressNeeds, userId: string, url = ANY_PICTURE, days = 1) {
  const lastDay = String(Math.floor(clock.now() / DAY) + days);
  return `${settings.PUBLIC_URL}/p/${userId}.${lastDay}.${sign(vault, userId, lastDay, url)}`;
}

/** Where a device that is not signed in gets the picture at `url`. */
export const pictureAddressOf = (needs: AddressNeeds, userId: string, url: string, days?: number) =>
  needsProxy(url, trustedDomainsOf(needs.settings)) ? throughProxy(proxyUrlOf(needs, userId, url, days), url) : url;

/** The same for a file. Gives nothing if it is no picture. */
export const pictureUrlOf = (
  needs: AddressNeeds,
  userId: string,
  { url, type = '' }: Partial<Attachment>,
  days?: number,
) => (url && kindOf(type) === 'picture' ? pictureAddressOf(needs, userId, url, days) : null);

/** Gives nobody for a key that is forged, has expired or is another picture's. */
export function holderOfPictureKey({ vault, clock }: AddressNeeds, key: string, url: string) {
  const [userId = '', lastDay = '', signature = ''] = key.split('.');
  const isSigned = [url, ANY_PICTURE].some((each) => isSameSecret(signature, sign(vault, userId, lastDay, each)));
  return isSigned && Math.floor(clock.now() / DAY) <= Number(lastDay) ? userId : undefined;
}
