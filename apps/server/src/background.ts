import type { Clock } from './outside/clock.ts';

/** Work that no request waits for, but that stopping does. `doing` names it if it fails. */
export function createBackground(clock: Clock, report: (error: unknown, doing: string) => void) {
  const unfinished = new Set<Promise<unknown>>();

  function run(doing: string, work: Promise<unknown>) {
    const watched = work.catch((error) => report(error, doing)).finally(() => unfinished.delete(watched));
    unfinished.add(watched);
  }

  /** Runs `step` at each interval and when woken, never twice at once, and again for as long as it gives true. */
  function poll(doing: string, interval: number, step: () => Promise<boolean>) {
    let timer: unknown;
    let isRunning = false;
    let isWanted = false;

    async function repeat() {
      isRunning = true;
      try {
        while (timer && isWanted) {
          isWanted = false;
          if (await step()) isWanted = true;
        }
      } finally {
        isRunning = false;
      }
    }

    function wake() {
      isWanted = true;
      if (!isRunning) run(doing, repeat());
    }

    return {
      wake,
      start() {
        timer = clock.setInterval(wake, interval);
        wake();
      },
      stop() {
        clock.clearInterval(timer);
        timer = undefined;
      },
    };
  }

  return {
    run,
    poll,
    async finish() {
      while (unfinished.size > 0) await Promise.all(unfinished);
    },
  };
}
