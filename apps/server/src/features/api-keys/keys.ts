import { randomBytes } from 'node:crypto';
import type { Scope } from '@multipush/contract/route';
import type { Core } from '../../core.ts';
import type { Db } from '../../db/database.ts';
import { ApiError, orFail } from '../../http/api-error.ts';
import { currentDate, MINUTE } from '../../outside/clock.ts';
import { fingerprint } from '../../vault.ts';

export function mintKey() {
  const key = `mpk_${randomBytes(24).toString('hex')}`;
  return { key, stored: { keyHash: fingerprint(key), last4: key.slice(-4) } };
}

const BEARS_KEY = /^bearer\s+mpk_/i;

/** Asked of every request, so it allocates nothing. */
export const bearsKey = (authorization = '') => BEARS_KEY.test(authorization);

const selectGoodKeys = (db: Db) =>
  db
    .selectFrom('apiKeys')
    .innerJoin('users', 'users.id', 'userId')
    .select(['apiKeys.id', 'userId', 'scopes', 'isPhone', 'lastUsedAt'])
    .where('status', '=', 'active')
    .where('disabledAt', 'is', null);

/** Says whose key this is, or throws. Without a `scope`, no key is admitted. */
export async function admitKey({ db, clock }: Pick<Core, 'db' | 'clock'>, key: string, scope: Scope | undefined) {
  const { id, userId, scopes, isPhone, lastUsedAt } = await selectGoodKeys(db)
    .where('keyHash', '=', fingerprint(key))
    .executeTakeFirstOrThrow(orFail('invalid_key'));

  // A refused use counts too: it may be the only sign that a key has leaked.
  if (clock.now() - (lastUsedAt?.getTime() ?? 0) >= MINUTE) {
    await db
      .updateTable('apiKeys')
      .set({ lastUsedAt: currentDate(clock) })
      .where('id', '=', id)
      .execute();
  }
  if (!scope) throw new ApiError('out_of_scope', { message: 'no API key may do this; sign in, or use a send token' });
  if (!scopes.includes(scope)) throw new ApiError('out_of_scope', { message: `this key lacks the scope "${scope}"` });
  return { userId, keyId: id, isPhone };
}

/** A stream that a key opened asks this on the live events `ready` and `changed: keys`. */
export const isKeyAlive = async (db: Db, keyId: string) =>
  Boolean(await selectGoodKeys(db).where('apiKeys.id', '=', keyId).executeTakeFirst());

export const revokeKeysOf = (db: Db, userId: string) => db.deleteFrom('apiKeys').where('userId', '=', userId).execute();
