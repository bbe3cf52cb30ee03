import { sql } from 'kysely';
import type { Core } from '../core.ts';
import { setDisabled, setRoles, type Roles } from '../features/account/roles.ts';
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
        .where(sql`id::text`, '=', typed)
        .executeTakeFirst());
  if (!user) throw new StartupError(`There is no account "${typed}": it must sign in once first.`);
  return user.id;
}

const changeRoles = (roles: Roles, outcome: string) => async (needs: AdminNeeds, typed: string) => {
  await setRoles(needs.db, await findAccount(needs, typed), roles);
  return `${typed} is ${outcome}.`;
};

const changeDisabled = (isDisabled: boolean) => async (needs: AdminNeeds, typed: string) => {
  await setDisabled(needs, await findAccount(needs, typed), isDisabled);
  return `${typed} is ${isDisabled ? 'disabled' : 'enabled'}.`;
};

async function listAccounts({ db }: AdminNeeds) {
  const { rows } = await sql<{ line: string }>`
    select concat_ws('  ', id, created_at::date, case when disabled_at is null then status else 'disabled' end,
      (select string_agg(case when kind in ('email', 'phone') then subject else kind end, ' ' order by kind)
        from sign_in_methods where user_id = id),
      case when is_operator then '(operator)' when is_reviewer then '(reviewer)' end) as line
    from users order by id`.execute(db);
  return rows.map(({ line }) => line).join('\n');
}

export const commands: Partial<Record<string, Command>> = {
  'sign-in-code': {
    argument: 'ADDRESS',
    summary: 'Print a code that signs this address in, even with sign-up closed',
    run(needs, typed) {
      const address = readAddress(typed, needs.settings.signIn.PHONE_COUNTRY);
      if (!address) throw new StartupError(`"${typed}" is neither an email address nor a phone number.`);
      return issueOperatorCode(needs, address);
    },
  },
  'grant-operator': {
    argument: 'ADDRESS',
    summary: 'Appoint an operator',
    run: changeRoles({ isOperator: true }, 'now an operator'),
  },
  'revoke-operator': {
    argument: 'ADDRESS',
    summary: 'Dismiss an operator',
    run: changeRoles({ isOperator: false }, 'no longer an operator'),
  },
  'grant-reviewer': {
    argument: 'ADDRESS',
    summary: 'Appoint a reviewer',
    run: changeRoles({ isReviewer: true }, 'now a reviewer'),
  },
  'revoke-reviewer': {
    argument: 'ADDRESS',
    summary: 'Dismiss a reviewer',
    run: changeRoles({ isReviewer: false }, 'no longer a reviewer'),
  },
  'list-accounts': { summary: 'List every account', run: listAccounts },
  'disable-account': {
    argument: 'ADDRESS',
    summary: "Stop an account's sign-ins and tokens at once",
    run: changeDisabled(true),
  },
  'enable-account': { argument: 'ADDRESS', summary: 'Let a disabled account back in', run: changeDisabled(false) },
};
