import { useRouteQuery } from '@multipush/client/api/queries';
import { InboxProvider } from '@multipush/client/inbox/context';
import { getAccount, type User } from '@multipush/contract/account';
import { useEffect } from 'react';
import { DeletionPendingScreen } from '../features/account/DeletionPendingScreen.tsx';
import { MainNavigation } from '../navigation/MainNavigation.tsx';
import { Navigation } from '../navigation/Navigation.tsx';
import { usePlatform } from '../platform/platform.ts';
import { setUser } from '../state/session.ts';
import { UserContext } from '../state/user.ts';

export function SignedIn({ user }: { user: User }) {
  const { openInboxCache, outbox, openSocket } = usePlatform();
  const { data: latest } = useRouteQuery('account', getAccount, {});

  useEffect(() => {
    if (latest) setUser(latest);
  }, [latest]);

  return (
    <UserContext value={user}>
      {user.status === 'deleting' ? (
        <Navigation screens={{ DeletionPending: DeletionPendingScreen }} />
      ) : (
        <InboxProvider userId={user.id} openCache={openInboxCache} outbox={outbox} openSocket={openSocket}>
          <MainNavigation />
        </InboxProvider>
      )}
    </UserContext>
  );
}
