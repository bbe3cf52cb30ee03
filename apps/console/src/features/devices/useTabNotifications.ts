import { useRouteQuery } from '@multipush/client/api/queries';
import { usePictures } from '@multipush/client/files/use-pictures';
import { useInbox } from '@multipush/client/inbox/context';
import { getAlerting } from '@multipush/contract/alerting';
import { firstPictureIn } from '@multipush/contract/attachments';
import type { InboxItem } from '@multipush/contract/inbox';
import { isLouder } from '@multipush/contract/message';
import { hasMuted, isInQuietHours, type Reader } from '@multipush/contract/silence';
import { useEffect, useEffectEvent } from 'react';
import { useIsPaged } from '../teams/useIsPaged.ts';
import { useOpenNotified } from './useOpenNotified.ts';
import { useRingsAfterFailure } from './useRingsAfterFailure.ts';

const isMuted = ({ topicId, tokenId, tags }: InboxItem, alerting: Reader) =>
  hasMuted(alerting, { sourceId: topicId ?? tokenId, tags }, Date.now());

function mayRing({ priority, readAt }: InboxItem, alerting: Reader | undefined) {
  if (readAt || priority === 'low') return false;
  return priority === 'urgent' || !alerting || !isInQuietHours(alerting, Date.now());
}

const repeats = (item: InboxItem, last: InboxItem) =>
  item.title === last.title && item.alert?.state === last.alert?.state && !isLouder(item.priority, last.priority);

/** A step, or the end of a snooze, brings no message. It shows only in what the alert has next. */
function hasPagedDevices({ alert }: InboxItem, { alert: before }: InboxItem) {
  if (alert?.state !== 'firing') return false;
  const step = before?.nextStep;
  return Boolean(before?.snoozedUntil ?? (step?.channels.includes('app') && step.dueAt !== alert.nextStep?.dueAt));
}

/** Notifies from the live connection, for a browser that has no push service, such as Chrome in mainland China. */
export function useTabNotifications(enabled: boolean) {
  const openNotified = useOpenNotified();
  const inbox = useInbox();
  const { store } = inbox;
  const alerting = useRouteQuery('alerting', getAlerting, {}, { enabled }).data;
  const isPaged = useIsPaged();
  const { addressOf } = usePictures();

  async function show(item: InboxItem, silent = false) {
    const { alert } = item;
    const whole = item.attachmentCount > 0 ? await inbox.message(item.id).catch(() => undefined) : undefined;
    const picture = firstPictureIn(whole?.attachments);
    // The tag makes several tabs, and all the occurrences of an alert, show one.
    const options = {
      image: picture && addressOf(picture, item.id),
      body: item.preview,
      tag: alert?.id ?? item.id,
      silent,
      renotify: Boolean(alert) && !silent,
      icon: 'app/icon-192.png',
    };
    const shown = new Notification(item.title, { ...options, requireInteraction: item.priority === 'urgent' });
    shown.addEventListener('click', () => {
      shown.close();
      window.focus();
      openNotified(item.id);
    });
  }

  const notify = useEffectEvent(async (item: InboxItem, earlier: InboxItem[] = []) => {
    const { alert } = item;
    const last = alert && earlier.find((row) => row.alert?.id === alert.id);
    const isNew = item.seq > (earlier[0]?.seq ?? 0);
    if (item.team) {
      const hasMoved = alert?.state === 'firing' && last && JSON.stringify(alert) !== JSON.stringify(last.alert);
      // If the server cannot be asked, a needless notification is better than a missed page.
      if ((isNew || hasMoved) && (await isPaged(item.id).catch(() => true))) await show(item);
      return;
    }
    const isPage = last && hasPagedDevices(item, last);
    const hasArrived = isNew && item.requestedChannels.includes('app') && mayRing(item, alerting);
    if (!(isPage || hasArrived) || (alerting && isMuted(item, alerting))) return;
    const silent = Boolean(last && !isPage && repeats(item, last));
    if (silent && alert?.isTracked && alert.state !== 'firing') return;
    await show(item, silent);
  });

  useRingsAfterFailure(enabled, async (messageId, { cause }) => {
    const item = await inbox.message(messageId).catch(() => undefined);
    if (!item || (alerting && isMuted(item, alerting))) return;
    if (cause === 'escalation' || mayRing(item, alerting)) await show(item);
  });

  useEffect(() => {
    if (!enabled) return;
    return store.subscribe(({ items = [] }, { hasSynced, replica }) => {
      for (const item of hasSynced ? items : []) void notify(item, replica?.items);
    });
  }, [enabled, store]);
}
