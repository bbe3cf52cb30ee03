// Mutes and quiet hours, as the server applies them to a push and the console to a tab's own notification.
import type { QuietHours } from './alerting.ts';
import { hasTag } from './tags.ts';

export interface Reader {
  mutes: { sourceId: string; until: string | null }[];
  tagMutes: { tag: string; until: string | null }[];
  quietHours: QuietHours | null;
  timeZone: string;
}

interface Message {
  sourceId: string | null;
  tags?: string[] | null;
}

export const isInForce = ({ until }: { until: string | null }, now: number) => !until || Date.parse(until) > now;

export const hasMuted = ({ mutes, tagMutes }: Reader, { sourceId, tags }: Message, now: number) =>
  mutes.some((mute) => mute.sourceId === sourceId && isInForce(mute, now)) ||
  (tags != null && tagMutes.some((mute) => hasTag(tags, mute.tag) && isInForce(mute, now)));

export const wallClockIn = (timeZone: string) => new Intl.DateTimeFormat('en-GB', { timeZone, timeStyle: 'short' });

/** Goes by the clock on the reader's wall, so a daylight-saving change needs no care. Such a clock is slow to make. */
export function isInQuietHours({ quietHours, timeZone }: Reader, now: number, clockIn = wallClockIn) {
  if (!quietHours) return false;
  const { start, end } = quietHours;
  const time = clockIn(timeZone).format(now);
  return start < end ? time >= start && time < end : time >= start || time < end;
}
