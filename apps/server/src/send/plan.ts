import { hash } from 'node:crypto';
import { asksQuestion } from '@multipush/contract/actions';
import { stepsOf, type Step } from '@multipush/contract/message';
import { addOccurrence, needsHandling, resolve, type Actor, type Alert } from '../alerts/alert.ts';
import { passOnIfUnheard } from '../alerts/on-call.ts';
import { holdIfMuted, isPutOff, REPEAT_SILENCE } from '../alerts/silence.ts';
import type { Channels } from '../channels/registry.ts';
import { newId } from '../db/ids.ts';
import type { Account, Token } from '../delivery/accounts.ts';
import { targetOf, type NewDelivery } from '../delivery/delivery.ts';
import type { Team } from '../delivery/teams.ts';
import { MINUTE, SECOND } from '../outside/clock.ts';
import type { Draft } from './draft.ts';
import { namesOfPaged, reachesNobody, routeAll, type Routing } from './route.ts';

export interface Origin {
  source: string;
  /** Whose keys these are: a token's or a heartbeat's. */
  sourceId?: string;
  /** Gives its defaults to the send. */
  token?: Token;
  isNotice?: boolean;
  isPastRate?: boolean;
  /** The id that it was given when it began to wait. */
  scheduledId?: string;
  /** The person who resolves an alert by this message. */
  actor?: Actor;
  /** The one member of a team whom it is for. */
  onlyTo?: string;
}

interface Circumstances {
  account: Account;
  channels: Channels;
  /** The alert that its key names, if there is one. */
  last?: Alert;
  now: number;
}

export type Plan = ReturnType<typeof planMessage>;

const INBOX_ONLY = { names: ['app'], fallback: undefined, steps: [] };

const unlessEmpty = (names?: string[]) => (names?.length ? names : undefined);

export const priorityOf = (draft: Draft, token?: Token) => draft.priority ?? token?.defaultPriority ?? 'normal';

/** What the send asks for, or else its token's defaults. */
function wishesOf(draft: Draft, { token }: Origin) {
  if (draft.rule?.inboxOnly) return INBOX_ONLY;
  if (draft.followsAlert) return { names: [], steps: [] };
  return {
    names: unlessEmpty(draft.channels ?? token?.defaultChannels) ?? ['app'],
    fallback: unlessEmpty(draft.fallback ?? token?.defaultFallback),
    steps: stepsOf(draft.escalate ?? token?.defaultEscalate),
  };
}

/** A team's alert must be acknowledged. Unless it is of low priority, it takes the team's ladder for want of its own. */
function asTeams(draft: Draft, { token, sourceId }: Origin, { ladder }: Team): Draft {
  const escalate = draft.escalate ?? token?.defaultEscalate;
  const { members = null, mustAcknowledge = token?.defaultMustAcknowledge ?? false } = draft;
  const priority = priorityOf(draft, token);
  if (!sourceId || !needsHandling({ members, mustAcknowledge, priority, steps: stepsOf(escalate) })) return draft;
  return { ...draft, mustAcknowledge: true, escalate: escalate ?? (priority === 'low' ? [] : ladder) };
}

/** Adds an all-clear for each member who was paged, on the channels that paged them. */
function clearMembers(channels: Channels, routing: Routing, alert: Alert, deliveries: NewDelivery[]) {
  for (const recipient of routing.account.people ?? []) {
    const except = deliveries.filter(({ recipientId }) => recipientId === recipient.id);
    deliveries.push(...routeAll(channels, { ...routing, recipient }, namesOfPaged(alert, recipient), { except }));
  }
}

const bodyHashOf = ({ content, url, params }: Draft) => hash('sha1', content + JSON.stringify([url, params]), 'base64');

/** A change that was silenced as a repeat or by the rate rings when that ends, unless a later occurrence has by then. */
function planReminder(alert: Alert, deliveries: NewDelivery[], now: number, isPastRate = false) {
  const silenced = deliveries.filter(({ note }) => isPutOff(alert, note));
  const isOwed = silenced.length > 0 && (alert.remindAt !== null || alert.changedCount === alert.count);
  const repeatEnd = Math.min(...silenced.map((each) => alert.paged[targetOf(each)] ?? 0)) + REPEAT_SILENCE;
  const rateEnd = isPastRate ? Math.min(alert.remindAt ?? Infinity, now + MINUTE) : 0;
  alert.remindAt = isOwed ? Math.max(repeatEnd, rateEnd) : null;
}

