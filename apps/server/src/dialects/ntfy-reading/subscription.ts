import type { FastifyRequest } from 'fastify';
import { validate as isUuid } from 'uuid';
import type { NtfyEvent } from '@multipush/contract/dialects/ntfy-reading';
import { hasTag, tagKey, tagLimits, Tags } from '@multipush/contract/tags';
import { invalidField } from '../../http/api-error.ts';
import type { Callers } from '../../http/api.ts';
import { DAY, HOUR, MINUTE, SECOND } from '../../outside/clock.ts';
import { readHeader, readParameter, readPath } from '../shared/read.ts';

export type Subscription = Callers['key'] & ReturnType<typeof readSubscription>;

/** The latest so many messages, those from a time on, or those after a message. */
export type Since = { latest: number } | { time: Date } | { messageId: string };

/** ntfy's `all` is half a day's cache, and its apps hold the whole reply in memory. */
export const ALL = { latest: 1000 };

const NAMED_STARTS = new Map(Object.entries({ all: ALL, latest: { latest: 1 }, none: { latest: 0 } }));
const UNITS: Record<string, number> = { s: SECOND, m: MINUTE, h: HOUR, d: DAY };
const LEVELS = new Map(Object.entries({ min: 1, low: 2, default: 3, high: 4, max: 5, urgent: 5 }));

export const isWholeInbox = (topic: string) => tagKey(topic) === 'inbox';

/** The event of a page has more after its message's id. */
const messageIdIn = (eventId = '') => [eventId.slice(0, 36)].find(isUuid);

const listIn = (text = '') => text.split(',').flatMap((item) => item.trim() || []);

function readSince(since: string, now: number): Since {
  const [named, messageId] = [NAMED_STARTS.get(since), messageIdIn(since)];
  if (named) return named;
  if (messageId) return { messageId };
  if (/^\d{1,10}$/.test(since)) return { time: new Date(Number(since) * SECOND) };
  if (/^(\d{1,9}[smhd]){1,4}$/.test(since)) {
    const ages = since.matchAll(/(\d+)(.)/g).map(([, count, unit = '']) => Number(count) * (UNITS[unit] ?? 0));
    return { time: new Date(Math.max(0, now - ages.reduce((sum, age) => sum + age))) };
  }
  // An id from the ntfy server that the client used before.
  if (/^[\w-]{12}$/.test(since)) return ALL;
  throw invalidField('since', "must be all, latest, a message's id, a Unix time in seconds or an age such as 10m");
}

function readLevel(written: string) {
  const level = /^[1-5]$/.test(written) ? Number(written) : LEVELS.get(written.toLowerCase());
  if (!level) throw invalidField('priority', 'must list levels from 1 to 5, or their names');
  return level;
}

export function readSubscription(request: FastifyRequest, now: number) {
  const option = (...names: string[]) =>
    names
      .flatMap((name) => [readParameter(request, name), readHeader(request, `x-${name}`), readHeader(request, name)])
      // Browsers and proxies add a Priority header of their own, such as "u=1, i".
      .find((value) => value && !(names[0] === 'priority' && /^(u=\d|i\b)/.test(value)));

  const topics = Tags.safeParse(listIn(readPath(request).topic)).data;
  if (!topics?.length) throw invalidField('topic', `must be inbox, or up to ${tagLimits.perMessage} tags`);
  const isPoll = /^(1|yes|true)$/i.test(option('poll', 'po') ?? '');
  const exact = { id: option('id'), title: option('title', 't'), message: option('message', 'm') };
  const levels = listIn(option('priority', 'prio', 'p')).map(readLevel);
  const neededTags = listIn(option('tags', 'tag', 'ta'));

  return {
    topics,
    /** Null for the whole inbox. */
    tags: topics.some(isWholeInbox) ? null : topics,
    isPoll,
    since: readSince(option('since', 'si') ?? (isPoll ? 'all' : 'none'), now),
    onlyMessageId: messageIdIn(exact.id),
    isFiltered: [...Object.values(exact), ...levels, ...neededTags].some(Boolean),
    passes: ({ id, message, title = message, priority = 0, tags }: NtfyEvent) =>
      (exact.id ?? id) === id &&
      (exact.title ?? title) === title &&
      (exact.message ?? message) === message &&
      (levels.length === 0 || levels.includes(priority)) &&
      neededTags.every((tag) => hasTag(tags, tag)),
  };
}
