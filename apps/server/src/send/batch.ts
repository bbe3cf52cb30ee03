import type { Delivery } from '@multipush/contract/deliveries';
import type { SendReply } from '@multipush/contract/send';
import { mayNamePictures } from '@multipush/render';
import type { Alert } from '../alerts/alert.ts';
import { findAlertsByKey, saveAlerts, type ListedAlert } from '../alerts/store.ts';
import type { Channels } from '../channels/registry.ts';
import type { Core } from '../core.ts';
import type { Connection, Db } from '../db/database.ts';
import type { Account, Accounts, Token } from '../delivery/accounts.ts';
import type { Claim, NewDelivery } from '../delivery/delivery.ts';
import { describeDelivery } from '../delivery/describe.ts';
import { findMember } from '../delivery/teams.ts';
import type { Worker } from '../delivery/worker.ts';
import { attachFiles, type Attaching } from '../files/handles.ts';
import { addPictureFetches } from '../files/picture-queue.ts';
import { ApiError, invalidField } from '../http/api-error.ts';
import { MINUTE } from '../outside/clock.ts';
import { storeActions } from './actions.ts';
import type { Draft } from './draft.ts';
import { NOTICE, rateNotice } from './notices.ts';
import { planMessage, priorityOf, type Origin, type Plan } from './plan.ts';
import { countAgainstRate, lastUseOf } from './rate.ts';
import { hasTarget } from './route.ts';
import { applyRules } from './rules.ts';
import { sendTimeOf, startSchedule, type Schedule } from './schedule.ts';
import { lockActiveSender, type Sender } from './senders.ts';
import { foldEntries, noteTokenUses, storeMemberEntries, storeMessages } from './store.ts';
import type { Additions, EntryChange } from './store.ts';

export type BatchNeeds = Pick<Core, 'settings' | 'clock' | 'vault'> & { channels: Channels; accounts: Accounts };

const rateRefusal = (limit: number, waitMs: number) =>
  new ApiError('rate_limited', { waitMs, message: `a token may send ${limit} times a minute` });

