import { useInbox } from '@multipush/client/inbox/context';
import { coalesce } from '@multipush/client/live/coalesce';
import { newlyStaleAmong, staleAmong } from '@multipush/client/push/tray';
import { useEffect } from 'react';
import { usePlatform } from '../../platform/platform.ts';

const ignore = () => undefined;

/** Keeps the icon's badge at the unread count, and takes down what has been handled on any device. */
export function useNotificationTray() {
  const { notifications } = usePlatform();
  const { store } = useInbox();

  useEffect(() => {
    let earlier = store.getState().items;
    let isFresh = store.getState().hasSynced;

    const dismissStale = coalesce(async () => {
      const { items: current } = store.getState();
      if (!current) return;
      const rows = { earlier: earlier ?? current, current };
      const pick = isFresh ? staleAmong : newlyStaleAmong;
      earlier = current;
      isFresh = false;
      await notifications.dismiss((tray) => pick(tray, rows, Date.now())).catch(ignore);
    });
    const setBadge = () => notifications.setBadge(store.getState().unreadCount).catch(ignore);

    void dismissStale().then(() => store.getState().hasSynced && setBadge());
    return store.subscribe((state, previous) => {
      // Neither the cache nor an app that has just woken knows what has rung since, so only a sync moves the badge
      // or takes down more than the reader has just handled here.
      const hasJustSynced = state.hasSynced && (state.replica !== previous.replica || !previous.hasSynced);
      isFresh ||= hasJustSynced;
      if (hasJustSynced) void dismissStale().then(setBadge);
      else if (state.items !== previous.items) void dismissStale();
    });
  }, [notifications, store]);
}
