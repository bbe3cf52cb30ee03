import JPush from 'jpush-react-native';
import type { PushService } from './push-service.ts';

/** Reaches Android phones without Google's services. The SDK starts at the first registration, so after consent. */
export function createJPush(appKey: string): PushService {
  let isStarted = false;
  let onConnected: (() => void) | undefined;

  return {
    provider: 'jpush',
    async register() {
      if (!isStarted) {
        JPush.addConnectEventListener(({ connectEnable }) => connectEnable && onConnected?.());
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
    },
    onTokenChange(listener) {
      onConnected = listener;
      return () => (onConnected = undefined);
    },
  };
}
