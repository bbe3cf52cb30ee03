// An alert's states. These functions change the alert that they are given, and store.ts saves it.
import type { AlertEvent } from '@multipush/contract/alerts';
import { isLouder, type AlertState, type Priority, type RuleName, type Step } from '@multipush/contract/message';
import { newId } from '../db/ids.ts';
import { HOUR } from '../outside/clock.ts';
import { nextStepTime } from './ladder.ts';
import { hasNewMember } from './members.ts';

/** A script may never say that its alert is over. One that has been silent this long is taken to have been. */
export const LAPSE = 2 * HOUR;

/** The rule that routed a message, as it was then. */
export type AppliedRule = RuleName & { sentPriority: Priority; inboxOnly?: boolean };

/** One send under a key. */
export interface Occurrence {
  userId: string;
  sourceId: string;
  key: string;
  messageId: string;
  title: string;
  priority: Priority;
  bodyHash: string | null;
  /** Given by a monitor, which also says when they are over. */
  members: string[] | null;
  steps: Step[];
  mustAcknowledge: boolean;
  rule?: AppliedRule | null;
}

/** Who did something to an alert, and through what. */
export interface Actor {
  userId?: string;
  via?: string;
  toUserId?: string;
  note?: string;
}

/** The migration explains the fields. Times are in milliseconds. */
export interface Alert extends Occurrence {
  id: string;
  /** A last resort is added when the others have reached nobody, and lasts until the ladder starts again. */
  steps: (Step & { isLastResort?: true })[];
  state: AlertState;
  isTracked: boolean;
  isTaken: boolean;
  count: number;
  firedCount: number;
  newsCount: number;
  changedCount: number;
  paged: Record<string, number>;
  firedAt: number;
  occurredAt: number;
  ladderAt: number;
  steppedAt: number;
  remindAt: number | null;
  snoozedUntil: number | null;
  acknowledgedAt: number | null;
  acknowledgedBy: string | null;
  resolvedAt: number | null;
  handedTo: string | null;
  handoverNote: string | null;
  heldUntil: number | null;
  endsAt?: number | null;
  /** Of the member who has it. It is only read. */
  holderName?: string | null;
  /** Not yet saved. */
  events?: (Actor & { kind: AlertEvent['kind']; messageId: string })[];
}

function note(alert: Alert, kind: AlertEvent['kind'], actor?: Actor) {
  if (alert.isTracked) (alert.events ??= []).push({ kind, messageId: alert.messageId, ...actor });
}

const firing = (now: number) =>
  ({
    state: 'firing',
    isTaken: false,
    ladderAt: now,
    steppedAt: now,
    remindAt: null,
    snoozedUntil: null,
    acknowledgedAt: null,
    acknowledgedBy: null,
    resolvedAt: null,
    handedTo: null,
    handoverNote: null,
    heldUntil: null,
  }) as const;

export function restartLadder(alert: Alert, now: number) {
  Object.assign(alert, { ladderAt: now, steppedAt: now, steps: alert.steps.filter((step) => !step.isLastResort) });
}

export function reopen(alert: Alert, now: number) {
  restartLadder(alert, now);
  note(Object.assign(alert, firing(now)), 'reopened');
}

/** Lets every target ring again at once, but remembers that it was paged. */
function endRepeatSilence({ paged }: Alert) {
  for (const target in paged) paged[target] = 0;
}

/** Anything else under a key is only progress, which nobody has to handle. */
export const needsHandling = ({
  members,
  steps,
  mustAcknowledge,
  priority,
}: Pick<Occurrence, 'members' | 'steps' | 'mustAcknowledge' | 'priority'>) =>
  members !== null || steps.length > 0 || mustAcknowledge || priority === 'urgent';

function fire(occurrence: Occurrence, last: Alert | undefined, now: number): Alert {
  const count = (last?.count ?? 0) + 1;
  return {
    ...occurrence,
    ...firing(now),
    id: last?.id ?? newId(),
    events: last?.events,
    isTracked: needsHandling(occurrence),
    count,
    firedCount: count,
    newsCount: count,
    changedCount: count,
    paged: {},
    firedAt: now,
    occurredAt: now,
  };
}

const sentPriorityOf = ({ rule, priority }: Pick<Occurrence, 'rule' | 'priority'>) => rule?.sentPriority ?? priority;

