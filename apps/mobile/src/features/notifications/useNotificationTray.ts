import { useInbox } from '@multipush/client/inbox/context';
import { coalesce } from '@multipush/client/live/coalesce';
import { useEffect } from 'react';
import { usePlatform } from '../../platform/platform.ts';

/** Keeps the icon's badge at the unread count, and takes down what has been read or deleted on any device. */
export function useNotificationTray() {
  const { notifications } = usePlatform();
  const { store } = useInbox();

  useEffect(() => {
    let earlierIds: string[] = [];

    const tidy = coalesce(async () => {
      const { items, unreadCount, hasSynced } = store.getState();
      // The cache knows nothing of what has rung since, and on Android a badge of 0 clears every notification.
      if (!items || !hasSynced) return;
      const ids = items.map(({ id }) => id);
      const stale = new Set<unknown>([...earlierIds, ...ids]);
      for (const { id, readAt } of items) if (!readAt) stale.delete(id);
      earlierIds = ids;
      await Promise.allSettled([notifications.setBadge(unreadCount), notifications.dismiss((id) => stale.has(id))]);
    });

    void tidy();
    return store.subscribe(() => void tidy());
  }, [notifications, store]);
}
