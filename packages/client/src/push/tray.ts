import type { InboxItem } from '@multipush/contract/inbox';
import { isFiringAt } from '../alerting/alert-state.ts';

/** What a push of ours leaves with its notification. */
export interface NotificationData {
  messageId?: unknown;
  alertId?: unknown;
}

/** Message ids follow time. */
const isAfter = (id: unknown, other: unknown) => String(id) > String(other);

function isHandled({ alert, readAt }: InboxItem, now: number) {
  if (!alert?.isTracked || alert.state === 'resolved') return Boolean(readAt);
  return !isFiringAt(alert, now);
}

/** Of the notifications in a tray, those whose message or alert is handled, or has left the inbox since `earlier`. */
export function staleAmong<Shown extends NotificationData>(
  tray: Shown[],
  rows: Record<'earlier' | 'current', InboxItem[]>,
  now: number,
) {
  return tray.filter(({ messageId, alertId }) => {
    // Not every platform replaces a notification by itself.
    if (alertId && tray.some((other) => other.alertId === alertId && isAfter(other.messageId, messageId))) return true;
    const covers = ({ id, alert }: InboxItem) =>
      id === messageId || (alertId && alert?.id === alertId && isAfter(id, messageId));
    const row = rows.current.find(covers);
    return row ? isHandled(row, now) : rows.earlier.some(covers);
  });
}

/** Leaves those that `earlier` already called handled: a page reuses its message's id, so they may have rung since. */
export const newlyStaleAmong: typeof staleAmong = (tray, rows, now) => {
  const already = staleAmong(tray, { earlier: [], current: rows.earlier }, now);
  return staleAmong(tray, rows, now).filter((shown) => !already.includes(shown));
};
