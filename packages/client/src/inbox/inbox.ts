import { getMessage, type InboxFilter, type InboxItem, listMessages } from '@multipush/contract/inbox';
import { limits } from '@multipush/contract/limits';
import { createStore } from 'zustand/vanilla';
import { isFiringAt } from '../alerting/alert-state.ts';
import { hasCode } from '../api/api-error.ts';
import type { Api } from '../api/api.ts';
import { coalesce } from '../live/coalesce.ts';
import { retryPause } from '../live/retry-pause.ts';
import { createBodyFetcher } from './bodies.ts';
import type { InboxCache } from './cache.ts';
import type { Outbox } from './outbox.ts';
import {
  changesBeyond,
  fromNewestPage,
  KEPT_MESSAGES,
  type Replica,
  viewOf,
  withChanges,
  withOlderPage,
} from './replica.ts';
import { searchBodies } from './search.ts';
import { createInboxStorage, type Kept } from './storage.ts';
import { type Change, sendWrite, type Write } from './writes.ts';

interface InboxState extends Kept {
  /** The newest messages, with pending writes applied. Undefined until the cache or the server has answered. */
  items: InboxItem[] | undefined;
  unreadCount: number;
  /** What the server has done lately. Older pages, which are fetched apart from the replica, may not show it. */
  settled: Change[];
  /** Goes up whenever `settled` is not enough to bring older pages up to date. */
  generation: number;
  /** False while all that is known comes from the cache. */
  hasSynced: boolean;
  /** Why the latest sync failed. */
  error: unknown;
}

export type Inbox = ReturnType<typeof openInbox>;

interface Options {
  api: Pick<Api, 'call'>;
  cache: InboxCache;
  outbox?: Outbox;
  userId: string;
}

/** Opening acknowledges an alert, even one whose message was read before. */
function needsRead(row: InboxItem | undefined) {
  if (!row?.readAt) return true;
  return row.alert?.isTracked && !row.alert.mustAcknowledge && isFiringAt(row.alert, Date.now());
}

