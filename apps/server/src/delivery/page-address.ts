import { parse, stringify } from 'uuid';
import type { Core } from '../core.ts';
import { isSameSecret, type Vault } from '../vault.ts';

const PART_LENGTH = 22;

/** A chat app may take a final `-` or `_` for punctuation and leave it out of the link. */
const sign = (vault: Vault, packedId: string) =>
  vault.digest('page', packedId).replace(/[-_]/g, '').slice(0, PART_LENGTH);

/** Signed rather than stored, so that a delivery whose text fits pays nothing for having a page. */
export function pageUrlOf({ settings, vault }: Pick<Core, 'settings' | 'vault'>, deliveryId: string) {
  const packedId = Buffer.from(parse(deliveryId)).toString('base64url');
  return `${settings.PUBLIC_URL}/m/${packedId}${sign(vault, packedId)}`;
}

/** The message in the console, which asks for a sign-in first. */
export const signInUrlOf = ({ settings }: Pick<Core, 'settings'>, messageId: string) =>
  `${settings.PUBLIC_URL}/#/inbox/${messageId}`;

export function deliveryIdIn(vault: Vault, pageKey: string) {
  const packedId = pageKey.slice(0, PART_LENGTH);
  if (!isSameSecret(pageKey, packedId + sign(vault, packedId))) return undefined;
  return stringify(Buffer.from(packedId, 'base64url'));
}
