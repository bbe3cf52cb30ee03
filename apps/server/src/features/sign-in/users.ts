import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { SignInMethod, User } from '@multipush/contract/account';
import type { Arrival } from '@multipush/contract/sign-in';
import type { Core } from '../../core.ts';
import { inTransaction, statement, type Db } from '../../db/database.ts';
import { newId } from '../../db/ids.ts';
import { ApiError } from '../../http/api-error.ts';
import type { Unsent } from '../../http/api.ts';
import { currentDate } from '../../outside/clock.ts';
import { addToken } from '../tokens/tokens.ts';

/** An address, or a provider's id for a person. */
export interface Identity {
  kind: SignInMethod;
  value: string;
}

export const findUserBy = (db: Db, { kind, value }: Identity) =>
  db
    .selectFrom('signInMethods')
    .innerJoin('users', 'users.id', 'userId')
    .select(['id', 'disabledAt'])
    .where('kind', '=', kind)
    .where('subject', '=', value)
    .executeTakeFirst();

export const lockIdentity = statement('select pg_advisory_xact_lock(hashtextextended($1, 0))');

/** Gives the id of the account that a proven identity opens, creating it if `maySignUp`. */
export function admit(
  core: Pick<Core, 'db' | 'clock' | 'vault'>,
  identity: Identity,
  arrival: Arrival,
  maySignUp: boolean,
) {
  return inTransaction(core.db, async (db) => {
    await lockIdentity(db, identity.value);
    const known = await findUserBy(db, identity);
    if (known?.disabledAt) throw new ApiError('account_disabled');
    if (known) return known.id;
    if (!maySignUp) throw new ApiError('sign_up_closed');

    const userId = newId();
    const { language = 'en', timeZone = 'UTC' } = arrival;
    const consentAt = new Date(Math.min(Date.parse(arrival.consentAt), core.clock.now()));
    await db
      .insertInto('users')
      .values({ id: userId, language, timeZone, consentAt, createdAt: currentDate(core.clock) })
      .execute();
    await db.insertInto('signInMethods').values({ userId, kind: identity.kind, subject: identity.value }).execute();
    await db.insertInto('inboxes').values({ userId }).execute();
    await addToken({ ...core, db }, userId, { name: FIRST_TOKEN_NAME[language] });
    return userId;
  });
}

export const FIRST_TOKEN_NAME = { en: 'Default', zh: '默认' };

export async function describeUser(db: Db, userId: string): Promise<Unsent<User>> {
  const { methods, ...user } = await db
    .selectFrom('users')
    .select(['id', 'status', 'purgeAt', 'isOperator', 'language', 'timeZone', 'consentAt', 'createdAt'])
    .select(sql<boolean>`is_reviewer or is_operator`.as('isReviewer'))
    .select(
      jsonArrayFrom(
        db.selectFrom('signInMethods').select(['kind', 'subject']).where('userId', '=', userId).orderBy('kind'),
      ).as('methods'),
    )
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const subjectOf = (method: SignInMethod) => methods.find(({ kind }) => kind === method)?.subject ?? null;
  return { ...user, email: subjectOf('email'), phone: subjectOf('phone'), methods: methods.map(({ kind }) => kind) };
}

export const preferencesOf = (db: Db, userId: string) =>
  db.selectFrom('users').select(['language', 'timeZone']).where('id', '=', userId).executeTakeFirstOrThrow();
