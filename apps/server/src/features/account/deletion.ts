import { withUserLock, type Db } from '../../db/database.ts';
import { ApiError } from '../../http/api-error.ts';
import { announceChange } from '../../live/announce.ts';
import { dateIn, DAY } from '../../outside/clock.ts';
import { revokeKeysOf } from '../api-keys/keys.ts';
import { describeUser, FIRST_TOKEN_NAME } from '../sign-in/users.ts';
import { addToken } from '../tokens/tokens.ts';
import { isMethodOf, keepSecret } from './methods.ts';
import type { AccountParts } from './parts.ts';
import type { ProvenIdentity } from './proofs.ts';
import { keepingAnOperator } from './roles.ts';

const CANCEL_WINDOW = 7 * DAY;

/** Ends every token, key and device, and the sign-in at Apple. The caller holds the user's lock. */
export async function revokeAccess({ revokeApple }: Pick<AccountParts, 'revokeApple'>, tx: Db, userId: string) {
  await tx.deleteFrom('sendTokens').where('userId', '=', userId).execute();
  await tx.deleteFrom('devices').where('userId', '=', userId).execute();
  await revokeKeysOf(tx, userId);
  await revokeApple(tx, userId);
}

/** `identity` is what the user proved, unless that was their password. */
export const startDeletion = (
  parts: Pick<AccountParts, 'db' | 'clock' | 'revokeApple'>,
  userId: string,
  identity?: ProvenIdentity,
) =>
  keepingAnOperator(parts.db, (db) =>
    withUserLock(db, userId, async (tx) => {
      if (identity && !(await isMethodOf(tx, userId, identity))) {
        throw new ApiError('proof_refused', { message: 'this account does not sign in that way' });
      }
      if (identity) await keepSecret(tx, identity);
      await revokeAccess(parts, tx, userId);
      const purgeAt = dateIn(parts.clock, CANCEL_WINDOW);
      await tx.updateTable('users').set({ status: 'deleting', purgeAt }).where('id', '=', userId).execute();
      return { purgeAt };
    }),
  );

export const cancelDeletion = (parts: Pick<AccountParts, 'db' | 'clock' | 'vault'>, userId: string) =>
  withUserLock(parts.db, userId, async (tx) => {
    const { purgeAt, methods, language } = await describeUser(tx, userId);
    if (!purgeAt) return;
    // A purge takes the methods first, and may have begun on a process whose clock is ahead of ours.
    if (new Date(purgeAt).getTime() <= parts.clock.now() || methods.length === 0) {
      throw new ApiError('account_deleting', { message: 'the 7 days have passed, and the account is being erased' });
    }
    await tx.updateTable('users').set({ status: 'active', purgeAt: null }).where('id', '=', userId).execute();
    await addToken({ ...parts, db: tx }, userId, { name: FIRST_TOKEN_NAME[language] });
    await announceChange(tx, [userId], 'account');
  });
