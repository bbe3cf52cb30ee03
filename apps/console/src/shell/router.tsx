import { readOidcReturn } from '@multipush/client/sign-in/oidc-redirect';
import type { ComponentType } from 'react';
import { createHashRouter, Navigate } from 'react-router';
import { Connected } from './Connected.tsx';
import { Home } from './Home.tsx';
import { PageFailed } from './PageFailed.tsx';

type Load = () => Promise<ComponentType>;

// The router would draw nothing for a page that fails to load.
const lazily = (load: Load) => async () => ({ Component: await load().catch(() => PageFailed) });

const page = (path: string, load: Load) => ({ path, lazy: lazily(load), ErrorBoundary: PageFailed });

readOidcReturn();

export const router = createHashRouter([
  {
    Component: Connected,
    ErrorBoundary: PageFailed,
    HydrateFallback: () => null,
    children: [
      { index: true, Component: Home },
      page('start', async () => (await import('../features/start/StartPage.tsx')).StartPage),
      page('inbox/:id?', async () => (await import('../features/inbox/InboxPage.tsx')).InboxPage),
      page('discover/:id?', async () => (await import('../features/topics/DiscoverPage.tsx')).DiscoverPage),
      page('topics/:id?', async () => (await import('../features/topics/MyTopicsPage.tsx')).MyTopicsPage),
      page('review/:tab?', async () => (await import('../features/review/ReviewPage.tsx')).ReviewPage),
      page('operator/:tab?', async () => (await import('../features/operator/OperatorPage.tsx')).OperatorPage),
      page('account', async () => (await import('../features/account/AccountPage.tsx')).AccountPage),
      page('alerts', async () => (await import('../features/alerting/AlertsPage.tsx')).AlertsPage),
      {
        lazy: lazily(async () => (await import('../features/teams/InChosenTeam.tsx')).InChosenTeam),
        children: [
          page('stats', async () => (await import('../features/sending/StatsPage.tsx')).StatsPage),
          page('log/:id?', async () => (await import('../features/sending/LogPage.tsx')).LogPage),
          page('send', async () => (await import('../features/sending/TestSendPage.tsx')).TestSendPage),
          page('channels/:id?', async () => (await import('../features/channels/ChannelsPage.tsx')).ChannelsPage),
          page('tokens/:id?', async () => (await import('../features/tokens/TokensPage.tsx')).TokensPage),
          page('rules', async () => (await import('../features/rules/RulesPage.tsx')).RulesPage),
          page('heartbeats/:id?', async () => (await import('../features/alerting/HeartbeatsPage.tsx')).HeartbeatsPage),
        ],
      },
      ...['teams/:id?', 'teams/join/:inviteCode'].map((path) =>
        page(path, async () => (await import('../features/teams/TeamsPage.tsx')).TeamsPage),
      ),
      { path: '*', element: <Navigate to="/" replace /> },
    ],
  },
]);
