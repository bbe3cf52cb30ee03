import type { Notifications, Permission } from '../platform.ts';
import { createTaps } from '../taps.ts';

const taps = createTaps();

// The service worker tells an open app of a tap, and starts a closed one at an address that names the message.
const startedWith = new URLSearchParams(location.search).get('message');
if (startedWith) history.replaceState(null, '', location.pathname);
taps.report(startedWith);
navigator.serviceWorker?.addEventListener('message', ({ data }) => taps.report(data.tappedMessageId));

const isSupported = 'Notification' in window && 'PushManager' in window && 'serviceWorker' in navigator;
const permissionOf = (answer: NotificationPermission): Permission => (answer === 'default' ? 'undetermined' : answer);
const installedWorker = async () => (isSupported ? navigator.serviceWorker.getRegistration() : undefined);

function hasKey({ options }: PushSubscription, key: string) {
  const held = String.fromCharCode(...new Uint8Array(options.applicationServerKey ?? new ArrayBuffer()));
  return held === atob(key.replaceAll('-', '+').replaceAll('_', '/'));
}

export const notifications: Notifications = {
  getPermission: async () => (isSupported ? permissionOf(Notification.permission) : 'unsupported'),
  requestPermission: () => Notification.requestPermission().then(permissionOf),
  asksOnlyOnTap: true,
  async register({ webPushKey }) {
    if (!webPushKey) return undefined;
    const { pushManager } = await navigator.serviceWorker.ready;
    const earlier = await pushManager.getSubscription();
    if (earlier && !hasKey(earlier, webPushKey)) await earlier.unsubscribe();
    const subscription = await pushManager.subscribe({ userVisibleOnly: true, applicationServerKey: webPushKey });
    return { provider: 'webpush', token: JSON.stringify(subscription), environment: 'production' };
  },
  async unregister() {
    const subscription = await (await installedWorker())?.pushManager.getSubscription();
    await subscription?.unsubscribe();
  },
  onTokenChange(listener) {
    const watch = new AbortController();
    navigator.serviceWorker?.addEventListener('message', ({ data }) => data.hasNewSubscription && listener(), watch);
    return () => watch.abort();
  },
  onTap: taps.onTap,
  setBadge: async (count) => navigator.setAppBadge?.(count),
  async dismiss(isStale) {
    for (const shown of (await (await installedWorker())?.getNotifications()) ?? []) {
      if (isStale(shown.tag)) shown.close();
    }
  },
};
