import { useRouteQuery } from '@multipush/client/api/queries';
import { useInbox } from '@multipush/client/inbox/context';
import { getAlerting } from '@multipush/contract/alerting';
import type { InboxItem } from '@multipush/contract/inbox';
import type { ReplyOf } from '@multipush/contract/route';
import { useEffect, useEffectEvent } from 'react';
import { useNavigate } from 'react-router';

type Alerting = ReplyOf<typeof getAlerting>;

function isSilenced({ priority, topicId, tokenId }: InboxItem, { mutes, quietHours, timeZone }: Alerting) {
  const mute = mutes.find(({ sourceId }) => sourceId === (topicId ?? tokenId));
  if (mute && (!mute.until || Date.parse(mute.until) > Date.now())) return true;
  if (!quietHours || priority === 'urgent') return false;
  const { start, end } = quietHours;
  const now = new Date().toLocaleTimeString('en-GB', { timeZone, timeStyle: 'short' });
  return start < end ? now >= start && now < end : now >= start || now < end;
}

const isForDevices = ({ priority, requestedChannels }: InboxItem) =>
  priority !== 'low' && requestedChannels.includes('app');

/** Notifies from the live connection, for a browser that has no push service, such as Chrome in mainland China. */
export function useTabNotifications(enabled: boolean) {
  const navigate = useNavigate();
  const { store } = useInbox();
  const alerting = useRouteQuery('alerting', getAlerting, {}, { enabled }).data;

  const notify = useEffectEvent((item: InboxItem) => {
    if (item.readAt || !isForDevices(item) || (alerting && isSilenced(item, alerting))) return;
    // The tag makes several tabs show one.
    const options = { body: item.preview, tag: item.id, silent: item.count > 1, icon: 'app/icon-192.png' };
    const shown = new Notification(item.title, { ...options, requireInteraction: item.priority === 'urgent' });
    shown.addEventListener('click', () => {
      shown.close();
      window.focus();
      void navigate(`/inbox/${item.id}`);
    });
  });

  useEffect(() => {
    if (!enabled) return;
    return store.subscribe(({ items = [] }, { hasSynced, replica }) => {
      const newestKnown = replica?.items[0]?.seq ?? 0;
      for (const item of hasSynced ? items : []) if (item.seq > newestKnown) notify(item);
    });
  }, [enabled, store]);
}
