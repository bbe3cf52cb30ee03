import type { Language } from '@multipush/contract/text';
import dayjs, { type Dayjs } from 'dayjs';
import 'dayjs/locale/zh-cn.js';
import relativeTime from 'dayjs/plugin/relativeTime.js';
import { useMemo, useSyncExternalStore } from 'react';
import { useLanguage } from './words.ts';

dayjs.extend(relativeTime);

const patterns = {
  en: { locale: 'en', yesterday: '[Yesterday]', day: 'MMM D', date: 'MMM D, YYYY' },
  zh: { locale: 'zh-cn', yesterday: '[昨天]', day: 'M月D日', date: 'YYYY年M月D日' },
};

const ageUnits = {
  en: { day: 'd', hour: 'h', minute: 'min' },
  zh: { day: '天', hour: '小时', minute: '分钟' },
};

type Time = string | number | Date;

/** As an `<input type="datetime-local">` holds it, with no zone. */
export const LOCAL_INPUT_FORMAT = 'YYYY-MM-DDTHH:mm';
export const localInputValue = (time: Time | Dayjs) => dayjs(time).format(LOCAL_INPUT_FORMAT);

/** Times in the reader's own zone. */
export function timeText(language: Language, today: Time) {
  const { locale, yesterday, day, date } = patterns[language];
  const at = (time: Time) => dayjs(time).locale(locale);

  function shortPattern(time: Time) {
    if (at(time).isSame(today, 'day')) return 'HH:mm';
    if (at(time).add(1, 'day').isSame(today, 'day')) return yesterday;
    return at(time).isSame(today, 'year') ? day : date;
  }

  function age(since: Time) {
    const unit = (['day', 'hour'] as const).find((each) => dayjs().diff(since, each) > 0) ?? 'minute';
    const count = dayjs().diff(since, unit);
    return `${count > 0 ? count : '<1'} ${ageUnits[language][unit]}`;
  }

  return {
    /** For a row: `00:30`, `Yesterday` or `Jan 5`. */
    short: (time: Time) => at(time).format(shortPattern(time)),
    /** `Jan 5, 2027 00:30` */
    full: (time: Time) => at(time).format(`${date} HH:mm`),
    /** `00:30` today, and in full on any other day. */
    minute: (time: Time) => at(time).format(at(time).isSame(today, 'day') ? 'HH:mm' : `${date} HH:mm`),
    /** `Jan 5, 2027` */
    date: (time: Time) => at(time).format(date),
    /** `00:30:12` */
    clock: (time: Time) => at(time).format('HH:mm:ss'),
    /** `Tue` */
    weekday: (time: Time) => at(time).format('ddd'),
    /** `5 minutes ago` or `in an hour` */
    relative: (time: Time) => at(time).fromNow(),
    /** `12 min` or `3 h` */
    age,
    /** For what is past, even if this device's clock is behind the server's. */
    ago: (time: Time) => at(Math.min(at(time).valueOf(), Date.now())).fromNow(),
  };
}

function watchClock(onTick: () => void) {
  const timer = setInterval(onTick, 20_000);
  return () => clearInterval(timer);
}

/** Renders again each minute, so that "today" and "ago" stay true on a screen left open. */
export function useTimeText() {
  const language = useLanguage();
  const minute = useSyncExternalStore(watchClock, () => dayjs().startOf('minute').valueOf());
  return useMemo(() => timeText(language, minute), [language, minute]);
}