/** Keeps a copy of the inbox in step with the server's change feed, and queues what the reader does to it. */
export function openInbox({ api, cache, outbox, userId }: Options) {
  const store = createStore<InboxState>(() => ({
    ...viewOf(undefined, []),
    replica: undefined,
    pending: [],
    settled: [],
    generation: 0,
    hasSynced: false,
    error: null,
  }));
  const storage = createInboxStorage(cache, userId);
  const lifetime = new AbortController();
  const { signal } = lifetime;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  function update(change: Partial<InboxState>) {
    const { replica, pending } = { ...store.getState(), ...change };
    store.setState({ ...change, ...viewOf(replica, pending) });
  }

  // A tapped notification can be marked read before the cache has loaded. A cache that fails to load counts as empty.
  const loaded = storage.load().then(
    ({ replica, pending }) => update({ replica, pending: [...pending, ...store.getState().pending] }),
    () => cache.wipe().catch(ignore),
  );
  const save = coalesce(async () => {
    await loaded;
    if (!signal.aborted) await storage.save(store.getState());
  });
  const fetchBodies = createBodyFetcher(api, cache, signal);
  const list = (query: { after?: string; before?: string; limit?: number }) =>
    api.call(listMessages, { query: { limit: limits.largestPage, ...query } }, { signal });

  /** Gives nothing when starting again from the newest page is the only way, or the shorter one. */
  async function followFeed(replica: Replica) {
    const beyond: Change[] = [];
    try {
      for (let seen = 0; seen < KEPT_MESSAGES; seen += limits.largestPage) {
        const changes = await list({ after: replica.cursor });
        beyond.push(...changesBeyond(replica, changes));
        replica = withChanges(replica, changes);
        if (!changes.hasMore) return replica.items.length > 0 || replica.floor === 0 ? { replica, beyond } : undefined;
      }
    } catch (error) {
      if (!hasCode(error, 'cursor_expired')) throw error;
    }
    return undefined;
  }

  /** Reaches as far back as the copy that it replaces, whose rows so keep their bodies and their place on the screen. */
  async function loadAfresh(replaced: Replica | undefined) {
    const wanted = replaced?.items.length ?? 0;
    let replica = fromNewestPage(await list({ limit: limits.pageSize }));
    while (replica.floor > 0 && replica.items.length < wanted) {
      replica = withOlderPage(replica, await list({ before: replica.items.at(-1)?.id }));
    }
    return replica;
  }

  const sent = new WeakSet<Write>();

  function adoptOutbox() {
    const { pending } = store.getState();
    const queued = new Set(pending.map((write) => JSON.stringify(write)));
    const left = outbox?.of(userId).filter((write) => !queued.has(JSON.stringify(write))) ?? [];
    if (left.length > 0) update({ pending: [...pending, ...left] });
  }

  async function sendPending() {
    adoptOutbox();
    for (const write of store.getState().pending) {
      if (!sent.has(write)) await sendWrite(api, write, signal);
      sent.add(write);
      outbox?.remove(userId, write);
    }
  }

  /** A sent write leaves the queue only here, along with the rows that show it, so no row flickers back. */
  async function catchUp() {
    const known = store.getState().replica;
    const followed = known && (await followFeed(known));
    const replica = followed?.replica ?? (await loadAfresh(known));
    const { pending, settled: earlier, generation } = store.getState();
    // What was done before a gap in the feed may have been undone, by a restore from a backup.
    const settled = followed ? [...earlier, ...followed.beyond] : pending.filter((write) => sent.has(write));
    const isUnbroken = followed && replica.floor === known.floor && settled.length <= 2 * KEPT_MESSAGES;
    update({
      replica,
      hasSynced: true,
      pending: pending.filter((write) => !sent.has(write)),
      ...(isUnbroken ? { settled } : { settled: settled.slice(-KEPT_MESSAGES), generation: generation + 1 }),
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
      if (cache.isDurable) fetchBodies().catch(ignore);
      if (cache.isDurable && (await extendBack())) void sync();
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
    outbox?.add(userId, write);
    await save().catch(ignore);
    void sync();
  }

  async function enqueueInParts(ids: string[], writeOf: (ids: string[]) => Write) {
    const size = limits.largestPage;
    const parts = Array.from({ length: Math.ceil(ids.length / size) }, (_, at) =>
      ids.slice(at * size, (at + 1) * size),
    );
    await Promise.all(parts.map((part) => enqueue(writeOf(part))));
  }

  /** It replaces any that waits for the same message, since an outbox keeps no order. */
  function setStar(id: string, isStarred: boolean) {
    outbox?.remove(userId, { type: 'star', id, isStarred: !isStarred });
    update({ pending: store.getState().pending.filter((write) => write.type !== 'star' || write.id !== id) });
    return enqueue({ type: 'star', id, isStarred });
  }

  const now = () => new Date().toISOString();
  const rowOf = (id: string) => store.getState().items?.find((item) => item.id === id);

  return {
    store,
    sync,
    message: async (id: string) =>
      (await loaded.then(() => cache.readBody(id)).catch(ignore)) ??
      api.call(getMessage, { params: { id } }, { signal }),
    async markRead(id: string) {
      const row = rowOf(id);
      // It may be firing again. Queueing a read just in case could acknowledge a later firing that nobody saw.
      if (!needsRead(row) && row?.alert?.state === 'acknowledged') await sync();
      if (needsRead(rowOf(id))) await enqueue({ type: 'read', id, readAt: now() });
    },
    /** Whatever arrived after `newest` stays unread, however long this waits in the queue. */
    markAllRead: (newest: InboxItem) =>
      enqueue({ type: 'readAll', upToSeq: newest.seq, upToId: newest.id, readAt: now() }),
    remove: (id: string) => enqueue({ type: 'delete', id }),
    markSeveralRead: (all: string[]) => enqueueInParts(all, (ids) => ({ type: 'readSeveral', ids, readAt: now() })),
    removeSeveral: (all: string[]) => enqueueInParts(all, (ids) => ({ type: 'deleteSeveral', ids })),
    setStar,
    searchBodies: (asked: InboxFilter, stop: AbortSignal) => loaded.then(() => searchBodies(cache, asked, stop)),
    close() {
      lifetime.abort();
      clearTimeout(retryTimer);
    },
  };
}

/** For failures of the offline copy, which the next sync makes up for. */
const ignore = () => undefined;
