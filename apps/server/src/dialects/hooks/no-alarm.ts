import type { Incoming } from '../shared/fit.ts';

/** A recovery or a progress report must not wake anyone, whatever the token's defaults are for an alert. */
export const NO_ALARM: Pick<Incoming, 'priority' | 'escalate' | 'mustAcknowledge'> = {
  priority: 'normal',
  escalate: [],
  mustAcknowledge: false,
};
