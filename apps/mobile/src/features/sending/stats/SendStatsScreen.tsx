import { type LogFilter, useDropOlderSends, useSendLog } from '@multipush/client/sending/use-sends';
import { useStats } from '@multipush/client/sending/use-stats';
import { useSendingWords } from '@multipush/client/sending/words';
import { useActingTeam } from '@multipush/client/teams/acting';
import { space } from '@multipush/client/theme';
import type { SendSummary } from '@multipush/contract/deliveries';
import { useIsFocused, useScrollToTop } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import Send from 'lucide-react-native/icons/send';
import { useRef, useState } from 'react';
import { FlatList } from 'react-native';
import { EmptyState } from '../../../ui/EmptyState.tsx';
import { PullToRefresh } from '../../../ui/PullToRefresh';
import { Loading, QueryState } from '../../../ui/QueryState.tsx';
import { Screen } from '../../../ui/Screen.tsx';
import { Stack } from '../../../ui/Stack.tsx';
import { AlertStats } from '../../teams/AlertStats.tsx';
import { Switcher } from '../../teams/Switcher.tsx';
import { ScheduledShortcut } from '../ScheduledScreen.tsx';
import { LogHeader } from './LogHeader.tsx';
import { SendRow } from './SendRow.tsx';
import { Shortcuts } from './Shortcuts.tsx';
import { WeekCard } from './WeekCard.tsx';

// Not a FlashList: in a browser, a covered screen's rows measure zero, and it would mount every one of them.
export function SendStatsScreen() {
  const t = useSendingWords();
  const [filter, setFilter] = useState<LogFilter>({});
  // A tab stays mounted, and out of sight it should not reload with every send.
  const subscribed = useIsFocused();
  const stats = useStats({ subscribed });
  const log = useSendLog(filter, { subscribed });
  const dropOlderSends = useDropOlderSends(filter);
  const team = useActingTeam();
  const list = useRef<FlatList<SendSummary>>(null);
  useScrollToTop(list);

  const refetch = () => Promise.all([stats.refetch(), log.isFetchNextPageError ? log.fetchNextPage() : log.refetch()]);
  const empty = Object.values(filter).some(Boolean)
    ? ({ icon: SearchX, tone: 'neutral', title: t('noMatch') } as const)
    : { icon: Send, title: t('empty'), hint: t('emptyHint') };

  return (
    <Screen title={t('title')} scroll={false}>
      <Switcher />
      <QueryState flush query={{ data: stats.data, error: stats.error ?? log.error, refetch }}>
        {(week) => (
          <FlatList
            ref={list}
            data={log.data}
            windowSize={5}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <SendRow send={item} />}
            ListHeaderComponent={
              <Stack gap="md" style={{ paddingHorizontal: space.lg }}>
                <WeekCard stats={week} />
                <Shortcuts />
                <ScheduledShortcut subscribed={subscribed} />
                {team && <AlertStats />}
                <LogHeader filter={filter} onChange={setFilter} hasSends={Boolean(log.data?.length)} />
              </Stack>
            }
            ListEmptyComponent={log.data && <EmptyState {...empty} />}
            ListFooterComponent={log.isLoading || log.isFetchingNextPage ? <Loading /> : undefined}
            onEndReached={() => log.hasNextPage && !log.isFetchingNextPage && void log.fetchNextPage()}
            refreshControl={<PullToRefresh onRefresh={refetch} />}
            // At the top a new send comes into view. Further down it must not move what is being read.
            maintainVisibleContentPosition={{ minIndexForVisible: 0, autoscrollToTopThreshold: 0 }}
            onScroll={({ nativeEvent }) => subscribed && nativeEvent.contentOffset.y <= 0 && dropOlderSends()}
          />
        )}
      </QueryState>
    </Screen>
  );
}
