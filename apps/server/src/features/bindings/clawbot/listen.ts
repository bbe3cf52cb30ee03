import type { ClawBotApi } from '../../../channels/clawbot/api.ts';
import type { Core } from '../../../core.ts';
import { announceChange } from '../../../live/announce.ts';
import { setProblem } from '../../../delivery/problems.ts';
import { moveRequest } from '../requests.ts';
import type { Poll, Round } from './poller.ts';
import { findSession } from './sessions.ts';

/** Waits for the user to write to their bot, which lets it send again. What they write is not kept. */
export async function listenOnce(
  core: Pick<Core, 'db' | 'clock' | 'vault'>,
  api: ClawBotApi,
  poll: Poll,
): Promise<Round> {
  const { vault, clock } = core;
  const { userId } = poll;
  const session = await findSession(core, userId);
  if (!session) return { kind: 'ended' };
  const { bindingId } = session;

  const answer = await api.pollMessages(session.bot, session.address, session.cursor, poll.signal);
  if (answer.kind === 'gone') await poll.commit((tx) => setProblem(tx, userId, [bindingId], answer.reason));
  if (answer.kind !== 'ok') return answer;

  const { context, at } = answer.value;
  const cursor = answer.value.cursor || session.cursor;
  const hasMoved = cursor !== session.cursor;
  // While the cursor stands still, the provider tells of the same message again.
  const hasWritten = context && (hasMoved || context !== session.context);
  if (!hasMoved && !hasWritten) return { kind: 'quiet' };

  await poll.commit(async (db) => {
    const update = db.updateTable('clawbotSessions').where('bindingId', '=', bindingId);
    await update.set({ sealedCursor: vault.seal(cursor) }).execute();
    if (!hasWritten) return;

    const wroteAt = new Date(Math.min(at || Infinity, clock.now()));
    const newTurn = { turn: session.turn + 1, sealedContext: vault.seal(context), wroteAt, sent: 0, refused: false };
    await update.set(newTurn).execute();
    await setProblem(db, userId, [bindingId], null);
    await moveRequest({ ...core, db }, { userId, type: 'clawbot' }, { stage: 'done' }, 'clawbot_write');
    await announceChange(db, [userId], 'channels');
  });
  return { kind: hasWritten ? 'news' : 'quiet' };
}
