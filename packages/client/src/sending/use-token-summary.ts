import type { SendToken } from '@multipush/contract/tokens';
import { useLadderWords } from '../alerting/ladder-words.ts';
import { useInboxWords } from '../inbox/words.ts';
import { routingOf } from './routing.ts';
import { useTokenWords } from './token-words.ts';
import { useTargetsText } from './use-timeline.ts';

/** A token's defaults as short phrases, such as `Falls back to SMS`. */
export function useTokenSummary(token: SendToken) {
  const t = useTokenWords();
  const priorityText = useInboxWords();
  const ladderText = useLadderWords();
  const targetsText = useTargetsText();
  const { channels, priority, fallback, steps, mustAcknowledge } = routingOf(token);
  return [
    t('sendsTo', { target: targetsText(channels.length > 0 ? channels : ['app']) }),
    priority !== 'normal' && t('withPriority', { priority: priorityText(priority) }),
    fallback.length > 0 && t('fallsBack', { target: targetsText(fallback) }),
    ...steps.map(({ channels: targets, afterMinutes, repeatMinutes }) =>
      t(repeatMinutes ? 'escalatesAgain' : 'escalates', { target: targetsText(targets), afterMinutes, repeatMinutes }),
    ),
    mustAcknowledge && ladderText('mustAcknowledge'),
  ].filter((phrase) => phrase !== false);
}
