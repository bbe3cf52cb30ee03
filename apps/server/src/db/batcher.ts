import { isOutage } from './database.ts';

interface Waiting<Item, Result> {
  item: Item;
  resolve(result: Result): void;
  reject(error: unknown): void;
}

/**
 * Group commit: whatever arrives while one call to `run` is under way shares the next, with no timer.
 * `run` gives a result or an error for each item, in order. If it throws, it must have changed nothing.
 */
export function createBatcher<Item, Result>(run: (items: Item[]) => Promise<(Result | Error)[]>, maxSize = 128) {
  const queue: Waiting<Item, Result>[] = [];
  let draining = false;

  async function settle(batch: Waiting<Item, Result>[]) {
    try {
      const results = await run(batch.map(({ item }) => item));
      results.forEach((result, index) => {
        if (result instanceof Error) batch[index]?.reject(result);
        else batch[index]?.resolve(result);
      });
    } catch (error) {
      // Those queued behind an outage would each wait as long again, only to hear the same.
      if (isOutage(error)) for (const waiting of [...batch, ...queue.splice(0)]) waiting.reject(error);
      else if (batch.length === 1) batch[0]?.reject(error);
      else for (const suspect of batch) await settle([suspect]);
    }
  }

  async function drain() {
    while (queue.length > 0) await settle(queue.splice(0, maxSize));
    draining = false;
  }

  return (item: Item) =>
    new Promise<Result>((resolve, reject) => {
      queue.push({ item, resolve, reject });
      if (draining) return;
      draining = true;
      // Lets the rest of this turn's requests join.
      setImmediate(drain);
    });
}
