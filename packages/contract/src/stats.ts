import { z } from 'zod';
import { routesTagged } from './route.ts';
import { TimeZone } from './text.ts';

const route = routesTagged('Deliveries');

export const DailyStat = z.object({
  date: z.iso.date(),
  sent: z.int().describe('Sends.'),
  delivered: z.int().describe("Deliveries of that day's sends."),
  failed: z.int().describe("Deliveries of that day's sends."),
});
export type DailyStat = z.infer<typeof DailyStat>;

export const Stats = z.object({
  days: z.array(DailyStat).describe('Seven days, oldest first.'),
  silenced: z
    .int()
    .describe('Deliveries in those days that were kept from ringing. They are not counted as delivered.'),
  superseded: z.int().describe('Those that gave way to a newer message. They are not counted as failed.'),
  successRate: z.number().nullable().describe('Delivered ÷ (delivered + failed), or null without either.'),
});
export type Stats = z.infer<typeof Stats>;

export const getStats = route({
  method: 'GET',
  path: '/api/stats',
  access: 'user',
  team: 'member',
  summary: 'Get the 7-day trend',
  query: z.object({ timeZone: TimeZone.optional().describe("Decides where days begin. Defaults to the account's.") }),
  reply: Stats,
});
