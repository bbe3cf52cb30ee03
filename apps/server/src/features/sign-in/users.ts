import { sql, type Insertable } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { SignInMethod, User } from '@multipush/contract/account';
import type { ErrorCode } from '@multipush/contract/errors';
import type { Arrival } from '@multipush/contract/sign-in';
import type { Core } from '../../core.ts';
import { inTransaction, statement, type Db } from '../../db/database.ts';
import { newId } from '../../db/ids.ts';
import type { Tables } from '../../db/tables.ts';
import { ApiError, orFail } from '../../http/api-error.ts';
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
    .select(['id', 'disabledAt', 'isConfirmed'])
    .where('kind', '=', kind)
    .where('subject', '=', value)
    .executeTakeFirst();

/** The email address, or else the phone number, of the account whose id is in this column. */
export const addressOf = (column: string) => sql<string | null>`(
  select subject from sign_in_methods m
  where m.user_id = ${sql.ref(column)} and kind in ('email', 'phone') order by kind limit 1)`;

export const lockIdentity = statement('select pg_advisory_xact_lock(hashtextextended($1, 0))');

type Needs = Pick<Core, 'db' | 'clock' | 'vault'>;

export const maySignUp = ({ signIn: { isOpen, invited } }: Core['settings'], address = '') =>
  isOpen || invited.has(address) || invited.has(address.replace(/.*@/, ''));

/** The caller adds its first sign-in method, or a team's first member, in the same transaction. */
export async function createAccount(needs: Needs, arrival: Arrival, { isTeam = false } = {}) {
  const { db, clock } = needs;
  const userId = newId();
  const { language = 'en', timeZone = 'UTC' } = arrival;
  const consentAt = new Date(Math.min(Date.parse(arrival.consentAt), clock.now()));
  await db
    .insertInto('users')
    .values({ id: userId, isTeam, language, timeZone, consentAt, createdAt: currentDate(clock) })
    .execute();
  await db.insertInto('inboxes').values({ userId }).execute();
  await addToken(needs, userId, { name: FIRST_TOKEN_NAME[language] });
  return userId;
}

/** Throws `ifTaken` if another account has the identity, or this account has another of its kind. */
export const insertMethod = (db: Db, method: Insertable<Tables['signInMethods']>, ifTaken: ErrorCode) =>
  db
    .insertInto('signInMethods')
    .values(method)
    .onConflict((conflict) => conflict.doNothing())
    .returning('kind')
    .executeTakeFirstOrThrow(orFail(ifTaken));

/**
 * Gives the id of the account that a proven identity opens, creating it if sign-up is allowed. An address that was
 * only typed may be mistyped or someone else's, so its holder is let into that account only on the operator's word.
 */
export const admit = (
  needs: Needs,
  identity: Identity,
  arrival: Arrival,
  { allowsSignUp = false, isVouchedFor = false },
) =>
  inTransaction(needs.db, async (db) => {
    await lockIdentity(db, identity.value);
    const known = await findUserBy(db, identity);
    if (known && !known.isConfirmed && !isVouchedFor) throw new ApiError('address_unconfirmed');
    if (known?.disabledAt) throw new ApiError('account_disabled');
    if (known) return known.id;
    if (!allowsSignUp && !isVouchedFor) throw new ApiError('sign_up_closed');

    const userId = await createAccount({ ...needs, db }, arrival);
    await insertMethod(db, { userId, kind: identity.kind, subject: identity.value }, 'method_taken');
    return userId;
  });

export const FIRST_TOKEN_NAME = { en: 'Default', zh: '默认' };

export async function describeUser(db: Db, userId: string): Promise<Unsent<User>> {
  const { methods, ...user } = await db
    .selectFrom('users')
    .select(['id', 'status', 'purgeAt', 'isOperator', 'language', 'timeZone', 'consentAt', 'createdAt'])
    .select(sql<boolean>`is_reviewer or is_operator`.as('isReviewer'))
    .select(sql<boolean>`password_hash is not null`.as('hasPassword'))
    .select(
      jsonArrayFrom(
        db
          .selectFrom('signInMethods')
          .select(['kind', 'subject', 'isConfirmed as confirmed'])
          .where('userId', '=', userId)
          .orderBy('kind'),
      ).as('methods'),
    )
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const subjectOf = (method: SignInMethod) => methods.find(({ kind }) => kind === method)?.subject ?? null;
  return {
    ...user,
    email: subjectOf('email'),
    phone: subjectOf('phone'),
    methods: methods.map(({ kind }) => kind),
    unconfirmedMethods: methods.filter(({ confirmed }) => !confirmed).map(({ kind }) => kind),
  };
}

export const preferencesOf = (db: Db, userId: string) =>
  db.selectFrom('users').select(['language', 'timeZone']).where('id', '=', userId).executeTakeFirstOrThrow();
