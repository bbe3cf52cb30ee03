import type { Permission, PushReceiver } from './receiver.ts';

function currentPermission(): Permission {
  if (!isSecureContext) return 'insecure';
  if ('Notification' in window && 'PushManager' in window && 'serviceWorker' in navigator) {
    return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
  }
  // Only Apple's browsers have `standalone`, and an iPhone gives push to Home Screen apps alone.
  return 'standalone' in navigator && !navigator.standalone ? 'not_installed' : 'unsupported';
}

function hasKey({ options }: PushSubscription, key: string) {
  const held = String.fromCharCode(...new Uint8Array(options.applicationServerKey ?? new ArrayBuffer()));
  return held === atob(key.replaceAll('-', '+').replaceAll('_', '/'));
}

interface Workers {
  /** Waits until the worker that shows pushes is active. */
  active(): Promise<ServiceWorkerRegistration>;
  installed(): Promise<ServiceWorkerRegistration | undefined>;
}

export const webPushReceiver = (workers: Workers): PushReceiver => ({
  getPermission: async () => currentPermission(),
  async requestPermission() {
    if (currentPermission() === 'undetermined') await Notification.requestPermission();
    return currentPermission();
  },
  async register({ webPushKey }) {
    if (!webPushKey) return undefined;
    const { pushManager } = await workers.active();
    const earlier = await pushManager.getSubscription();
    if (earlier && !hasKey(earlier, webPushKey)) await earlier.unsubscribe();
    const subscription = await pushManager.subscribe({ userVisibleOnly: true, applicationServerKey: webPushKey });
    return { provider: 'webpush', token: JSON.stringify(subscription), environment: 'production' };
  },
  async unregister() {
    const subscription = await (await workers.installed())?.pushManager?.getSubscription();
    await subscription?.unsubscribe();
  },
  onTokenChange(listener) {
    const watch = new AbortController();
    navigator.serviceWorker?.addEventListener('message', ({ data }) => data.hasNewSubscription && listener(), watch);
    return () => watch.abort();
  },
});
