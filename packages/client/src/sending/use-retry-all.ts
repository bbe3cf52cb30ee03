import { listFailedDeliveries, retryFailedDeliveries } from '@multipush/contract/deliveries';
import { useRouteMutation } from '../api/queries.ts';
import { useOutcome } from '../forms/actions.ts';
import { confirm } from '../forms/confirm.ts';
import { toast } from '../forms/toast.ts';
import { useCommonWords } from '../i18n/common.ts';
import { useTimeText } from '../i18n/time.ts';
import { useLogWords } from './log-words.ts';
import { type LogFilter, sendFilterOf } from './use-sends.ts';

/** Retries the very failures that it asked about, and none that came while the question was open. */
export function useRetryAllFailed(filter: LogFilter) {
  const t = useLogWords();
  const common = useCommonWords();
  const time = useTimeText();
  const tell = useOutcome();
  const listing = useRouteMutation(listFailedDeliveries);
  const retry = useRouteMutation(retryFailedDeliveries, { refreshes: ['deliveries'] });

  async function askAndRetry() {
    const { ids, oldestAt, hasMore } = await listing.mutateAsync({ query: sendFilterOf(filter) });
    if (!oldestAt) return toast(t('noneFailed'));
    const count = ids.length;
    const oldest = t('oldest', { count, ago: time.relative(oldestAt), when: time.full(oldestAt) });
    const message = hasMore ? `${oldest}\n\n${t('moreFailed')}` : oldest;
    if (!(await confirm({ title: t('retryAllTitle', { count }), message, confirmLabel: common('retry') }))) return;
    const { retried } = await retry.mutateAsync({ body: { ids } });
    toast(retried > 0 ? t('retried', { count: retried }) : t('noneFailed'));
  }

  return { label: t('retryAll'), isBusy: listing.isPending || retry.isPending, retryAll: () => tell(askAndRetry()) };
}
