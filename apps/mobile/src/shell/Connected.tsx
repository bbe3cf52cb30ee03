import { createApi } from '@multipush/client/api/api';
import { ApiProvider, createQueryClient } from '@multipush/client/api/context';
import { answer } from '@multipush/client/forms/confirm';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useMonitoring } from '../features/account/useMonitoring.ts';
import { useEndSignIns } from '../features/sign-in/useEndSignIns.ts';
import { type Platform, usePlatform } from '../platform/platform.ts';
import { restore } from '../state/keep.ts';
import { forgetSession, SESSION_KEY, startSession, useSession } from '../state/session.ts';
import { useSettings } from '../state/settings.ts';
import { Gate } from './Gate';

export function Connected() {
  const platform = usePlatform();
  const chosenUrl = useSettings((settings) => settings.serverUrl ?? platform.defaultServerUrl);
  const serverUrl = useSession((state) => state.serverUrl ?? chosenUrl);
  const userId = useSession(({ session }) => session?.user.id);
  useEndSignIns();

  useEffect(() => {
    // This fails offline, and is tried again at the next start.
    platform.install?.().catch(() => undefined);
    onlineManager.setEventListener(platform.watchOnline);
    focusManager.setEventListener((setFocused) => {
      const watch = AppState.addEventListener('change', (state) => setFocused(state !== 'background'));
      return () => watch.remove();
    });
  }, [platform]);

  // A question that was put to one account is not for the next to see.
  useEffect(() => () => answer(false), [userId]);

  // The key gives each account on each server its own client and query cache.
  return <ToServer key={`${serverUrl} ${userId}`} serverUrl={serverUrl} />;
}

function ToServer({ serverUrl }: { serverUrl: string }) {
  const platform = usePlatform();
  const [clients] = useState(() => ({ api: apiOf(serverUrl, platform), queryClient: createQueryClient() }));
  useEffect(() => () => clients.queryClient.clear(), [clients]);
  return (
    <ApiProvider {...clients}>
      <Monitored />
    </ApiProvider>
  );
}

function Monitored() {
  useMonitoring();
  const user = useSession(({ session }) => session?.user);
  return <Gate user={user} />;
}

function apiOf(serverUrl: string, { exclusively, secrets }: Platform) {
  const reload = () => restore(useSession, secrets, SESSION_KEY);
  const current = () => useSession.getState().session;
  const userId = current()?.user.id;
  return createApi({
    serverUrl,
    onSignedOut: forgetSession,
    tokens: {
      // A request that outlives its sign-in must not be repeated as whoever signs in next.
      get: () => (current()?.user.id === userId ? current() : undefined),
      set: (renewed) => startSession(renewed, serverUrl),
      exclusively: exclusively && ((renewal) => exclusively(() => reload().then(renewal))),
    },
  });
}
