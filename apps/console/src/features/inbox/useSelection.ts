import type { InboxList } from '@multipush/client/inbox/use-inbox-list';
import { useMessage } from '@multipush/client/inbox/use-message';
import type { InboxFilter, InboxItem } from '@multipush/contract/inbox';
import { useEffect, useState } from 'react';
import { useLocation, useNavigate, useParams } from 'react-router';
import { useLoadDownTo } from './useLoadDownTo.ts';

/** The open message and its neighbours. Its place is remembered, as it can leave the list while it is being read. */
export function useSelection(list: InboxList, filter: InboxFilter) {
  const { id } = useParams();
  const { search } = useLocation();
  const navigate = useNavigate();
  const items = list.data ?? [];
  const listed = items.find((item) => item.id === id);
  const opened = useMessage(id).data;
  const [held, hold] = useState<{ item: InboxItem; filter: InboxFilter }>();
  const known = listed ?? opened;
  if (known && (known.id !== held?.item.id || (listed && filter !== held.filter))) hold({ item: known, filter });

  const current = held?.item.id === id ? held?.item : undefined;
  const above = current ? items.filter(({ seq }) => seq > current.seq) : [];
  const below = current ? items.filter(({ seq }) => seq < current.seq) : [];
  const isReached = above.length < items.length || !list.hasMore;
  // Opening a message marks it read, which must not pull it from under the pointer.
  const isJustRead = current && isReached && !listed && filter === held?.filter && filter.filter === 'unread';
  const [older, newer] = [below[0], isReached ? above.at(-1) : undefined];

  const addressOf = (itemId?: string) => ({ pathname: itemId ? `/inbox/${itemId}` : '/inbox', search });
  // Drawn at once, so that the next key press starts from here.
  const open = (itemId?: string) => void navigate(addressOf(itemId), { replace: Boolean(id), flushSync: true });

  // A step past the last row that is loaded is taken once the next page has come.
  const [leaving, setLeaving] = useState<typeof held>();
  const isLeaving = current !== undefined && leaving === held;
  useLoadDownTo(list, current?.seq, isLeaving || isReached);
  useEffect(() => {
    if (isLeaving && older) void navigate(addressOf(older.id), { replace: true });
  });

  return {
    id,
    rows: list.data && isJustRead ? [...above, { ...current, readAt: current.createdAt }, ...below] : list.data,
    open,
    openOlder: () => (older ? open(older.id) : list.hasMore && setLeaving(held)),
    openNewer: () => newer && open(newer.id),
    openNeighbour: () => open((older ?? newer)?.id),
  };
}
