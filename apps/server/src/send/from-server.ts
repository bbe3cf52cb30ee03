import { withUserLock, type Db } from '../db/database.ts';
import { startBatch, type SendNeeds } from './batch.ts';
import type { Draft } from './draft.ts';
import type { Origin } from './plan.ts';
import { loadSenders } from './senders.ts';

/**
 * Sends with no token, as part of the transaction that decides to, so that it happens exactly once.
 * Wake the worker once `tx` has committed.
 */
export const sendFromServer = (
  needs: SendNeeds,
  tx: Db,
  userId: string,
  draft: Draft,
  origin: Pick<Origin, 'source' | 'isNotice'>,
) =>
  withUserLock(tx, userId, async (locked) => {
    const batch = startBatch(needs, { willPublish: false });
    for (const sender of await loadSenders(locked, [userId])) batch.plan(draft, { sender, ...origin });
    await batch.store(locked);
  });
