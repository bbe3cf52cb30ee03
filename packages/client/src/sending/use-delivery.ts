import type { ChannelInfo } from '@multipush/contract/channels';
import { type DeliveryDetail, retryDelivery, type SendStory } from '@multipush/contract/deliveries';
import { useRouteMutation } from '../api/queries.ts';
import { useTargetLook } from '../channels/use-targets.ts';
import { useErrorText } from '../i18n/errors.ts';
import { useExplanation } from '../i18n/reasons.ts';
import { useDeliveryWords } from './delivery-words.ts';
import { shownStatusOf } from './status.ts';
import { useStoryTime } from './use-timeline.ts';

/** Whether the channel's own screen holds something that may mend a failure. */
const hasRemedy = ({ state, setup, notice }: ChannelInfo) =>
  state === 'not_set' || setup === 'instances' || Boolean(notice?.needsAction);

/** These accept a message before they pass it on. */
const RELAYS = ['email', 'sms', 'teams'] as const;

export type ShownDelivery = ReturnType<typeof useDelivery>;

/** One row of Delivery Detail, ready to show. */
export function useDelivery(delivery: DeliveryDetail, story: SendStory) {
  const { id, cause, error, note, attempts, updatedAt, nextAttemptAt } = delivery;
  const status = shownStatusOf(delivery);
  const t = useDeliveryWords();
  const explain = useExplanation();
  const errorText = useErrorText();
  const timeText = useStoryTime(story);
  const { label, icon, channel } = useTargetLook()(delivery);
  const retry = useRouteMutation(retryDelivery, { refreshes: ['deliveries'] });

  const relay = RELAYS.find((type) => type === delivery.channel && status === 'delivered');
  const remark = explain(delivery.reason, error ?? note ?? (relay ? t(`relayed_${relay}`) : null));
  const facts = [
    timeText(updatedAt),
    cause !== 'requested' && t(cause),
    attempts > 0 && t('attempts', { count: attempts }),
    status === 'queued' && nextAttemptAt && t('nextAttempt', { time: timeText(nextAttemptAt) }),
  ];
  // With nothing to call, a retry fails at once and leaves the row as it was.
  const failedAtOnce = retry.data?.status === 'failed' ? t('failedAgain') : undefined;

  return {
    status,
    target: label,
    icon,
    remark: remark && channel?.state === 'unavailable' && error ? { ...remark, hint: t('unavailableHint') } : remark,
    facts: facts.filter(Boolean).join(' · '),
    canRetry: status === 'failed' || Boolean(status === 'queued' && error && nextAttemptAt),
    canSetUp: channel !== undefined && hasRemedy(channel),
    retry: () => retry.mutate({ params: { id } }),
    isRetrying: retry.isPending,
    retryError: retry.error ? errorText(retry.error) : failedAtOnce,
  };
}
