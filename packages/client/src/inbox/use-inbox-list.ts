import {
  type InboxFilter,
  type InboxItem,
  type InboxPage,
  listMessages,
  looksInOccurrences,
} from '@multipush/contract/inbox';
import { limits } from '@multipush/contract/limits';
import { searchWords } from '@multipush/contract/search';
import { type InfiniteData, keepPreviousData, useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useApi } from '../api/context.ts';
import { queryKeyOf } from '../api/queries.ts';
import { useOnline } from '../api/use-online.ts';
import { usePictureCopies } from '../files/use-pictures.ts';
import { useDebounced } from '../forms/use-debounced.ts';
import { createRefresher } from '../live/refresher.ts';
import { useInbox } from './context.ts';
import { isNarrowed, matching, whyEmpty } from './filter.ts';
import { rowMentions } from './search.ts';
import { withWrites } from './writes.ts';

const NEWEST: { seq: number; id?: string } = { seq: Infinity };

/** A search that is left open in a busy account takes a tenth of the time of one connection at most. */
const REST_PER_WORK = 9;

/** Pages of what lies beyond the synced copy, or else of the whole inbox where that copy's rows cannot tell what matches. */
function useServerPages(filter: InboxFilter, enabled: boolean) {
  const api = useApi();
  const { store } = useInbox();
  const queryClient = useQueryClient();
  const isWhole = looksInOccurrences(filter);

  useEffect(() => {
    const refresh = createRefresher(queryClient, isWhole ? REST_PER_WORK : 0);
    return store.subscribe((state, previous) => {
      const hasChanged = isWhole && state.replica?.cursor !== previous.replica?.cursor;
      if (!hasChanged && state.generation === previous.generation) return;
      // What has just left the queue must go on showing until the pages are fresh.
      const done = previous.pending.filter((write) => !state.pending.includes(write));
      queryClient.setQueriesData<InfiniteData<InboxPage>>(
        { queryKey: ['older-messages'] },
        (data) =>
          data && { ...data, pages: data.pages.map((page) => ({ ...page, items: withWrites(page.items, done) })) },
      );
      refresh('older-messages');
    });
  }, [queryClient, store, isWhole]);

  return useInfiniteQuery({
    enabled,
    queryKey: queryKeyOf('older-messages', listMessages, filter),
    queryFn({ pageParam, signal }) {
      const oldestSynced = isWhole ? undefined : store.getState().replica?.items.at(-1);
      const before = oldestSynced && oldestSynced.seq < pageParam.seq ? oldestSynced.id : pageParam.id;
      return api.call(listMessages, { query: { ...filter, before } }, { signal });
    },
    initialPageParam: NEWEST,
    getNextPageParam: ({ items, hasMore }) => (hasMore ? items.at(-1) : undefined),
    placeholderData: isWhole ? keepPreviousData : undefined,
    gcTime: 0,
  });
}

function useCachedMatches(filter: InboxFilter, enabled: boolean) {
  const inbox = useInbox();
  return useQuery({
    enabled: enabled && Boolean(filter.search),
    queryKey: ['cached-matches', filter],
    queryFn: ({ signal }) => inbox.searchBodies(filter, signal),
    networkMode: 'always',
    gcTime: 0,
  }).data;
}

const newestFirst = (items: InboxItem[]) =>
  [...new Map(items.map((item) => [item.id, item])).values()].sort((a, b) => b.seq - a.seq);

/** A longer text, such as a pasted line of a log, is sought by its start. */
const fitted = (search = '') => Array.from(search.trim()).slice(0, limits.title).join('') || undefined;

export type InboxList = ReturnType<typeof useInboxList>;

/** The synced copy answers at once, also offline. The server adds what is older, and has the last word on a search. */
export function useInboxList(shown: InboxFilter) {
  const inbox = useInbox();
  const { items, replica, pending, settled, error } = useStore(inbox.store);
  const [hasReachedEnd, setReachedEnd] = useState(false);
  const floor = replica?.floor ?? 0;
  // Asked for ahead, or the first body with a picture would be drawn twice.
  usePictureCopies();

  const asked = { ...shown, search: fitted(useDebounced(shown.search?.trim() ?? '')) };
  const isTyping = asked.search !== fitted(shown.search);
  const isWhole = looksInOccurrences(asked);
  const server = useServerPages(asked, isWhole || (floor > 0 && (hasReachedEnd || isNarrowed(asked))));
  const isAnswered = server.data !== undefined && !server.isPlaceholderData && !isTyping;
  const isCutOff = !useOnline() || Boolean(error ?? server.error);
  const cached = useCachedMatches(asked, isCutOff && !isAnswered);

  const data = useMemo(() => {
    const served = server.data?.pages.flatMap((page) => page.items) ?? [];
    if (!looksInOccurrences(shown)) {
      const beyond = isWhole ? [] : served.filter(({ seq }) => seq < floor);
      return items?.concat(withWrites(beyond, [...settled, ...pending])).filter(matching(shown));
    }
    if (isAnswered) return withWrites(served, pending).filter(matching(shown));

    const mentions = rowMentions(searchWords(fitted(shown.search)));
    const here = items?.flatMap((row) => {
      const found = cached?.get(row.id);
      if (!found) return mentions(row) ? row : [];
      return found.id === row.id ? { ...row, match: found.match } : found;
    });
    return here && withWrites(newestFirst([...here, ...served.filter(mentions)]), pending).filter(matching(shown));
  }, [items, server.data, cached, isWhole, isAnswered, floor, settled, pending, shown]);

  const hasMore = isAnswered ? server.hasNextPage && (isWhole || floor > 0) : floor > 0;

  return {
    data,
    error: error ?? server.error,
    hasMore,
    /** There may be more, which cannot be fetched now. */
    isCutShort: hasMore && isCutOff,
    whyEmpty: whyEmpty(shown, isCutOff),
    isLoadingMore: isTyping || (isAnswered ? server.isFetchingNextPage : server.isFetching),
    refetch: () => {
      // Clearing the failure shows that the retry has begun.
      inbox.store.setState({ error: null });
      return Promise.all([inbox.sync(), server.isError && server.refetch()]);
    },
    loadMore: () => {
      setReachedEnd(true);
      if (isAnswered && server.hasNextPage) void server.fetchNextPage({ cancelRefetch: false });
    },
  } as const;
}
