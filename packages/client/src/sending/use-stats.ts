import { type DailyStat, getStats, type Stats } from '@multipush/contract/stats';
import type { Language } from '@multipush/contract/text';
import { useRouteQuery } from '../api/queries.ts';
import { useLogWords } from './log-words.ts';
import { useSendingWords } from './words.ts';

/** Catches midnight on a screen left open. */
const REFRESH_MS = 60_000;

export function useStats({ subscribed = true } = {}) {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  return useRouteQuery('deliveries', getStats, { query: { timeZone } }, { subscribed, refetchInterval: REFRESH_MS });
}

/** `66.7%`, or `—` with no sends. Rounding never hides a lone failure or a lone success. */
export function successRateText(rate: number | null) {
  if (rate === null) return '—';
  if (rate === 0 || rate === 1) return `${rate * 100}%`;
  return `${Math.min(99.9, Math.max(0.1, rate * 100)).toFixed(1)}%`;
}

/** Short enough to stand above a bar: `9999`, `12k`, `1.2M`, or `1.2万`, `123万`. */
export function countText(count: number, language: Language) {
  if (count < 10_000) return String(count);
  if (language === 'zh') return `${Number((count / 10_000).toFixed(count < 100_000 ? 1 : 0))}万`;
  return count < 999_500 ? `${Math.round(count / 1000)}k` : `${(count / 1_000_000).toFixed(1)}M`;
}

/** From three digits on, a day's two values no longer fit side by side, and go one above the other. */
export const isCrowded = ({ sent, failed }: DailyStat) => failed > 0 && Math.max(sent, failed) >= 100;

/** In full, such as `1,234,567`. */
export const totalText = (total: number) => total.toLocaleString('en');

/** One message can make several deliveries, so each total names its unit. */
export function useTotals(days: DailyStat[]) {
  const t = useSendingWords();
  const unitText = useLogWords();
  return (['sent', 'delivered', 'failed'] as const).map((name) => {
    const count = days.reduce((sum, day) => sum + day[name], 0);
    const unit = unitText(name === 'sent' ? 'messages' : 'deliveries', { count });
    return { name, label: t(name), value: totalText(count), unit, isAlarming: name === 'failed' && count > 0 };
  });
}

/** Such as `Not in the rate: 3 silenced`, or nothing. */
export function useUncountedText(stats: Stats) {
  const t = useLogWords();
  const kinds = (['silenced', 'superseded'] as const)
    .filter((name) => stats[name] > 0)
    .map((name) => t(name, { total: totalText(stats[name]) }));
  return kinds.length > 0 ? t('notCounted', { kinds: kinds.join(t('comma')) }) : undefined;
}
