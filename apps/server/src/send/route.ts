import { splitTargetName, type Priority } from '@multipush/contract/message';
import type { Reason } from '@multipush/contract/reasons';
import type { Alert } from '../alerts/alert.ts';
import { onCallOf, recipientsOf } from '../alerts/on-call.ts';
import { isInMaintenance, reasonForSilence, REPEAT_SILENCE } from '../alerts/silence.ts';
import type { Channel, Channels } from '../channels/registry.ts';
import { newId } from '../db/ids.ts';
import type { Account } from '../delivery/accounts.ts';
import { LOUDNESS, targetOf, type NewDelivery } from '../delivery/delivery.ts';
import { getsMessage } from '../delivery/phones.ts';

/** A message that is to be delivered, and why. */
export interface Routing {
  account: Account;
  messageId: string;
  sourceId: string | null;
  /** Where they are not at hand, a muted one is found before the attempt. */
  tags?: string[];
  priority: Priority;
  cause: NewDelivery['cause'];
  now: number;
  /** Its `paged` gains each target that is routed to. */
  alert?: Alert;
  isResolution?: boolean;
  isNotice?: boolean;
  isPastRate?: boolean;
  isInboxOnly?: boolean;
  /** In a team, whose the personal channels are, as in a step. */
  to?: string;
  /** One of those people. */
  recipient?: Account;
}

type Place = Pick<NewDelivery, 'channel' | 'instanceCode' | 'recipientId'>;

export function findTarget({ targets }: Account, channel: Channel, instanceCode?: string | null) {
  const code = (channel.setup === 'instances' && instanceCode) || null;
  const target = targets.find((each) => each.type === channel.type && (code ? each.code === code : each.isDefault));
  const place = { channel: channel.type, instanceCode: target?.code ?? code, targetId: target?.id ?? null };
  if (target || channel.setup === 'devices') return { ...place, problem: target?.problem };
  const hasOthers = targets.some(({ type }) => type === channel.type);
  return { ...place, problem: { code: hasOthers ? 'unknown_instance' : 'not_configured' } satisfies Reason };
}

export function hasTarget(channels: Channels, account: Account, name: string) {
  const { channel, instanceCode } = splitTargetName(name);
  return findTarget(account, channels.get(channel), instanceCode).targetId !== null;
}

export const hasDeviceFor = ({ devices, phones }: Account, tags?: string[]) =>
  devices.some(({ enabled }) => enabled) || phones.some((phone) => getsMessage(phone, tags));

/** A delivery with nothing to call is settled from the start. */
function routeTo(routing: Routing, channel: Channel, code?: string | null): NewDelivery {
  const { account, messageId, sourceId, priority, cause, now, alert, isResolution, isNotice, recipient } = routing;
  const reader = recipient ?? account;
  const { instanceCode, targetId, problem } = findTarget(reader, channel, code);
  const isEscalation = cause === 'escalation';
  // A group's robot is still told what one of its people has already handled.
  const isPage = alert?.isTracked && !isResolution && (cause !== 'requested' || channel.setup !== 'instances');
  const delivery: NewDelivery = {
    id: newId(),
    messageId,
    userId: account.id,
    recipientId: recipient?.id,
    targetId: recipient && channel.setup === 'devices' ? recipient.id : targetId,
    alertId: alert?.id ?? null,
    channel: channel.type,
    instanceCode,
    cause,
    status: 'queued',
    error: null,
    note: null,
    loudness: LOUDNESS[isEscalation ? 'urgent' : priority],
    isNotice,
    isPage,
    followsDefault: channel.setup === 'instances' ? !code : undefined,
    waitsFor: undefined,
  };
  const failed = (error: Reason) => Object.assign(delivery, { status: 'failed', error });
  const settled = (note: Reason) => Object.assign(delivery, { status: 'delivered', note });
  if (problem) return failed(problem);

  const pagedAt = alert?.paged[targetOf(delivery)];
  const isHandled = alert?.isTracked && alert.state !== 'firing';
  const isRepeat = pagedAt ? isHandled || now - pagedAt < REPEAT_SILENCE : false;
  // A script may go on saying that all is well, but only the occurrence that ended the alert is awaited.
  const isAllClear = isResolution === true && pagedAt !== undefined && alert?.resolvedAt === alert?.occurredAt;
  const alertState = isPage ? alert.state : undefined;
  const canRing = hasDeviceFor(reader, routing.tags) || (isEscalation && reader.phones.length > 0);
  const ring = {
    channel: channel.type,
    priority,
    sourceId,
    tags: routing.tags,
    isEscalation,
    isAllClear,
    isRepeat,
    // Having no device must still show, since that starts an alert's fallback.
    isPastRate: routing.isPastRate && (canRing || channel.setup !== 'devices' || !alert?.isTracked),
    isInboxOnly: routing.isInboxOnly,
    alertState,
    isInMaintenance: isInMaintenance(account, sourceId, now),
    isOnDuty: recipient && !isNotice && !isResolution && onCallOf(account, now)?.current === recipient.id,
  };
  const silence = reasonForSilence(ring, canRing ? reader : undefined, now);
  // A storm of repeats would bury the alert's timeline.
  if (silence && isRepeat) delivery.alertId = null;
  if (silence) return settled({ code: silence });

  if (channel.setup === 'devices' && !canRing && reader.devices.length > 0)
    return failed({ code: 'no_reachable_device' });
  if (alert && !routing.isPastRate) alert.paged[targetOf(delivery)] = now;
  if (channel.setup === 'devices' && !canRing) return settled({ code: 'no_push_device' });
  delivery.waitsFor = 'slot';
  return delivery;
}

