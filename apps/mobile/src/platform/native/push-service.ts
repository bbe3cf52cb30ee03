import type { NotificationData } from '@multipush/client/push/tray';
import type { PushProvider, PushRegistration } from '@multipush/contract/devices';
import { getIosPushNotificationServiceEnvironmentAsync } from 'expo-application';
import {
  addPushTokenListener,
  getDevicePushTokenAsync,
  type Notification,
  unregisterForNotificationsAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';
import type { Notifications } from '../platform.ts';

export interface PushService extends Pick<Notifications, 'unregister' | 'onTokenChange'> {
  provider: PushProvider;
  register(): Promise<Omit<PushRegistration, 'provider'>>;
  /** For a service that draws its own notifications, which then carry none of our data. */
  dataOf?(shown: Notification): Promise<NotificationData | undefined>;
}

let latestToken: unknown;

/** APNs on iOS and FCM on Android, with no service of Expo's in between. */
export const systemPush: PushService = {
  provider: Platform.OS === 'ios' ? 'apns' : 'fcm',
  async register() {
    const { data: token } = await getDevicePushTokenAsync();
    latestToken = token;
    const isSandbox =
      Platform.OS === 'ios' && (await getIosPushNotificationServiceEnvironmentAsync()) === 'development';
    return { token, environment: isSandbox ? 'sandbox' : 'production' };
  },
  unregister: unregisterForNotificationsAsync,
  onTokenChange(listener) {
    // This also fires for each token that we ask for, which must not make us ask again.
    const watch = addPushTokenListener(({ data: token }) => {
      if (token !== latestToken) listener();
      latestToken = token;
    });
    return () => watch.remove();
  },
};
