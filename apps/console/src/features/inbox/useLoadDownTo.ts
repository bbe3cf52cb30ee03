import type { InboxList } from '@multipush/client/inbox/use-inbox-list';
import { useEffect } from 'react';

const ROWS_AHEAD = 10;
/** A link to a very old message must not load the whole inbox. */
const MOST_ROWS_UNASKED = 1000;

/** Loads pages until the list goes a little past this place. */
export function useLoadDownTo(list: InboxList, seq: number | undefined, isAskedFor = false) {
  const { data = [], hasMore, isLoadingMore, error, loadMore } = list;
  const isShort = seq !== undefined && (data.at(-ROWS_AHEAD)?.seq ?? Infinity) >= seq;
  const isDue = isShort && hasMore && !isLoadingMore && !error && (isAskedFor || data.length < MOST_ROWS_UNASKED);
  useEffect(() => {
    if (isDue) loadMore();
  });
}
