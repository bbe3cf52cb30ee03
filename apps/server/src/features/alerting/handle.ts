// What a person, or the token that sent it, can do about an alert.
import { acknowledge, type Actor } from '../../alerts/alert.ts';
import { describeAlert } from '../../alerts/describe.ts';
import { alertWithId, updateAlerts } from '../../alerts/store.ts';
import { withUserLock, type Db } from '../../db/database.ts';
import { ApiError, orFail } from '../../http/api-error.ts';
import { changeEntries } from '../../live/entries.ts';
import { currentDate, currentTime } from '../../outside/clock.ts';
import type { Parts } from '../../parts.ts';
import { sendFromServer, type BatchNeeds } from '../../send/batch.ts';
import { resolutionNotice } from '../../send/notices.ts';
import { namesOfPaged } from '../../send/route.ts';
import { lockActiveSender } from '../../send/senders.ts';
import { readOccurrences } from '../inbox/changes.ts';

type Caller = Actor & { userId: string; tokenId?: string };

async function findAlertOf(db: Db, { userId, tokenId }: Caller, messageId: string) {
  const { alert, ...message } = await db
    .selectFrom('messages')
    .select(['id', 'count', 'source', 'alertId', alertWithId('messages.alertId').as('alert')])
    .where((eb) => eb.and({ id: messageId, userId, tokenId }))
    .executeTakeFirstOrThrow(orFail('message_not_found'));
  if (!alert) throw new ApiError('not_an_alert');
  // What the person saw was an earlier firing.
  if (message.count < alert.firedCount) throw new ApiError('alert_fired_again');
  return { alert, message };
}

/** With `until`, it is a snooze. Either reads the message too. */
export const acknowledgeMessage = (
  { db, clock }: Pick<Parts, 'db' | 'clock'>,
  caller: Caller,
  messageId: string,
  until?: number,
) =>
  withUserLock(db, caller.userId, async (tx) => {
    const { alert, message } = await findAlertOf(tx, caller, messageId);
    acknowledge(alert, { userId: caller.userId, via: caller.via }, clock.now(), until);
    await readOccurrences(tx, caller.userId, message, currentDate(clock));
    await updateAlerts(tx, currentTime(clock), [alert]);
    return describeAlert(alert);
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
    const origin = { token, sourceId, source: message.source ?? '', isNotice: true, actor: tokenId ? {} : { userId } };
    const isQuiet = priority === 'low' || paged.length === 0;
    const sent = await sendFromServer(needs, tx, userId, { ...draft, priority: isQuiet ? 'low' : 'normal' }, origin);
    if (sent && !tokenId)
      await changeEntries(tx, { userId, messageIds: [sent.id] }, { readAt: currentDate(needs.clock) });
    return (await findAlertOf(tx, caller, messageId)).alert;
  });
  needs.worker.wake();
  return describeAlert(resolved);
}
