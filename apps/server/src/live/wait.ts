import type { Clock } from '../outside/clock.ts';
import type { Hub } from './hub.ts';

export interface WaitNeeds {
  hub: Hub;
  clock: Clock;
  /** Without it, the wait goes on while the server stops. */
  stopping?: AbortController;
}

interface Wait<Seen> {
  /** The id whose events may bring a change. */
  on: string;
  look: () => Promise<Seen>;
  /** The time up to which it is worth waiting for more than this, or 0. */
  until: (seen: Seen) => number;
}

/** Looks again at each event, and gives what it saw last once there is no more to wait for. */
export async function waitFor<Seen>({ hub, clock, stopping }: WaitNeeds, { on, look, until }: Wait<Seen>) {
  let news = Promise.withResolvers<void>();
  const wake = () => news.resolve();
  const stopWatching = hub.watch(on.toLowerCase(), ({ type }) => type !== 'inbox' && wake());
  stopping?.signal.addEventListener('abort', wake);
  try {
    for (;;) {
      const seen = await look();
      const ms = until(seen) - clock.now();
      if (ms <= 0 || stopping?.signal.aborted) return seen;

      const timer = clock.setTimeout(wake, ms);
      await news.promise;
      clock.clearTimeout(timer);
      news = Promise.withResolvers();
    }
  } finally {
    stopWatching();
    stopping?.signal.removeEventListener('abort', wake);
  }
}
