import type { Priority } from '@multipush/contract/message';
import type { Tone } from '../theme.ts';

export const priorityTones: Record<Priority, Tone> = {
  low: 'neutral',
  normal: 'accent',
  high: 'warning',
  urgent: 'danger',
};
