import type { ComponentType } from 'react';
import { createHashRouter, Navigate } from 'react-router';
import { Connected } from './Connected.tsx';
import { Home } from './Home.tsx';
import { PageFailed } from './PageFailed.tsx';

// Loaded as a whole, since the router ignores the failure of a single lazy property.
const page = (path: string, load: () => Promise<ComponentType>) => ({
  path,
  lazy: async () => ({ Component: await load() }),
  ErrorBoundary: PageFailed,
});

export const router = createHashRouter([
  {
    Component: Connected,
    ErrorBoundary: PageFailed,
    HydrateFallback: () => null,
    children: [
      { index: true, Component: Home },
      page('alerts', async () => (await import('../features/alerting/AlertsPage.tsx')).AlertsPage),
      page('heartbeats/:id?', async () => (await import('../features/alerting/HeartbeatsPage.tsx')).HeartbeatsPage),
      { path: '*', element: <Navigate to="/alerts" replace /> },
    ],
  },
]);
