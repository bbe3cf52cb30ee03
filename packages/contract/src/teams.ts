import { z } from 'zod';
import { idempotent } from './idempotency.ts';
import { Escalation, Step } from './message.ts';
import { Override, Rota } from './rota.ts';
import { routesTagged, TEAM_ROLES } from './route.ts';
import { ById, Id, listOf, Name, requiredLine, Timestamp } from './text.ts';
import { withWarnings } from './warnings.ts';

const route = routesTagged('Teams');

const Role = z.enum(TEAM_ROLES, 'must be admin or member');

export const Member = z.object({
  userId: Id,
  name: z.string(),
  address: z.string().nullable().describe('The email address or phone number that they sign in with.'),
  role: Role,
  canRing: z.boolean().describe("Whether they have a push device, or a channel that the team's alerts use."),
  joinedAt: Timestamp,
});
export type Member = z.infer<typeof Member>;

export const Team = z
  .object({
    id: Id,
    name: z.string(),
    role: Role.describe("The caller's."),
    inviteCode: z.string().nullable().describe('Only admins are given it.'),
    inviteUrl: z.string().nullable(),
    feedUrl: z.string().describe("The caller's own shifts, for a calendar app to subscribe to."),
    timeZone: z.string(),
    members: z.array(Member),
    ladder: z.array(Step).describe('The steps of an alert whose send and source give none.'),
    rota: Rota.nullable().describe('Told from its current shift.'),
    overrides: z.array(Override).describe('Those that have not ended.'),
    onCall: z
      .object({ userId: Id, until: Timestamp.nullable(), nextUserId: Id.nullable() })
      .nullable()
      .describe('Null while alerts go to everyone.'),
  })
  .meta({ id: 'Team' });
export type Team = z.infer<typeof Team>;

const memberName = Name.optional().describe('What the team is to call you. At first, the start of your address.');

export const NewTeam = z.object({ name: Name.meta({ example: 'Platform' }), memberName });
export const TeamInvite = z.object({ inviteCode: requiredLine(300).describe('Or the whole link.'), memberName });

const one = { path: '/api/teams/:id', access: 'user', teamFrom: 'team', params: ById } as const;

export const listTeams = route({
  method: 'GET',
  path: '/api/teams',
  access: 'user',
  summary: 'List your teams',
  reply: listOf(Team),
});

export const createTeam = route({
  ...idempotent,
  method: 'POST',
  path: '/api/teams',
  access: 'user',
  summary: 'Create a team, as its admin',
  body: NewTeam,
  reply: Team,
  errors: ['too_many_teams'],
});

const byInvite = { method: 'POST', access: 'user' } as const;

export const checkTeamInvite = route({
  ...byInvite,
  path: '/api/teams/check-invite',
  summary: 'See which team an invite is to, without joining',
  body: TeamInvite.pick({ inviteCode: true }),
  reply: z.object({ id: Id, name: z.string(), memberCount: z.int() }),
  errors: ['team_invite_not_found'],
});

export const joinTeam = route({
  ...byInvite,
  path: '/api/teams/join',
  summary: 'Join a team, as a member',
  body: TeamInvite,
  reply: Team,
  errors: ['team_invite_not_found', 'team_full', 'too_many_teams'],
});

export const getTeam = route({ ...one, team: 'member', method: 'GET', summary: 'Get a team', reply: Team });

export const updateTeam = route({
  ...one,
  team: 'admin',
  method: 'PATCH',
  summary: 'Rename a team or change its ladder',
  body: z.object({ name: Name, ladder: Escalation }).partial(),
  reply: withWarnings(Team),
  errors: ['unknown_channel'],
});

export const deleteTeam = route({
  ...one,
  team: 'admin',
  method: 'DELETE',
  summary: 'Delete a team, with all that it has',
});

export const regenerateTeamInvite = route({
  ...one,
  team: 'admin',
  method: 'POST',
  path: '/api/teams/:id/invite',
  summary: 'Replace the invite code',
  reply: Team,
});

export const regenerateFeed = route({
  ...one,
  team: 'member',
  method: 'POST',
  path: '/api/teams/:id/feed',
  summary: 'Replace the address of your calendar feed',
  reply: Team,
});

const oneMember = {
  ...one,
  team: 'member',
  path: '/api/teams/:id/members/:userId',
  params: ById.extend({ userId: Id }),
  errors: ['not_an_admin', 'member_not_found', 'last_admin'],
} as const;

export const updateMember = route({
  ...oneMember,
  method: 'PATCH',
  summary: "Change a member's name or role",
  description: 'A member who is no admin may change only their own name.',
  body: z.object({ name: Name, role: Role }).partial(),
  reply: Team,
});

export const removeMember = route({
  ...oneMember,
  method: 'DELETE',
  summary: 'Leave a team or, as an admin, remove a member',
  description: "They lose the team's messages, the rota closes over the gap, and the invite code is replaced.",
});

const moving = {
  method: 'POST',
  access: 'user',
  params: ById,
  body: z.object({ teamId: Id.describe('One that you are an admin of.') }),
  reply: withWarnings(z.object({})),
} as const;

export const moveToken = route({
  ...moving,
  path: '/api/tokens/:id/move',
  summary: 'Move a token of yours to a team, keeping its secret',
  errors: ['token_not_found', 'team_not_found', 'not_an_admin', 'too_many_tokens'],
});

export const moveHeartbeat = route({
  ...moving,
  path: '/api/heartbeats/:id/move',
  summary: 'Move a heartbeat of yours to a team, keeping its address',
  errors: ['heartbeat_not_found', 'team_not_found', 'not_an_admin', 'too_many_heartbeats', 'heartbeat_slug_taken'],
});
