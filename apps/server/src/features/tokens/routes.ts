import type { ExpressionBuilder, Updateable } from 'kysely';
import { limits } from '@multipush/contract/limits';
import * as routes from '@multipush/contract/tokens';
import { withUserLock, type Db } from '../../db/database.ts';
import type { Tables } from '../../db/tables.ts';
import { ApiError, orFail } from '../../http/api-error.ts';
import type { Api } from '../../http/api.ts';
import type { Parts } from '../../parts.ts';
import { recentRefusals } from '../../send/refusals.ts';
import { checkTargets } from '../targets/readiness.ts';
import { addToken, asColumns, mintToken, TOKEN_COLUMNS } from './tokens.ts';

const ownedBy = (userId: string, id?: string) => (eb: ExpressionBuilder<Tables, 'sendTokens'>) =>
  eb.and({ userId, id }).and('topicId', 'is', null);

const change = (tx: Db, userId: string, id: string, changes: Updateable<Tables['sendTokens']>) =>
  tx
    .updateTable('sendTokens')
    .set({ ...changes, userId })
    .where(ownedBy(userId, id))
    .returning(TOKEN_COLUMNS)
    .executeTakeFirstOrThrow(orFail('token_not_found'));

export function addTokens(api: Api, needs: Pick<Parts, 'db' | 'clock' | 'vault' | 'channels' | 'accounts'>) {
  const { db, clock, vault } = needs;

  async function checked<Token extends Partial<routes.NewToken>>(tx: Db, userId: string, token: Token) {
    const { defaultChannels: channels, defaultFallback: fallback, defaultEscalate: escalate } = token;
    return { ...token, warnings: await checkTargets(needs, tx, userId, { channels, fallback, escalate }) };
  }

  api.on(routes.listTokens, async ({ userId }) => ({
    items: await db.selectFrom('sendTokens').select(TOKEN_COLUMNS).where(ownedBy(userId)).orderBy('id').execute(),
  }));

  api.on(routes.createToken, ({ userId, body, tx }) =>
    withUserLock(tx, userId, async () => {
      const held = await tx.selectFrom('sendTokens').select('id').where(ownedBy(userId)).execute();
      if (held.length >= limits.tokensPerUser) throw new ApiError('too_many_tokens');
      return checked(tx, userId, await addToken({ db: tx, clock, vault }, userId, body));
    }),
  );

  api.on(routes.revealToken, async ({ userId, params }) => {
    const { sealedToken, ...token } = await db
      .selectFrom('sendTokens')
      .select([...TOKEN_COLUMNS, 'sealedToken'])
      .where(ownedBy(userId, params.id))
      .executeTakeFirstOrThrow(orFail('token_not_found'));
    return { ...token, token: vault.open(sealedToken) };
  });

  api.on(routes.listRefusals, async ({ userId, params }) => {
    const { items } = await db
      .selectFrom('sendTokens')
      .where(ownedBy(userId, params.id))
      .leftJoin('tokenRefusals', 'tokenId', 'id')
      .select('items')
      .executeTakeFirstOrThrow(orFail('token_not_found'));
    return { items: recentRefusals(items ?? [], clock.now()) };
  });

  api.on(routes.updateToken, ({ userId, params, body }) =>
    withUserLock(db, userId, async (tx) => checked(tx, userId, await change(tx, userId, params.id, asColumns(body)))),
  );

  api.on(routes.regenerateToken, async ({ userId, params }) => {
    const { token, stored } = mintToken(vault);
    return { ...(await withUserLock(db, userId, (tx) => change(tx, userId, params.id, stored))), token };
  });

  api.on(routes.revokeToken, async ({ userId, params }) => {
    await withUserLock(db, userId, (tx) =>
      tx
        .deleteFrom('sendTokens')
        .where(ownedBy(userId, params.id))
        .returning('id')
        .executeTakeFirstOrThrow(orFail('token_not_found')),
    );
  });
}
