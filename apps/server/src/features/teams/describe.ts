import { stepsOf } from '@multipush/contract/message';
import type { Team } from '@multipush/contract/teams';
import { channelsOf } from '../../alerts/ladder.ts';
import { anyOf } from '../../db/database.ts';
import type { Account } from '../../delivery/accounts.ts';
import { rotaFrom, whoIsOnCall } from '../../delivery/rota.ts';
import { ApiError, orFail } from '../../http/api-error.ts';
import type { Unsent } from '../../http/api.ts';
import type { Parts } from '../../parts.ts';
import { addressOf } from '../sign-in/users.ts';
import { describeRota, describeShift, endOfDuty, zonedTime } from './shifts.ts';

type Needs = Pick<Parts, 'db' | 'accounts'>;

/** Without locking them. */
export async function readAccounts({ db, accounts }: Needs, ids: string[]) {
  const versions = db.selectFrom('inboxes').select(['userId', 'sendVersion as version']);
  return accounts(db, await versions.where('userId', '=', anyOf(ids)).execute());
}

export async function readTeam(needs: Needs, teamId: string) {
  const account = (await readAccounts(needs, [teamId])).get(teamId);
  if (!account?.team) throw new ApiError('team_not_found');
  return { ...account, team: account.team };
}

const canRing = (person: Account | undefined, usedChannels: string[]) =>
  person !== undefined &&
  (person.devices.some(({ enabled }) => enabled) ||
    person.phones.length > 0 ||
    person.targets.some(({ type, address, problem }) => address && !problem && usedChannels.includes(type)));

/** As this member sees it. */
export async function describeTeam(
  needs: Needs & Pick<Parts, 'clock' | 'vault' | 'settings'>,
  teamId: string,
  viewerId: string,
): Promise<Unsent<Team>> {
  const { db, clock, vault, settings } = needs;
  const memberships = db.selectFrom('teamMembers').where('teamId', '=', teamId);
  const { role, sealedFeed, sealedInvite } = await memberships
    .innerJoin('teams', 'teams.id', 'teamId')
    .select(['role', 'sealedFeed', 'sealedInvite'])
    .where('userId', '=', viewerId)
    .executeTakeFirstOrThrow(orFail('team_not_found'));
  const members = await memberships
    .select(['userId', 'name', 'role', 'joinedAt', addressOf('teamMembers.userId').as('address')])
    .orderBy('joinedAt')
    .orderBy('userId')
    .execute();
  const people = await readAccounts(
    needs,
    members.map(({ userId }) => userId),
  );

  const { team, tokens, timeZone } = await readTeam(needs, teamId);
  const usedChannels = [
    ...channelsOf([...team.ladder, ...tokens.flatMap((token) => stepsOf(token.defaultEscalate))]),
    ...tokens.flatMap((token) => [...token.defaultChannels, ...token.defaultFallback]),
  ];
  const inviteCode = role === 'admin' ? vault.open(sealedInvite) : null;
  const { current, next = null } = whoIsOnCall(team, clock.now());
  const until = endOfDuty(team, clock.now());
  return {
    id: teamId,
    name: team.name,
    role,
    inviteCode,
    inviteUrl: inviteCode && `${settings.PUBLIC_URL}/#/teams/join/${inviteCode}`,
    feedUrl: `${settings.PUBLIC_URL}/calendar/${vault.open(sealedFeed)}.ics`,
    timeZone,
    members: members.map((member) => ({ ...member, canRing: canRing(people.get(member.userId), usedChannels) })),
    ladder: team.ladder,
    rota: team.rota && describeRota(rotaFrom(team.rota, clock.now())),
    overrides: team.overrides
      .filter(({ endsAt }) => endsAt > clock.now())
      .sort((a, b) => a.startsAt - b.startsAt)
      .map((override) => ({ id: override.overrideId, ...describeShift(timeZone, override) })),
    onCall: current ? { userId: current, until: until ? zonedTime(timeZone, until) : null, nextUserId: next } : null,
  };
}