/** Messages that share a commit. With a worker, a delivery that it has room for is stored as already claimed. */
export function startBatch(needs: BatchNeeds, tx: Connection, worker?: Worker) {
  const { settings, clock, vault, channels } = needs;
  const now = clock.now();
  const createdAt = new Date(now);
  const time = createdAt.toISOString();
  const senders = new Set<Sender>();
  const knownAlerts = new Map<string, ListedAlert>();
  const changedAlerts = new Map<string, Alert>();
  const messages: Additions['messages'] = [];
  const deliveries: NewDelivery[] = [];
  const claims: (Claim & { delivery: NewDelivery })[] = [];
  const memberEntries: EntryChange[] = [];
  const foldedEntries: EntryChange[] = [];
  const usedTokenIds: string[] = [];
  const withActions: Parameters<typeof storeActions>[3] = [];
  const files: Attaching[] = [];
  const withPictures: Plan['message'][] = [];
  let schedule: Schedule | undefined;
  const openSchedule = () => (schedule ??= startSchedule(needs, tx, now));

  const describe = (
    { id, channel, instanceCode, cause, status, error, note, recipientId }: NewDelivery,
    { team }: Account,
  ) =>
    describeDelivery({
      id,
      channel,
      instanceCode,
      recipient: recipientId ? { userId: recipientId, name: findMember(team, recipientId)?.name ?? null } : undefined,
      cause: cause as Delivery['cause'],
      status,
      error,
      note,
      attempts: 0,
      updatedAt: time,
    });

  function claimIfRoom(sender: Sender, plan: Plan, sourceId: string | null) {
    for (const delivery of plan.deliveries) {
      if (!delivery.waitsFor || !worker?.reserve(delivery)) continue;
      const { account, unread } = sender.readers?.find(({ userId }) => userId === delivery.recipientId) ?? sender;
      const { id: messageId, url = null, params = {} } = plan.message;
      const message = { ...plan.message, messageId, url, params, createdAt, sourceId };
      const claimed = Object.assign(delivery, { waitsFor: 'result', attempts: 1, claim: 1 });
      claims.push({ delivery: claimed, message, account, owner: sender.account, unread });
    }
  }

  /** Lists a message in its sender's inbox and its readers', in place of the last occurrence. Gives whose they are. */
  function list(
    sender: Sender,
    message: Plan['message'],
    { onlyTo }: Origin,
    last?: Pick<ListedAlert, 'messageId' | 'unreadBy'>,
  ) {
    const readers = sender.readers?.filter(({ userId }) => userId === (onlyTo ?? userId)) ?? [];
    return [sender, ...readers].map((inbox) => {
      const { userId } = inbox;
      senders.add(inbox);
      if (inbox === sender) messages.push(Object.assign(message, { seq: ++inbox.seq }));
      else memberEntries.push({ messageId: message.id, userId, teamId: sender.userId, seq: ++inbox.seq });
      if (last) foldedEntries.push({ messageId: last.messageId, userId, seq: ++inbox.seq });
      if (!last?.unreadBy.includes(userId)) inbox.unread++;
      return userId;
    });
  }

  const alertOf = ({ key }: Draft, { sourceId }: Origin) => (key ? knownAlerts.get(sourceId + key) : undefined);
  const withRules = ({ account }: Sender, draft: Draft, origin: Origin) =>
    applyRules(draft, origin, account, alertOf(draft, origin), now);

  function add(sender: Sender, draft: Draft, origin: Origin): SendReply {
    const last = alertOf(draft, origin);
    // Planning makes the alert this message's.
    const replaced = last && { messageId: last.messageId, unreadBy: last.unreadBy };
    const plan = planMessage(draft, origin, { account: sender.account, channels, last, now });
    const { message, alert } = plan;
    const unreadBy = list(sender, message, origin, replaced);
    if (alert) {
      knownAlerts.set(alert.sourceId + alert.key, Object.assign(alert, { unreadBy }));
      changedAlerts.set(alert.id, alert);
    }
    deliveries.push(...plan.deliveries);
    if (mayNamePictures(draft) || draft.files?.some(({ url }) => url)) withPictures.push(message);
    const hasActions = draft.actions?.length || draft.allowReply;
    if (hasActions) withActions.push({ id: message.id, draft });
    if (draft.files?.length) files.push({ userId: sender.userId, messageId: message.id, files: draft.files });
    // A message with files or buttons is claimed from the database, which alone knows what has become of each.
    else if (!hasActions) claimIfRoom(sender, plan, origin.sourceId ?? null);
    return { id: message.id, deliveries: plan.deliveries.map((each) => describe(each, sender.account)) };
  }

  function rateOf({ rates }: Sender, { id }: Token) {
    const known = rates.find((each) => each.id === id)?.rate;
    const rate = known ?? { sends: [] };
    if (!known) rates.push({ id, rate });
    if (Math.floor(lastUseOf(rate) / MINUTE) < Math.floor(now / MINUTE)) usedTokenIds.push(id);
    return rate;
  }

  return {
    createdAt,
    add: (sender: Sender, draft: Draft, origin: Origin) => add(sender, withRules(sender, draft, origin), origin),

    /** Must follow the locks, and come before adding a draft that has a `key`. */
    async loadAlerts(names: { sourceId: string; key: string }[]) {
      if (names.length === 0) return;
      for (const alert of await findAlertsByKey(tx, names)) knownAlerts.set(alert.sourceId + alert.key, alert);
    },

    /** Likewise, for a draft of these users' that has a time. */
    loadSchedule: (userIds: string[]) => userIds.length > 0 && openSchedule().load(userIds),

    addWithinRate(sender: Sender, token: Token, draft: Draft, keepPastRate?: boolean) {
      const { userId, account } = sender;
      const sendAt = sendTimeOf(draft, now);
      if (sendAt instanceof ApiError) return sendAt;
      if (sendAt && !openSchedule().hasRoom(userId, token, draft)) return new ApiError('too_many_scheduled');
      if (draft.answerTo && !hasTarget(channels, account, draft.answerTo))
        return invalidField('answerTo', 'must be the code of one of your webhook instances');

      const origin = { token, source: token.name, sourceId: token.id };
      const routed = sendAt ? draft : withRules(sender, draft, origin);
      const limit = settings.SEND_RATE_PER_MINUTE;
      const isUrgent = priorityOf(routed, token) === 'urgent';
      const endsAlert =
        draft.resolved === true && (knownAlerts.get(token.id + draft.key)?.state ?? 'resolved') !== 'resolved';
      const counted = { keepPastRate, isUrgent, endsAlert, isForLater: sendAt !== undefined };
      const excess = countAgainstRate(rateOf(sender, token), limit, now, counted);
      senders.add(sender);
      if (excess?.isFirst)
        add(sender, rateNotice(sender.account.language, token.name, limit, { ...excess, isUrgent }), NOTICE);
      if (excess && !excess.isKept) return rateRefusal(limit, excess.waitMs);
      if (draft.key) openSchedule().replace(token.id, draft.key);
      if (sendAt) return openSchedule().add({ userId, token, draft, sendAt });
      return add(sender, routed, excess ? { ...origin, isPastRate: true } : origin);
    },

    /** Sends every statement before it returns, so that a commit can follow at once. */
    store: () =>
      Promise.all([
        senders.size > 0 && storeMessages(tx, time, { senders, messages, deliveries }),
        files.length > 0 && attachFiles(tx, files),
        withPictures.length > 0 && addPictureFetches(tx, time, withPictures),
        withActions.length > 0 && storeActions(vault, tx, now, withActions),
        schedule?.store(),
        memberEntries.length > 0 && storeMemberEntries(tx, memberEntries),
        foldedEntries.length > 0 && foldEntries(tx, foldedEntries),
        changedAlerts.size > 0 && saveAlerts(tx, time, [...changedAlerts.values()]),
        usedTokenIds.length > 0 && noteTokenUses(tx, time, usedTokenIds),
      ]),

    /** Hands the worker its claims, or gives their slots back. */
    finish(isCommitted: boolean) {
      const isStored = ({ delivery }: (typeof claims)[number]) => isCommitted && delivery.waitsFor === 'result';
      for (const claim of claims) if (!isStored(claim)) worker?.release(claim.delivery);
      worker?.deliver(claims.filter(isStored));
      if (deliveries.some(({ waitsFor }) => waitsFor && waitsFor !== 'result')) worker?.wake();
    },
  };
}

/**
 * Sends with no rate to keep to, as part of the transaction that decides to, so that it happens exactly once.
 * Gives nothing if the account is closed. Wake the worker once `tx` has committed.
 */
export async function sendFromServer(needs: BatchNeeds, tx: Db, userId: string, draft: Draft, origin: Origin) {
  const sender = await lockActiveSender(needs.accounts, tx, userId);
  if (!sender) return undefined;
  const batch = startBatch(needs, tx);
  await batch.loadAlerts(origin.sourceId && draft.key ? [{ sourceId: origin.sourceId, key: draft.key }] : []);
  const reply = batch.add(sender, draft, origin);
  await batch.store();
  return reply;
}
