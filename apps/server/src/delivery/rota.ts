// Who is on call when. Times are in milliseconds.
import { DateTime } from 'luxon';
import type { NewRota } from '@multipush/contract/rota';
import { DAY } from '../outside/clock.ts';

/** Its `startsAt` is on the wall clock of its zone, with no offset. */
export type Rota = NewRota;

export interface Shift {
  userId: string;
  startsAt: number;
  endsAt: number;
  overrideId?: string;
}

export interface Schedule {
  rota: Rota | null;
  /** In the order in which they were made. */
  overrides: Required<Shift>[];
}

/** Days are added on the calendar, so a handover keeps its time of day across a daylight-saving change. */
const wallTimeOfShift = ({ startsAt, shiftDays }: Rota, index: number) =>
  new Date(Date.parse(`${startsAt}Z`) + index * shiftDays * DAY).toISOString().slice(0, -1);

const startOfShift = (rota: Rota, index: number) =>
  DateTime.fromISO(wallTimeOfShift(rota, index), { zone: rota.timeZone }).toMillis();

interface Span {
  /** Negative before the rota starts. */
  index: number;
  startsAt: number;
  endsAt: number;
}

/** A zone's offset is slow to look up, and every send of a team asks for the same shift. */
const lastSpans = new WeakMap<Rota, Span>();

function spanAt(rota: Rota, time: number): Span {
  const last = lastSpans.get(rota);
  if (last && last.startsAt <= time && time < last.endsAt) return last;
  const first = startOfShift(rota, 0);
  if (time < first) return { index: -1, startsAt: -Infinity, endsAt: first };

  let index = Math.round((time - first) / (rota.shiftDays * DAY));
  while (startOfShift(rota, index) > time) index--;
  while (startOfShift(rota, index + 1) <= time) index++;
  const span = { index, startsAt: startOfShift(rota, index), endsAt: startOfShift(rota, index + 1) };
  lastSpans.set(rota, span);
  return span;
}

/** The rota's people, beginning with the one whose shift it is. */
function orderAt(rota: Rota | null, time: number) {
  const index = rota ? spanAt(rota, time).index : -1;
  if (!rota || index < 0) return [];
  const place = index % rota.userIds.length;
  return [...rota.userIds.slice(place), ...rota.userIds.slice(0, place)];
}

const covers = (time: number) => (shift: Shift) => shift.startsAt <= time && time < shift.endsAt;

/**
 * The ids of the person on call and of the next, given a team's account's `team`. Someone whom an override covers for
 * is neither. With nobody on call, alerts go to everyone.
 */
export function whoIsOnCall({ rota, overrides }: Schedule, now: number, isPresent = (_userId: string) => true) {
  const [scheduled, ...following] = orderAt(rota, now).filter(isPresent);
  const current = overrides.filter(covers(now)).findLast(({ userId }) => isPresent(userId))?.userId ?? scheduled;
  return { current, next: following.find((userId) => userId !== current && userId !== scheduled) };
}

/** The stretch around `time` in which no shift or override starts or ends. */
export function stretchAt({ rota, overrides }: Schedule, time: number) {
  const edges = [...overrides, ...(rota ? [spanAt(rota, time)] : [])].flatMap((each) => [each.startsAt, each.endsAt]);
  return {
    startsAt: Math.max(...edges.filter((edge) => edge <= time)),
    endsAt: Math.min(...edges.filter((edge) => edge > time)),
  };
}

/** Those that touch this period, in order and with overrides applied. */
export function shiftsBetween(schedule: Schedule, from: number, to: number) {
  const shifts: Shift[] = [];
  for (let time = from; time < to;) {
    const stretch = stretchAt(schedule, time);
    const userId = whoIsOnCall(schedule, time).current;
    const overrideId = schedule.overrides.findLast(covers(time))?.overrideId;
    const last = shifts.at(-1);
    if (overrideId && last?.overrideId === overrideId) last.endsAt = stretch.endsAt;
    else if (userId) shifts.push({ userId, overrideId, ...stretch });
    time = stretch.endsAt;
  }
  return shifts;
}

/** The same rota, told from its current shift. */
export function rotaFrom(rota: Rota, now: number): Rota {
  const { index } = spanAt(rota, now);
  return index > 0 ? { ...rota, userIds: orderAt(rota, now), startsAt: wallTimeOfShift(rota, index) } : rota;
}

/** Closes over the gap: whoever is on call stays so, and the others keep their order. */
export function rotaWithout(rota: Rota, userId: string, now: number): Rota | null {
  if (!rota.userIds.includes(userId)) return rota;
  const current = rotaFrom(rota, now);
  const userIds = current.userIds.filter((id) => id !== userId);
  return userIds.length > 0 ? { ...current, userIds } : null;
}
