import { NewHeartbeat } from '@multipush/contract/heartbeats';
import { z } from 'zod';
import { decimalOf, decimalText } from '../forms/decimal.ts';

export const SpanUnit = z.enum(['minutes', 'hours', 'days']);
const SECONDS = { minutes: 60, hours: 3600, days: 86_400 };

/** A period or a grace time, as it is typed. */
export const Span = z.object({ amount: z.string(), unit: SpanUnit });
type Span = z.infer<typeof Span>;

/** In the largest unit that it is a whole number of. */
export function spanOf(seconds: number): Span {
  const unit = (['days', 'hours'] as const).find((name) => seconds % SECONDS[name] === 0) ?? 'minutes';
  return { amount: decimalText(seconds / SECONDS[unit]), unit };
}

export const secondsOf = ({ amount, unit }: Span) => Math.round(decimalOf(amount) * SECONDS[unit]);

/** The server's rule for the seconds, told in the unit that was chosen. */
export function faultInSpan(span: Span) {
  if (span.amount.trim() === '') return 'must not be empty';
  const [issue] = NewHeartbeat.shape.graceSeconds.safeParse(secondsOf(span)).error?.issues ?? [];
  const inUnit = (seconds: number | bigint) => Math.ceil(Number(seconds) / SECONDS[span.unit]);
  if (issue?.code === 'too_small') return `must be at least ${inUnit(issue.minimum)}`;
  if (issue?.code === 'too_big') return `must be at most ${inUnit(issue.maximum)}`;
  return issue && 'not valid';
}
