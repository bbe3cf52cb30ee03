import type { Delivery } from '@multipush/contract/deliveries';
import { statusTones, useDeliveryWords } from './delivery-words.ts';
import { useTargetsText } from './use-timeline.ts';

const WORST_FIRST = ['failed', 'queued', 'sending', 'delivered'] as const;

/** A send at a glance: one line for each status, such as `Failed: SMS, Email`. */
export function useOutcomes(deliveries: Delivery[]) {
  const t = useDeliveryWords();
  const targetsText = useTargetsText();
  return WORST_FIRST.flatMap((status) => {
    const target = targetsText(deliveries.filter((delivery) => delivery.status === status));
    return target ? { status, tone: statusTones[status], text: t('outcome', { status: t(status), target }) } : [];
  });
}
