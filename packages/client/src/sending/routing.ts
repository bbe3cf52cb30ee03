import { limits } from '@multipush/contract/limits';
import { Priority, stepsOf, TargetNames, type Escalation } from '@multipush/contract/message';
import type { SendToken } from '@multipush/contract/tokens';
import { z } from 'zod';
import { decimalOf, decimalText } from '../forms/decimal.ts';

const USUAL_ESCALATION_SECONDS = 300;

const minutesText = (seconds: number) => decimalText(seconds / 60);

const secondsIn = (minutes: string) => Math.round(decimalOf(minutes) * 60);

function faultInWait(seconds: number) {
  if (Number.isNaN(seconds)) return 'not valid';
  if (seconds > limits.escalationSeconds) return `must be at most ${limits.escalationSeconds / 60}`;
  return seconds < 1 ? 'must be at least 1' : undefined;
}

/** The fields that a test send and a token's defaults have in common. */
export const Routing = z
  .object({
    channels: TargetNames,
    priority: Priority,
    fallback: TargetNames,
    escalateTo: TargetNames,
    escalateMinutes: z.string(),
  })
  .superRefine(({ escalateTo, escalateMinutes }, context) => {
    const message = escalateTo.length > 0 && faultInWait(secondsIn(escalateMinutes));
    if (message) context.addIssue({ code: 'custom', path: ['escalateMinutes'], message });
  });
export type Routing = z.infer<typeof Routing>;

export const routingOf = (token?: SendToken): Routing => ({
  channels: token?.defaultChannels ?? ['app'],
  priority: token?.defaultPriority ?? 'normal',
  fallback: token?.defaultFallback ?? [],
  escalateTo: stepsOf(token?.defaultEscalate)[0]?.channels ?? [],
  escalateMinutes: minutesText(stepsOf(token?.defaultEscalate)[0]?.afterSeconds ?? USUAL_ESCALATION_SECONDS),
});

export const escalationOf = ({ escalateTo, escalateMinutes }: Routing): Escalation | null =>
  escalateTo.length > 0 ? { channels: escalateTo, afterSeconds: secondsIn(escalateMinutes) } : null;
