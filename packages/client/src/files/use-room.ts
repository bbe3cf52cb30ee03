import { formatSize } from '@multipush/contract/attachments';
import { deleteFile, deleteOldFiles, listFiles, NEARLY_FULL, type StoredFile } from '@multipush/contract/files';
import { useRouteMutation, useRouteQuery } from '../api/queries.ts';
import { useDestructive, useOutcome } from '../forms/actions.ts';
import { confirm } from '../forms/confirm.ts';
import { toast } from '../forms/toast.ts';
import { useCommonWords } from '../i18n/common.ts';
import { useTimeText } from '../i18n/time.ts';
import { useFileWords } from './words.ts';

const LARGEST = { query: { limit: 10 } };
const AGES_IN_DAYS = [90, 30, 7, 1];

/** How much of the account's room is used, and by which files. */
export function useRoom() {
  const t = useFileWords();
  return useRouteQuery('files', listFiles, LARGEST, {
    select: ({ items, used, room }) => ({
      items,
      used: formatSize(used),
      summary: t('usage', { used: formatSize(used), room: formatSize(room) }),
      percent: Math.min(100, Math.ceil((100 * used) / room)),
      warning: used >= NEARLY_FULL * room ? t('nearlyFull') : undefined,
    }),
  });
}

export function useStoredFile({ id, name, size, createdAt }: StoredFile) {
  const t = useFileWords();
  const time = useTimeText();
  const deletion = useRouteMutation(deleteFile, { refreshes: ['files'] });
  const remove = useDestructive({
    title: t('deleteTitle', { name }),
    message: t('deleteHint'),
    confirmLabel: useCommonWords()('delete'),
    doneText: t('freed', { size: formatSize(size ?? 0) }),
    act: () => deletion.mutateAsync({ params: { id } }),
  });
  return { detail: `${formatSize(size ?? 0)} · ${time.full(createdAt)}`, remove, isRemoving: deletion.isPending };
}

/** The choices of "Delete old files". */
export function useOldFiles() {
  const t = useFileWords();
  const common = useCommonWords();
  const tell = useOutcome();
  const deletion = useRouteMutation(deleteOldFiles, {
    refreshes: ['files'],
    timeoutMs: 60_000,
    onSuccess: ({ freed }) => toast(freed > 0 ? t('freed', { size: formatSize(freed) }) : t('noneSoOld')),
  });

  async function remove(count: number) {
    const question = {
      title: t('deleteOldTitle', { count }),
      message: t('deleteOldHint'),
      confirmLabel: common('delete'),
    };
    if (await confirm({ ...question, destructive: true }))
      tell(deletion.mutateAsync({ body: { olderThanDays: count } }));
  }

  const ages = AGES_IN_DAYS.map((count) => ({ label: t('olderThan', { count }), remove: () => remove(count) }));
  return { ages, isRemoving: deletion.isPending };
}
