import type { StoreApi } from 'zustand';
import type { Storage } from '../platform/platform.ts';

export async function restore<State>(store: StoreApi<State>, storage: Storage, key: string) {
  const saved = await storage.get(key);
  store.setState({ ...store.getInitialState(), ...(saved && JSON.parse(saved)) }, true);
}

/** Fills a store from the storage that the entry hands in, then keeps the two the same. */
export async function keep<State>(store: StoreApi<State>, storage: Storage, key: string) {
  // What cannot be read, such as a keystore restored from another phone, counts as never saved.
  await restore(store, storage, key).catch(() => undefined);
  store.subscribe((state) => void storage.set(key, JSON.stringify(state)));
  storage.onChangeElsewhere?.(key, () => void restore(store, storage, key));
}
