import { sql } from 'kysely';
import type { NewAction, RequestResult } from '@multipush/contract/actions';
import type { Core } from '../../core.ts';
import { spend } from '../../db/allowances.ts';
import { ApiError, invalidField, orFail } from '../../http/api-error.ts';
import { announceChange } from '../../live/announce.ts';
import { currentTime, MINUTE, withDeadline } from '../../outside/clock.ts';
import { lockReaders, messageInInbox } from './readers.ts';

const CALLS_PER_MINUTE = 30;

/** Makes a button's request once, since it may not be safe to repeat. Of the reply, only its status is kept. */
export async function makeRequest(
  { db, clock, vault, http }: Pick<Core, 'db' | 'clock' | 'vault' | 'http'>,
  userId: string,
  messageId: string,
  index: number,
) {
  const { sealedRequests } = await messageInInbox(db, userId, messageId)
    .select('sealedRequests')
    .executeTakeFirstOrThrow(orFail('message_not_found'));
  const request = sealedRequests && vault.open<NewAction['request'][]>(sealedRequests)[index];
  if (!request) throw invalidField('index', 'must be that of a button with a request');
  const waitMs = await spend({ db, clock }, { key: `presses:${userId}`, max: CALLS_PER_MINUTE, periodMs: MINUTE });
  if (waitMs) throw new ApiError('too_many_presses', { waitMs });

  const calledAt = currentTime(clock);
  const reply = await withDeadline(clock, (signal) => http.request({ ...request, signal }));
  const result: RequestResult =
    reply.kind === 'answered'
      ? { calledAt, ok: reply.ok, status: reply.status }
      : { calledAt, ok: false, reason: reply.reason };

  await db.transaction().execute(async (tx) => {
    await announceChange(tx, await lockReaders(tx, messageId), 'answers');
    await tx
      .updateTable('messages')
      .set({ actions: sql`jsonb_set(actions, ${[index, 'result']}, ${JSON.stringify(result)})` })
      .where('id', '=', messageId)
      .execute();
  });
  return result;
}
