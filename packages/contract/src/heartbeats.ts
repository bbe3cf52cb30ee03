import { z } from 'zod';
import { idempotent } from './idempotency.ts';
import { limits } from './limits.ts';
import { Escalation, Priority, TargetNames } from './message.ts';
import { routesTagged } from './route.ts';
import { ById, Id, listOf, Name, requiredLine, Timestamp, TimeZone } from './text.ts';
import { withWarnings } from './warnings.ts';

const route = routesTagged('Heartbeats');

const Seconds = z
  .int()
  .min(60)
  .max(366 * 86_400);

export const Schedule = z.union([
  z.strictObject({ periodSeconds: Seconds.meta({ example: 3600 }) }),
  z.strictObject({
    cron: requiredLine(100).meta({ description: 'Five fields, as in a crontab.', example: '0 3 * * *' }),
    timeZone: TimeZone.optional().describe("That of the job's machine. Defaults to the account's."),
  }),
]);
export type Schedule = z.infer<typeof Schedule>;

export const Slug = z
  .string()
  .trim()
  .toLowerCase()
  .regex(/^[a-z0-9_-][a-z0-9._-]{0,99}$/, 'must be 1 to 100 of a-z, 0-9, _, - and ., with no . first')
  .meta({ example: 'nightly-backup' });

export const NewHeartbeat = z.object({
  name: Name.meta({ example: 'Nightly backup' }),
  slug: Slug.nullish().describe('Names it in a call made with the ping key.'),
  schedule: Schedule,
  graceSeconds: Seconds.meta({ description: 'How late a call may be, and how long a run may take.', example: 300 }),
  channels: TargetNames.optional().describe('Where its alerts go. Absent or empty means `app`.'),
  priority: Priority.optional().describe('Of the alert that it is down. At first, high.'),
  fallback: TargetNames.optional(),
  escalate: Escalation.nullish(),
  mustAcknowledge: z.boolean().optional(),
});
export type NewHeartbeat = z.infer<typeof NewHeartbeat>;

export const Heartbeat = z
  .object({
    id: Id,
    name: z.string(),
    slug: z.string().nullable(),
    schedule: Schedule,
    graceSeconds: z.int(),
    channels: z.array(z.string()),
    priority: Priority,
    fallback: z.array(z.string()),
    escalate: Escalation.nullable(),
    mustAcknowledge: z.boolean(),
    url: z.string().describe('For the job to call. Empty for a member of a team who is no admin.'),
    state: z
      .enum(['new', 'up', 'silent', 'stuck', 'failed', 'paused'])
      .describe('`stuck`: a run started and did not end in time.'),
    lastPingAt: Timestamp.nullable().describe('When it last reported success or failure.'),
    runningSince: Timestamp.nullable().describe('The start of the oldest run that still has time to end.'),
    expectedAt: Timestamp.nullable().describe('When the next call is due, before the grace time.'),
  })
  .meta({ id: 'Heartbeat' });
export type Heartbeat = z.infer<typeof Heartbeat>;

export const isDown = (state: Heartbeat['state']) => state === 'silent' || state === 'stuck' || state === 'failed';

const all = { path: '/api/heartbeats', access: 'user', scope: 'manage' } as const;
const one = {
  path: '/api/heartbeats/:id',
  access: 'user',
  scope: 'manage',
  params: ById,
  errors: ['heartbeat_not_found'],
} as const;

export const listHeartbeats = route({
  ...all,
  method: 'GET',
  team: 'member',
  summary: 'List heartbeats',
  reply: listOf(Heartbeat),
});

export const createHeartbeat = route({
  ...all,
  ...idempotent,
  method: 'POST',
  team: 'admin',
  summary: 'Watch a job, starting now',
  body: NewHeartbeat,
  reply: withWarnings(Heartbeat),
  errors: ['unknown_channel', 'too_many_heartbeats', 'heartbeat_slug_taken'],
});

export const updateHeartbeat = route({
  ...one,
  method: 'PATCH',
  team: 'admin',
  summary: 'Edit, pause or resume a heartbeat',
  description: 'Pausing acknowledges its open alert.',
  body: NewHeartbeat.extend({ paused: z.boolean() }).partial(),
  reply: withWarnings(Heartbeat),
  errors: ['heartbeat_not_found', 'unknown_channel', 'heartbeat_slug_taken'],
});

export const deleteHeartbeat = route({
  ...one,
  method: 'DELETE',
  team: 'admin',
  summary: 'Delete a heartbeat, and resolve its open alert',
});

export const HeartbeatCall = z
  .object({
    number: z.int().describe('Counted from 1.'),
    createdAt: Timestamp,
    kind: z.enum(['success', 'failure', 'start', 'log']),
    exitStatus: z.int().nullable(),
    runId: z.string().nullable(),
    durationMs: z.int().nullable().describe('Of the run that it ended.'),
    lastLine: z.string().describe('Of its output, shortened. Empty if it had none.'),
  })
  .meta({ id: 'HeartbeatCall' });
export type HeartbeatCall = z.infer<typeof HeartbeatCall>;

export const listCalls = route({
  ...one,
  method: 'GET',
  path: '/api/heartbeats/:id/calls',
  team: 'member',
  summary: `List a heartbeat's last ${limits.callsPerHeartbeat} calls, newest first`,
  reply: listOf(HeartbeatCall),
});

export const getCallOutput = route({
  ...one,
  method: 'GET',
  path: '/api/heartbeats/:id/output',
  team: 'member',
  summary: 'Get the output that came with a call',
  query: z.object({
    call: z.coerce.number<number>().pipe(z.int32()).optional().describe('Its number. Absent means the latest.'),
  }),
  reply: z.object({ output: z.string() }),
  errors: ['heartbeat_not_found', 'call_not_found'],
});

const pingKey = {
  access: 'user',
  scope: 'manage',
  reply: z.object({ key: z.string(), url: z.string().describe("To be followed by a slash and a heartbeat's slug.") }),
} as const;

export const getPingKey = route({
  ...pingKey,
  method: 'GET',
  path: '/api/heartbeats/ping-key',
  team: 'admin',
  summary: 'Get the key that calls and creates heartbeats by slug',
});

export const regeneratePingKey = route({
  ...pingKey,
  method: 'POST',
  path: '/api/heartbeats/ping-key/regenerate',
  team: 'admin',
  summary: 'Replace the ping key; the old one stops working at once',
});
