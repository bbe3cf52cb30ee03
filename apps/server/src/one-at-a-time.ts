/** Gives a function that runs the work of each key in order, and that of different keys side by side. */
export function oneAtATime() {
  const latest = new Map<string, Promise<unknown>>();
  return async <Result>(key: string, work: () => Promise<Result>) => {
    const result = latest.get(key)?.then(work, work) ?? work();
    latest.set(key, result);
    try {
      return await result;
    } finally {
      if (latest.get(key) === result) latest.delete(key);
    }
  };
}
