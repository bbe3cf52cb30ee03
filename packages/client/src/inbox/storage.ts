import type { InboxItem } from '@multipush/contract/inbox';
import type { InboxCache } from './cache.ts';
import type { Replica } from './replica.ts';
import type { Write } from './writes.ts';

export interface Kept {
  replica: Replica | undefined;
  pending: Write[];
}

/** One user's inbox in a cache. */
export function createInboxStorage(cache: InboxCache, userId: string) {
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
    const counts = new Map(items.map(({ id, count }) => [id, count]));
    await cache.commit({
      head: { userId, position, pending },
      changed: items.filter((item) => !unchanged.has(item)),
      // A row with fewer occurrences is stored anew, as its body holds the deleted ones.
      removedIds: stored.filter(({ id, count }) => counts.get(id) !== count).map(({ id }) => id),
    });
    stored = items;
  }

  return { load, save };
}
