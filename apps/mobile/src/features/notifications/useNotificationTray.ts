import { useInbox } from '@multipush/client/inbox/context';
import { coalesce } from '@multipush/client/live/coalesce';
import { staleAmong } from '@multipush/client/push/tray';
import type { InboxItem } from '@multipush/contract/inbox';
import { useEffect } from 'react';
import { usePlatform } from '../../platform/platform.ts';

const ignore = () => undefined;

/** Keeps the icon's badge at the unread count, and takes down what has been handled on any device. */
export function useNotificationTray() {
  const { notifications } = usePlatform();
  const { store } = useInbox();

  useEffect(() => {
    let earlier: InboxItem[] = [];

    const dismissStale = coalesce(async () => {
      const rows = { earlier, current: store.getState().items ?? [] };
      earlier = rows.current;
      await notifications.dismiss((tray) => staleAmong(tray, rows, Date.now())).catch(ignore);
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
