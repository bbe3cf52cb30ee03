import { limits } from '@multipush/contract/limits';
import { type Escalation, type Step, stepsOf, TargetNames } from '@multipush/contract/message';
import { z } from 'zod';
import { decimalOf, decimalText } from '../forms/decimal.ts';

const minutesText = (seconds: number) => decimalText(seconds / 60);

const secondsIn = (minutes: string) => Math.round(decimalOf(minutes) * 60);

function faultInMinutes(minutes: string, leastSeconds: number) {
  const seconds = secondsIn(minutes);
  if (Number.isNaN(seconds)) return 'not valid';
  if (seconds > limits.escalationSeconds) return `must be at most ${limits.escalationSeconds / 60}`;
  return seconds < leastSeconds ? 'must be at least 1' : undefined;
}

/** One step of an escalation, as it is typed. */
export const StepRow = z
  .object({
    channels: TargetNames.min(1, 'must not be empty'),
    afterMinutes: z.string(),
    repeatMinutes: z.string(),
    to: z.string().optional(),
  })
  .superRefine(({ afterMinutes, repeatMinutes }, context) => {
    const faults = {
      afterMinutes: faultInMinutes(afterMinutes, 1),
      repeatMinutes: repeatMinutes.trim() && faultInMinutes(repeatMinutes, limits.shortestRepeatSeconds),
    };
    for (const [field, message] of Object.entries(faults))
      if (message) context.addIssue({ code: 'custom', path: [field], message });
  });
export type StepRow = z.infer<typeof StepRow>;

export const stepRowsOf = (escalation: Escalation | null | undefined): StepRow[] =>
  stepsOf(escalation).map(({ afterSeconds, repeatSeconds, ...rest }) => ({
    ...rest,
    afterMinutes: minutesText(afterSeconds),
    repeatMinutes: repeatSeconds ? minutesText(repeatSeconds) : '',
  }));

export const stepOfRow = ({ afterMinutes, repeatMinutes, ...rest }: StepRow): Step => ({
  ...rest,
  afterSeconds: secondsIn(afterMinutes),
  repeatSeconds: secondsIn(repeatMinutes) || undefined,
});

const USUAL_GAP_SECONDS = 300;

export function rowAfter(last: StepRow | undefined): StepRow {
  const seconds = (secondsIn(last?.afterMinutes ?? '') || 0) + USUAL_GAP_SECONDS;
  return { channels: [], afterMinutes: minutesText(Math.min(seconds, limits.escalationSeconds)), repeatMinutes: '' };
}

export const RING_THEN_TEXT: Step[] = [
  { channels: ['app'], afterSeconds: 60, repeatSeconds: 60 },
  { channels: ['sms'], afterSeconds: 300 },
];
