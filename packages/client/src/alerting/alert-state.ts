import type { AlertState, AlertStatus } from '@multipush/contract/message';
import type { Tone } from '../theme.ts';

type ShownState = AlertState | 'snoozed';

export const shownStateOf = ({ state, snoozedUntil }: AlertStatus): ShownState => (snoozedUntil ? 'snoozed' : state);

export const alertTones: Record<ShownState, Tone> = {
  firing: 'danger',
  acknowledged: 'warning',
  snoozed: 'warning',
  resolved: 'success',
};
