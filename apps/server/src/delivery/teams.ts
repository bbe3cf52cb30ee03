import type { Step } from '@multipush/contract/message';
import type { TeamRole } from '@multipush/contract/route';
import { whoIsOnCall, type Schedule } from './rota.ts';

export interface Member {
  userId: string;
  name: string;
  role: TeamRole;
}

/** How each type of robot mentions a member. */
export type Handles = Partial<Record<string, string>>;

/** What a team's account has that a person's lacks. */
export interface Team extends Schedule {
  name: string;
  ladder: Step[];
  /** The longest-standing first. */
  members: (Member & { handles: Handles })[];
}

const milliseconds = (column: string) => `round(date_part('epoch', ${column}) * 1000)`;

/** SQL for the `Team` of the account `u`, or null. */
export const TEAM_OF_ACCOUNT = `(select to_json(team) from (
  select t.name, ladder, rota,
    array (
      select json_build_object('userId', user_id, 'name', name, 'role', role, 'handles', handles)
      from team_members where team_id = t.id order by joined_at, user_id) as members,
    array (
      select json_build_object('overrideId', id, 'userId', user_id,
        'startsAt', ${milliseconds('starts_at')}, 'endsAt', ${milliseconds('ends_at')})
      from overrides where team_id = t.id order by id) as overrides
  from teams t where u.is_team and t.id = u.id) as team)`;

export const findMember = (team: Team | null, userId: string | null | undefined) =>
  team?.members.find((member) => member.userId === userId);

/** The members as a robot of this type knows them. */
export function handlesOf(team: Team, type: string, now: number) {
  const onCallId = whoIsOnCall(team, now)?.current;
  return team.members.map(({ userId, handles }) => ({
    handle: handles[type],
    isOnCall: userId === (onCallId ?? userId),
  }));
}
