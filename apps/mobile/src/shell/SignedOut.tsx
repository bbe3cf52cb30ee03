import { useEffect } from 'react';
import { SignInScreen } from '../features/sign-in/SignInScreen.tsx';
import { usePlatform } from '../platform/platform.ts';
import { useSession } from '../state/session.ts';

export function SignedOut() {
  const { openInboxCache, outbox, notifications } = usePlatform();

  // Done whenever nobody is signed in, so that a sign-out that was cut short still leaves nothing behind.
  useEffect(() => {
    outbox?.clear();
    void Promise.allSettled([
      openInboxCache().then((cache) => cache.wipe()),
      notifications.dismiss((tray) => tray).then(() => notifications.setBadge(0)),
      // Only after a sign-out: just before a first sign-in, it could cost the phone its new token.
      useSession.getState().mustUnregister &&
        notifications.unregister().then(() => useSession.setState({ mustUnregister: undefined })),
    ]);
  }, [openInboxCache, outbox, notifications]);

  return <SignInScreen />;
}
