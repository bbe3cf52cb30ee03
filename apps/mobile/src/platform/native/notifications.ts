import * as System from 'expo-notifications';
import { Linking } from 'react-native';
import type { Notifications, Permission } from '../platform.ts';
import { createTaps } from '../taps.ts';
import { type PushService, systemPush } from './push-service.ts';

const TOKEN_TIMEOUT_MS = 15_000;

// The bundler drops the require, and JPush with it, from a build that has no key.
const service: PushService = process.env.EXPO_PUBLIC_JPUSH_APP_KEY
  ? require('./jpush.ts').createJPush(process.env.EXPO_PUBLIC_JPUSH_APP_KEY)
  : systemPush;

const taps = createTaps();
const messageIdOf = ({ request }: System.Notification) => request.content.data?.messageId;

function reportResponse(response: System.NotificationResponse | null) {
  if (!response) return;
  System.clearLastNotificationResponse();
  taps.report(messageIdOf(response.notification));
}

/** A tap on one of JPush's notifications arrives as a link. */
const reportLink = (url: string | null) => taps.report(url?.match(/^multipush:\/\/message\/([\w-]+)/)?.[1]);

// These only listen. They come first so that the tap which started the app is not missed.
reportResponse(System.getLastNotificationResponse());
System.addNotificationResponseReceivedListener(reportResponse);
void Linking.getInitialURL().then((url) => reportLink(url ?? null));
Linking.addEventListener('url', ({ url }) => reportLink(url));
System.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

const permissionOf = ({ granted, canAskAgain }: System.NotificationPermissionsStatus): Permission =>
  granted ? 'granted' : canAskAgain ? 'undetermined' : 'denied';

/** The server names this channel in every push, and Android asks for no permission until an app has one. */
const createChannel = () =>
  System.setNotificationChannelAsync('messages', { name: 'Multipush', importance: System.AndroidImportance.MAX });

// Without Google's services, the request for a token is never answered.
const inTime = <Result>(work: Promise<Result>) =>
  new Promise<Result>((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('the push service gave no token')), TOKEN_TIMEOUT_MS);
    void work.then(resolve, reject).finally(() => clearTimeout(timer));
  });

export const notifications: Notifications = {
  getPermission: () => createChannel().then(System.getPermissionsAsync).then(permissionOf),
  requestPermission: () => System.requestPermissionsAsync().then(permissionOf),
  openSettings: () => Linking.openSettings(),
  async register({ pushProviders }) {
    const { provider } = service;
    return pushProviders.includes(provider) ? { provider, ...(await inTime(service.register())) } : undefined;
  },
  unregister: () => service.unregister(),
  onTokenChange: (listener) => service.onTokenChange(listener),
  onTap: taps.onTap,
  setBadge: (count) => System.setBadgeCountAsync(count),
  async dismiss(isStale) {
    for (const shown of await System.getPresentedNotificationsAsync()) {
      if (isStale(messageIdOf(shown))) await System.dismissNotificationAsync(shown.request.identifier);
    }
  },
};
