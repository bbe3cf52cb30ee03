import { inTransaction, statement, type Db } from '../../db/database.ts';
import type { Account } from '../../delivery/accounts.ts';
import { findMember, type Team } from '../../delivery/teams.ts';
import { ApiError } from '../../http/api-error.ts';
import type { Parts } from '../../parts.ts';
import type { BatchNeeds } from '../../send/batch.ts';
import { lockSenders } from '../../send/senders.ts';

export type TeamNeeds = BatchNeeds & Pick<Parts, 'db'>;
export type TeamAccount = Account & { team: Team; people: Account[] };

/** Locks the team and its members. Call it again to see what `tx` has changed since. */
export async function lockTeam({ accounts }: Pick<Parts, 'accounts'>, tx: Db, teamId: string): Promise<TeamAccount> {
  const account = (await lockSenders(accounts, tx, [teamId], 'wait')).get(teamId)?.account;
  if (!account?.team) throw new ApiError('team_not_found');
  return { ...account, team: account.team, people: account.people ?? [] };
}

export const withTeam = <T>(
  needs: Pick<Parts, 'db' | 'accounts'>,
  teamId: string,
  work: (tx: Db, account: TeamAccount) => Promise<T>,
) => inTransaction(needs.db, async (tx) => work(tx, await lockTeam(needs, tx, teamId)));

/** A newcomer is locked in their place among the members, as any other team that has both would lock them. */
export const lockWithNewcomer = statement(`
  select from inboxes where user_id = any (array (select user_id from team_members where team_id = $1) || array[$1, $2]::uuid[])
  order by user_id <> $1, user_id for no key update`);

export function requireMember({ team }: Pick<Account, 'team'>, userId: string, field?: string) {
  const member = findMember(team, userId);
  if (!member) throw new ApiError('member_not_found', { field });
  return member;
}

/** For a route that names the team in its body, where the gate does not look. */
export function requireAdmin({ team }: TeamAccount, userId: string) {
  const role = findMember(team, userId)?.role;
  if (role !== 'admin') throw new ApiError(role ? 'not_an_admin' : 'team_not_found');
}
