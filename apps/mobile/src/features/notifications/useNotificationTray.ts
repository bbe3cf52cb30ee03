import { useInbox } from '@multipush/client/inbox/context';
import { coalesce } from '@multipush/client/live/coalesce';
import type { InboxItem } from '@multipush/contract/inbox';
import { useEffect } from 'react';
import { usePlatform } from '../../platform/platform.ts';

/** Keeps the icon's badge at the unread count, and takes down what has been read or deleted on any device. */
export function useNotificationTray() {
  const { notifications } = usePlatform();
  const { store } = useInbox();

  useEffect(() => {
    let earlier: InboxItem[] = [];

    const tidy = coalesce(async () => {
      const { items = [], unreadCount, hasSynced } = store.getState();
      const stale = new Set<unknown>([...earlier, ...items].map(({ id }) => id));
      for (const { id, readAt } of items) if (!readAt) stale.delete(id);
      earlier = items;
      await Promise.allSettled([
        stale.size > 0 && notifications.dismiss((id) => stale.has(id)),
        // The cache knows nothing of what has rung since, and on Android a badge of 0 clears every notification.
        hasSynced && notifications.setBadge(unreadCount),
      ]);
    });

    void tidy();
    return store.subscribe((state, previous) => {
      if (state.items !== previous.items) void tidy();
    });
  }, [notifications, store]);
}
