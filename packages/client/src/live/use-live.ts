import { focusManager, onlineManager, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useApi } from '../api/context.ts';
import { connectLive, type OpenSocket } from './connect-live.ts';
import { createRefresher } from './refresher.ts';

interface Options {
  syncInbox: () => Promise<void> | undefined;
  openSocket?: OpenSocket;
}

/** Keeps the inbox and every query fresh while it is mounted. `InboxProvider` calls it. */
export function useLive({ syncInbox, openSocket }: Options) {
  const api = useApi();
  const queryClient = useQueryClient();
  const catchUp = useEffectEvent(async () => syncInbox());

  useEffect(() => {
    const refresh = createRefresher(queryClient);
    const live = connectLive({
      api,
      openSocket,
      // If the server is away this fails in sight, so that an outage does not pass for a quiet night.
      onLost: () => void catchUp(),
      onEvent(event) {
        if (event.type === 'changed') refresh(event.subject);
        // Anything may have changed while there was no connection.
        if (event.type === 'ready') refresh();
        // An arrival is also a send, which may have no delivery left to report on, and a deletion removes one.
        if (event.type === 'inbox') refresh('deliveries');
        if (event.type === 'ready' || event.type === 'inbox') void catchUp().then(() => refresh('inbox'));
      },
    });
    // A socket that slept, or changed networks, can look open long after it has died.
    const stops = [onlineManager, focusManager].map((manager) =>
      manager.subscribe((isBack) => isBack && live.reconnect()),
    );
    return () => {
      for (const stop of stops) stop();
      live.close();
    };
  }, [api, queryClient, openSocket]);
}
