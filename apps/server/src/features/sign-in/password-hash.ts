import { randomBytes, scrypt, type ScryptOptions } from 'node:crypto';
import { promisify } from 'node:util';
import pLimit from 'p-limit';
import { ApiError } from '../../http/api-error.ts';
import { SECOND } from '../../outside/clock.ts';
import { isSameSecret } from '../../vault.ts';

/** Among OWASP's equally strong settings for scrypt, one that takes only 16 MB. */
const COST = { N: 2 ** 14, r: 8, p: 5 };
const MAX_WAITING = 50;

// Hashing shares Node's four threads with the name lookups of deliveries, which a flood of guesses must not hold up.
const oneAtATime = pLimit(1);

async function derive(password: string, salt: string, { N, r, p }: ScryptOptions) {
  if (oneAtATime.pendingCount >= MAX_WAITING) throw new ApiError('unavailable', { waitMs: 10 * SECOND });
  // Keyboards differ in how they encode accents and full-width letters.
  const key = await oneAtATime(() =>
    promisify<string, string, number, ScryptOptions, Buffer>(scrypt)(password.normalize('NFKC'), salt, 32, { N, r, p }),
  );
  return ['scrypt', N, r, p, salt, key.toString('base64url')].join('$');
}

export const hashPassword = (password: string) => derive(password, randomBytes(16).toString('base64url'), COST);

/** Takes as long without a hash, so that the time does not tell who has an account. */
export async function matchesHash(password: string, hash: string | null | undefined) {
  if (!hash) return hashPassword(password).then(() => false);
  const [, N, r, p, salt = ''] = hash.split('$');
  return isSameSecret(hash, await derive(password, salt, { N: Number(N), r: Number(r), p: Number(p) }));
}
