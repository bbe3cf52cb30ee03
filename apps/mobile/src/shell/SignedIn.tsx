import { useAccountOidcReturn } from '@multipush/client/account/use-deletion';
import { UserContext } from '@multipush/client/account/user';
import { useRouteQuery } from '@multipush/client/api/queries';
import { toast } from '@multipush/client/forms/toast';
import { InboxProvider } from '@multipush/client/inbox/context';
import { getAccount, type User } from '@multipush/contract/account';
import { useEffect } from 'react';
import { DeletionPendingScreen } from '../features/account/DeletionPendingScreen.tsx';
import { useScannerWords } from '../features/account/scanner/words.ts';
import { MainNavigation } from '../navigation/MainNavigation.tsx';
import { Navigation } from '../navigation/Navigation.tsx';
import { usePlatform } from '../platform/platform.ts';
import { forgetSession, setUser } from '../state/session.ts';

export function SignedIn({ user }: { user: User }) {
  const { openInboxCache, outbox, openSocket, onPairingCode } = usePlatform();
  const t = useScannerWords();
  const { data: latest } = useRouteQuery('account', getAccount, {});

  useEffect(() => {
    if (latest) setUser(latest);
  }, [latest]);

  useAccountOidcReturn(forgetSession);
  useEffect(() => onPairingCode?.(() => toast(t('alreadySignedIn'), 'danger')), [onPairingCode, t]);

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
