import { webPushReceiver } from '@multipush/client/push/web-push';
import type { Notifications } from '../platform.ts';
import { createTaps } from '../taps.ts';

/** An older tap is not why the app was opened. */
const TAP_LIFE_MS = 2 * 60_000;
/** The app can come to the front before the service worker has been told of the tap. */
const SECOND_LOOK_MS = 1000;

const taps = createTaps();

async function takeStoredTap() {
  const stored = await caches.open('multipush-taps');
  const tap = await (await stored.match('tapped'))?.json();
  if (tap && (await stored.delete('tapped')) && Date.now() - tap.at < TAP_LIFE_MS) taps.report(tap.messageId);
}

// Over plain HTTP there are no caches, and no notifications to tap.
const lookForTap = () => void takeStoredTap().catch(() => undefined);

// The service worker tells an open app of a tap, starts a closed one at an address that names the message, and stores it.
const startedWith = new URLSearchParams(location.search).get('message');
if (startedWith) history.replaceState(null, '', location.pathname);
taps.report(startedWith);
lookForTap();
navigator.serviceWorker?.addEventListener('message', ({ data }) => {
  taps.report(data.tappedMessageId);
  lookForTap();
});
document.addEventListener('visibilitychange', () => {
  if (document.hidden) return;
  lookForTap();
  setTimeout(lookForTap, SECOND_LOOK_MS);
});

const installed = async () => navigator.serviceWorker?.getRegistration();

export const notifications: Notifications = {
  ...webPushReceiver({ installed, active: () => navigator.serviceWorker.ready }),
  asksOnlyOnTap: true,
  onTap: taps.onTap,
  setBadge: async (count) => navigator.setAppBadge?.(count),
  async dismiss(pick) {
    const shown = (await (await installed())?.getNotifications?.()) ?? [];
    const tray = shown.map((notification) => {
      const { messageId = notification.tag, alertId } = notification.data ?? {};
      return { notification, messageId, alertId };
    });
    for (const { notification } of pick(tray)) notification.close();
  },
};
