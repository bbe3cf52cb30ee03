import { z } from 'zod';
import { ChannelType } from './message.ts';
import { routesTagged } from './route.ts';
import { ById, line, listOf, Localized } from './text.ts';

const route = routesTagged('Teams');

export const ChatHandle = z.object({
  type: ChannelType.meta({ example: 'slack' }),
  name: Localized,
  hint: Localized,
  placeholder: z.string(),
  handle: z.string().describe('Empty if you have entered none.'),
  isUsed: z.boolean().describe('Whether the team has an instance of this type.'),
});
export type ChatHandle = z.infer<typeof ChatHandle>;

const own = {
  path: '/api/teams/:id/handles',
  access: 'user',
  team: 'member',
  teamFrom: 'team',
  params: ById,
  reply: listOf(ChatHandle),
} as const;

export const listHandles = route({ ...own, method: 'GET', summary: "See how the team's robots mention you" });

export const updateHandles = route({
  ...own,
  method: 'PATCH',
  summary: "Change how the team's robots mention you",
  body: z.object({
    handles: z
      .record(ChannelType, line(100))
      .default({})
      .meta({ description: 'An absent one is kept, and an empty one removed.', example: { slack: 'U012AB3CD' } }),
  }),
  errors: ['unknown_channel'],
});
