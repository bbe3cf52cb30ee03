import { mayRemove, type SignInMethod } from '@multipush/contract/account';
import { withUserLock, type Db } from '../../db/database.ts';
import { ApiError } from '../../http/api-error.ts';
import { announceChange } from '../../live/announce.ts';
import { offeredMethods } from '../sign-in/offered.ts';
import { describeUser, findUserBy, insertMethod, lockIdentity, type Identity } from '../sign-in/users.ts';
import type { AccountParts } from './parts.ts';
import type { ProvenIdentity } from './proofs.ts';

type Needs = Pick<AccountParts, 'db' | 'settings' | 'email' | 'sms' | 'revokeApple'>;

export const isMethodOf = async (db: Db, userId: string, identity: Identity) =>
  (await findUserBy(db, identity))?.id === userId;

/** Each Apple sign-in brings a new token, and the one before it may have been revoked. */
export async function keepSecret(db: Db, { kind, value, sealedSecret }: ProvenIdentity) {
  if (!sealedSecret) return;
  await db
    .updateTable('signInMethods')
    .set({ sealedSecret })
    .where((eb) => eb.and({ kind, subject: value }))
    .execute();
}

async function dropMethod({ revokeApple }: Needs, tx: Db, userId: string, kind: SignInMethod) {
  if (kind === 'apple') await revokeApple(tx, userId);
  await tx
    .deleteFrom('signInMethods')
    .where((eb) => eb.and({ userId, kind }))
    .execute();
  await announceChange(tx, [userId], 'account');
}

/** Replaces the user's method of the same kind, which also confirms an address that was only typed. */
export const addMethod = (parts: Needs, userId: string, identity: ProvenIdentity) =>
  withUserLock(parts.db, userId, async (tx) => {
    await lockIdentity(tx, identity.value);
    const holder = await findUserBy(tx, identity);
    if (holder?.id === userId && holder.isConfirmed) return keepSecret(tx, identity);
    const { kind, value: subject, sealedSecret } = identity;
    await dropMethod(parts, tx, userId, kind);
    await insertMethod(tx, { userId, kind, subject, sealedSecret }, 'method_taken');
  });

export const removeMethod = (parts: Needs, userId: string, kind: SignInMethod) =>
  withUserLock(parts.db, userId, async (tx) => {
    const user = await describeUser(tx, userId);
    if (!user.methods.includes(kind)) throw new ApiError('method_not_found');
    if (!mayRemove(kind, user, offeredMethods(parts))) throw new ApiError('last_method');
    await dropMethod(parts, tx, userId, kind);
  });
