import { Group, Text, Tooltip } from '@mantine/core';
import { useTimeText } from '@multipush/client/i18n/time';
import type { HealthPeriod } from '@multipush/contract/operator';
import { Section } from '../../ui/Section.tsx';
import classes from './TimeChart.module.css';
import { useWords } from './words.ts';

interface Props {
  periods: HealthPeriod[];
  series: Exclude<keyof HealthPeriod, 'startsAt'>;
  format: (value: number) => string;
  hint?: string;
}

export function TimeChart({ periods, series, format, hint }: Props) {
  const t = useWords();
  const time = useTimeText();
  const most = Math.max(0, ...periods.map((period) => period[series] ?? 0));

  function bar({ startsAt, [series]: value }: HealthPeriod) {
    const label = `${time.full(startsAt)} · ${value === null ? t('notMeasured') : format(value)}`;
    return (
      <Tooltip key={startsAt} label={label} openDelay={0}>
        <div role="img" aria-label={label}>
          <div style={{ height: value ? `max(3px, ${(value / most) * 100}%)` : 0 }} />
        </div>
      </Tooltip>
    );
  }

  if (most === 0) {
    return (
      <Section title={t(series)} hint={hint}>
        <Text size="sm" c="dimmed">
          {t(periods.every((period) => period[series] === null) ? 'notMeasuredYet' : 'noneInSpan')}
        </Text>
      </Section>
    );
  }

  const peak = (
    <Text size="sm" c="dimmed">
      {t('peak', { value: format(most) })}
    </Text>
  );
  return (
    <Section title={t(series)} hint={hint} actions={peak}>
      <div>
        <div className={classes.bars} data-series={series}>
          {periods.map(bar)}
        </div>
        <Group justify="space-between" mt={6} fz="xs" c="dimmed">
          <span>{periods[0] && time.full(periods[0].startsAt)}</span>
          <span>{t('now')}</span>
        </Group>
      </div>
    </Section>
  );
}
