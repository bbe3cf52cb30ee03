import { Priority, TargetNames } from '@multipush/contract/message';
import type { SendToken } from '@multipush/contract/tokens';
import { z } from 'zod';
import { stepOfRow, StepRow, stepRowsOf } from '../alerting/ladder.ts';

/** The fields that say where a message goes, and how hard it tries. */
export const Routing = z.object({
  channels: TargetNames,
  priority: Priority,
  fallback: TargetNames,
  steps: z.array(StepRow),
  mustAcknowledge: z.boolean(),
});
export type Routing = z.infer<typeof Routing>;

export const routingOf = (token?: SendToken): Routing => ({
  channels: token?.defaultChannels ?? ['app'],
  priority: token?.defaultPriority ?? 'normal',
  fallback: token?.defaultFallback ?? [],
  steps: stepRowsOf(token?.defaultEscalate),
  mustAcknowledge: token?.defaultMustAcknowledge ?? false,
});

export const escalationOf = ({ steps }: Pick<Routing, 'steps'>) => (steps.length > 0 ? steps.map(stepOfRow) : null);
