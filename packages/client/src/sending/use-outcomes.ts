import type { Delivery } from '@multipush/contract/deliveries';
import { Silence } from '@multipush/contract/reasons';
import { useDeliveryWords } from './delivery-words.ts';
import { shownStatusOf, silenceOf, statusTones } from './status.ts';
import { useTargetsText } from './use-timeline.ts';

const WORST_FIRST = [
  'failed',
  'queued',
  'sending',
  ...Silence.options,
  'inboxOnly',
  'superseded',
  'delivered',
] as const;
/** A line of more names than this may be cut off, so it leads with their number. */
const FEW = 2;

/** A send at a glance: one line for each status or reason for silence, such as `Failed: SMS, Email`. */
export function useOutcomes(deliveries: Delivery[]) {
  const t = useDeliveryWords();
  const targetsText = useTargetsText();
  return WORST_FIRST.flatMap((outcome) => {
    const targets = deliveries.filter((delivery) => (silenceOf(delivery) ?? shownStatusOf(delivery)) === outcome);
    if (!targets[0]) return [];
    const status = shownStatusOf(targets[0]);
    const words = { status: t(outcome), total: targets.length, target: targetsText(targets) };
    return {
      status,
      tone: statusTones[status],
      text: t(targets.length > FEW ? 'outcomeOfMany' : 'outcome', words),
    };
  });
}
