import { isUnreachable } from '@multipush/client/api/api-error';
import { useApi } from '@multipush/client/api/context';
import { useServerInfo } from '@multipush/client/server/use-server-info';
import { registerPush, unregisterPush } from '@multipush/contract/devices';
import type { ServerInfo } from '@multipush/contract/server';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { usePlatform } from '../../platform/platform.ts';
import { changeSettings, useSettings } from '../../state/settings.ts';

const RETRY_MS = 60_000;

/** Read again whenever the app comes back, since it is changed in the system's settings. */
function usePermission() {
  const { notifications } = usePlatform();
  const { data: permission, refetch } = useQuery({
    queryKey: ['push', 'permission'],
    queryFn: () => notifications.getPermission(),
    networkMode: 'always',
    staleTime: 0,
  });
  const ask = useCallback(() => notifications.requestPermission().then(() => refetch()), [notifications, refetch]);

  useEffect(() => {
    if (permission !== 'undetermined' || notifications.asksOnlyOnTap || useSettings.getState().hasAskedForPush) return;
    changeSettings({ hasAskedForPush: true });
    void ask();
  }, [permission, notifications, ask]);

  return { permission, ask };
}

/** Keeps the server told of how to ring this device, and says what stands in the way, if anything does. */
export function usePush() {
  const api = useApi();
  const { notifications } = usePlatform();
  const { permission, ask } = usePermission();
  const server = useServerInfo().data;

  async function tellServer(info: ServerInfo) {
    const registration = permission === 'granted' ? await notifications.register(info) : undefined;
    await (registration ? api.call(registerPush, { body: registration }) : api.call(unregisterPush));
    return { isRegistered: registration !== undefined };
  }

  const { data, error, refetch } = useQuery({
    queryKey: ['push', 'registration', permission, server],
    queryFn: server && permission ? () => tellServer(server) : skipToken,
    staleTime: Infinity,
    refetchInterval: ({ state }) => state.status === 'error' && RETRY_MS,
  });

  useEffect(() => notifications.onTokenChange(() => void refetch()), [notifications, refetch]);

  function findObstacle() {
    if (permission !== 'granted') return permission;
    if (error && !isUnreachable(error)) return 'failed';
    return data?.isRegistered === false ? 'no_provider' : undefined;
  }

  return { obstacle: findObstacle(), ask, retry: refetch } as const;
}