/** Makes this occurrence the alert's latest, and tells how it differs from the one before. */
function append(
  alert: Alert,
  { messageId, title, priority, bodyHash, members, rule }: Occurrence,
  now: number,
  isQuestion = false,
) {
  const isRetitled = title !== alert.title;
  const isReworded = bodyHash !== (alert.bodyHash ?? bodyHash);
  // A rule's hours may raise an exact repeat, which is no news to whoever has the alert.
  const isExactRepeat = !isRetitled && !isReworded && sentPriorityOf({ rule, priority }) === sentPriorityOf(alert);
  const isRaised = isLouder(priority, alert.priority) && !(isExactRepeat && alert.state === 'acknowledged');
  const isWorse = isRaised || hasNewMember(members, alert.members);
  Object.assign(alert, {
    messageId,
    title,
    priority,
    bodyHash,
    members,
    rule,
    occurredAt: now,
    count: alert.count + 1,
  });
  if (isQuestion || isWorse || isRetitled) endRepeatSilence(alert);
  if (isQuestion || isWorse || isRetitled || isReworded) alert.changedCount = alert.count;
  return { isWorse, isRetitled, isReworded };
}

const hasLapsed = (alert: Alert, now: number) =>
  now - alert.occurredAt > LAPSE && !nextStepTime(alert) && !alert.snoozedUntil && !alert.heldUntil;

/** A question is never a mere repeat, since each has a sender waiting for its own answer. */
export function addOccurrence(last: Alert | undefined, occurrence: Occurrence, now: number, isQuestion = false) {
  const isScripted = occurrence.members === null;
  if (!last || last.state === 'resolved' || (isScripted && hasLapsed(last, now))) {
    const alert = fire(occurrence, last, now);
    note(alert, 'fired');
    return alert;
  }

  const needsNewLadder = occurrence.steps.length > 0 && (occurrence.rule?.id !== last.rule?.id || !nextStepTime(last));
  // A monitor's wording moves with its figures. A script has only its wording to say that something else is wrong.
  const { isWorse, isRetitled, isReworded } = append(last, occurrence, now, isQuestion);
  const isNews = isQuestion || isWorse || (isScripted && (isRetitled || (isReworded && !last.isTaken)));
  const becomesTracked = !last.isTracked && needsHandling(occurrence);
  if (becomesTracked) {
    note(Object.assign(last, firing(now), { isTracked: true, firedAt: now, steps: occurrence.steps }), 'fired');
  } else if (isNews && last.state === 'acknowledged') {
    reopen(last, now);
    if (occurrence.steps.length > 0) last.steps = occurrence.steps;
  } else if (last.steps.length === 0 || (isWorse && needsNewLadder)) {
    Object.assign(last, { steps: occurrence.steps, ladderAt: now, steppedAt: now });
  }
  if (isNews || becomesTracked) last.newsCount = last.count;
  last.mustAcknowledge ||= occurrence.mustAcknowledge;
  return last;
}

function end(alert: Alert, now: number, actor?: Actor) {
  Object.assign(alert, { state: 'resolved', resolvedAt: now, snoozedUntil: null, heldUntil: null });
  note(alert, 'resolved', actor);
}

/** For the occurrence that says that it is over. */
export function resolve(last: Alert | undefined, occurrence: Occurrence, now: number, actor?: Actor) {
  const alert = last ?? fire({ ...occurrence, steps: [] }, undefined, now);
  if (last) append(alert, occurrence, now);
  if (alert.state === 'resolved') return alert;

  endRepeatSilence(alert);
  alert.changedCount = alert.count;
  end(alert, now, actor);
  return alert;
}

/** Nobody is paged for a question that can no longer be answered. */
export function expire(alert: Alert, now: number) {
  alert.endsAt = null;
  if (alert.state !== 'resolved') end(alert, now);
}

/** With `until`, it fires again then unless it is over. Of two acknowledgements, the first stands. */
export function acknowledge(alert: Alert, actor: Actor, now: number, until?: number) {
  if (alert.state === 'resolved' || (alert.isTaken && !alert.snoozedUntil && !until)) return;
  const by = {
    acknowledgedAt: alert.acknowledgedAt ?? now,
    acknowledgedBy: actor.userId ?? null,
    handedTo: null,
    heldUntil: null,
  };
  Object.assign(alert, by, { state: 'acknowledged', isTracked: true, isTaken: true, snoozedUntil: until ?? null });
  note(alert, until ? 'snoozed' : 'acknowledged', actor);
}

/** It fires again, for the member who is to take it. */
export function handOver(alert: Alert, handover: Actor & { toUserId: string }, now: number) {
  restartLadder(alert, now);
  Object.assign(alert, firing(now), {
    isTracked: true,
    handedTo: handover.toUserId,
    handoverNote: handover.note || null,
  });
  note(alert, 'handed_over', handover);
}

/** For a person who has opened or deleted the occurrence with this count. Tells whether that acknowledged it. */
export function acknowledgeSeen(alert: Alert, count: number, actor: Actor, now: number) {
  if (alert.state !== 'firing' || alert.mustAcknowledge || count < alert.newsCount) return false;
  Object.assign(alert, { state: 'acknowledged', acknowledgedAt: now, acknowledgedBy: actor.userId ?? null });
  note(alert, 'acknowledged', actor);
  return true;
}
