import { Group, Text } from '@mantine/core';
import { useTimeText } from '@multipush/client/i18n/time';
import { useLanguage } from '@multipush/client/i18n/words';
import { countText, isCrowded } from '@multipush/client/sending/use-stats';
import { useSendingWords } from '@multipush/client/sending/words';
import type { DailyStat } from '@multipush/contract/stats';
import { Section } from '../../ui/Section.tsx';
import classes from './WeekChart.module.css';

const SERIES = ['sent', 'failed'] as const;

export function WeekChart({ days }: { days: DailyStat[] }) {
  const t = useSendingWords();
  const time = useTimeText();
  const most = Math.max(1, ...days.flatMap(({ sent, failed }) => [sent, failed]));

  const legend = SERIES.map((series) => (
    <Group key={series} gap={6}>
      <span className={classes.swatch} data-series={series} />
      <Text size="xs" c="dimmed">
        {t(series)}
      </Text>
    </Group>
  ));

  return (
    <Section title={t('lastWeek')} hint={t('countsHint')} actions={<Group gap="lg">{legend}</Group>}>
      <div className={classes.chart}>
        {days.map((day) => {
          const label = day === days.at(-1) ? t('today') : time.weekday(day.date);
          return (
            <div key={day.date} role="img" aria-label={t('daySummary', { ...day, day: label })}>
              <Bars day={day} most={most} />
              {label}
            </div>
          );
        })}
      </div>
    </Section>
  );
}

function Bars({ day, most }: { day: DailyStat; most: number }) {
  const language = useLanguage();
  const shown = day.failed > 0 ? SERIES : SERIES.slice(0, 1);
  const heightOf = (count: number) => (count > 0 ? `max(3px, ${(count / most) * 100}%)` : 0);
  const value = (series: (typeof SERIES)[number]) => (
    <div key={series} data-series={series}>
      {countText(day[series], language)}
    </div>
  );
  return (
    <div className={classes.bars}>
      {shown.map((series) => (
        <div key={series} className={classes.bar} data-series={series} style={{ height: heightOf(day[series]) }}>
          {!isCrowded(day) && <div className={classes.values}>{value(series)}</div>}
        </div>
      ))}
      {isCrowded(day) && (
        <div className={classes.values} style={{ bottom: heightOf(Math.max(day.sent, day.failed)) }}>
          {shown.map(value)}
        </div>
      )}
    </div>
  );
}
