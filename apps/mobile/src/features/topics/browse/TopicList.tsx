import type { Topic } from '@multipush/contract/topics';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { FlatList } from 'react-native';
import { Divider } from '../../../ui/Divider.tsx';
import { EmptyState, type EmptyStateProps } from '../../../ui/EmptyState.tsx';
import { PullToRefresh } from '../../../ui/PullToRefresh';
import { Loading, QueryState } from '../../../ui/QueryState.tsx';
import { useColors } from '../../../ui/theme.ts';
import { TopicRow } from './TopicRow.tsx';

interface Props {
  query: {
    data: Topic[] | undefined;
    error: unknown;
    refetch: () => Promise<unknown>;
    hasNextPage?: boolean;
    isFetchingNextPage?: boolean;
    fetchNextPage?: () => unknown;
  };
  empty: EmptyStateProps;
  hasToggles?: boolean;
}

const Separator = () => <Divider inset="tile" />;

export function TopicList({ query, empty, hasToggles = true }: Props) {
  const { surface } = useColors();
  const navigation = useNavigation();
  const { refetch } = query;
  // No live event tells of other people's topics, and a tab stays mounted.
  useEffect(() => navigation.addListener('focus', () => void refetch()), [navigation, refetch]);
  return (
    <QueryState flush query={query}>
      {(topics) => (
        <FlatList
          data={topics}
          renderItem={({ item }) => <TopicRow topic={item} hasToggle={hasToggles} />}
          ItemSeparatorComponent={Separator}
          ListEmptyComponent={<EmptyState {...empty} />}
          ListFooterComponent={query.isFetchingNextPage ? Loading : undefined}
          onEndReached={() => query.hasNextPage && !query.isFetchingNextPage && query.fetchNextPage?.()}
          refreshControl={<PullToRefresh onRefresh={refetch} />}
          keyboardShouldPersistTaps="handled"
          style={{ backgroundColor: surface }}
          contentContainerStyle={{ flexGrow: 1 }}
        />
      )}
    </QueryState>
  );
}
