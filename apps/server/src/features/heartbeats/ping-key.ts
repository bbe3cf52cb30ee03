import { randomBytes } from 'node:crypto';
import type { Core } from '../../core.ts';
import type { Db } from '../../db/database.ts';
import { orFail } from '../../http/api-error.ts';
import { announceChange } from '../../live/announce.ts';
import { fingerprint } from '../../vault.ts';

/** Tells it from a heartbeat's own key, so that a slug may be `fail` or `1`. */
const PREFIX = 'pk_';

export const isPingKey = (key: string) => key.startsWith(PREFIX);

export const ownerOfPingKey = (db: Db, key: string) =>
  db
    .selectFrom('pingKeys')
    .select('userId')
    .where('keyHash', '=', fingerprint(key))
    .executeTakeFirstOrThrow(orFail('heartbeat_not_found'));

/** It is made when it is first asked for. */
export async function pingKeyOf({ db, vault }: Pick<Core, 'db' | 'vault'>, userId: string, { renew = false } = {}) {
  const key = PREFIX + randomBytes(16).toString('hex');
  const fresh = { keyHash: fingerprint(key), sealedKey: vault.seal(key) };
  const { sealedKey } = await db
    .insertInto('pingKeys')
    .values({ userId, ...fresh })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(renew ? fresh : { userId }))
    .returning('sealedKey')
    .executeTakeFirstOrThrow();
  if (renew) await announceChange(db, [userId], 'tokens');
  return vault.open(sealedKey);
}
