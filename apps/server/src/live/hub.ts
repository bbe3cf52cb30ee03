import type { LiveEvent } from '@multipush/contract/live';
import type { Notice } from './announce.ts';

type Watcher = (event: LiveEvent) => void;

export type Hub = ReturnType<typeof createHub>;

/** Brings events from every process to whoever is watching on this one. */
export function createHub() {
  const watchersByUser = new Map<string, Set<Watcher>>();

  function tell(userIds: Iterable<string>, event: LiveEvent) {
    for (const userId of userIds) watchersByUser.get(userId)?.forEach((watcher) => watcher(event));
  }

  return {
    /** Gives the function that stops watching. */
    watch(userId: string, watcher: Watcher) {
      const watchers = watchersByUser.get(userId) ?? new Set();
      watchersByUser.set(userId, watchers.add(watcher));
      return () => {
        if (watchers.delete(watcher) && watchers.size === 0) watchersByUser.delete(userId);
      };
    },

    countWatchers: (userId: string) => watchersByUser.get(userId)?.size ?? 0,

    onNotice(payload: string) {
      if (watchersByUser.size === 0) return;
      const { userIds, event } = JSON.parse(payload) as Notice;
      tell(userIds, event);
    },

    onResumed: () => tell(watchersByUser.keys(), { type: 'ready' }),
  };
}
