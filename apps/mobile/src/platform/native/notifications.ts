import type { Permission } from '@multipush/client/push/receiver';
import { ALERT_CATEGORY } from '@multipush/contract/devices';
import * as System from 'expo-notifications';
import { AppState, Linking, Platform } from 'react-native';
import type { Notifications } from '../platform.ts';
import { createTaps } from '../taps.ts';
import { createChannels, openUrgentSettings, systemLanguage } from './android-channels.ts';
import { type PushService, systemPush } from './push-service.ts';

const isAndroid = Platform.OS === 'android';
const DRAWING_MS = 1000;
const ACKNOWLEDGE = 'acknowledge';

// The bundler drops the require, and JPush with it, from a build that has no key.
const service: PushService = process.env.EXPO_PUBLIC_JPUSH_APP_KEY
  ? require('./jpush.ts').createJPush(process.env.EXPO_PUBLIC_JPUSH_APP_KEY)
  : systemPush;

const taps = createTaps();
const acknowledgements = createTaps();
const tappedNotifications = createTaps<System.Notification>();
const messageIdOf = ({ request }: System.Notification) => request.content.data?.messageId;

function reportResponse(response: System.NotificationResponse | null) {
  if (!response) return;
  System.clearLastNotificationResponse();
  if (response.actionIdentifier === ACKNOWLEDGE) acknowledgements.report(messageIdOf(response.notification));
  taps.report(messageIdOf(response.notification));
  tappedNotifications.report(response.notification);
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

/** The button opens the app, as none of its code would run otherwise once the system has ended it. */
function createAlertCategory() {
  const buttonTitle = { en: 'Acknowledge', zh: '确认告警' }[systemLanguage()];
  const button = { identifier: ACKNOWLEDGE, buttonTitle, options: { opensAppToForeground: true } };
  return System.setNotificationCategoryAsync(ALERT_CATEGORY, [button]);
}

const permissionOf = ({ granted, canAskAgain }: System.NotificationPermissionsStatus): Permission =>
  granted ? 'granted' : canAskAgain ? 'undetermined' : 'denied';

async function inTray() {
  const presented = await System.getPresentedNotificationsAsync();
  return Promise.all(
    presented.map(async (shown) => {
      const data = messageIdOf(shown) ? shown.request.content.data : await service.dataOf?.(shown);
      return {
        identifier: shown.request.identifier,
        shownAt: shown.date,
        messageId: data?.messageId,
        alertId: data?.alertId,
      };
    }),
  );
}

export const notifications: Notifications = {
  async getPermission() {
    if (isAndroid) await createChannels();
    await createAlertCategory();
    return permissionOf(await System.getPermissionsAsync());
  },
  requestPermission: () => System.requestPermissionsAsync().then(permissionOf),
  openSettings: () => Linking.openSettings(),
  openUrgentSettings: isAndroid ? openUrgentSettings : undefined,
  async register({ pushProviders }) {
    const { provider } = service;
    return pushProviders.includes(provider) ? { provider, ...(await service.register()) } : undefined;
  },
  unregister: () => service.unregister(),
  onTokenChange: (listener) => service.onTokenChange(listener),
  onTap: taps.onTap,
  onAcknowledge: acknowledgements.onTap,
  // None of our code runs for a push in the background, so those are found in the tray, or by their tap.
  onShown(listener) {
    const lookInTray = () => void inTray().then(listener, () => undefined);
    const tell = (shown: System.Notification) => listener([{ messageId: messageIdOf(shown), shownAt: shown.date }]);
    const stopTaps = tappedNotifications.onTap(tell);
    const watches = [
      // Received is not yet shown: its channel may be switched off.
      System.addNotificationReceivedListener(() => setTimeout(lookInTray, DRAWING_MS)),
      AppState.addEventListener('change', (state) => state === 'active' && lookInTray()),
    ];
    lookInTray();
    return () => {
      stopTaps();
      for (const watch of watches) watch.remove();
    };
  },
  async setBadge(count) {
    // On Android a badge of 0 clears the tray, even of an alert that has arrived since the count was taken.
    const wouldClearAlert = isAndroid && count === 0 && (await inTray()).some(({ messageId }) => messageId);
    if (!wouldClearAlert) await System.setBadgeCountAsync(count);
  },
  async dismiss(pick) {
    for (const { identifier } of pick(await inTray())) await System.dismissNotificationAsync(identifier);
  },
};
