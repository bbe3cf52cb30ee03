import { sql } from 'kysely';
import type { AccountChange } from '@multipush/contract/operator';
import type { Core } from '../core.ts';
import { inTransaction } from '../db/database.ts';
import { changeAccount } from '../features/operator/accounts.ts';
import { logAct } from '../features/operator/log.ts';
import { readAddress } from '../outside/address.ts';
import { issueOperatorCode } from '../features/sign-in/operator-code.ts';
import { findUserBy } from '../features/sign-in/users.ts';
import { StartupError } from '../settings/startup-error.ts';

type AdminNeeds = Pick<Core, 'settings' | 'db' | 'clock' | 'vault'>;

interface Command {
  argument?: string;
  summary: string;
  /** Gives what to print. */
  run(needs: AdminNeeds, argument: string): Promise<string>;
}

/** An account that signs in only with Apple or WeChat has no address, so its id will do too. */
async function findAccount({ db, settings }: AdminNeeds, typed: string) {
  const address = readAddress(typed, settings.signIn.PHONE_COUNTRY);
  const user = await (address
    ? findUserBy(db, address)
    : db
        .selectFrom('users')
        .select('id')
        .where('isTeam', '=', false)
        .where(sql`id::text`, '=', typed)
        .executeTakeFirst());
  if (!user) throw new StartupError(`There is no account "${typed}": it must sign in once first.`);
  return user.id;
}

const changing = (change: AccountChange, outcome: string) => async (needs: AdminNeeds, typed: string) => {
  await changeAccount({ ...needs, operatorId: null }, await findAccount(needs, typed), change);
  return `${typed} is ${outcome}.`;
};

function printSignInCode(needs: AdminNeeds, typed: string) {
  const address = readAddress(typed, needs.settings.signIn.PHONE_COUNTRY);
  if (!address) throw new StartupError(`"${typed}" is neither an email address nor a phone number.`);
  return inTransaction(needs.db, async (db) => {
    const accountId = (await findUserBy(db, address))?.id;
    await logAct({ ...needs, db, operatorId: null }, accountId ? 'sign_in_code' : 'sign_up_code', { accountId });
    return issueOperatorCode({ ...needs, db }, address);
  });
}

async function listAccounts({ db }: AdminNeeds) {
  const { rows } = await sql<{ line: string }>`
    select concat_ws('  ', id, created_at::date, case when disabled_at is null then status else 'disabled' end,
      (select string_agg(case when kind in ('email', 'phone') then subject else kind end, ' ' order by kind)
        from sign_in_methods where user_id = id),
      case when is_operator then '(operator)' when is_reviewer then '(reviewer)' end) as line
    from users where not is_team order by id`.execute(db);
  return rows.map(({ line }) => line).join('\n');
}

export const commands: Partial<Record<string, Command>> = {
  'sign-in-code': {
    argument: 'ADDRESS',
    summary: 'Print a code that signs this address in, even with sign-up closed',
    run: printSignInCode,
  },
  'grant-operator': {
    argument: 'ADDRESS',
    summary: 'Appoint an operator',
    run: changing({ isOperator: true }, 'now an operator'),
  },
  'revoke-operator': {
    argument: 'ADDRESS',
    summary: 'Dismiss an operator',
    run: changing({ isOperator: false }, 'no longer an operator'),
  },
  'grant-reviewer': {
    argument: 'ADDRESS',
    summary: 'Appoint a reviewer',
    run: changing({ isReviewer: true }, 'now a reviewer'),
  },
  'revoke-reviewer': {
    argument: 'ADDRESS',
    summary: 'Dismiss a reviewer',
    run: changing({ isReviewer: false }, 'no longer a reviewer'),
  },
  'list-accounts': { summary: 'List every account', run: listAccounts },
  'disable-account': {
    argument: 'ADDRESS',
    summary: "Stop an account's sign-ins, keys and tokens at once",
    run: changing({ isDisabled: true }, 'disabled'),
  },
  'enable-account': {
    argument: 'ADDRESS',
    summary: 'Let a disabled account back in',
    run: changing({ isDisabled: false }, 'enabled'),
  },
};
