import { limits } from '@multipush/contract/limits';
import type { Step } from '@multipush/contract/message';
import { teamLimits } from '@multipush/contract/rota';
import type { TeamRole } from '@multipush/contract/route';
import { findOpenAlerts } from '../../alerts/store.ts';
import { inTransaction, statement, withUserLock, type Db } from '../../db/database.ts';
import { findMember } from '../../delivery/teams.ts';
import { ApiError, orFail } from '../../http/api-error.ts';
import { announceChange } from '../../live/announce.ts';
import { changeEntries } from '../../live/entries.ts';
import { currentDate, currentTime } from '../../outside/clock.ts';
import { addressOf, createAccount, preferencesOf } from '../sign-in/users.ts';
import { inviteHashOf, newInvite } from '../topics/invite-code.ts';
import { teamIdsOf } from './acting.ts';
import { newFeed } from './feed.ts';
import { clearInbox } from './leaving.ts';
import { lockTeam, lockWithNewcomer, type TeamAccount, type TeamNeeds } from './lock.ts';

const FIRST_LADDER: Step[] = [
  { afterSeconds: 300, channels: ['app'], to: 'oncall' },
  { afterSeconds: 600, channels: ['app'], to: 'next' },
  { afterSeconds: 1200, channels: ['app'], to: 'everyone', repeatSeconds: 1800 },
];

const addEntries = statement(`
  with added as (
    insert into inbox_entries (message_id, user_id, team_id, seq)
    select id, $2, $1, (select seq from inboxes where user_id = $2) + place
    from unnest($3::uuid[]) with ordinality as message (id, place)
    on conflict do nothing returning seq
  )
  update inboxes set seq = greatest(seq, (select max(seq) from added)), unread = unread + (select count(*) from added)
  where user_id = $2`);

async function firstNameOf(tx: Db, { language, team }: TeamAccount, userId: string) {
  const user = tx.selectFrom('users').select(addressOf('users.id').as('address')).where('id', '=', userId);
  const { address } = await user.executeTakeFirstOrThrow();
  const numbered = `${{ en: 'Member', zh: '成员' }[language]} ${team.members.length + 1}`;
  return address?.replace(/@.*/, '').slice(0, limits.name) ?? numbered;
}

/** The newcomer's inbox gains the open alerts, which may page them, and none of the team's other messages. */
const addMember = (needs: TeamNeeds, tx: Db, account: TeamAccount, userId: string, role: TeamRole, chosen?: string) =>
  withUserLock(tx, userId, async () => {
    const { id: teamId, team } = account;
    if (team.members.length >= teamLimits.members) throw new ApiError('team_full');
    if ((await teamIdsOf(tx, userId).execute()).length >= teamLimits.teamsPerUser) throw new ApiError('too_many_teams');

    const name = chosen ?? (await firstNameOf(tx, account, userId));
    await tx
      .insertInto('teamMembers')
      .values({ teamId, userId, name, role, ...newFeed(needs.vault), joinedAt: currentDate(needs.clock) })
      .execute();
    await tx
      .deleteFrom('teamDepartures')
      .where((eb) => eb.and({ teamId, userId }))
      .execute();

    const open = await findOpenAlerts(tx, teamId, currentTime(needs.clock));
    const messageIds = open.map(({ messageId }) => messageId).sort();
    await addEntries(tx, teamId, userId, messageIds);
    // Someone who comes back has deleted entries for them.
    await changeEntries(tx, { userId, messageIds }, { state: 'listed' });
    await announceChange(tx, [userId], 'alerts');
  });

/** Gives the team's id. */
export async function createTeam(needs: TeamNeeds, tx: Db, userId: string, name: string, memberName?: string) {
  const founding = { ...(await preferencesOf(tx, userId)), consentAt: currentTime(needs.clock) };
  const id = await createAccount({ ...needs, db: tx }, founding, { isTeam: true });
  await tx
    .insertInto('teams')
    .values({ id, name, ...newInvite(needs.vault), ladder: JSON.stringify(FIRST_LADDER) })
    .execute();
  await addMember(needs, tx, await lockTeam(needs, tx, id), userId, 'admin', memberName);
  return id;
}

/** Takes the code or the whole link. A code has 80 random bits, so guesses need no cap. */
export const findByInvite = (db: Db, typed: string) =>
  db
    .selectFrom('teams')
    .innerJoin('teamMembers', 'teamId', 'id')
    .select(({ fn }) => ['id', 'teams.name', fn.countAll<number>().as('memberCount')])
    .where('inviteHash', '=', inviteHashOf(typed.replace(/.*\/join\//, '')))
    .groupBy('id')
    .executeTakeFirstOrThrow(orFail('team_invite_not_found'));

/** Joining twice changes nothing. */
export async function joinTeam(
  needs: TeamNeeds,
  teamId: string,
  userId: string,
  { inviteCode, memberName }: { inviteCode?: string; memberName?: string } = {},
) {
  await clearInbox(needs.db, teamId, userId);
  await inTransaction(needs.db, async (tx) => {
    await lockWithNewcomer(tx, teamId, userId);
    const account = await lockTeam(needs, tx, teamId);
    // A removal may have replaced the code while we waited for the lock.
    if (inviteCode) await findByInvite(tx, inviteCode);
    if (!account.isActive) throw new ApiError('team_invite_not_found');
    if (!findMember(account.team, userId)) await addMember(needs, tx, account, userId, 'member', memberName);
  });
}
