import { useEffect } from 'react';
import { SignInScreen } from '../features/sign-in/SignInScreen.tsx';
import { usePlatform } from '../platform/platform.ts';

export function SignedOut() {
  const { openInboxCache, outbox, notifications } = usePlatform();

  // Done whenever nobody is signed in, so that a sign-out that was cut short still leaves nothing behind.
  useEffect(() => {
    outbox?.clear();
    void Promise.allSettled([
      openInboxCache().then((cache) => cache.wipe()),
      notifications.unregister(),
      notifications.dismiss(() => true),
      notifications.setBadge(0),
    ]);
  }, [openInboxCache, outbox, notifications]);

  return <SignInScreen />;
}
