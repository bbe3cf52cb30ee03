import { mayRemove, removePassword, setPassword } from '@multipush/contract/account';
import { signInToConsoleWithPassword, signInWithPassword } from '@multipush/contract/sign-in';
import { withUserLock, type Db } from '../../db/database.ts';
import { ApiError } from '../../http/api-error.ts';
import type { Api } from '../../http/api.ts';
import { networkOf } from '../../http/network.ts';
import { announceChange } from '../../live/announce.ts';
import { requireAddress } from '../../outside/address.ts';
import { dateIn, MINUTE } from '../../outside/clock.ts';
import type { Parts } from '../../parts.ts';
import { tryGuess, unlock } from '../codes/guesses.ts';
import { offeredMethods } from './offered.ts';
import { hashPassword, matchesHash } from './password-hash.ts';
import { describeUser, findUserBy } from './users.ts';

/** For this long after a sign-in by code, provider or link, a new password needs no current one. */
const RESET_WINDOW = 10 * MINUTE;

async function isPasswordOf(db: Db, userId: string | undefined, password: string) {
  const user = userId
    ? await db.selectFrom('users').select('passwordHash').where('id', '=', userId).executeTakeFirst()
    : undefined;
  return matchesHash(password, user?.passwordHash);
}

/** Also lifts the locks that guesses at the old password set off. */
export async function storePassword(db: Db, userId: string, passwordHash: string | null) {
  await db.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute();
  const user = await describeUser(db, userId);
  for (const address of [user.email, user.phone]) if (address) await unlock({ db }, 'password', String(address));
  await announceChange(db, [userId], 'account');
  return user;
}

/** Throws unless this is the signed-in user's password. */
export const checkOwnPassword = (needs: Pick<Parts, 'db' | 'clock'>, userId: string, password: string, field: string) =>
  tryGuess(
    needs,
    { secret: 'password', address: userId, guesser: userId },
    { code: 'wrong_current_password', field },
    () => isPasswordOf(needs.db, userId, password),
  );

export function addPasswords(api: Api, parts: Pick<Parts, 'db' | 'clock' | 'sessions' | 'settings' | 'email' | 'sms'>) {
  const { db, clock, sessions, settings } = parts;

  async function admitByPassword({ address: typed, password }: { address: string; password: string }, ip: string) {
    const address = requireAddress(typed, settings.signIn.PHONE_COUNTRY);
    const guess = { secret: 'password', address: address.value, guesser: networkOf(ip) } as const;
    const user = await tryGuess(parts, guess, { code: 'wrong_password', field: 'password' }, async () => {
      const known = await findUserBy(db, address);
      return (await isPasswordOf(db, known?.id, password)) && known;
    });
    if (user.disabledAt) throw new ApiError('account_disabled');
    return user.id;
  }

  const requireRecentProof = (deviceId: string) =>
    db
      .selectFrom('devices')
      .select('id')
      .where('id', '=', deviceId)
      .where('provenAt', '>', dateIn(clock, -RESET_WINDOW))
      .executeTakeFirstOrThrow(() => new ApiError('sign_in_again'));

  api.on(signInWithPassword, async ({ body, request }) =>
    sessions.start(await admitByPassword(body, request.ip), 'password', body.device),
  );

  api.on(signInToConsoleWithPassword, ({ body, request, reply }) =>
    sessions.startInBrowser(reply, 'password', () => admitByPassword(body, request.ip)),
  );

  api.on(setPassword, async ({ userId, deviceId, body: { password, currentPassword } }) => {
    if (currentPassword) await checkOwnPassword(parts, userId, currentPassword, 'currentPassword');
    else await requireRecentProof(deviceId);
    return storePassword(db, userId, await hashPassword(password));
  });

  api.on(removePassword, ({ userId }) =>
    withUserLock(db, userId, async (tx) => {
      if (!mayRemove('password', await describeUser(tx, userId), offeredMethods(parts)))
        throw new ApiError('last_method');
      return storePassword(tx, userId, null);
    }),
  );
}
