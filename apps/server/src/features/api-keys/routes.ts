import { sql } from 'kysely';
import * as routes from '@multipush/contract/api-keys';
import { limits } from '@multipush/contract/limits';
import { SCOPES } from '@multipush/contract/route';
import type { Core } from '../../core.ts';
import { withUserLock, type Db } from '../../db/database.ts';
import { newId } from '../../db/ids.ts';
import { ApiError, invalidField, orFail } from '../../http/api-error.ts';
import type { Api } from '../../http/api.ts';
import { currentDate } from '../../outside/clock.ts';
import { mintKey } from './keys.ts';

const isConnected = sql<boolean>`exists (select from phone_connections where key_id = api_keys.id)`.as('isConnected');
const COLUMNS = ['id', 'name', 'scopes', 'isPhone', isConnected, 'last4', 'createdAt', 'lastUsedAt'] as const;

const keysOf = (db: Db, userId: string) =>
  db.selectFrom('apiKeys').select(COLUMNS).where('userId', '=', userId).orderBy('id').execute();

export function addApiKeys(api: Api, { db, clock }: Pick<Core, 'db' | 'clock'>) {
  api.on(routes.listKeys, async ({ userId }) => ({ items: await keysOf(db, userId) }));

  api.on(routes.createKey, ({ userId, body, tx }) =>
    withUserLock(tx, userId, async () => {
      if ((await keysOf(tx, userId)).length >= limits.keysPerUser) throw new ApiError('too_many_keys');
      const { key, stored } = mintKey();
      const scopes = SCOPES.filter((scope) => body.scopes.includes(scope));
      const { name, isPhone = false } = body;
      if (isPhone && !scopes.includes('read')) throw invalidField('isPhone', 'needs the scope read');
      const added = await tx
        .insertInto('apiKeys')
        .values({ id: newId(), userId, name, scopes, isPhone, ...stored, createdAt: currentDate(clock) })
        .returning(COLUMNS)
        .executeTakeFirstOrThrow();
      return { ...added, key };
    }),
  );

  api.on(routes.revokeKey, async ({ userId, params: { id } }) => {
    await withUserLock(db, userId, (tx) =>
      tx
        .deleteFrom('apiKeys')
        .where((eb) => eb.and({ id, userId }))
        .returning('id')
        .executeTakeFirstOrThrow(orFail('key_not_found')),
    );
  });
}
