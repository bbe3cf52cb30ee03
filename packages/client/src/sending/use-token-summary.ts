import type { SendToken } from '@multipush/contract/tokens';
import { useInboxWords } from '../inbox/words.ts';
import { routingOf } from './routing.ts';
import { useTokenWords } from './token-words.ts';
import { useTargetsText } from './use-timeline.ts';

/** A token's defaults as short phrases, such as `Falls back to SMS`. */
export function useTokenSummary(token: SendToken) {
  const t = useTokenWords();
  const priorityText = useInboxWords();
  const targetsText = useTargetsText();
  const { channels, priority, fallback, escalateTo, escalateMinutes: minutes } = routingOf(token);
  return [
    t('sendsTo', { target: targetsText(channels.length > 0 ? channels : ['app']) }),
    priority !== 'normal' && t('withPriority', { priority: priorityText(priority) }),
    fallback.length > 0 && t('fallsBack', { target: targetsText(fallback) }),
    escalateTo.length > 0 && t('escalates', { target: targetsText(escalateTo), minutes }),
  ].filter((phrase) => phrase !== false);
}
