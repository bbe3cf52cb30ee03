import { z } from 'zod';
import { many, maybe, Text } from './lenient.ts';
import { dialectRoutes } from './routes.ts';

export const PagerDutyEvent = z
  .object({
    routing_key: Text.describe('The send token.'),
    event_action: Text.describe('`trigger`, `acknowledge` or `resolve`.'),
    dedup_key: Text.describe('Events with the same one are one alert.'),
    payload: maybe(
      z.object({
        summary: Text,
        severity: Text.describe('`critical` is urgent, and `error` high.'),
        source: Text,
        component: Text,
        group: Text,
        class: Text,
        custom_details: z.unknown().optional(),
      }),
    ),
    client_url: Text,
    links: many(z.object({ href: Text, text: Text })),
    images: many(z.object({ src: Text })),
  })
  .meta({
    example: {
      routing_key: 'TOKEN',
      event_action: 'trigger',
      dedup_key: 'db-1/disk',
      payload: { summary: 'Disk almost full', source: 'db-1', severity: 'critical' },
    },
  });
export type PagerDutyEvent = z.infer<typeof PagerDutyEvent>;

const Outcome = z.object({ status: z.string(), message: z.string() });

export const pagerDutyRoutes = dialectRoutes(['POST'], ['/pagerduty/v2/enqueue'], {
  summary: "Trigger, acknowledge or resolve as with PagerDuty's Events API",
  body: PagerDutyEvent,
  reply: Outcome.extend({ dedup_key: z.string() }),
  replyStatus: 202,
  refusal: { description: "In PagerDuty's words", schema: Outcome.extend({ errors: z.array(z.string()) }) },
});
