import { z } from 'zod';
import { routesTagged } from './route.ts';
import { Tag } from './tags.ts';
import { ById, Id, Timestamp } from './text.ts';

const route = routesTagged('Quiet hours and mutes');

const TimeOfDay = z
  .string()
  .overwrite((typed) => typed.normalize('NFKC').trim().padStart(5, '0'))
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'must be a time such as 22:30');

export const QuietHours = z
  .object({ start: TimeOfDay.meta({ example: '22:00' }), end: TimeOfDay.meta({ example: '07:00' }) })
  .refine(({ start, end }) => start !== end, { path: ['end'], error: 'must differ from the start' });
export type QuietHours = z.infer<typeof QuietHours>;

const Mute = z.object({
  sourceId: Id.describe('A token or a topic.'),
  until: Timestamp.nullable().describe('Null mutes it for good.'),
});

const Alerting = z.object({
  quietHours: QuietHours.nullable(),
  lastQuietHours: QuietHours.nullable().describe('Those last set, even if they have been turned off since.'),
  timeZone: z.string().describe("The account's, in which quiet hours are told."),
  mutes: z.array(Mute),
  tagMutes: z.array(z.object({ tag: z.string().describe('In lower case.'), until: Mute.shape.until })),
});

export const getAlerting = route({
  method: 'GET',
  path: '/api/alerting',
  access: 'user',
  team: 'member',
  summary: 'Get the quiet hours and the mutes in force',
  reply: Alerting,
});

const quietHours = { path: '/api/alerting/quiet-hours', access: 'user', reply: Alerting } as const;

export const setQuietHours = route({
  ...quietHours,
  method: 'PUT',
  summary: 'Set the hours in which only urgent messages ring',
  body: QuietHours,
});

export const clearQuietHours = route({ ...quietHours, method: 'DELETE', summary: 'Turn quiet hours off' });

const oneMute = {
  path: '/api/alerting/mutes/:id',
  access: 'user',
  team: 'admin',
  params: ById,
  reply: Alerting,
} as const;

export const mute = route({
  ...oneMute,
  method: 'PUT',
  summary: 'Mute a token or a topic',
  description:
    "Its messages still reach the inbox and their other channels. A team's mute, of a token or a heartbeat, is a maintenance window: nothing is delivered, and what is still firing at its end then pages.",
  body: z.object({ until: Mute.shape.until.default(null) }),
  errors: ['source_not_found'],
});

export const unmute = route({ ...oneMute, method: 'DELETE', summary: 'Unmute a token or a topic' });

const tagMutes = { path: '/api/alerting/tag-mutes', access: 'user', reply: Alerting } as const;

export const muteTag = route({
  ...tagMutes,
  method: 'PUT',
  summary: 'Mute a tag',
  description: 'A message with any muted tag does not ring. It still reaches the inbox and its other channels.',
  body: mute.body.extend({ tag: Tag }),
});

export const unmuteTag = route({
  ...tagMutes,
  method: 'DELETE',
  summary: 'Unmute a tag',
  query: z.object({ tag: Tag }),
});
