import { useState } from 'react';

export interface Held<Item> {
  /** As it was when the reviewer last asked to see it. */
  item: Item;
  /** What has become of it since. */
  change?: 'changed' | 'gone';
  showLatest: () => void;
}

/**
 * Holds a live list still, so that a click lands on what was read. Each item keeps its place and its content,
 * even once it has left the list, and new ones join at the end.
 */
export function useHeldList<Item extends { id: string }>(live: Item[], versionOf: (item: Item) => string) {
  const [shown, setShown] = useState(live);
  const shownIds = new Set(shown.map(({ id }) => id));
  const added = live.filter(({ id }) => !shownIds.has(id));
  if (added.length > 0) setShown([...shown, ...added]);

  const liveById = new Map(live.map((item) => [item.id, item]));
  const held = shown.map((item): Held<Item> => {
    const latest = liveById.get(item.id);
    const showLatest = () => setShown((all) => all.map((other) => (other === item ? (latest ?? item) : other)));
    if (!latest) return { item, change: 'gone', showLatest };
    return { item, change: versionOf(latest) === versionOf(item) ? undefined : 'changed', showLatest };
  });

  return { held, catchUp: held.some(({ change }) => change) ? () => setShown(live) : undefined };
}
