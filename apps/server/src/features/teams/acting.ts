// How a person comes to act for a team: the team's id takes the place of theirs, and they go along as its `member`.
import type { FastifyRequest } from 'fastify';
import type { Route } from '@multipush/contract/route';
import { Id } from '@multipush/contract/text';
import { statement, type Db } from '../../db/database.ts';
import { ApiError } from '../../http/api-error.ts';
import type { Acting } from '../../http/api.ts';

type Subject = NonNullable<Route['teamFrom']>;

const membershipIn = (team: string) =>
  statement<Required<Acting>>(`
    select team_id as user_id, json_build_object('userId', user_id, 'role', role) as member
    from team_members where user_id = $1 and team_id = (${team})`);

const MEMBERSHIPS = {
  team: membershipIn('$2'),
  message: membershipIn(
    'select user_id from messages where id = $2 union select user_id from scheduled_sends where id = $2',
  ),
  delivery: membershipIn('select user_id from deliveries where id = $2'),
} satisfies Record<Subject, unknown>;

/** Gives nothing unless the thing is a team's, and the user is in that team. */
export async function actingFor(db: Db, userId: string, subject: Subject, id: unknown) {
  return Id.safeParse(id).success ? (await MEMBERSHIPS[subject](db, userId, id))[0] : undefined;
}

/** The person behind a request, whoever they act for. */
export const personIdOf = ({ userId, member }: Acting) => member?.userId ?? userId;

export const maySeeSecrets = ({ member }: Pick<Acting, 'member'>) => member?.role !== 'member';

export const teamIdsOf = (db: Db, userId: string) =>
  db.selectFrom('teamMembers').select('teamId').where('userId', '=', userId);

/** Holds an admitted caller to the route's rule on teams. `named` is the Multipush-Team header. */
export async function admitForTeam(
  db: Db,
  caller: { userId?: string; tokenId?: string },
  { params }: FastifyRequest,
  { team: leastRole, teamFrom }: Route,
  named?: string,
) {
  const { userId, tokenId } = caller;
  if (!leastRole || !userId) throw new ApiError('not_for_teams');
  if (tokenId && (named ?? userId) === userId) return caller;
  if (tokenId) throw new ApiError('not_a_member');

  const id = (params as { id?: string }).id?.toLowerCase();
  const acting = await actingFor(db, userId, (named === undefined && teamFrom) || 'team', named ?? id);
  if (named !== undefined && !acting) throw new ApiError('not_a_member');
  if (teamFrom === 'team' && acting?.userId !== id) throw new ApiError('team_not_found');
  if (leastRole === 'admin' && acting?.member.role === 'member') throw new ApiError('not_an_admin');
  return { ...caller, ...acting };
}
