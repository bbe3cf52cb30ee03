import type { NotificationData } from '@multipush/client/push/tray';
import KeyValueStore from 'expo-sqlite/kv-store';
import JPush from 'jpush-react-native';
import type { PushService } from './push-service.ts';

interface Arrival extends NotificationData {
  title: string;
  body: string;
  at: number;
}

const ARRIVALS_KEY = 'multipush.jpush';
/** Android shows no more than this for one app. */
const KEPT_ARRIVALS = 50;
const SAME_MOMENT_MS = 5000;

const readArrivals = (stored: string | null): Arrival[] => JSON.parse(stored ?? '[]');

const keepArrival = (arrival: Arrival) =>
  KeyValueStore.setItemAsync(ARRIVALS_KEY, (stored) =>
    JSON.stringify([...readArrivals(stored), arrival].slice(-KEPT_ARRIVALS)),
  );

/** Reaches Android phones without Google's services. The SDK starts at the first registration, so after consent. */
export function createJPush(appKey: string): PushService {
  let isStarted = false;
  const onConnected = new Set<() => void>();

  return {
    provider: 'jpush',
    async register() {
      if (!isStarted) {
        JPush.addConnectEventListener(({ connectEnable }) => connectEnable && onConnected.forEach((tell) => tell()));
        JPush.addNotificationListener(({ notificationEventType, extras, title, content }) => {
          if (notificationEventType !== 'notificationArrived') return;
          const { messageId, alertId } = extras ?? {};
          void keepArrival({ messageId, alertId, title, body: content, at: Date.now() });
        });
        JPush.init({ appKey, channel: 'default', production: true });
        isStarted = true;
      }
      JPush.resumePush();
      const { registerID } = await new Promise<{ registerID: string }>((resolve) => JPush.getRegistrationID(resolve));
      if (!registerID) throw new Error('JPush has yet to connect');
      return { token: registerID, environment: 'production' };
    },
    async unregister() {
      if (isStarted) JPush.stopPush();
      await KeyValueStore.setItemAsync(ARRIVALS_KEY, '[]');
    },
    // The library tells us of an arrival but not of its id in the tray, so the two are matched by their words and time.
    async dataOf({ date, request: { content } }) {
      const distance = ({ at }: Arrival) => Math.abs(at - date);
      const [nearest] = readArrivals(await KeyValueStore.getItemAsync(ARRIVALS_KEY))
        .filter(({ title, body }) => title === content.title && body === content.body)
        .sort((a, b) => distance(a) - distance(b));
      return nearest && distance(nearest) < SAME_MOMENT_MS ? nearest : undefined;
    },
    onTokenChange(listener) {
      onConnected.add(listener);
      return () => void onConnected.delete(listener);
    },
  };
}
