import { Group, Text } from '@mantine/core';
import { useTimeText } from '@multipush/client/i18n/time';
import { countText } from '@multipush/client/sending/use-stats';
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
  const bar = (series: (typeof SERIES)[number], count: number) => (
    <div className={classes.bar} data-series={series} style={{ height: `${(count / most) * 100}%` }}>
      <span>{countText(count)}</span>
    </div>
  );

  return (
    <Section title={t('lastWeek')} actions={<Group gap="lg">{legend}</Group>}>
      <div className={classes.chart}>
        {days.map(({ date, sent, failed }, index) => {
          const day = index === days.length - 1 ? t('today') : time.weekday(date);
          return (
            <div key={date} role="img" aria-label={t('daySummary', { day, sent, failed })}>
              <div className={classes.bars}>
                {bar('sent', sent)}
                {failed > 0 && bar('failed', failed)}
              </div>
              {day}
            </div>
          );
        })}
      </div>
    </Section>
  );
}
