import { focusManager, onlineManager } from '@tanstack/react-query';
import { createContext, createElement, type ReactNode, use, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useApi } from '../api/context.ts';
import type { OpenSocket } from '../live/connect-live.ts';
import { useLive } from '../live/use-live.ts';
import type { InboxCache } from './cache.ts';
import { type Inbox, openInbox } from './inbox.ts';
import { createMemoryCache } from './memory-cache.ts';
import type { Outbox } from './outbox.ts';

const InboxContext = createContext<Inbox | undefined>(undefined);

interface Props {
  userId: string;
  openCache?: () => Promise<InboxCache>;
  outbox?: Outbox;
  openSocket?: OpenSocket;
  children: ReactNode;
}

const openMemoryCache = async () => createMemoryCache();

/** Goes around everything that is signed in. It syncs the inbox and holds the live connection that refreshes queries. */
export function InboxProvider({ userId, openCache = openMemoryCache, outbox, openSocket, children }: Props) {
  const api = useApi();
  const [inbox, setInbox] = useState<Inbox>();

  useEffect(() => {
    const opening = openCache().then((cache) => openInbox({ api, cache, outbox, userId }));
    const sync = () => void opening.then((opened) => opened.sync());
    const stops = [onlineManager, focusManager].map((manager) => manager.subscribe((isBack) => isBack && sync()));
    void opening.then(setInbox);
    sync();
    return () => {
      for (const stop of stops) stop();
      void opening.then((opened) => opened.close());
    };
  }, [api, userId, openCache, outbox]);

  useLive({ openSocket, syncInbox: () => inbox?.sync() });

  return inbox && createElement(InboxContext, { value: inbox }, children);
}

export function useInbox() {
  const inbox = use(InboxContext);
  if (!inbox) throw new Error('useInbox needs an InboxProvider above it');
  return inbox;
}

export const useUnreadCount = () => useStore(useInbox().store, ({ unreadCount }) => unreadCount);