interface Choices {
  instanceCode?: string;
  except?: Place[];
}

/** Names that reach the same target, such as `webhook` and `webhook:ops`, make one delivery. */
function routeEach(channels: Channels, routing: Routing, names: string[], { instanceCode, except }: Choices) {
  const deliveries: NewDelivery[] = [];
  for (const name of names) {
    const named = splitTargetName(name);
    const channel = channels.get(named.channel);
    const code = named.instanceCode ?? instanceCode;
    const found = findTarget(routing.account, channel, code).instanceCode;
    const isSame = (place: Place) => place.channel === channel.type && place.instanceCode === found;
    const same = deliveries.find(isSame);
    if (same) same.followsDefault &&= !code;
    else if (!except?.some(isSame)) deliveries.push(routeTo(routing, channel, code));
  }
  return deliveries;
}

export const isPersonal = (channels: Channels, name: string) =>
  channels.get(splitTargetName(name).channel).setup !== 'instances';

/** In a team, instances are its own, and any other channel is that of each person whom `to` names. */
export function routeAll(channels: Channels, routing: Routing, names: string[], choices: Choices = {}) {
  if (!routing.account.team || routing.recipient) return routeEach(channels, routing, names, choices);
  const personal = names.filter((name) => isPersonal(channels, name));
  const own = names.filter((name) => !isPersonal(channels, name));
  const toPeople = recipientsOf(routing.account, routing.now, routing.alert, routing.to).flatMap((recipient) => {
    const except = choices.except?.filter(({ recipientId }) => recipientId === recipient.id);
    return routeEach(channels, { ...routing, recipient }, personal, { except });
  });
  return [...toPeople, ...routeEach(channels, routing, own, choices)];
}

/** For a delivery that starts again. Gives nothing if its recipient has left the team. */
export function routeAgain(channels: Channels, routing: Routing, earlier: Place & { targetId: string | null }) {
  const { targets, people } = routing.account;
  const recipient = people?.find(({ id }) => id === earlier.recipientId);
  if (earlier.recipientId && !recipient) return undefined;
  const code = targets.find(({ id }) => id === earlier.targetId)?.code ?? earlier.instanceCode;
  return routeTo({ ...routing, recipient }, channels.get(earlier.channel), code);
}

/** Of those targets that the account still has. */
export const namesOfPaged = ({ paged }: Alert, { id, targets }: Account) =>
  [{ id, type: 'app', code: null }, ...targets]
    .filter((target) => target.id in paged)
    .map(({ type, code }) => (code ? `${type}:${code}` : type));

export const reachesNobody = ({ status, note }: NewDelivery) => status === 'failed' || note?.code === 'no_push_device';
