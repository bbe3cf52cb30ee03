import { z } from 'zod';
import { Slug } from './heartbeats.ts';
import { routesTagged } from './route.ts';
import { line } from './text.ts';

const route = routesTagged('Heartbeats');

export const EXIT_STATUS = /^-?\d{1,10}$/;

export const PingPath = z.object({
  key: z.string(),
  slug: Slug,
  result: z
    .string()
    .toLowerCase()
    .refine(
      (result) => /^(fail|start|log)$/.test(result) || EXIT_STATUS.test(result),
      'must be start, log, fail or an exit status',
    )
    .meta({ description: '`start`, `log`, `fail` or an exit status.', example: '0' }),
});

export const PingQuery = z.object({
  rid: line(100).optional().describe("A run's id, which pairs its start with its end."),
  create: z.string().optional().describe('With `1`, a slug that no heartbeat has makes one.'),
  status: z
    .string()
    .trim()
    .toLowerCase()
    .optional()
    .describe('Anything but `up`, `ok`, `success` or `0` is a failure.'),
  msg: z.string().optional().describe('The output, if there is no body.'),
  ping: z.string().optional().describe('How long the run took, in milliseconds.'),
});
export type PingQuery = z.infer<typeof PingQuery>;

export const pingRoutes = (['GET', 'POST'] as const).flatMap((method) => {
  const ping = {
    method,
    access: 'public',
    query: PingQuery.omit({ create: true }),
    reply: z.string(),
    replyType: 'text/plain',
    errors: ['heartbeat_not_found', 'rate_limited'],
  } as const;
  return [
    route({ ...ping, path: '/ping/:key', summary: 'Report that a job ran', params: PingPath.pick({ key: true }) }),
    route({
      ...ping,
      path: '/ping/:key/:result',
      summary: 'Report that a run started, or how it ended',
      description: 'Any exit status but 0 is a failure, and `log` changes nothing. The end of a posted body is kept.',
      params: PingPath.omit({ slug: true }),
    }),
    route({
      ...ping,
      path: '/ping/:key/:slug/:result',
      summary: "Report with the account's ping key and a slug",
      description: 'For a success, the result may be left out. A call that creates the heartbeat is answered with 201.',
      params: PingPath,
      query: PingQuery,
      errors: [...ping.errors, 'too_many_heartbeats'],
    }),
  ];
});

export const kumaPushRoutes = (['GET', 'POST', 'PUT'] as const).map((method) =>
  route({
    method,
    path: '/api/push/:key',
    access: 'public',
    summary: "Report as to Uptime Kuma's push URL",
    params: PingPath.pick({ key: true }),
    query: PingQuery.pick({ status: true, msg: true, ping: true }),
    reply: z.object({ ok: z.literal(true) }),
    refusal: { description: 'The call was not taken.', schema: z.object({ ok: z.literal(false), msg: z.string() }) },
  }),
);
