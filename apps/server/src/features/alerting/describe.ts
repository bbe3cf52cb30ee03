import type { Selectable } from 'kysely';
import type { SendStory } from '@multipush/contract/deliveries';
import type { Tables } from '../../db/tables.ts';
import type { Unsent } from '../../http/api.ts';

type Plans = Pick<
  Selectable<Tables['messages']>,
  'fallback' | 'fellBackAt' | 'escalateTo' | 'escalateAt' | 'escalatedAt'
>;

export function describeFollowUps(
  message: Plans & { readAt: Date | null },
): Unsent<Pick<SendStory, 'fallback' | 'escalation'>> {
  const { fallback, fellBackAt, escalateTo, escalateAt, escalatedAt, readAt } = message;
  const unsent = readAt ? 'cancelled' : 'pending';
  return {
    fallback: fallback && { channels: fallback, usedAt: fellBackAt },
    escalation: escalateTo &&
      escalateAt && { channels: escalateTo, dueAt: escalateAt, state: escalatedAt ? 'sent' : unsent },
  };
}
