import type { Delivery, DeliveryStatus } from '@multipush/contract/deliveries';
import { Silence } from '@multipush/contract/reasons';
import type { Tone } from '../theme.ts';

export type ShownStatus = DeliveryStatus | 'silenced' | 'inboxOnly' | 'superseded';

export const silenceOf = ({ noteCode }: Delivery) => Silence.options.find((silence) => silence === noteCode);

/** The API says `delivered` of what rang nobody, and `failed` of what only gave way to a newer message. */
export function shownStatusOf(delivery: Delivery): ShownStatus {
  const { status, errorCode, noteCode } = delivery;
  if (errorCode === 'superseded') return 'superseded';
  if (noteCode === 'no_push_device') return 'inboxOnly';
  return silenceOf(delivery) ? 'silenced' : status;
}

export const statusTones: Record<ShownStatus, Tone> = {
  queued: 'warning',
  sending: 'accent',
  delivered: 'success',
  failed: 'danger',
  silenced: 'neutral',
  inboxOnly: 'neutral',
  superseded: 'neutral',
};
