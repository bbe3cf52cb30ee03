import type { InboxItem, Message } from '@multipush/contract/inbox';
import type { InboxCache, InboxHead } from './cache.ts';

export function createMemoryCache(): InboxCache {
  const rows = new Map<string, { item: InboxItem; body?: Message }>();
  const newestFirst = () => [...rows.values()].sort((a, b) => b.item.seq - a.item.seq);
  let head: InboxHead | undefined;

  return {
    isDurable: false,
    load: async () => ({ head, items: newestFirst().map(({ item }) => item) }),
    async commit(change) {
      head = change.head;
      for (const id of change.removedIds) rows.delete(id);
      for (const item of change.changed) rows.set(item.id, { ...rows.get(item.id), item });
    },
    idsWithoutBody: async () => newestFirst().flatMap(({ item, body }) => (body ? [] : item.id)),
    idsWithText: async (text) =>
      newestFirst().flatMap(({ item, body }) =>
        body && JSON.stringify(body).toLowerCase().includes(text) ? item.id : [],
      ),
    async saveBodies(messages) {
      for (const body of messages) {
        const row = rows.get(body.id);
        if (row) row.body = body;
      }
    },
    readBody: async (id) => rows.get(id)?.body,
    async wipe() {
      head = undefined;
      rows.clear();
    },
  };
}
