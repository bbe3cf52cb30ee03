import type { InboxFilter, InboxItem } from '@multipush/contract/inbox';
import { useState } from 'react';
import { useNavigate, useParams } from 'react-router';

/** The open message and its neighbours. Its place is remembered, as it can leave the list while it is being read. */
export function useSelection(items: InboxItem[] | undefined, filter: InboxFilter) {
  const { id } = useParams();
  const navigate = useNavigate();
  const [held, hold] = useState<{ item: InboxItem; filter: InboxFilter }>();
  const listed = items?.find((item) => item.id === id);
  if (listed && (listed.id !== held?.item.id || filter !== held.filter)) hold({ item: listed, filter });

  const current = held?.item.id === id ? held?.item : undefined;
  const seq = current?.seq ?? Infinity;
  const above = items?.filter((item) => item.seq > seq) ?? [];
  const below = items?.filter((item) => item.seq < seq) ?? [];
  // Opening a message marks it read, which must not pull it from under the pointer.
  const isJustRead = current && !listed && filter === held?.filter && filter.filter === 'unread';

  return {
    id,
    rows: isJustRead ? [...above, { ...current, readAt: current.createdAt }, ...below] : items,
    newer: above.at(-1),
    older: below[0],
    // Drawn at once, so that the next key press starts from here.
    open: (item?: InboxItem) =>
      void navigate(item ? `/inbox/${item.id}` : '/inbox', { replace: Boolean(id), flushSync: true }),
  };
}
