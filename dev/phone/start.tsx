import { App } from '@multipush/mobile/src/App.tsx';
import type { Platform } from '@multipush/mobile/src/platform/platform.ts';
import { registerRootComponent } from 'expo';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { localNotifications, showPushesOf } from './local-notifications.ts';
import { NotificationBanner } from './NotificationBanner.tsx';

/** Starts the app on a real platform, with the dev server's address and a stand-in for system push. */
export function start(real: Platform) {
  const platform: Platform = {
    ...real,
    defaultServerUrl: process.env.EXPO_PUBLIC_SERVER_URL ?? '',
    notifications: localNotifications,
    openSocket: (url) => showPushesOf(real.openSocket(url)),
    // A service worker would keep serving the code from before an edit.
    install: undefined,
  };

  registerRootComponent(() => (
    <SafeAreaProvider>
      <App platform={platform} />
      <NotificationBanner />
    </SafeAreaProvider>
  ));
}
