// Which of an account's rules a message matches.
import { LRUCache } from 'lru-cache';
import type { ContentType, Priority } from '@multipush/contract/message';
import { alternativesOf, Weekday, type RuleMatch } from '@multipush/contract/rules';
import { decodeEntities } from '@multipush/render';
import { createPhraseFinder } from './phrases.ts';

/** A message as its sender gave it. */
interface Sent {
  title: string;
  content: string;
  contentType: ContentType;
  tags?: string[] | null;
  params?: Record<string, string> | null;
}

interface Circumstances {
  sourceId?: string | null;
  priority: Priority;
  time: number;
  timeZone: string;
}

/** Case and full-width forms make no difference. */
const fold = (text: string) => text.normalize('NFKC').toUpperCase();
const paramKey = (name: string, value: string) => fold(`${name}\n${value}`);

const INLINE_TAGS = /<\/?(?:a|b|i|u|em|strong|span|code|font)(?:\s[^<>]*)?>/gi;
const OTHER_TAGS = /<\/?[a-z][^<>]*>/gi;
/** No phrase can hold it, so none is found across the end of the title. */
const SEPARATOR = '\x7f';

/** Hooks write HTML, whose markup is not what anyone means by a message's words. */
function wordsOf({ title, content, contentType }: Sent) {
  const body =
    contentType === 'html' ? decodeEntities(content.replace(INLINE_TAGS, '').replace(OTHER_TAGS, ' ')) : content;
  return fold(title + SEPARATOR + body).replace(/[\t\n\r]\s*| \s+/g, ' ');
}

const wallClocks = new LRUCache<string, Intl.DateTimeFormat>({
  max: 100,
  memoMethod: (timeZone) =>
    new Intl.DateTimeFormat('en-GB', {
      timeZone,
      weekday: 'short',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    }),
});

/** `reading` is such as `Mon 09:30`. Hours that pass midnight belong to the day that they start on. */
function isWithin(reading: string, days: Weekday[], { start, end } = { start: '00:00', end: '24:00' }) {
  const time = reading.slice(-5);
  const today = Weekday.options.findIndex((day) => reading.toLowerCase().startsWith(day));
  const startsOn = (index: number) => days.length === 0 || days.some((day) => day === Weekday.options.at(index));
  if (start < end) return time >= start && time < end && startsOn(today);
  return time >= start ? startsOn(today) : time < end && startsOn(today - 1);
}

const prepare = ({ sourceId, priority, tag, words, params = {}, days, hours }: RuleMatch) => ({
  sourceIds: alternativesOf(sourceId).map((id) => id.toLowerCase()),
  priorities: alternativesOf(priority),
  tags: alternativesOf(tag).map(fold),
  phrases: alternativesOf(words).map(fold),
  params: Object.entries(params).map(([name, values]) => alternativesOf(values).map((value) => paramKey(name, value))),
  days: alternativesOf(days),
  hours,
});

/** A condition that is not given holds. */
const holds = <Item>(wanted: Item[], isPresent: (item: Item) => boolean) =>
  wanted.length === 0 || wanted.some(isPresent);

export type Matcher = ReturnType<typeof createMatcher>;

/**
 * Gives the function that finds the index of the first match, or -1. It reads each part of a message at most once, and
 * the body only for a rule whose other conditions hold.
 */
export function createMatcher(matches: RuleMatch[]) {
  const rules = matches.map(prepare);
  const findPhrases = createPhraseFinder(rules.flatMap(({ phrases }) => phrases));

  return (sent: Sent, { sourceId, priority, time, timeZone }: Circumstances) => {
    let tags: string[] | undefined, params: string[] | undefined, reading: string | undefined;
    let contains: ((phrase: string) => boolean) | undefined;
    const isSource = (id: string) => id === sourceId;
    const isPriority = (wanted: Priority) => wanted === priority;
    const hasTag = (tag: string) => (tags ??= sent.tags?.map(fold) ?? []).includes(tag);
    const hasParam = (key: string) =>
      (params ??= Object.entries(sent.params ?? {}).map((param) => paramKey(...param))).includes(key);
    const hasPhrase = (phrase: string) => (contains ??= findPhrases(wordsOf(sent)))(phrase);
    const readClock = () => (reading ??= wallClocks.memo(timeZone).format(time));

    return rules.findIndex(
      (rule) =>
        holds(rule.sourceIds, isSource) &&
        holds(rule.priorities, isPriority) &&
        holds(rule.tags, hasTag) &&
        rule.params.every((keys) => keys.some(hasParam)) &&
        ((rule.days.length === 0 && !rule.hours) || isWithin(readClock(), rule.days, rule.hours)) &&
        holds(rule.phrases, hasPhrase),
    );
  };
}
