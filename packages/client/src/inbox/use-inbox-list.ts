import { type InboxFilter, listMessages } from '@multipush/contract/inbox';
import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useApi } from '../api/context.ts';
import { queryKeyOf } from '../api/queries.ts';
import { useOnline } from '../api/use-online.ts';
import { useDebounced } from '../forms/use-debounced.ts';
import { createRefresher } from '../live/refresher.ts';
import { useInbox } from './context.ts';
import { isNarrowed, matching, whyEmpty } from './filter.ts';
import { withWrites } from './writes.ts';

const NEWEST: { seq: number; id?: string } = { seq: Infinity };

/** Pages of what lies beyond the synced copy, wherever that copy ends by then. */
function useOlderMessages(filter: InboxFilter, enabled: boolean) {
  const api = useApi();
  const { store } = useInbox();
  const queryClient = useQueryClient();

  useEffect(() => {
    const refresh = createRefresher(queryClient);
    return store.subscribe((state, previous) => state.generation !== previous.generation && refresh('older-messages'));
  }, [queryClient, store]);

  return useInfiniteQuery({
    enabled,
    queryKey: queryKeyOf('older-messages', listMessages, filter),
    queryFn({ pageParam, signal }) {
      const oldestSynced = store.getState().replica?.items.at(-1);
      const before = oldestSynced && oldestSynced.seq < pageParam.seq ? oldestSynced.id : pageParam.id;
      return api.call(listMessages, { query: { ...filter, before } }, { signal });
    },
    initialPageParam: NEWEST,
    getNextPageParam: ({ items, hasMore }) => (hasMore ? items.at(-1) : undefined),
    gcTime: 0,
  });
}

export type InboxList = ReturnType<typeof useInboxList>;

/** The synced copy answers at once, also offline. The server adds older messages to a search or a long scroll. */
export function useInboxList({ filter, search = '', tokenId }: InboxFilter) {
  const inbox = useInbox();
  const { items, replica, pending, settled, error } = useStore(inbox.store);
  const [hasReachedEnd, setReachedEnd] = useState(false);
  const floor = replica?.floor ?? 0;

  const asked = { filter, tokenId, search: useDebounced(search.trim()) || undefined };
  const wantsOlder = floor > 0 && (hasReachedEnd || isNarrowed(asked));
  const older = useOlderMessages(asked, wantsOlder);
  const isTyping = (asked.search ?? '') !== search.trim();

  const data = useMemo(() => {
    const beyond = older.data?.pages.flatMap((page) => page.items).filter(({ seq }) => seq < floor) ?? [];
    return items?.concat(withWrites(beyond, [...settled, ...pending])).filter(matching({ filter, search, tokenId }));
  }, [items, older.data, floor, settled, pending, filter, search, tokenId]);

  const hasMore = floor > 0 && (!older.data || older.hasNextPage);
  const isCutOff = !useOnline() || Boolean(error ?? older.error);

  return {
    data,
    error: error ?? older.error,
    hasMore,
    /** There may be more, which cannot be fetched now. */
    isCutShort: hasMore && isCutOff,
    whyEmpty: whyEmpty({ filter, search, tokenId }, isCutOff),
    isLoadingMore: older.isLoading || older.isFetchingNextPage || (floor > 0 && isTyping),
    refetch: () => {
      // Clearing the failure shows that the retry has begun.
      inbox.store.setState({ error: null });
      return Promise.all([inbox.sync(), older.isError && older.refetch()]);
    },
    loadMore: () => {
      setReachedEnd(true);
      if (older.hasNextPage) void older.fetchNextPage({ cancelRefetch: false });
    },
  } as const;
}
