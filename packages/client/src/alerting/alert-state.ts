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

/** A snooze may have ended, and rung, since the last sync. */
export const isFiringAt = ({ state, snoozedUntil }: AlertStatus, now: number) =>
  state === 'acknowledged' && snoozedUntil ? Date.parse(snoozedUntil) <= now : state === 'firing';
