import { z } from 'zod';
import { Labels, Text } from './lenient.ts';
import { dialectRoutes } from './routes.ts';

export const OpsgenieAlert = z
  .object({
    message: Text,
    alias: Text.describe('Requests with the same one are one alert.'),
    description: Text,
    priority: Text.describe('`P1` is urgent, and `P2` high. Without one, `details.severity` decides.'),
    tags: Text,
    details: Labels,
    entity: Text,
    source: Text,
    note: Text,
    responders: Text.describe('Not applied: the token decides who is paged.'),
  })
  .meta({ example: { message: 'Disk almost full', alias: 'db-1/disk', priority: 'P1' } });
export type OpsgenieAlert = z.infer<typeof OpsgenieAlert>;

const Receipt = z.object({ took: z.number(), requestId: z.string() });
const ALERTS = '/opsgenie/v2/alerts';

const shared = {
  description: "The send token goes in `Authorization: GenieKey TOKEN`. An alert's id is its alias.",
  body: z.object({}),
  refusal: { description: "In Opsgenie's words", schema: Receipt.extend({ message: z.string() }) },
};
const accepted = {
  ...shared,
  body: z.object({ note: Text }),
  reply: Receipt.extend({ result: z.string() }),
  replyStatus: 202,
};

export const opsgenieRoutes = {
  create: dialectRoutes(['POST'], [ALERTS], {
    ...accepted,
    summary: 'Create an alert as with Opsgenie',
    body: OpsgenieAlert,
  }),
  acknowledge: dialectRoutes(['POST'], [`${ALERTS}/:alias/acknowledge`], {
    ...accepted,
    summary: 'Acknowledge an alert as with Opsgenie',
  }),
  close: dialectRoutes(['POST'], [`${ALERTS}/:alias/close`], {
    ...accepted,
    summary: 'Close an alert as with Opsgenie',
  }),
  update: dialectRoutes(
    ['PUT', 'POST'],
    ['message', 'description', 'priority', 'notes'].map((field) => `${ALERTS}/:alias/${field}`),
    { ...accepted, summary: 'Change an open alert, or add a note, as with Opsgenie', body: OpsgenieAlert },
  ),
  status: dialectRoutes(['GET'], [`${ALERTS}/requests/:request`], {
    ...shared,
    summary: "Get a request's status as with Opsgenie",
    reply: Receipt.extend({ data: z.looseObject({ isSuccess: z.boolean(), alertId: z.string(), alias: z.string() }) }),
  }),
};
