import { useApi } from '@multipush/client/api/context';
import { MOST_SHOWN_PUSHES, PushId, reportShownPushes } from '@multipush/contract/devices';
import { useEffect } from 'react';
import { usePlatform } from '../../platform/platform.ts';

/** Tells the server which notifications this phone has shown. One that fails is tried again while it is in the tray. */
export function useShownReports() {
  const api = useApi();
  const { onShown } = usePlatform().notifications;

  useEffect(() => {
    const reported = new Set<unknown>();
    return onShown?.((shown) => {
      const items = shown
        .filter(({ messageId }) => PushId.safeParse(messageId).success && !reported.has(messageId))
        .sort((a, b) => a.shownAt - b.shownAt)
        .slice(-MOST_SHOWN_PUSHES)
        .map(({ messageId, shownAt }) => ({ messageId: String(messageId), shownAt: new Date(shownAt).toISOString() }));
      if (items.length === 0) return;
      api.call(reportShownPushes, { body: { items } }).then(
        () => items.forEach(({ messageId }) => reported.add(messageId)),
        () => undefined,
      );
    });
  }, [api, onShown]);
}
