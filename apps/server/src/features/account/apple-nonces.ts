import { randomUUID } from 'node:crypto';
import type { Core } from '../../core.ts';
import { spend } from '../../db/allowances.ts';
import { ApiError } from '../../http/api-error.ts';
import { MINUTE } from '../../outside/clock.ts';
import { isSameSecret } from '../../vault.ts';

const LIFETIME = 5 * MINUTE;

const signed = ({ vault }: Pick<Core, 'vault'>, id: string, expiry: string) =>
  [id, expiry, vault.digest('apple-nonce', id, expiry)].join('.');

/** Signed rather than stored, so that a stranger who asks for many fills no table. */
export const issueNonce = (core: Pick<Core, 'clock' | 'vault'>) =>
  signed(core, randomUUID(), String(core.clock.now() + LIFETIME));

/** Throws unless this server issued the nonce, lately, and it has not been used. */
export async function spendNonce(core: Pick<Core, 'db' | 'clock' | 'vault'>, nonce = '') {
  const [id = '', expiry = ''] = nonce.split('.');
  const isCurrent = isSameSecret(nonce, signed(core, id, expiry)) && Number(expiry) > core.clock.now();
  if (!isCurrent || (await spend(core, { key: `apple-nonce:${id}`, max: 1, periodMs: LIFETIME }))) {
    throw new ApiError('proof_refused');
  }
}
