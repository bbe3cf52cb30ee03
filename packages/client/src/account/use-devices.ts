import { type Device, listDevices, removeDevice } from '@multipush/contract/devices';
import { useRouteMutation, useRouteQuery } from '../api/queries.ts';
import { useDestructive } from '../forms/actions.ts';
import { useTimeText } from '../i18n/time.ts';
import { useAccountWords } from './words.ts';

/** The server notes a device's use once a minute, and its clock may be a little ahead of ours. */
const isRecent = (time: string) => Date.now() - Date.parse(time) < 120_000;

const currentFirst = ({ items }: { items: Device[] }) =>
  [...items].sort((a, b) => Number(b.isCurrent) - Number(a.isCurrent));

export const useDevices = () => useRouteQuery('devices', listDevices, {}, { select: currentFirst });

export function useRemoveDevice({ id, name }: Device) {
  const t = useAccountWords();
  const { mutateAsync, isPending } = useRouteMutation(removeDevice, { refreshes: ['devices'] });
  const remove = useDestructive({
    title: t('removeTitle', { name }),
    message: t('removeHint'),
    confirmLabel: t('remove'),
    doneText: t('deviceRemoved'),
    act: () => mutateAsync({ params: { id } }),
  });
  return { remove, isRemoving: isPending };
}

export function useLastSeenText({ isCurrent, lastSeenAt }: Device) {
  const t = useAccountWords();
  const time = useTimeText();
  return isCurrent || isRecent(lastSeenAt) ? t('activeNow') : t('lastSeen', { when: time.relative(lastSeenAt) });
}
