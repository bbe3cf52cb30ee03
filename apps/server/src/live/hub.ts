import { randomUUID } from 'node:crypto';
import type { InboxItem } from '@multipush/contract/inbox';
import type { LiveEvent } from '@multipush/contract/live';
import type { Core } from '../core.ts';
import { listen } from '../db/listen.ts';
import { changesAfter, inboxOf } from '../features/inbox/feed.ts';
import type { Unsent } from '../http/api.ts';
import { LIVE_CHANNEL, type Notice } from './announce.ts';

export type Watcher = (event: Unsent<LiveEvent>) => void;

interface Audience {
  watchers: Set<Watcher>;
  /** The inbox change that they have last been told of. */
  seq: number;
  state: 'current' | 'loading' | 'outdated';
}

const ITEMS_PER_EVENT = 100;

export type Hub = ReturnType<typeof createHub>;

/** Brings events from every process to whoever is watching on this one. */
export function createHub({ db, settings, log, background }: Core) {
  const origin = randomUUID();
  const audiences = new Map<string, Audience>();
  let stopListening: (() => Promise<void>) | undefined;

  function tell({ watchers }: Audience, event: Unsent<LiveEvent>) {
    for (const watcher of watchers) watcher(event);
  }

  async function loadChanges(userId: string, audience: Audience) {
    audience.state = 'loading';
    try {
      const { items, cursor, hasMore } = await changesAfter(db, userId, audience.seq, ITEMS_PER_EVENT);
      // What does not fit in one event is left to the catch-up that follows it.
      audience.seq = hasMore ? (await inboxOf(db, userId)).seq : cursor;
      tell(audience, { type: 'inbox', items });
    } finally {
      const changedMeanwhile = audience.state !== 'loading';
      audience.state = 'current';
      if (changedMeanwhile) refresh(userId, audience);
    }
  }

  function refresh(userId: string, audience: Audience) {
    if (audience.state === 'current') background.run('loading a live event', loadChanges(userId, audience));
    else audience.state = 'outdated';
  }

  function onNotice(payload: string) {
    if (audiences.size === 0) return;
    const notice = JSON.parse(payload) as Notice;
    if (notice.origin === origin) return;
    for (const userId of notice.userIds) {
      const audience = audiences.get(userId);
      if (!audience) continue;
      if (notice.event.type === 'inbox') refresh(userId, audience);
      else tell(audience, notice.event);
    }
  }

  return {
    origin,

    /** `seq` is where the user's inbox stands. Gives the function that stops watching. */
    watch(userId: string, seq: number, watcher: Watcher) {
      const audience: Audience = audiences.get(userId) ?? { watchers: new Set(), seq, state: 'current' };
      audiences.set(userId, audience);
      audience.watchers.add(watcher);
      return () => {
        if (audience.watchers.delete(watcher) && audience.watchers.size === 0) audiences.delete(userId);
      };
    },

    countWatchers: (userId: string) => audiences.get(userId)?.watchers.size ?? 0,

    /** A send that this process has just committed need not be read back. */
    arrived(userId: string, seq: number, describe: () => Unsent<InboxItem>) {
      const audience = audiences.get(userId);
      if (!audience) return;
      if (audience.state !== 'current' || seq !== audience.seq + 1) return refresh(userId, audience);
      audience.seq = seq;
      tell(audience, { type: 'inbox', items: [describe()] });
    },

    async start() {
      const onResumed = () => audiences.forEach((audience) => tell(audience, { type: 'ready' }));
      stopListening = await listen(settings.DATABASE_URL, log, { channel: LIVE_CHANNEL, onNotice, onResumed });
    },

    stop: () => stopListening?.(),
  };
}
