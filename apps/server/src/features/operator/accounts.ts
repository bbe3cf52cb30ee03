import { sql } from 'kysely';
import { MAX } from 'uuid';
import type { Account, AccountChange } from '@multipush/contract/operator';
import { inTransaction, type Db } from '../../db/database.ts';
import { takePage } from '../../db/page.ts';
import { orFail } from '../../http/api-error.ts';
import { setDisabled, setRoles } from '../account/roles.ts';
import { addressOf } from '../sign-in/users.ts';
import { logAct, type Actor } from './log.ts';

const selectAccounts = (db: Db) =>
  db
    .selectFrom('users')
    .where('isTeam', '=', false)
    .select(['id', 'isOperator', 'isReviewer', 'createdAt', addressOf('users.id').as('address')])
    .select([
      sql<Account['status']>`case when disabled_at is null then status else 'disabled' end`.as('status'),
      sql<Account['methods']>`array (select kind from sign_in_methods where user_id = users.id order by 1)`.as(
        'methods',
      ),
      sql<Date | null>`(select max(last_seen_at) from devices where user_id = users.id)`.as('lastSeenAt'),
    ]);

export const findAccount = (db: Db, id: string) =>
  selectAccounts(db).where('id', '=', id).executeTakeFirstOrThrow(orFail('account_not_found'));

export function listAccounts(db: Db, page: { search?: string; before?: string; limit: number }) {
  // A phone number is typed with spaces, and stored without.
  const part = (page.search ?? '').normalize('NFKC').toLowerCase().replaceAll(' ', '');
  const matches = sql<boolean>`(strpos(id::text, ${part}) > 0 or id in (
    select user_id from sign_in_methods where kind in ('email', 'phone') and strpos(subject, ${part}) > 0))`;
  const accounts = selectAccounts(db)
    .where('id', '<', page.before ?? MAX)
    .$if(part !== '', (query) => query.where(matches))
    .orderBy('id', 'desc');
  return takePage(accounts, page.limit, (account) => account);
}

/** Logs only what differs, so a repeated request leaves one entry. */
export const changeAccount = (by: Actor, accountId: string, { isOperator, isReviewer, isDisabled }: AccountChange) =>
  inTransaction(by.db, async (db) => {
    const actor = { ...by, db };
    const account = await findAccount(db, accountId);
    if (isOperator === !account.isOperator) {
      await setRoles(db, accountId, { isOperator });
      await logAct(actor, isOperator ? 'grant_operator' : 'revoke_operator', { accountId });
    }
    if (isReviewer === !account.isReviewer) {
      await setRoles(db, accountId, { isReviewer });
      await logAct(actor, isReviewer ? 'grant_reviewer' : 'revoke_reviewer', { accountId });
    }
    if (isDisabled === (account.status !== 'disabled')) {
      await setDisabled(actor, accountId, isDisabled);
      await logAct(actor, isDisabled ? 'disable_account' : 'enable_account', { accountId });
    }
    return findAccount(db, accountId);
  });
