import { setImmediate as nextTurn, setTimeout as pause } from 'node:timers/promises';
import type { Core } from '../core.ts';
import { createBatcher } from '../db/batcher.ts';
import { currentTime, SECOND } from '../outside/clock.ts';
import type { Accounts } from './accounts.ts';
import { createAttempter, type AttemptNeeds, type SilencePolicy } from './attempt.ts';
import type { Claim } from './delivery.ts';
import { claimDue, recordResults } from './queue.ts';
import { resultOf, type Result } from './result.ts';
import { createSlots, type Call } from './slots.ts';

/** Finds retries that have come due, and what another process has no room for. */
const POLL_INTERVAL = SECOND / 2;
const GATHER = { ms: 30, until: 100 };

type Needs = AttemptNeeds & Pick<Core, 'background' | 'metrics'> & { accounts: Accounts };

export type Worker = ReturnType<typeof createWorker>;

/** Claims deliveries in batches but finishes each on its own, so that a slow call holds back no other. */
export function createWorker(needs: Needs, reasonForSilence: SilencePolicy) {
  const { preparedDb, accounts, clock, background, metrics } = needs;
  const slots = createSlots();
  const attempt = createAttempter(needs, reasonForSilence);

  const record = createBatcher(async (batch: Result[][]) => {
    const isMoreDue = await preparedDb.pipeline((tx) =>
      tx.commitWith(recordResults(tx, currentTime(clock), batch.flat())),
    );
    if (isMoreDue) poll.wake();
    // In a rush, the next results do better to gather than to pay for a commit each.
    else if (batch.length > 1 && batch.length < GATHER.until) await pause(GATHER.ms);
    return batch;
  });

  // If this throws, the claim runs out and the delivery is claimed again.
  async function deliver(claim: Claim, wasQueued: boolean) {
    const { delivery } = claim;
    let mayBeAwaited = wasQueued;
    const attempted = await attempt(claim).finally(() => {
      mayBeAwaited ||= !slots.hasRoomFor(delivery);
      slots.release(delivery);
    });
    const results = [delivery, ...(attempted.alongside ?? [])].map((each) => resultOf(each, attempted, clock.now()));
    for (const result of results) if (result.attempt) metrics.countAttempt(result);
    if (mayBeAwaited) poll.wake();
    await record(results);
    // What waits for a pace is claimed only once its target has no call under way.
    if (wasQueued) poll.wake();
  }

  let lastTarget: string | undefined;
  let claimedThisRound = 0;

  /** Tells whether to go on: it stops once a whole round of the targets has given nothing. */
  async function claimNext() {
    const due = await claimDue(preparedDb, currentTime(clock), slots.room(), lastTarget);
    if (!due) return false;
    // A broadcast would fill the cache with accounts that send nothing.
    const owners = await accounts(preparedDb, due.versions, { keep: false });
    const messages = new Map(
      due.messages.map((each) => [each.messageId, { ...each, createdAt: new Date(each.createdAt) }]),
    );
    for (const { unread, alertState, ...delivery } of due.deliveries) {
      const [owner, account] = [owners.get(delivery.userId), owners.get(delivery.recipientId ?? delivery.userId)];
      const message = messages.get(delivery.messageId);
      if (!owner || !account || !message) continue;
      slots.take(delivery);
      background.run('delivering', deliver({ delivery, message, account, owner, unread, alertState }, true));
    }

    claimedThisRound = (lastTarget ? claimedThisRound : 0) + due.deliveries.length;
    lastTarget = due.lastTarget ?? undefined;
    return lastTarget !== undefined || claimedThisRound > 0;
  }

  const poll = background.poll('claiming deliveries', POLL_INTERVAL, claimNext);

  return {
    ...poll,

    /** Takes a slot for a delivery that is about to be stored, if there is one. Then `deliver` or `release` it. */
    reserve(delivery: Call) {
      const hasRoom = slots.hasRoomFor(delivery);
      if (hasRoom) slots.take(delivery);
      return hasRoom;
    },
    release: slots.release,
    /** Their senders are answered first. */
    deliver(claims: Claim[]) {
      const startAll = () => claims.forEach((claim) => background.run('delivering', deliver(claim, false)));
      if (claims.length > 0) background.run('delivering', nextTurn().then(startAll));
    },
  };
}
