import { type PushObstacle, registerPush, reportPushObstacle } from '@multipush/contract/devices';
import type { ServerInfo } from '@multipush/contract/server';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { useApi } from '../api/context.ts';
import { useServerInfo } from '../server/use-server-info.ts';
import type { PushReceiver } from './receiver.ts';

const RETRY_MS = 60_000;
/** Without Google's services, the request for a token is never answered. */
const TOKEN_TIMEOUT_MS = 15_000;

async function registerOrExplain(receiver: PushReceiver, server: ServerInfo) {
  const permission = await receiver.getPermission();
  if (permission !== 'granted') return permission;
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => (timer = setTimeout(reject, TOKEN_TIMEOUT_MS)));
  try {
    return (await Promise.race([receiver.register(server), timeout])) ?? 'no_provider';
  } catch {
    return 'no_service';
  } finally {
    clearTimeout(timer);
  }
}

/**
 * Keeps the server told of how to ring this device, or of why it cannot. Both are looked at again whenever the page
 * comes to the front, since the system may have changed the permission or replaced the token meanwhile.
 */
export function usePush(receiver: PushReceiver) {
  const api = useApi();
  const server = useServerInfo().data;
  const { data: permission, refetch: readPermission } = useQuery({
    queryKey: ['push', 'permission'],
    queryFn: () => receiver.getPermission(),
    networkMode: 'always',
    staleTime: 0,
    gcTime: 0,
  });

  async function tellServer(info: ServerInfo, signal: AbortSignal): Promise<PushObstacle | null> {
    const found = await registerOrExplain(receiver, info);
    if (typeof found !== 'string') return api.call(registerPush, { body: found }, { signal }).then(() => null);
    return api.call(reportPushObstacle, { body: { obstacle: found } }, { signal }).then(() => found);
  }

  const { data: reported, refetch: retry } = useQuery({
    queryKey: ['push', 'registration', permission, server],
    queryFn: server && permission ? ({ signal }) => tellServer(server, signal) : skipToken,
    staleTime: 0,
    gcTime: 0,
    refetchInterval: ({ state }) => (state.status === 'error' || state.data === 'no_service') && RETRY_MS,
  });

  useEffect(() => receiver.onTokenChange(() => void retry()), [receiver, retry]);

  const ask = useCallback(() => receiver.requestPermission().then(() => readPermission()), [receiver, readPermission]);
  return { obstacle: permission === 'granted' ? reported : permission, ask, retry };
}
