import { SegmentedControl, SimpleGrid } from '@mantine/core';
import { useRouteQuery } from '@multipush/client/api/queries';
import { useTargetLook } from '@multipush/client/channels/use-targets';
import { totalText } from '@multipush/client/sending/use-stats';
import { formatSize } from '@multipush/contract/attachments';
import { getHealth, HealthSpan, type Health as Report } from '@multipush/contract/operator';
import { useSearchParams } from 'react-router';
import { Figure } from '../../ui/Figure.tsx';
import { QueryState } from '../../ui/QueryState.tsx';
import { polled } from './polled.ts';
import { TimeChart } from './TimeChart.tsx';
import { useWords } from './words.ts';

/** A worker with room claims a due delivery within a second or so. */
const BEHIND_SECONDS = 30;

export function Health() {
  const t = useWords();
  const [search, setSearch] = useSearchParams();
  const span = HealthSpan.catch('day').parse(search.get('span'));
  const health = useRouteQuery('operator', getHealth, { query: { span } }, polled);
  return (
    <>
      <SegmentedControl<HealthSpan>
        me="auto"
        aria-label={t('span')}
        data={HealthSpan.options.map((value) => ({ value, label: t(value) }))}
        value={span}
        onChange={(chosen) => setSearch({ span: chosen }, { replace: true })}
      />
      <QueryState query={health}>{(report) => <Charts {...report} />}</QueryState>
    </>
  );
}

function Charts({ queued, longestWaitSeconds: wait, databaseBytes, periods, failures }: Report) {
  const t = useWords();
  const lookOf = useTargetLook();
  const total = (name: 'delivered' | 'failed') => periods.reduce((sum, period) => sum + period[name], 0);
  const failed = total('failed');
  const byChannel = failures.map(
    ({ channel, count }) => `${lookOf({ channel, instanceCode: null }).label} ${totalText(count)}`,
  );
  return (
    <>
      <SimpleGrid cols={{ base: 2, xs: 4 }}>
        <Figure label={t('queued')} value={totalText(queued)} unit={t('queuedUnit', { count: queued })} />
        <Figure
          label={t('wait')}
          value={totalText(Math.round(wait))}
          unit={t('waitUnit')}
          isAlarming={wait > BEHIND_SECONDS}
        />
        <Figure
          label={t('failed')}
          value={totalText(failed)}
          unit={t('failedUnit', { total: totalText(failed + total('delivered')) })}
          isAlarming={failed > 0}
        />
        <Figure label={t('databaseBytes')} value={formatSize(databaseBytes)} unit={t('storageUnit')} />
      </SimpleGrid>
      <TimeChart periods={periods} series="queued" format={totalText} hint={t('queuedHint')} />
      <TimeChart
        periods={periods}
        series="failed"
        format={totalText}
        hint={failed > 0 ? t('byChannel', { counts: byChannel.join(' · ') }) : undefined}
      />
      <TimeChart periods={periods} series="delivered" format={totalText} />
      <TimeChart periods={periods} series="databaseBytes" format={formatSize} hint={t('storageHint')} />
    </>
  );
}
