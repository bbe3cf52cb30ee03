import { listAlerts } from '@multipush/contract/alerts';
import type { InboxFilter, InboxItem } from '@multipush/contract/inbox';
import { limits } from '@multipush/contract/limits';
import type { AlertStatus } from '@multipush/contract/message';
import { useStore } from 'zustand';
import { useRouteQuery } from '../api/queries.ts';
import { useInbox } from '../inbox/context.ts';
import { isSpecific } from '../inbox/filter.ts';

/** More would push the messages out of sight. */
export const ALERTS_ON_TOP = 3;

/** Not above the answer to a narrower question, where they would pass for part of it. */
export const showsOpenAlerts = (asked: InboxFilter) => ['all', 'unread'].includes(asked.filter) && !isSpecific(asked);

export type ListedAlert = AlertStatus & Pick<InboxItem, 'title' | 'team'>;

function firingAmong(rows: InboxItem[], limit: number) {
  const firing = rows.flatMap(({ alert, title, team }) =>
    alert?.isTracked && alert.state === 'firing' ? { ...alert, title, team } : [],
  );
  return { items: firing.slice(0, limit), total: firing.length, firing: firing.length };
}

/** Until the server answers, as when offline, the synced inbox tells which are firing. */
export function useOpenAlerts(limit: number = limits.largestPage): {
  items: ListedAlert[];
  total: number;
  firing: number;
} {
  const { data } = useRouteQuery(
    'alerts',
    listAlerts,
    { query: { limit } },
    // No event tells that an acknowledged alert has lapsed.
    { gcTime: 0, refetchInterval: ({ state }) => state.data && state.data.total > state.data.firing && 60_000 },
  );
  const rows = useStore(useInbox().store, ({ items }) => (data ? undefined : items));
  return data ?? firingAmong(rows ?? [], limit);
}
