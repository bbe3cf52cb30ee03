// What a person, or the token that sent it, can do about an alert.
import { acknowledge, handOver, type Actor } from '../../alerts/alert.ts';
import { describeAlert } from '../../alerts/describe.ts';
import { passOnIfUnheard } from '../../alerts/on-call.ts';
import { holdIfMuted } from '../../alerts/silence.ts';
import { alertWithId, updateAlerts } from '../../alerts/store.ts';
import { statement, withUserLock, type Db } from '../../db/database.ts';
import { supersedeOthersPages } from '../../delivery/queue.ts';
import { ApiError, orFail } from '../../http/api-error.ts';
import type { Acting } from '../../http/api.ts';
import { announceChange } from '../../live/announce.ts';
import { changeEntries } from '../../live/entries.ts';
import { currentDate, currentTime } from '../../outside/clock.ts';
import type { Parts } from '../../parts.ts';
import { sendFromServer, type BatchNeeds } from '../../send/batch.ts';
import { resolutionNotice } from '../../send/notices.ts';
import { hasTarget, isPersonal, namesOfPaged } from '../../send/route.ts';
import { lockActiveSender } from '../../send/senders.ts';
import { readOccurrences } from '../inbox/changes.ts';
import { actingFor, personIdOf } from '../teams/acting.ts';
import { addPages, escalateTo, requestedNamesOf } from './steps.ts';

type Caller = Actor & Acting & { tokenId?: string };

/** A token that has moved to a team may name a message from before. The team's latest of that alert stands for it. */
const selectSuccessor = statement<{ id: string }>(`
  select moved.message_id as id from messages sent
  join alerts former on former.id = sent.alert_id and sent.count >= former.fired_count
  join alerts moved on (moved.source_id, moved.key, moved.fired_at) = (sent.token_id, former.key, former.fired_at)
  where sent.id = $1 and sent.token_id = $2 and moved.id <> former.id`);

async function findAlertOf(db: Db, { userId, tokenId, member }: Caller, messageId: string) {
  // They may have been removed since the gate let them in.
  if (member && !(await actingFor(db, member.userId, 'team', userId))) throw new ApiError('message_not_found');
  const [successor] = tokenId ? await selectSuccessor(db, messageId, tokenId) : [];
  const { alert, ...message } = await db
    .selectFrom('messages')
    .select(['id', 'count', 'source', 'alertId', alertWithId('messages.alertId').as('alert')])
    .where((eb) => eb.and({ id: successor?.id ?? messageId, userId, tokenId }))
    .executeTakeFirstOrThrow(orFail('message_not_found'));
  if (!alert) throw new ApiError('not_an_alert');
  // What the person saw was an earlier firing.
  if (message.count < alert.firedCount) throw new ApiError('alert_fired_again');
  return { alert, message };
}

/** A link or a call acknowledges only the firing that it was sent for, whose occurrence has this count. */
export const findLaterFiring = (db: Db, alertId: string, count: number) =>
  db
    .selectFrom('alertEvents as event')
    .innerJoin('messages', 'messages.id', 'event.messageId')
    .select('event.id')
    .where('event.alertId', '=', alertId)
    .where('kind', 'in', ['fired', 'reopened'])
    .where('count', '>', count)
    .limit(1)
    .executeTakeFirst();

/** With `until`, it is a snooze. From a person, either reads the message too. */
export const acknowledgeMessage = (
  { db, clock }: Pick<Parts, 'db' | 'clock'>,
  caller: Caller,
  messageId: string,
  until?: number,
) =>
  withUserLock(db, caller.userId, async (tx) => {
    const { alert, message } = await findAlertOf(tx, caller, messageId);
    const personId = caller.tokenId ? undefined : personIdOf(caller);
    acknowledge(alert, { userId: personId, via: caller.via }, clock.now(), until);
    if (personId) await readOccurrences(tx, personId, message, currentDate(clock));
    await updateAlerts(tx, currentTime(clock), [alert]);
    return describeAlert((await findAlertOf(tx, caller, messageId)).alert);
  });

/** Sends the occurrence that says so, to every target that was paged. */
export async function resolveMessage(
  needs: BatchNeeds & Pick<Parts, 'db' | 'worker'>,
  caller: Caller,
  messageId: string,
) {
  const { userId, tokenId } = caller;
  const resolved = await needs.db.transaction().execute(async (tx) => {
    const account = (await lockActiveSender(needs.accounts, tx, userId))?.account;
    const { alert, message } = await findAlertOf(tx, caller, messageId);
    if (!account || alert.state === 'resolved') return alert;

    const { key, sourceId, title, priority } = alert;
    const paged = namesOfPaged(alert, account);
    const draft = { ...resolutionNotice(account.language, title), key, channels: paged, fallback: [], resolved: true };
    const token = account.tokens.find(({ id }) => id === sourceId);
    const origin = {
      token,
      sourceId,
      source: message.source ?? '',
      isNotice: true,
      actor: tokenId ? {} : { userId: personIdOf(caller) },
    };
    const isQuiet =
      priority === 'low' ||
      [account, ...(account.people ?? [])].every((each) => namesOfPaged(alert, each).length === 0);
    const sent = await sendFromServer(needs, tx, userId, { ...draft, priority: isQuiet ? 'low' : 'normal' }, origin);
    if (sent && !tokenId)
      await changeEntries(
        tx,
        { userId: personIdOf(caller), messageIds: [sent.id] },
        { readAt: currentDate(needs.clock) },
      );
    return (await findAlertOf(tx, caller, messageId)).alert;
  });
  needs.worker.wake();
  return describeAlert(resolved);
}

/** Pages that member's devices, and each channel of theirs that the send asked for. */
export async function handOverMessage(
  needs: BatchNeeds & Pick<Parts, 'db' | 'worker'>,
  caller: Caller,
  messageId: string,
  { userId: to, note }: { userId: string; note?: string },
) {
  const { db, accounts, channels, clock, worker } = needs;
  const handed = await db.transaction().execute(async (tx) => {
    const account = (await lockActiveSender(accounts, tx, caller.userId))?.account;
    const { alert } = await findAlertOf(tx, caller, messageId);
    const taker = account?.people?.find(({ id }) => id === to);
    if (!account || !taker) throw new ApiError('member_not_found', { field: 'userId' });
    if (alert.state === 'resolved') throw new ApiError('alert_over');

    handOver(alert, { userId: personIdOf(caller), toUserId: to, note }, clock.now());
    holdIfMuted(account, alert, clock.now());
    const personal = (await requestedNamesOf(tx, alert)).filter(
      (name) => isPersonal(channels, name) && hasTarget(channels, taker, name),
    );
    const pages = escalateTo(needs, account, alert, [{ channels: ['app', ...personal], to }]);
    passOnIfUnheard(alert, pages, clock.now());
    const time = currentTime(clock);
    await supersedeOthersPages(tx, time, alert.id, to);
    await addPages(tx, time, account, pages);
    await updateAlerts(tx, time, [alert]);
    await announceChange(tx, [account.id], 'deliveries');
    return (await findAlertOf(tx, caller, messageId)).alert;
  });
  worker.wake();
  return describeAlert(handed);
}
