import { Anchor, Paper, SimpleGrid, Text } from '@mantine/core';
import { useSendLog } from '@multipush/client/sending/use-sends';
import { successRateText, totalOf, totalText, useStats } from '@multipush/client/sending/use-stats';
import { useSendingWords } from '@multipush/client/sending/words';
import type { Stats } from '@multipush/contract/stats';
import { ScrollText } from 'lucide-react';
import { Link } from 'react-router';
import { Page } from '../../ui/Page.tsx';
import { QueryState } from '../../ui/QueryState.tsx';
import { Section } from '../../ui/Section.tsx';
import { SendRow } from './SendRow.tsx';
import { WeekChart } from './WeekChart.tsx';

const RECENT_SENDS = 8;

export function StatsPage() {
  const t = useSendingWords();
  const log = useSendLog();
  return (
    <Page title={t('title')}>
      <QueryState query={useStats()}>
        {(stats) => (
          <>
            <Totals {...stats} />
            <WeekChart days={stats.days} />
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

function Totals({ days, successRate }: Stats) {
  const t = useSendingWords();
  const figure = (label: string, value: string, color?: string) => (
    <Paper withBorder p={{ base: 'md', sm: 'lg' }} role="group" aria-label={label}>
      <Text size="sm" c="dimmed">
        {label}
      </Text>
      <Text size="xl" fz={{ base: 'lg', md: 'xl' }} fw={700} c={color} mt="xs">
        {value}
      </Text>
    </Paper>
  );
  const failed = totalOf(days, 'failed');
  return (
    <SimpleGrid cols={{ base: 2, xs: 4 }}>
      {figure(t('successRate'), successRateText(successRate))}
      {figure(t('sent'), totalText(totalOf(days, 'sent')))}
      {figure(t('delivered'), totalText(totalOf(days, 'delivered')))}
      {figure(t('failed'), totalText(failed), failed > 0 ? 'danger' : undefined)}
    </SimpleGrid>
  );
}
