import { sql } from 'kysely';
import type { Core } from '../core.ts';
import { withUserLock } from '../db/database.ts';
import { readAddress } from '../outside/address.ts';
import { issueOperatorCode } from '../features/sign-in/operator-code.ts';
import { findUserBy } from '../features/sign-in/users.ts';
import { announceChange } from '../live/announce.ts';
import { currentDate } from '../outside/clock.ts';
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

const setReviewer = (isReviewer: boolean) => async (needs: AdminNeeds, typed: string) => {
  const userId = await findAccount(needs, typed);
  await needs.db.updateTable('users').set({ isReviewer }).where('id', '=', userId).execute();
  await announceChange(needs.db, [userId], 'account');
  return `${typed} is ${isReviewer ? 'now' : 'no longer'} a reviewer.`;
};

const setDisabled = (isDisabled: boolean) => async (needs: AdminNeeds, typed: string) => {
  const userId = await findAccount(needs, typed);
  await withUserLock(needs.db, userId, async (tx) => {
    const disabledAt = isDisabled ? currentDate(needs.clock) : null;
    await tx.updateTable('users').set({ disabledAt }).where('id', '=', userId).execute();
    if (isDisabled) await tx.deleteFrom('devices').where('userId', '=', userId).execute();
    await tx
      .updateTable('inboxes')
      .set((eb) => ({ sendVersion: eb('sendVersion', '+', 1) }))
      .where('userId', '=', userId)
      .execute();
  });
  return `${typed} is ${isDisabled ? 'disabled' : 'enabled'}.`;
};

async function listAccounts({ db }: AdminNeeds) {
  const { rows } = await sql<{ line: string }>`
    select concat_ws('  ', id, created_at::date, case when disabled_at is null then status else 'disabled' end,
      (select string_agg(case when kind in ('email', 'phone') then subject else kind end, ' ' order by kind)
        from sign_in_methods where user_id = id),
      case when is_reviewer then '(reviewer)' end) as line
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
  'grant-reviewer': { argument: 'ADDRESS', summary: 'Appoint a reviewer', run: setReviewer(true) },
  'revoke-reviewer': { argument: 'ADDRESS', summary: 'Dismiss a reviewer', run: setReviewer(false) },
  'list-accounts': { summary: 'List every account', run: listAccounts },
  'disable-account': {
    argument: 'ADDRESS',
    summary: "Stop an account's sign-ins and tokens at once",
    run: setDisabled(true),
  },
  'enable-account': { argument: 'ADDRESS', summary: 'Let a disabled account back in', run: setDisabled(false) },
};
