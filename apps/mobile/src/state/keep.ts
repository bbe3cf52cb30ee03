import type { StoreApi } from 'zustand';
import type { Storage } from '../platform/platform.ts';

// Writing these back could undo a newer write by another tab.
const restored = new WeakSet<object>();

export async function restore<State extends object>(store: StoreApi<State>, storage: Storage, key: string) {
  const saved = await storage.get(key);
  const state = { ...store.getInitialState(), ...(saved && JSON.parse(saved)) };
  restored.add(state);
  store.setState(state, true);
}

/** Fills a store from the storage that the entry hands in, then keeps the two the same. */
export async function keep<State extends object>(store: StoreApi<State>, storage: Storage, key: string) {
  // What cannot be read, such as a keystore restored from another phone, counts as never saved.
  await restore(store, storage, key).catch(() => undefined);
  store.subscribe((state, previous) => {
    const json = JSON.stringify(state);
    if (!restored.has(state) && json !== JSON.stringify(previous)) void storage.set(key, json);
  });
  storage.onChangeElsewhere?.(key, () => void restore(store, storage, key));
}
