import { randomInt } from 'node:crypto';
import { fingerprint, type Vault } from '../../vault.ts';

/** Crockford's base 32, which has no letter that looks like a digit. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

const fourOf = (make: () => string) => Array.from({ length: 4 }, make);

/** The same for a code however it was typed: in either case, at full width, spaced, or with an O for a 0. */
export const inviteHashOf = (typed: string) =>
  fingerprint(
    typed
      .normalize('NFKC')
      .toUpperCase()
      .replace(/[^0-9A-Z]/g, '')
      .replace(/O/g, '0')
      .replace(/[IL]/g, '1'),
  );

export const NO_INVITE = { inviteHash: null, sealedInvite: null };

/** The columns of a new code of 80 random bits. */
export function newInvite(vault: Vault) {
  const code = fourOf(() => fourOf(() => ALPHABET.charAt(randomInt(ALPHABET.length))).join('')).join('-');
  return { inviteHash: inviteHashOf(code), sealedInvite: vault.seal(code) };
}
