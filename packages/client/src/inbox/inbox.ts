import { getMessage, type InboxItem, listMessages } from '@multipush/contract/inbox';
import { limits } from '@multipush/contract/limits';
import { createStore } from 'zustand/vanilla';
import { hasCode } from '../api/api-error.ts';
import type { Api } from '../api/api.ts';
import { coalesce } from '../live/coalesce.ts';
import { retryPause } from '../live/retry-pause.ts';
import { createArchive, type Kept } from './archive.ts';
import type { InboxCache } from './cache.ts';
import { fromNewestPage, KEPT_MESSAGES, type Replica, viewOf, withChanges, withOlderPage } from './replica.ts';
import { sendWrite, type Write } from './writes.ts';

export interface InboxState extends Kept {
  /** The newest messages, with pending writes applied. Undefined until the cache or the server has answered. */
  items: InboxItem[] | undefined;
  unreadCount: number;
  /** Writes that the replica shows by now. Older pages, which were fetched apart from it, may not. */
  settled: Write[];
  /** False while all that is known comes from the cache. */
  hasSynced: boolean;
  /** Why the latest sync failed. */
  error: unknown;
}

export type Inbox = ReturnType<typeof openInbox>;

/** Keeps a copy of the inbox in step with the server's change feed, and queues what the reader does to it. */
export function openInbox({ api, cache, userId }: { api: Pick<Api, 'call'>; cache: InboxCache; userId: string }) {
  const store = createStore<InboxState>(() => ({
    ...viewOf(undefined, []),
    replica: undefined,
    pending: [],
    settled: [],
    hasSynced: false,
    error: null,
  }));
  const archive = createArchive(cache, userId);
  const lifetime = new AbortController();
  const { signal } = lifetime;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  function update(change: Partial<InboxState>) {
    const { replica, pending } = { ...store.getState(), ...change };
    store.setState({ ...change, ...viewOf(replica, pending) });
  }

  // A tapped notification can be marked read before the cache has loaded. A cache that fails to load counts as empty.
  const loaded = archive.load().then(
    ({ replica, pending }) => update({ replica, pending: [...pending, ...store.getState().pending] }),
    () => cache.wipe().catch(ignore),
  );
  const save = coalesce(async () => {
    await loaded;
    if (!signal.aborted) await archive.save(store.getState());
  });
  const fetchBodies = coalesce(() => archive.fetchBodies(api, signal));
  const list = (query: { after?: string; before?: string; limit?: number }) =>
    api.call(listMessages, { query: { limit: limits.largestPage, ...query } }, { signal });

  /** Gives nothing when starting again from the newest page is the only way, or the shorter one. */
  async function followFeed(replica: Replica) {
    try {
      for (let seen = 0; seen < KEPT_MESSAGES; seen += limits.largestPage) {
        const changes = await list({ after: replica.cursor });
        replica = withChanges(replica, changes);
        if (!changes.hasMore) return replica.items.length > 0 || replica.floor === 0 ? replica : undefined;
      }
    } catch (error) {
      if (!hasCode(error, 'cursor_expired')) throw error;
    }
    return undefined;
  }

  const sent = new WeakSet<Write>();

  async function sendPending() {
    for (const write of store.getState().pending) {
      if (!sent.has(write)) await sendWrite(api, write, signal);
      sent.add(write);
    }
  }

  /** A sent write leaves the queue only here, along with the rows that show it, so no row flickers back. */
  async function catchUp() {
    const known = store.getState().replica;
    const replica = (known && (await followFeed(known))) ?? fromNewestPage(await list({ limit: limits.pageSize }));
    const { pending, settled } = store.getState();
    update({
      replica,
      hasSynced: true,
      pending: pending.filter((write) => !sent.has(write)),
      settled: [...settled, ...pending.filter((write) => sent.has(write))].slice(-KEPT_MESSAGES),
    });
  }

  /** Takes one page a sync, so that a new arrival never waits behind the whole history. */
  async function extendBack() {
    const { replica } = store.getState();
    if (!replica?.floor || replica.items.length >= KEPT_MESSAGES) return false;
    try {
      update({ replica: withOlderPage(replica, await list({ before: replica.items.at(-1)?.id })) });
    } catch (error) {
      if (!hasCode(error, 'message_not_found')) throw error;
    }
    return true;
  }

  const sync = coalesce(async () => {
    await loaded;
    clearTimeout(retryTimer);
    if (signal.aborted) return;
    try {
      // A write that keeps failing must not keep new messages out.
      await sendPending().catch(async (error: unknown) => {
        if (!hasCode(error, 'network', 'timeout')) await catchUp();
        throw error;
      });
      await catchUp();
      await save();
      if (cache.isDurable && (await extendBack())) void sync();
      else if (cache.isDurable) fetchBodies().catch(ignore);
      failures = 0;
      store.setState({ error: null });
    } catch (error) {
      if (signal.aborted) return;
      store.setState({ error });
      retryTimer = setTimeout(sync, retryPause(++failures));
    }
  });

  /** Shows at once, and resolves when the queue is safely stored. */
  async function enqueue(write: Write) {
    update({ pending: [...store.getState().pending, write] });
    await save().catch(ignore);
    void sync();
  }

  const now = () => new Date().toISOString();

  return {
    store,
    sync,
    message: async (id: string) =>
      (await loaded.then(() => cache.readBody(id)).catch(ignore)) ??
      api.call(getMessage, { params: { id } }, { signal }),
    async markRead(id: string) {
      const isRead = store.getState().items?.some((item) => item.id === id && item.readAt);
      if (!isRead) await enqueue({ type: 'read', id, readAt: now() });
    },
    /** Covers only what has been shown: a message that arrives while this waits in the queue stays unread. */
    async markAllRead() {
      const [newest] = store.getState().replica?.items ?? [];
      if (newest) await enqueue({ type: 'readAll', upToSeq: newest.seq, readAt: now() });
    },
    remove: (id: string) => enqueue({ type: 'delete', id }),
    close() {
      lifetime.abort();
      clearTimeout(retryTimer);
    },
  };
}

/** For failures of the offline copy, which the next sync makes up for. */
const ignore = () => undefined;
