import { useInbox } from '@multipush/client/inbox/context';
import { coalesce } from '@multipush/client/live/coalesce';
import type { InboxItem } from '@multipush/contract/inbox';
import { useEffect } from 'react';
import { usePlatform } from '../../platform/platform.ts';

const ignore = () => undefined;

/** Keeps the icon's badge at the unread count, and takes down what has been read or deleted on any device. */
export function useNotificationTray() {
  const { notifications } = usePlatform();
  const { store } = useInbox();

  useEffect(() => {
    let earlier: InboxItem[] = [];

    const dismissStale = coalesce(async () => {
      const { items = [] } = store.getState();
      const stale = new Set<unknown>([...earlier, ...items].map(({ id }) => id));
      for (const { id, readAt } of items) if (!readAt) stale.delete(id);
      earlier = items;
      if (stale.size > 0) await notifications.dismiss((id) => stale.has(id)).catch(ignore);
    });
    const setBadge = () => notifications.setBadge(store.getState().unreadCount).catch(ignore);

    void dismissStale().then(() => store.getState().hasSynced && setBadge());
    return store.subscribe((state, previous) => {
      // Neither the cache nor an app that has just woken knows what has rung since, so only a sync moves the badge.
      const hasJustSynced = state.hasSynced && (state.replica !== previous.replica || !previous.hasSynced);
      if (hasJustSynced) void dismissStale().then(setBadge);
      else if (state.items !== previous.items) void dismissStale();
    });
  }, [notifications, store]);
}
