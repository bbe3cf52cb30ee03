// Whom a team's alert pages.
import type { Reason } from '@multipush/contract/reasons';
import type { Account } from '../delivery/accounts.ts';
import { whoIsOnCall } from '../delivery/rota.ts';
import { SECOND } from '../outside/clock.ts';
import type { Alert } from './alert.ts';

/** A member whose account has just closed is passed over, without waiting for them to be taken out. */
export const onCallOf = ({ team, people }: Account, now: number) =>
  team ? whoIsOnCall(team, now, people && ((userId) => people.some(({ id }) => id === userId))) : undefined;

/** The accounts that a step's `to` names in a locked team. Whoever was handed the alert stands in for the one on call. */
export function recipientsOf(account: Account, now: number, alert?: Alert, to = 'oncall') {
  const { people = [] } = account;
  const { current, next } = onCallOf(account, now) ?? {};
  const only = (userId?: string) => people.filter(({ id }) => id === userId);
  if (to === 'oncall' && alert?.handedTo) return only(alert.handedTo);
  if (to === 'oncall' || to === 'next') return current ? only(to === 'next' ? next : current) : people;
  return to === 'everyone' ? people : only(to);
}

interface Page {
  recipientId?: string | null;
  status: string;
  note: Reason | null;
  needsFollowUp?: boolean;
}

const isUnheard = ({ status, note }: Page) =>
  status === 'failed' || note?.code === 'no_push_device' || note?.code === 'muted';

/** A failure's follow-up first tries the devices of whoever it was for, and then asks this again. */
function needsLastResort({ steps, priority }: Alert, pages: Page[]) {
  if (pages.some(({ needsFollowUp }) => needsFollowUp) || (priority === 'low' && steps.length === 0)) return false;
  return !steps.some(({ to, channels }) => to === 'everyone' && channels.includes('app'));
}

/**
 * If these pages of a team's alert can reach nobody, brings its next step forward to now, and the later ones by as
 * much. Past the last step, it rings everyone. A robot does not count for a person who was to be paged as well.
 */
export function passOnIfUnheard(alert: Alert, pages: Page[], now: number) {
  const personal = pages.filter(({ recipientId }) => recipientId);
  const isLost = (personal.length > 0 ? personal : pages).every(isUnheard);
  if (!isLost || !alert.isTracked || alert.state !== 'firing' || alert.heldUntil) return;

  const stepped = (alert.steppedAt - alert.ladderAt) / SECOND;
  let next = alert.steps.find(({ afterSeconds }) => afterSeconds > stepped);
  if (!next) {
    if (!needsLastResort(alert, pages)) return;
    next = { afterSeconds: Math.floor(stepped) + 1, channels: ['app'], to: 'everyone', isLastResort: true };
    alert.steps = [...alert.steps, next];
  }
  const earlier = Math.max(0, alert.ladderAt + next.afterSeconds * SECOND - now);
  alert.ladderAt -= earlier;
  alert.steppedAt -= earlier;
}
