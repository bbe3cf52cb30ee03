import { useRouteQuery } from '@multipush/client/api/queries';
import { usePush } from '@multipush/client/push/use-push';
import { getAccount } from '@multipush/contract/account';
import { Id } from '@multipush/contract/text';
import { useEffect, useEffectEvent } from 'react';
import { receiver } from './receiver.ts';
import { useOpenNotified } from './useOpenNotified.ts';
import { useTabNotifications } from './useTabNotifications.ts';

/** Fetching the account renews the cookie, which a tab that nobody looks at would otherwise outlast. */
const HOURLY = { refetchInterval: 3_600_000, refetchIntervalInBackground: true };

/** Mounted while desktop notifications are on: keeps this browser signed in and registered, and opens what is clicked. */
export default function Notifier() {
  const openNotified = useEffectEvent(useOpenNotified());
  useRouteQuery('account', getAccount, {}, HOURLY);
  useTabNotifications(usePush(receiver).obstacle === 'no_service');

  useEffect(() => {
    const watch = new AbortController();
    const open = ({ data }: MessageEvent) => {
      if (Id.safeParse(data.tappedMessageId).success) openNotified(data.tappedMessageId);
    };
    navigator.serviceWorker?.addEventListener('message', open, watch);
    return () => watch.abort();
  }, []);

  return null;
}
