import { asksQuestion, stateOfQuestion } from '@multipush/contract/actions';
import { ApiError, orFail } from '../../http/api-error.ts';
import type { Callers } from '../../http/api.ts';
import { waitFor, type WaitNeeds } from '../../live/wait.ts';
import { SECOND } from '../../outside/clock.ts';
import type { Parts } from '../../parts.ts';
import { draftOf, findScheduled } from '../scheduled/queries.ts';
import { messageInInbox } from './readers.ts';

type Needs = WaitNeeds & Pick<Parts, 'db' | 'vault'>;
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
  const { clock } = needs;
  const end = clock.now() + seconds * SECOND;
  const question = await waitFor(needs, {
    on: id,
    look: () => findQuestion(needs, caller, id),
    until: (seen) => (seen?.answer ? 0 : Math.min(end, seen?.expiresAt ? Date.parse(seen.expiresAt) : Infinity)),
  });
  const state = question ? stateOfQuestion(question, clock.now()) : ('scheduled' as const);
  return { state, answer: question?.answer ?? null };
}
