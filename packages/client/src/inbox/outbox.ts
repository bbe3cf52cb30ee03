import type { Write } from './writes.ts';

/** Unsent writes, kept where they outlive a tab that has no durable cache. Whichever tab syncs next sends them. */
export interface Outbox {
  of(userId: string): Write[];
  add(userId: string, write: Write): void;
  remove(userId: string, write: Write): void;
  clear(): void;
}

/** Each write is a key of its own, so that no tab can overwrite another's. */
export function browserOutbox(name: string): Outbox {
  const keysUnder = (prefix: string) => Object.keys(localStorage).filter((key) => key.startsWith(prefix));
  const prefixOf = (userId: string) => `${name} ${userId} `;
  const keyOf = (userId: string, write: Write) => prefixOf(userId) + JSON.stringify(write);

  return {
    of: (userId) =>
      ifAllowed(() => keysUnder(prefixOf(userId)).map((key) => JSON.parse(key.slice(prefixOf(userId).length)))) ?? [],
    add: (userId, write) => ifAllowed(() => localStorage.setItem(keyOf(userId, write), '')),
    remove: (userId, write) => ifAllowed(() => localStorage.removeItem(keyOf(userId, write))),
    clear: () => ifAllowed(() => keysUnder(`${name} `).forEach((key) => localStorage.removeItem(key))),
  };
}

/** Storage may be full or blocked. The queue in memory still sends the write. */
function ifAllowed<Result>(access: () => Result) {
  try {
    return access();
  } catch {
    return undefined;
  }
}
