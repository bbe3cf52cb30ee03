import { LRUCache } from 'lru-cache';
import type { AlertState, Priority } from '@multipush/contract/message';
import type { Reason, Silence } from '@multipush/contract/reasons';
import { hasMuted, isInForce, isInQuietHours, wallClockIn, type Reader } from '@multipush/contract/silence';
import { isReadByPeople } from '../channels/channel.ts';
import type { Account } from '../delivery/accounts.ts';
import type { Claim } from '../delivery/delivery.ts';
import { DAY, MINUTE } from '../outside/clock.ts';
import type { Alert } from './alert.ts';
import { onCallOf } from './on-call.ts';

export const REPEAT_SILENCE = 5 * MINUTE;

/** One message on its way to one target. */
interface Ring {
  channel: string;
  priority: Priority;
  sourceId: string | null;
  tags?: string[] | null;
  isEscalation: boolean;
  /** It tells a target that was paged that the alert is over. */
  isAllClear: boolean;
  isRepeat?: boolean;
  isPastRate?: boolean;
  isInboxOnly?: boolean;
  /** Its team has muted its source. */
  isInMaintenance?: boolean;
  /** It goes to the person on call. */
  isOnDuty?: boolean;
  /** Of the alert that it asks someone to handle. */
  alertState?: AlertState | null;
}

const wallClocks = new LRUCache<string, Intl.DateTimeFormat>({ max: 100, memoMethod: wallClockIn });
const keptClockIn = (timeZone: string) => wallClocks.memo(timeZone);

const teamMuteOf = ({ team, mutes }: Account, sourceId: string | null, now: number) =>
  team ? mutes.find((mute) => mute.sourceId === sourceId && isInForce(mute, now)) : undefined;

export const isInMaintenance = (owner: Account, sourceId: string | null, now: number) =>
  teamMuteOf(owner, sourceId, now) !== undefined;

/** Holds a firing alert until its team's mute ends, and tells whether it did. A mute with no end is looked at daily. */
export function holdIfMuted(owner: Account, alert: Alert, now: number) {
  const mute = alert.isTracked && alert.state === 'firing' && teamMuteOf(owner, alert.sourceId, now);
  if (mute) alert.heldUntil = mute.until ? Date.parse(mute.until) : now + DAY;
  return Boolean(mute);
}

/** Whether a delivery with this note may yet be made, by its alert's reminder. */
export const isPutOff = ({ isTracked }: Alert, note: Reason | null) =>
  note?.code === 'repeat' || (isTracked && note?.code === 'over_rate');

/** The one policy on what rings. There is no `reader` where there is no device to keep quiet. */
export function reasonForSilence(ring: Ring, reader: Reader | undefined, now: number): Silence | undefined {
  if (ring.isInboxOnly) return 'by_rule';
  if (ring.isPastRate) return 'over_rate';
  if (ring.alertState && ring.alertState !== 'firing') return ring.alertState;
  if (ring.isInMaintenance && !ring.isAllClear) return 'maintenance';
  if (ring.isRepeat && !ring.isEscalation && isReadByPeople(ring.channel)) return 'repeat';
  if (ring.channel === 'voice' && ring.isAllClear) return 'resolved';
  if (ring.channel === 'voice' && ring.priority === 'low' && !ring.isEscalation) return 'low_priority';
  if (ring.channel !== 'app') return undefined;

  if (reader && !ring.isOnDuty && hasMuted(reader, ring, now)) return 'muted';
  if (ring.isEscalation || ring.isAllClear) return undefined;
  if (ring.priority === 'low') return 'low_priority';
  if (reader && !ring.isOnDuty && ring.priority !== 'urgent' && isInQuietHours(reader, now, keptClockIn))
    return 'quiet_hours';
  return undefined;
}

/** Asks again before each attempt, since any of it may have changed while the delivery waited. */
export function silenceOfClaim({ delivery, message, account, owner, alertState }: Claim, now: number) {
  const { channel, cause, recipientId } = delivery;
  const { priority, sourceId, tags, resolved = false } = message;
  const ring = {
    channel,
    priority,
    sourceId,
    tags,
    alertState,
    isEscalation: cause === 'escalation',
    isAllClear: resolved,
    isInMaintenance: isInMaintenance(owner, sourceId, now),
    isOnDuty: Boolean(recipientId) && onCallOf(owner, now)?.current === recipientId,
  };
  const code = reasonForSilence(ring, account, now);
  return code && { code };
}
