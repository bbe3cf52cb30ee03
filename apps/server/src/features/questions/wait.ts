import { asksQuestion, stateOfQuestion } from '@multipush/contract/actions';
import { ApiError, orFail } from '../../http/api-error.ts';
import type { Callers } from '../../http/api.ts';
import { SECOND } from '../../outside/clock.ts';
import type { Parts } from '../../parts.ts';
import { draftOf, findScheduled } from '../scheduled/queries.ts';
import { messageInInbox } from './readers.ts';

type Needs = Pick<Parts, 'db' | 'clock' | 'vault' | 'hub' | 'stopping'>;
type Caller = Callers['userOrToken'];

/** Gives nothing for one that has yet to go out. Its sender still gets an answer whose message has been deleted. */
async function findQuestion({ db, vault }: Needs, { userId, tokenId }: Caller, id: string) {
  const scheduled = await findScheduled(db, { userId, tokenId }, id);
  if (scheduled && !asksQuestion(draftOf(vault, scheduled))) throw new ApiError('not_a_question');
  if (scheduled) return undefined;

  const sent = db.selectFrom('messages').where((eb) => eb.and({ id, tokenId }));
  const { question, deletedAt } = await (tokenId ? sent : messageInInbox(db, userId, id))
    .select(['question', 'deletedAt'])
    .executeTakeFirstOrThrow(orFail('message_not_found'));
  if (deletedAt && !question?.answer) throw new ApiError('message_not_found');
  if (!question) throw new ApiError('not_a_question');
  return question;
}

/** The question's state once it is answered or has expired, or as it stands when the time is up or the server stops. */
export async function awaitAnswer(needs: Needs, caller: Caller, id: string, seconds = 0) {
  const { clock, hub, stopping } = needs;
  const end = clock.now() + seconds * SECOND;
  let news = Promise.withResolvers<void>();
  const wake = () => news.resolve();
  const stopWatching = hub.watch(id.toLowerCase(), wake);
  stopping.signal.addEventListener('abort', wake);
  try {
    for (;;) {
      const question = await findQuestion(needs, caller, id);
      const now = clock.now();
      const state = question ? stateOfQuestion(question, now) : ('scheduled' as const);
      if (state === 'answered' || state === 'expired' || now >= end || stopping.signal.aborted)
        return { state, answer: question?.answer ?? null };

      const expiry = question?.expiresAt ? Date.parse(question.expiresAt) : Infinity;
      const timer = clock.setTimeout(wake, Math.min(end, expiry) - now);
      await news.promise;
      clock.clearTimeout(timer);
      news = Promise.withResolvers();
    }
  } finally {
    stopWatching();
    stopping.signal.removeEventListener('abort', wake);
  }
}
