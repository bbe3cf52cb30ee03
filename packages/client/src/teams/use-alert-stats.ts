import { type AlertStats, getAlertStats } from '@multipush/contract/rota';
import dayjs from 'dayjs';
import { useRouteQuery } from '../api/queries.ts';
import { useTeamWords } from './words.ts';

/** Eight weeks of alerts, ready to show. */
export function useAlertStats() {
  const t = useTeamWords();
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();

  function spanText(seconds: number | null) {
    if (seconds === null) return '—';
    if (seconds < 90) return t('seconds', { amount: Math.round(seconds) });
    if (seconds < 5400) return t('minutes', { amount: Math.round(seconds / 60) });
    return t('hours', { amount: Math.round(seconds / 360) / 10 });
  }

  function select({ weeks, timeToAcknowledge, timeToResolve, noisiest }: AlertStats) {
    const most = Math.max(1, ...weeks.map(({ alerts }) => alerts));
    return {
      figures: [
        { label: t('thisWeek'), value: String(weeks.at(-1)?.alerts) },
        { label: t('toAcknowledge'), value: spanText(timeToAcknowledge) },
        { label: t('toResolve'), value: spanText(timeToResolve) },
      ],
      weeks: weeks.map(({ date, alerts }, index) => {
        const day = dayjs(date).format('M/D');
        // A narrow screen has room for every other date.
        const label = index % 2 ? day : '\u00a0';
        return { date, label, alerts, share: alerts / most, description: t('weekOf', { date: day, alerts }) };
      }),
      noisiest,
    };
  }

  return useRouteQuery('alerts', getAlertStats, { query: { timeZone } }, { select });
}
