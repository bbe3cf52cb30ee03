import { z } from 'zod';
import { idempotent } from './idempotency.ts';
import { Priority, TargetNames } from './message.ts';
import { routesTagged } from './route.ts';
import { ById, Id, listOf, Name, requiredLine, Timestamp, TimeZone } from './text.ts';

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

export const NewHeartbeat = z.object({
  name: Name.meta({ example: 'Nightly backup' }),
  schedule: Schedule,
  graceSeconds: Seconds.meta({ description: 'How late a call may be.', example: 300 }),
  channels: TargetNames.optional().describe('Where its alerts go. Absent or empty means `app`.'),
  priority: Priority.optional().describe('Of the alert that it is down. At first, high.'),
});
export type NewHeartbeat = z.infer<typeof NewHeartbeat>;

export const Heartbeat = z
  .object({
    id: Id,
    name: z.string(),
    schedule: Schedule,
    graceSeconds: z.int(),
    channels: z.array(z.string()),
    priority: Priority,
    url: z.string().describe('For the job to call.'),
    state: z.enum(['new', 'up', 'silent', 'failed', 'paused']),
    lastPingAt: Timestamp.nullable(),
    expectedAt: Timestamp.nullable().describe('When the next call is due, before the grace time.'),
  })
  .meta({ id: 'Heartbeat' });
export type Heartbeat = z.infer<typeof Heartbeat>;

const all = { path: '/api/heartbeats', access: 'user' } as const;
const one = { path: '/api/heartbeats/:id', access: 'user', params: ById, errors: ['heartbeat_not_found'] } as const;

export const listHeartbeats = route({ ...all, method: 'GET', summary: 'List heartbeats', reply: listOf(Heartbeat) });

export const createHeartbeat = route({
  ...all,
  ...idempotent,
  method: 'POST',
  summary: 'Watch a job, starting now',
  body: NewHeartbeat,
  reply: Heartbeat,
  errors: ['unknown_channel', 'too_many_heartbeats'],
});

export const updateHeartbeat = route({
  ...one,
  method: 'PATCH',
  summary: 'Edit, pause or resume a heartbeat',
  body: NewHeartbeat.extend({ paused: z.boolean() }).partial(),
  reply: Heartbeat,
});

export const deleteHeartbeat = route({ ...one, method: 'DELETE', summary: 'Delete a heartbeat' });

export const PingPath = z.object({
  key: z.string(),
  result: z.string().regex(/^(fail|-?\d{1,10})$/, 'must be fail or an exit status'),
});

export const pingRoutes = (['GET', 'POST'] as const).flatMap((method) => {
  const ping = {
    method,
    access: 'public',
    reply: z.string(),
    replyType: 'text/plain',
    errors: ['heartbeat_not_found'],
  } as const;
  return [
    route({ ...ping, path: '/ping/:key', summary: 'Report that a job ran', params: PingPath.pick({ key: true }) }),
    route({
      ...ping,
      path: '/ping/:key/:result',
      summary: 'Report how a job ended',
      description: 'Anything but 0 is a failure. The end of a posted body is shown in the alert.',
      params: PingPath,
    }),
  ];
});