/** The alert that a message opens, joins or resolves. A plain one has none. */
function planAlert(draft: Draft, origin: Origin, circumstances: Circumstances, messageId: string, steps: Step[]) {
  const { account, last, now } = circumstances;
  const { token, sourceId, actor } = origin;
  const { title, key, resolved, rule, members = null, answerWithinSeconds } = draft;
  const mustAcknowledge = !resolved && (draft.mustAcknowledge ?? token?.defaultMustAcknowledge ?? false);
  if (!sourceId || !(key || steps.length > 0 || mustAcknowledge)) return undefined;

  const text = { title, priority: priorityOf(draft, token), bodyHash: bodyHashOf(draft), members };
  const name = { userId: account.id, sourceId, key: key ?? messageId };
  const occurrence = { ...name, ...text, messageId, steps, mustAcknowledge, rule };
  if (resolved) return resolve(last, occurrence, now, actor);

  const alert = addOccurrence(last, occurrence, now, asksQuestion(draft));
  if (answerWithinSeconds && !key) alert.endsAt = now + answerWithinSeconds * SECOND;
  return alert;
}

/** Gives a message with its deliveries, ready to be stored. */
export function planMessage(given: Draft, origin: Origin, circumstances: Circumstances) {
  const { account, channels, last, now } = circumstances;
  const draft = account.team ? asTeams(given, origin, account.team) : given;
  const { token, source, sourceId = null, isNotice, isPastRate, scheduledId } = origin;
  const { title, content, contentType, url, key, instanceCode, resolved, rule } = draft;
  const [messageId, userId] = [scheduledId ?? newId(), account.id];
  const priority = priorityOf(draft, token);
  const wishes = wishesOf(draft, origin);
  const ended = resolved && last?.state !== 'resolved' ? last : undefined;
  const paged = ended ? namesOfPaged(ended, account) : [];
  const alert = planAlert(draft, origin, circumstances, messageId, wishes.steps);
  // Past the rate, only an alert is ever to go further than the inbox.
  const { names, fallback } = isPastRate && !alert?.isTracked ? INBOX_ONLY : wishes;

  const routing: Routing = {
    account,
    messageId,
    sourceId,
    tags: draft.tags,
    priority,
    cause: 'requested',
    now,
    alert,
    isResolution: resolved,
    isNotice,
    isPastRate,
    isInboxOnly: rule?.inboxOnly,
    to: origin.onlyTo,
  };
  const deliveries = routeAll(channels, routing, [...names, ...paged], { instanceCode });
  if (ended) clearMembers(channels, routing, ended, deliveries);
  const requestedChannels = [...new Set(deliveries.map(({ channel }) => channel))];
  const fallsBack = fallback && deliveries.some(reachesNobody);
  if (fallsBack)
    deliveries.push(...routeAll(channels, { ...routing, cause: 'fallback' }, fallback, { except: deliveries }));

  // A caller that names its channels is told of those that fail at once, which is enough if another has the message.
  const isCallersOwn = token && draft.channels && !scheduledId && !rule && !alert?.isTracked;
  const isUnseen = !isNotice && (!isCallersOwn || deliveries.every(reachesNobody));
  for (const delivery of deliveries) if (isUnseen && delivery.status === 'failed') delivery.needsFollowUp = true;

  if (alert) planReminder(alert, deliveries, now, isPastRate);
  if (alert && account.team && !holdIfMuted(account, alert, now) && alert.newsCount === alert.count)
    passOnIfUnheard(alert, deliveries, now);

  const message = {
    id: messageId,
    userId,
    tokenId: token?.id,
    isNotice,
    source,
    title,
    content,
    contentType,
    priority,
    requestedChannels,
    url,
    params: draft.params,
    tags: unlessEmpty(draft.tags),
    key,
    resolved,
    alertId: alert?.id,
    count: alert?.count,
    changedCount: alert?.changedCount,
    fallback,
    fallsBack,
    rule,
  };
  return { message, deliveries, alert };
}
