import type { InboxItem, InboxPage } from '@multipush/contract/inbox';
import { type Change, withWrites, type Write } from './writes.ts';

export const KEPT_MESSAGES = 1000;

/** The newest part of the inbox, as the server had it at `cursor`. */
export interface Replica {
  /** Newest first: every message whose `seq` is at least `floor`. */
  items: InboxItem[];
  /** 0 when the server has nothing older. */
  floor: number;
  cursor: string;
  unreadCount: number;
}

const floorOf = ({ items, hasMore }: InboxPage) => (hasMore ? (items.at(-1)?.seq ?? 0) : 0);

function trimmed(replica: Replica): Replica {
  const oldestKept = replica.items[KEPT_MESSAGES - 1];
  if (!oldestKept || replica.items.length === KEPT_MESSAGES) return replica;
  return { ...replica, items: replica.items.slice(0, KEPT_MESSAGES), floor: oldestKept.seq };
}

export const fromNewestPage = (page: InboxPage): Replica => ({
  items: page.items,
  floor: floorOf(page),
  cursor: page.cursor,
  unreadCount: page.unreadCount,
});

/** The page's cursor is ignored: it would skip whatever has happened to the newer rows. */
export const withOlderPage = (replica: Replica, page: InboxPage) =>
  trimmed({ ...replica, items: [...replica.items, ...page.items], floor: floorOf(page) });

export function withChanges({ items, floor }: Replica, changes: InboxPage) {
  const byId = new Map(items.map((item) => [item.id, item]));
  for (const item of changes.items) if (item.seq >= floor) byId.set(item.id, item);
  for (const id of changes.removedIds) byId.delete(id);
  const { cursor, unreadCount } = changes;
  return trimmed({ items: [...byId.values()].sort((a, b) => b.seq - a.seq), floor, cursor, unreadCount });
}

/** The changes to messages that are older than the replica. */
export function changesBeyond({ items, floor }: Replica, changes: InboxPage): Change[] {
  const held = new Set(items.map(({ id }) => id));
  return [
    ...changes.items.flatMap(({ id, seq, readAt }) =>
      seq < floor && readAt ? { type: 'read' as const, id, readAt } : [],
    ),
    ...changes.items.flatMap(({ id, seq, alert, question }) =>
      seq < floor && (alert ?? question) ? { type: 'state' as const, id, state: { alert, question } } : [],
    ),
    ...changes.items.flatMap(({ id, seq, isStarred }) => (seq < floor ? { type: 'star' as const, id, isStarred } : [])),
    ...changes.removedIds.flatMap((id) => (held.has(id) ? [] : { type: 'delete' as const, id })),
  ];
}

const countUnread = (items: InboxItem[]) => items.filter(({ readAt }) => !readAt).length;

/** What the reader sees: the replica with the writes that the server has yet to confirm. */
export function viewOf(replica: Replica | undefined, pending: Write[]) {
  if (!replica) return { items: undefined, unreadCount: 0 };
  const items = withWrites(replica.items, pending);
  const isRestRead = pending.some(({ type }) => type === 'readAll');
  const unreadInRest = isRestRead ? 0 : Math.max(0, replica.unreadCount - countUnread(replica.items));
  return { items, unreadCount: countUnread(items) + unreadInRest };
}
