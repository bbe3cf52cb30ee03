import { z } from 'zod';
import { idempotent } from './idempotency.ts';
import { routesTagged } from './route.ts';
import { ById, Id, listOf, Timestamp, TimeZone } from './text.ts';

const route = routesTagged('On call');

export const teamLimits = { members: 50, teamsPerUser: 10, overrides: 100, shiftDays: 31, note: 200 } as const;

const Moment = z.iso
  .datetime({ local: true, offset: true, error: 'must be a time such as 2027-01-04T09:00' })
  .meta({ description: "Without an offset, it is in the team's time zone.", example: '2027-01-04T09:00' });

export const NewRota = z.object({
  userIds: z.array(Id).max(teamLimits.members).describe('In order. An empty list removes the rota.'),
  shiftDays: z.int().min(1).max(teamLimits.shiftDays).meta({ example: 7 }),
  startsAt: Moment.describe('Of the first shift. Every handover is at this time of day on the wall clock.'),
  timeZone: TimeZone.meta({ example: 'Asia/Shanghai' }),
});
export type NewRota = z.infer<typeof NewRota>;

export const Rota = NewRota.extend({ startsAt: Timestamp.describe("With its zone's offset.") });
export type Rota = z.infer<typeof Rota>;

export const NewOverride = z.object({
  userId: Id.describe('Who is on call instead.'),
  startsAt: Moment,
  endsAt: Moment,
});
export type NewOverride = z.infer<typeof NewOverride>;

export const Override = z.object({ id: Id, userId: Id, startsAt: Timestamp, endsAt: Timestamp });
export type Override = z.infer<typeof Override>;

export const Shift = Override.omit({ id: true }).extend({ overrideId: Id.nullable() });
export type Shift = z.infer<typeof Shift>;

const ofTeam = { access: 'user', team: 'admin', teamFrom: 'team', params: ById } as const;

export const setRota = route({
  ...ofTeam,
  method: 'PUT',
  path: '/api/teams/:id/rota',
  summary: 'Set the rota',
  description: 'Until it starts, and without one, alerts go to everyone.',
  body: NewRota,
  reply: Rota,
  errors: ['member_not_found'],
});

export const clearRota = route({
  ...ofTeam,
  method: 'DELETE',
  path: '/api/teams/:id/rota',
  summary: 'Remove the rota',
});

export const addOverride = route({
  ...ofTeam,
  ...idempotent,
  method: 'POST',
  path: '/api/teams/:id/overrides',
  summary: 'Put someone else on call for a while',
  description: 'Where two overlap, the later one made wins.',
  body: NewOverride,
  reply: Override,
  errors: ['member_not_found', 'too_many_overrides'],
});

export const removeOverride = route({
  ...ofTeam,
  method: 'DELETE',
  path: '/api/teams/:id/overrides/:overrideId',
  params: ById.extend({ overrideId: Id }),
  summary: 'Remove an override',
  errors: ['override_not_found'],
});

export const listShifts = route({
  ...ofTeam,
  team: 'member',
  scope: 'read',
  method: 'GET',
  path: '/api/teams/:id/shifts',
  summary: 'List the current and coming shifts, with overrides applied',
  description: "Times carry the offset of the team's zone.",
  query: z.object({ days: z.coerce.number<number>().int().min(1).max(366).default(42) }),
  reply: listOf(Shift.extend({ name: z.string() })),
});

export const getFeed = route({
  method: 'GET',
  path: '/calendar/:key',
  access: 'public',
  summary: "Get one member's shifts as an iCalendar feed",
  params: z.object({ key: z.string() }),
  reply: z.string(),
  replyType: 'text/calendar',
  errors: ['feed_not_found'],
});

const Median = z.number().nullable().describe('The median, in seconds from firing.');

export const AlertStats = z.object({
  weeks: z.array(z.object({ date: z.iso.date().describe('Its Monday.'), alerts: z.int() })).describe('Oldest first.'),
  timeToAcknowledge: Median,
  timeToResolve: Median,
  noisiest: z.array(z.object({ key: z.string(), title: z.string(), messageId: Id, alerts: z.int() })),
});
export type AlertStats = z.infer<typeof AlertStats>;

export const getAlertStats = route({
  method: 'GET',
  path: '/api/stats/alerts',
  access: 'user',
  team: 'member',
  scope: 'read',
  summary: 'Get eight weeks of alerts: how many, how soon handled, and the noisiest keys',
  query: z.object({ timeZone: TimeZone.optional().describe("Decides where weeks begin. Defaults to the account's.") }),
  reply: AlertStats,
});
