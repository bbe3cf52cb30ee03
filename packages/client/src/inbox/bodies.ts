import { getMessages } from '@multipush/contract/inbox';
import type { Api } from '../api/api.ts';
import { coalesce } from '../live/coalesce.ts';
import type { InboxCache } from './cache.ts';

/** A body can take 200 KB, so a batch is small and gets longer than a screen would wait. */
const BODIES_PER_REQUEST = 25;
const BODIES_TIMEOUT_MS = 60_000;

/** Gives the function that fetches the bodies that a cache lacks. A new arrival's does not wait for older ones. */
export function createBodyFetcher({ call }: Pick<Api, 'call'>, cache: InboxCache, signal: AbortSignal) {
  const underway = new Set<string>();

  /** Says whether it stored any. */
  async function fetchBatch() {
    const missing = await cache.idsWithoutBody();
    const ids = missing.filter((id) => !underway.has(id)).slice(0, BODIES_PER_REQUEST);
    if (ids.length === 0) return false;
    for (const id of ids) underway.add(id);
    try {
      const body = { ids, withEarlier: true };
      const { items } = await call(getMessages, { body }, { signal, timeoutMs: BODIES_TIMEOUT_MS });
      await cache.saveBodies(items);
      return items.length > 0;
    } finally {
      for (const id of ids) underway.delete(id);
    }
  }

  const fetchNewest = coalesce(async () => {
    await fetchBatch();
  });
  const fetchRest = coalesce(async () => {
    while (await fetchBatch());
  });
  return () => fetchNewest().then(fetchRest);
}
