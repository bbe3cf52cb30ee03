import { limits } from '@multipush/contract/limits';
import type { Step } from '@multipush/contract/message';
import { SECOND } from '../outside/clock.ts';

/** Steps are timed from `ladderAt`, and every run that was due by `steppedAt` has been made. */
interface Ladder {
  state: string;
  steps: Step[];
  ladderAt: number;
  steppedAt: number;
}

function nextRunOf({ afterSeconds, repeatSeconds }: Step, { ladderAt, steppedAt }: Ladder) {
  const first = ladderAt + afterSeconds * SECOND;
  if (first > steppedAt) return first;
  if (!repeatSeconds) return Infinity;
  const period = repeatSeconds * SECOND;
  const next = steppedAt + period - ((steppedAt - first) % period);
  return next <= ladderAt + limits.escalationSeconds * SECOND ? next : Infinity;
}

/** Runs that were missed, as while the server was away, count as one. */
export const stepsDueBy = (ladder: Ladder, time: number) =>
  ladder.state === 'firing' ? ladder.steps.filter((step) => nextRunOf(step, ladder) <= time) : [];

export function nextStepTime(ladder: Ladder) {
  const time = Math.min(...ladder.steps.map((step) => nextRunOf(step, ladder)));
  return ladder.state === 'firing' && time < Infinity ? time : undefined;
}

export const channelsOf = (steps: Step[]) => [...new Set(steps.flatMap(({ channels }) => channels))];
