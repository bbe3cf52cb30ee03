import { usePush } from '@multipush/client/push/use-push';
import { Id } from '@multipush/contract/text';
import { useEffect } from 'react';
import { useNavigate } from 'react-router';
import { receiver } from './receiver.ts';
import { useTabNotifications } from './useTabNotifications.ts';

/** Mounted while desktop notifications are on: keeps this browser registered, and opens what is clicked. */
export default function Notifier() {
  const navigate = useNavigate();
  useTabNotifications(usePush(receiver).obstacle === 'no_service');

  useEffect(() => {
    const watch = new AbortController();
    const open = ({ data }: MessageEvent) => {
      if (Id.safeParse(data.tappedMessageId).success) void navigate(`/inbox/${data.tappedMessageId}`);
    };
    navigator.serviceWorker?.addEventListener('message', open, watch);
    return () => watch.abort();
  }, [navigate]);

  return null;
}
