import type { Delivery } from '@multipush/contract/deliveries';
import { statusTones, useDeliveryWords } from './delivery-words.ts';
import { useTargetsText } from './use-timeline.ts';

const WORST_FIRST = ['failed', 'queued', 'sending', 'delivered'] as const;
/** A line of more names than this may be cut off, so it leads with their number. */
const FEW = 2;

/** A send at a glance: one line for each status, such as `Failed: SMS, Email`. */
export function useOutcomes(deliveries: Delivery[]) {
  const t = useDeliveryWords();
  const targetsText = useTargetsText();
  return WORST_FIRST.flatMap((status) => {
    const targets = deliveries.filter((delivery) => delivery.status === status);
    if (targets.length === 0) return [];
    const words = { status: t(status), total: targets.length, target: targetsText(targets) };
    return { status, tone: statusTones[status], text: t(targets.length > FEW ? 'outcomeOfMany' : 'outcome', words) };
  });
}
