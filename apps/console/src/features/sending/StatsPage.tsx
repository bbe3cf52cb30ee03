import { Anchor, SimpleGrid, Stack, Text } from '@mantine/core';
import { useLogWords } from '@multipush/client/sending/log-words';
import { useSendLog } from '@multipush/client/sending/use-sends';
import { successRateText, useStats, useTotals, useUncountedText } from '@multipush/client/sending/use-stats';
import { useSendingWords } from '@multipush/client/sending/words';
import { useActingTeam } from '@multipush/client/teams/acting';
import type { Stats } from '@multipush/contract/stats';
import { ScrollText } from 'lucide-react';
import { Link } from 'react-router';
import { Figure } from '../../ui/Figure.tsx';
import { Page } from '../../ui/Page.tsx';
import { QueryState } from '../../ui/QueryState.tsx';
import { Section } from '../../ui/Section.tsx';
import { AlertStats } from '../teams/AlertStats.tsx';
import { SendRow } from './SendRow.tsx';
import { WeekChart } from './WeekChart.tsx';

const RECENT_SENDS = 8;

export function StatsPage() {
  const t = useSendingWords();
  const log = useSendLog();
  const team = useActingTeam();
  return (
    <Page title={t('title')}>
      <QueryState query={useStats()}>
        {(stats) => (
          <>
            <Totals {...stats} />
            <WeekChart days={stats.days} />
            {team && <AlertStats />}
            <Section
              flush
              title={t('recent')}
              actions={
                <Anchor component={Link} to="/log" size="sm">
                  {t('showAll')}
                </Anchor>
              }
            >
              <QueryState query={log} empty={{ icon: ScrollText, title: t('empty'), hint: t('emptyHint') }}>
                {(sends) => sends.slice(0, RECENT_SENDS).map((send) => <SendRow key={send.id} send={send} />)}
              </QueryState>
            </Section>
          </>
        )}
      </QueryState>
    </Page>
  );
}

function Totals(stats: Stats) {
  const { days, successRate } = stats;
  const uncounted = useUncountedText(stats);
  const t = useSendingWords();
  return (
    <Stack gap="xs">
      <SimpleGrid cols={{ base: 2, xs: 4 }}>
        <Figure label={t('successRate')} value={successRateText(successRate)} unit={useLogWords()('ofDeliveries')} />
        {useTotals(days).map(({ name, ...total }) => (
          <Figure key={name} {...total} />
        ))}
      </SimpleGrid>
      {uncounted && (
        <Text size="sm" c="dimmed">
          {uncounted}
        </Text>
      )}
    </Stack>
  );
}
