import type { InboxItem } from '@multipush/contract/inbox';
import { useCallback, useState } from 'react';
import { confirm } from '../forms/confirm.ts';
import { toast } from '../forms/toast.ts';
import { useCommonWords } from '../i18n/common.ts';
import { useInbox } from './context.ts';
import { useFindingWords } from './finding-words.ts';
import { deletedWith, leavesSendLog } from './use-actions.ts';
import { useInboxWords } from './words.ts';

export type Several = ReturnType<typeof useSeveral>;

/** The Starred list may show several occurrences of one row, and the newest of them counts those that have no star. */
function tally(newestFirst: InboxItem[]) {
  const folds = new Set<string | undefined>();
  let [count, staying] = [0, 0];
  for (const row of newestFirst) {
    const isCounted = folds.has(row.alert?.id);
    count += isCounted ? 1 : deletedWith(row);
    staying += isCounted ? -1 : row.count - deletedWith(row);
    if (row.starredBefore > 0) folds.add(row.alert?.id);
  }
  return { count, staying };
}

/** Selects among `rows`. One that leaves the list, as when a repeat takes its place, is no longer acted on. */
export function useSeveral(rows: InboxItem[] = []) {
  const t = useFindingWords();
  const inboxWords = useInboxWords();
  const common = useCommonWords();
  const inbox = useInbox();
  const [ticked, setTicked] = useState<ReadonlySet<string>>();
  const selected = ticked ? rows.filter(({ id }) => ticked.has(id)) : [];
  const ids = selected.map(({ id }) => id);
  const isAll = ids.length > 0 && ids.length === rows.length;
  const stop = useCallback(() => setTicked(undefined), []);

  const toggle = useCallback(
    (id: string) =>
      setTicked((before) => {
        const after = new Set(before);
        if (!after.delete(id)) after.add(id);
        return after;
      }),
    [],
  );

  async function markRead() {
    stop();
    await inbox.markSeveralRead(selected.flatMap(({ id, readAt }) => (readAt ? [] : id)));
  }

  /** Says whether they were deleted. */
  async function remove() {
    const { count, staying } = tally(selected);
    const starred = selected.filter(({ isStarred }) => isStarred).length;
    const going = t(count > ids.length ? 'deleteFoldsHint' : 'deleteHint', { count });
    const scope = staying > 0 ? inboxWords('starredStay', { hint: going, count: staying }) : going;
    const hint = selected.some(leavesSendLog) ? inboxWords('deleteSendHint', { scope }) : scope;
    const message = starred > 0 ? t('someStarred', { count: starred, hint }) : hint;
    const question = { title: t('deleteTitle', { count }), message, confirmLabel: common('delete'), destructive: true };
    if (count === 0 || !(await confirm(question))) return false;
    stop();
    await inbox.removeSeveral(ids);
    toast(inboxWords(count > 1 ? 'deletedFold' : 'deleted', { count }));
    return true;
  }

  return {
    /** Undefined unless rows are being selected. */
    ticked,
    ids,
    title: t('selected', { count: ids.length }),
    hasUnread: selected.some(({ readAt }) => !readAt),
    allLabel: t(isAll ? 'selectNone' : 'selectAll'),
    toggleAll: () => setTicked(new Set(isAll ? [] : rows.map(({ id }) => id))),
    start: () => setTicked(new Set()),
    toggle,
    stop,
    markRead,
    remove,
  };
}
