/** Signed addresses of the server's copies of the pictures that messages name. */
import { needsCopy } from '@multipush/contract/pictures';
import { DAY } from '../outside/clock.ts';
import type { Settings } from '../settings/settings.ts';
import { fingerprint, isSameSecret } from '../vault.ts';
import { pack, sign, unpack, type AddressNeeds } from './describe.ts';

/** A message, and whose copy of it. */
export interface Reading {
  userId: string;
  messageId: string;
}

/** A reader's id, a message's, the hash of the picture's own address, and their signature. */
const PICTURE_KEY = /^([\w-]{22})([\w-]{22})([\w-]{43})([a-zA-Z\d]{22})(?:\.[a-z]+)?$/;

const today = ({ clock }: AddressNeeds) => Math.floor(clock.now() / DAY);

export const trustOf = ({ PUBLIC_URL, TRUSTED_DOMAINS }: Settings) => ({
  publicUrl: PUBLIC_URL,
  trustedDomains: [new URL(PUBLIC_URL).hostname, ...TRUSTED_DOMAINS],
});

/** For all of an account's pictures. It stays the same all day, so that caches can keep them. */
export function copiesUrlOf(needs: AddressNeeds, userId: string) {
  const signed = `${userId}.${today(needs) + 1}`;
  return `${needs.settings.PUBLIC_URL}/p/${signed}.${sign(needs.vault, 'pictures', signed)}`;
}

/** Gives nobody for a key that is forged or has expired. */
export function holderOfCopiesKey(needs: AddressNeeds, key: string) {
  const [userId, lastDay, signature = ''] = key.split('.');
  const isSigned = isSameSecret(signature, sign(needs.vault, 'pictures', `${userId}.${lastDay}`));
  return isSigned && today(needs) <= Number(lastDay) ? userId : undefined;
}

/** Where a device that is not signed in gets the picture at `url`. It has no last day, as a chat keeps its history. */
export function pictureAddressOf({ settings, vault }: AddressNeeds, { userId, messageId }: Reading, url: string) {
  if (!needsCopy(url, trustOf(settings))) return url;
  const signed = pack(userId) + pack(messageId) + fingerprint(url);
  // Some apps know a picture only by the end of its address.
  const extension = /\.(png|jpe?g|gif|webp)(?=$|[?#])/.exec(url.toLowerCase())?.[0].replace('jpeg', 'jpg') ?? '';
  return `${settings.PUBLIC_URL}/p/${signed}${sign(vault, 'picture', signed)}${extension}`;
}

/** Gives nothing for a key that is forged. */
export function readPictureKey({ vault }: AddressNeeds, key: string) {
  const [, user = '', message = '', urlHash = '', signature = ''] = PICTURE_KEY.exec(key) ?? [];
  if (!isSameSecret(signature, sign(vault, 'picture', user + message + urlHash))) return undefined;
  return { userId: unpack(user), messageId: unpack(message), urlHash };
}
