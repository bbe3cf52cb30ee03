// What stands under the title of a mail and of a hosted page.
import type { Letter } from './letter.ts';

const BADGES = {
  high: { tone: 'warning', en: 'High priority', zh: '高优先级' },
  urgent: { tone: 'danger', en: 'Urgent', zh: '紧急' },
} as const;

export const badgeOf = ({ priority, language }: Pick<Letter, 'priority' | 'language'>) =>
  priority === 'high' || priority === 'urgent'
    ? { tone: BADGES[priority].tone, label: BADGES[priority][language] }
    : undefined;

export const sentAtOf = ({ createdAt, language, timeZone }: Pick<Letter, 'createdAt' | 'language' | 'timeZone'>) =>
  createdAt.toLocaleString(language, {
    year: 'numeric',
    month: 'short',
    day: 'numeric',
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
    timeZone,
    timeZoneName: 'short',
  });
