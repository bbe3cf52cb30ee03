import {
  deleteInstance,
  type Instance,
  type InstanceUse,
  listInstances,
  listInstanceUses,
} from '@multipush/contract/instances';
import type { ReplyOf } from '@multipush/contract/route';
import { useRouteMutation, useRouteQuery } from '../api/queries.ts';
import { useOutcome } from '../forms/actions.ts';
import { confirm } from '../forms/confirm.ts';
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

const NAMED_USES = 5;

function useDeletionText() {
  const t = useChannelWords();

  function sentenceOn(uses: InstanceUse[], words: 'usedBy' | 'movedToDefault') {
    const named = uses.slice(0, NAMED_USES).map(({ kind, name }) => t(`${kind}Use`, { name }));
    if (uses.length > NAMED_USES) named.push(t('moreUses', { more: uses.length - NAMED_USES }));
    return uses.length > 0 && t(words, { uses: named.join(t('comma')) });
  }

  return ({ items, nextDefault }: ReplyOf<typeof listInstanceUses>) => {
    const moved = items.filter(({ byCode }) => nextDefault && !byCode);
    const broken = items.filter((use) => !moved.includes(use));
    return [
      t('deleteHint'),
      sentenceOn(broken, 'usedBy'),
      nextDefault && t('nextDefault', { name: nextDefault.name }),
      sentenceOn(moved, 'movedToDefault'),
    ]
      .filter(Boolean)
      .join('\n\n');
  };
}

/** Asks first, naming what uses the instance at that moment. */
export function useDeleteInstance({ id, name }: Instance, onDeleted?: () => unknown) {
  const t = useChannelWords();
  const confirmLabel = useCommonWords()('delete');
  const tell = useOutcome();
  const deletionText = useDeletionText();
  const uses = useRouteMutation(listInstanceUses);
  const deletion = useRouteMutation(deleteInstance, { refreshes: ['channels'] });

  async function askAndDelete() {
    const message = deletionText(await uses.mutateAsync({ params: { id } }));
    if (await confirm({ title: t('deleteTitle', { name }), message, confirmLabel, destructive: true }))
      tell(deletion.mutateAsync({ params: { id } }).then(onDeleted), t('deleted'));
  }

  return { remove: () => tell(askAndDelete()), isPending: uses.isPending || deletion.isPending };
}
