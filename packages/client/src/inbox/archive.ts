import { getMessages, type InboxItem } from '@multipush/contract/inbox';
import type { Api } from '../api/api.ts';
import type { InboxCache } from './cache.ts';
import type { Replica } from './replica.ts';
import type { Write } from './writes.ts';

/** A body can take 200 KB, so a batch is small and gets longer than a screen would wait. */
const BODIES_PER_REQUEST = 25;
const BODIES_TIMEOUT_MS = 60_000;

export interface Kept {
  replica: Replica | undefined;
  pending: Write[];
}

/** One user's inbox in a cache. */
export function createArchive(cache: InboxCache, userId: string) {
  let stored: InboxItem[] = [];

  async function load(): Promise<Kept> {
    const { head, items } = await cache.load();
    if (head?.userId !== userId) {
      await cache.wipe();
      return { replica: undefined, pending: [] };
    }
    stored = items;
    return { replica: head.position && { ...head.position, items }, pending: head.pending };
  }

  /** Writes what differs from the last save that succeeded, so the next save makes up for a failed one. */
  async function save({ replica, pending }: Kept) {
    const items = replica?.items ?? [];
    const position = replica && { floor: replica.floor, cursor: replica.cursor, unreadCount: replica.unreadCount };
    const unchanged = new Set(stored);
    const keptIds = new Set(items.map(({ id }) => id));
    await cache.commit({
      head: { userId, position, pending },
      changed: items.filter((item) => !unchanged.has(item)),
      removedIds: stored.map(({ id }) => id).filter((id) => !keptIds.has(id)),
    });
    stored = items;
  }

  async function fetchBodies({ call }: Pick<Api, 'call'>, signal: AbortSignal) {
    const missing = await cache.idsWithoutBody();
    while (missing.length > 0) {
      const ids = missing.splice(0, BODIES_PER_REQUEST);
      const { items } = await call(getMessages, { body: { ids } }, { signal, timeoutMs: BODIES_TIMEOUT_MS });
      await cache.saveBodies(items);
    }
  }

  return { load, save, fetchBodies };
}
