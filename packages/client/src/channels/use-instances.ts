import { deleteInstance, type Instance, listInstances } from '@multipush/contract/instances';
import { useRouteMutation, useRouteQuery } from '../api/queries.ts';
import { useDestructive } from '../forms/actions.ts';
import { useCommonWords } from '../i18n/common.ts';
import { useExplanation } from '../i18n/reasons.ts';
import { useChannelWords } from './words.ts';

/** Those of one channel type, or all of them. */
export function useInstances(type?: string) {
  const select = ({ items }: { items: Instance[] }) => items.filter((instance) => !type || instance.type === type);
  return useRouteQuery('channels', listInstances, {}, { select });
}

/** For a list. The editor tells the rest. */
export function usePausedText() {
  const t = useChannelWords();
  const explain = useExplanation();
  return ({ reason, problem }: Pick<Instance, 'reason' | 'problem'>) => {
    const fault = explain(reason, problem);
    return fault && t('paused', { reason: fault.text });
  };
}

export function useDeleteInstance({ id, name }: Instance, onDeleted?: () => unknown) {
  const t = useChannelWords();
  const { mutateAsync, isPending } = useRouteMutation(deleteInstance, { refreshes: ['channels'] });
  const remove = useDestructive({
    title: t('deleteTitle', { name }),
    message: t('deleteHint'),
    confirmLabel: useCommonWords()('delete'),
    doneText: t('deleted'),
    act: () => mutateAsync({ params: { id } }).then(onDeleted),
  });
  return { remove, isPending };
}
