import { stateOfQuestion, type Action, type Question } from '@multipush/contract/actions';
import type { NewAnswer } from '@multipush/contract/questions';
import { acknowledge } from '../../alerts/alert.ts';
import { alertWithId, updateAlerts } from '../../alerts/store.ts';
import type { Db } from '../../db/database.ts';
import { addDeliveries } from '../../delivery/queue.ts';
import { ApiError, invalidField, orFail } from '../../http/api-error.ts';
import { announceChange } from '../../live/announce.ts';
import { changeEntries } from '../../live/entries.ts';
import { currentDate, currentTime } from '../../outside/clock.ts';
import type { Parts } from '../../parts.ts';
import { routeAll } from '../../send/route.ts';
import { lockActiveSender } from '../../send/senders.ts';
import { readOccurrences } from '../inbox/changes.ts';
import { lockReaders, messageInInbox } from './readers.ts';

type Needs = Pick<Parts, 'db' | 'clock' | 'accounts' | 'channels' | 'worker'>;

async function findQuestion(db: Db, userId: string, id: string) {
  const { question, ...message } = await messageInInbox(db, userId, id)
    .select(['id', 'userId as ownerId', 'tokenId', 'priority', 'actions', 'question', 'answerTo', 'count', 'alertId'])
    .select(alertWithId('messages.alertId').as('alert'))
    .executeTakeFirstOrThrow(orFail('message_not_found'));
  if (!question) throw new ApiError('not_a_question');
  return { ...message, question };
}

type Asked = Awaited<ReturnType<typeof findQuestion>>;

function checkAnswer(question: Question, actions: Action[] | null, { action, text }: NewAnswer, now: number) {
  const state = stateOfQuestion(question, now);
  if (state !== 'open') throw new ApiError(state === 'answered' ? 'already_answered' : 'question_expired');
  if (text && !question.allowReply) throw invalidField('text', 'is not taken by this question');
  if (action && !actions?.some(({ id }) => id === action)) throw invalidField('action', 'must be the id of a button');
  if (!action && !text) throw invalidField(question.allowReply ? 'text' : 'action', 'must not be empty');
}

/** The event is a delivery, and so is signed, retried and logged like any other. */
async function tellWebhook({ accounts, channels, clock }: Needs, tx: Db, asked: Asked) {
  const { id: messageId, ownerId, tokenId: sourceId, priority, answerTo } = asked;
  const account = answerTo && (await lockActiveSender(accounts, tx, ownerId))?.account;
  if (!account) return;
  const routing = { account, messageId, sourceId, priority, cause: 'answer', now: clock.now() } as const;
  const deliveries = routeAll(channels, routing, answerTo);
  for (const delivery of deliveries) delivery.needsFollowUp = delivery.status === 'failed';
  await addDeliveries(tx, currentTime(clock), deliveries);
}

export async function recordAnswer(needs: Needs, userId: string, messageId: string, given: NewAnswer) {
  const { db, clock, worker } = needs;
  // Only a question's reader may hold up its other readers.
  const { id, ownerId } = await findQuestion(db, userId, messageId);
  const member = await db
    .selectFrom('teamMembers')
    .select('name')
    .where((eb) => eb.and({ teamId: ownerId, userId }))
    .executeTakeFirst();
  const answer = {
    action: given.action || null,
    text: given.text || null,
    answeredAt: currentTime(clock),
    userId,
    ...member,
  };

  await db.transaction().execute(async (tx) => {
    const readers = await lockReaders(tx, id);
    const asked = await findQuestion(tx, userId, id);
    const { question, actions, alert, count } = asked;
    checkAnswer(question, actions, given, clock.now());
    await tx
      .updateTable('messages')
      .set({ question: JSON.stringify({ ...question, answer }), answerTo: null })
      .where('id', '=', id)
      .execute();

    await readOccurrences(tx, userId, asked, currentDate(clock));
    await changeEntries(tx, { messageIds: [id] });
    if (alert?.isTracked && count >= alert.newsCount) {
      acknowledge(alert, { userId }, clock.now());
      await updateAlerts(tx, currentTime(clock), [alert]);
    }
    await tellWebhook(needs, tx, asked);
    // A sender that is waiting watches the message's own id.
    await announceChange(tx, [...readers, id], 'answers');
  });
  worker.wake();
  return { answer };
}
