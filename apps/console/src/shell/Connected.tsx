import { Center } from '@mantine/core';
import { UserContext } from '@multipush/client/account/user';
import { createApi } from '@multipush/client/api/api';
import { ApiProvider, createQueryClient } from '@multipush/client/api/context';
import { useRouteQuery } from '@multipush/client/api/queries';
import { answer } from '@multipush/client/forms/confirm';
import { InboxProvider } from '@multipush/client/inbox/context';
import { browserOutbox } from '@multipush/client/inbox/outbox';
import { getAccount } from '@multipush/contract/account';
import { lazy, Suspense, useEffect, useState } from 'react';
import { useMatch } from 'react-router';
import SignInPage from '../features/sign-in/SignInPage.tsx';
import { serverUrl, useSession } from '../state/session.ts';
import { Awaiting } from '../ui/QueryState.tsx';
import { Shell } from './Shell.tsx';

const LinkPage = lazy(() => import('../features/sign-in/LinkPage.tsx'));
const DeletionPendingPage = lazy(() => import('../features/account/DeletionPendingPage.tsx'));

const outbox = browserOutbox('multipush.console.outbox');

export function Connected() {
  const userId = useSession(({ user }) => user?.id);

  // A question that was put to one account is not for the next to see.
  useEffect(() => () => answer(false), [userId]);

  // The key gives each account its own client and query cache.
  return <AsUser key={userId} userId={userId} />;
}

function clientsOf(userId: string | undefined) {
  // A refusal that arrives late must not end the sign-in that followed it.
  const onSignedOut = () => useSession.setState(({ user }) => ({ user: user?.id === userId ? null : user }));
  return { api: createApi({ serverUrl, onSignedOut }), queryClient: createQueryClient() };
}

function AsUser({ userId }: { userId: string | undefined }) {
  const [clients] = useState(() => clientsOf(userId));
  return (
    <ApiProvider {...clients}>
      <Suspense>
        <Gate />
      </Suspense>
    </ApiProvider>
  );
}

function Gate() {
  const { user } = useSession();
  const linkSecret = useMatch('link/:secret')?.params.secret;
  const account = useRouteQuery('account', getAccount, {});

  useEffect(() => {
    if (account.data) useSession.setState({ user: account.data });
  }, [account.data]);

  useEffect(() => {
    if (user === null) outbox.clear();
  }, [user]);

  if (user === undefined)
    return (
      <Center component="main" mih="100dvh">
        <Awaiting query={account} />
      </Center>
    );
  if (linkSecret) return <LinkPage key={linkSecret} secret={linkSecret} />;
  if (user === null) return <SignInPage />;
  if (user.purgeAt) return <DeletionPendingPage user={user} purgeAt={user.purgeAt} />;
  return (
    <UserContext value={user}>
      <InboxProvider userId={user.id} outbox={outbox}>
        <Shell />
      </InboxProvider>
    </UserContext>
  );
}
