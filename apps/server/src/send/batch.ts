import type { SendReply } from '@multipush/contract/send';
import type { Channels } from '../channels/registry.ts';
import type { Core } from '../core.ts';
import { inTransaction, type Db } from '../db/database.ts';
import type { Express } from '../delivery/express.ts';
import type { DeliveryQueue } from '../delivery/queue.ts';
import type { Worker } from '../delivery/worker.ts';
import { ApiError } from '../http/api-error.ts';
import type { Hub } from '../live/hub.ts';
import { currentDate } from '../outside/clock.ts';
import { NOTICE, rateNotice } from './notices.ts';
import { toItem } from '../features/inbox/items.ts';
import type { Draft } from './draft.ts';
import { createFolds } from './folds.ts';
import { planMessage, replyTo, type Origin, type PlannedMessage } from './plan.ts';
import { countAgainstRate } from './rate.ts';
import type { Holder, Sender } from './senders.ts';
import { storeMessages } from './store.ts';
import { enqueueWork, workOf, type Work } from './work.ts';

export interface SendNeeds extends Core {
  channels: Channels;
  deliveryQueue: DeliveryQueue;
  worker: Worker;
  express: Express;
  hub: Hub;
}

interface TokenSend extends Holder {
  draft: Draft;
  keepPastRate?: boolean;
}

function asInboxItem(message: PlannedMessage, seq: number, createdAt: string) {
  const { id, title, content, contentType, priority, count, requestedChannels, tokenId, source } = message;
  const shown = { id, title, content, contentType, priority, count, requestedChannels, tokenId, source };
  return toItem({ ...shown, seq, createdAt, topicId: null, readAt: null });
}

/**
 * Sends that share a commit: `add` each, `store` them all, and `publish` once that has committed. Without
 * `willPublish`, every delivery is queued, and this process hears of the arrivals as the others do.
 */
export function startBatch(needs: SendNeeds, { willPublish = true } = {}) {
  const { settings, clock, channels, deliveryQueue, worker, express, hub, metrics } = needs;
  const now = currentDate(clock);
  const createdAt = now.toISOString();
  const folds = createFolds(now);
  const trip = willPublish ? express.startTrip(now) : undefined;
  const planned = new Map<Sender, PlannedMessage[]>();
  const withWork: Work[] = [];
  let taken = new Map<string, number>();
  const took = ({ userId }: { userId: string }) => taken.has(userId);

  function messagesOf(sender: Sender) {
    const messages = planned.get(sender) ?? [];
    planned.set(sender, messages);
    return messages;
  }

  function plan(draft: Draft, origin: Origin) {
    const message = planMessage(draft, origin, { channels, folds, now });
    messagesOf(origin.sender).push(message);
    const work = workOf(message, origin.token !== undefined && !draft.channels, trip);
    if (work) withWork.push(work);
    return replyTo(message, createdAt);
  }

  return {
    now,
    plan,
    took,

    /** Must come before adding a send that has a `key`. */
    loadFolds: (tx: Db, sends: TokenSend[]) =>
      folds.load(
        tx,
        sends.flatMap(({ token, draft: { key } }) => (key ? { tokenId: token.id, key } : [])),
      ),

    /** The answer holds only if the sender turns out to be taken. That goes for a refusal too. */
    add({ sender, token, draft, keepPastRate }: TokenSend): SendReply | ApiError {
      const limit = settings.SEND_RATE_PER_MINUTE;
      const excess = countAgainstRate(token.rate, limit, now.getTime(), keepPastRate);
      if (excess?.isFirst) plan(rateNotice(sender.language, token.name, limit, excess.isKept), { sender, ...NOTICE });
      if (!excess || excess.isKept)
        return plan(draft, { sender, token, source: token.name, isPastRate: excess?.isKept });

      messagesOf(sender);
      return new ApiError('rate_limited', {
        waitMs: excess.waitMs,
        message: `a token may send ${limit} times a minute`,
      });
    },

    async store(db: Db) {
      if (planned.size === 0) return;
      await trip?.prepare();
      const write = async (tx: Db) => {
        const stored = await storeMessages(tx, planned, now, willPublish ? hub.origin : undefined);
        await folds.replaceRows(tx);
        const work = withWork.filter(({ message }) => stored.has(message.userId));
        if (work.length > 0) await enqueueWork(tx, deliveryQueue, work);
        return stored;
      };
      // One statement is a transaction by itself.
      taken = await (withWork.length > 0 ? inTransaction(db, write) : write(db));
    },

    publish() {
      let accepted = 0;
      for (const [sender, messages] of planned) {
        const seqBefore = taken.get(sender.userId);
        if (seqBefore === undefined) continue;
        sender.version++;
        messages.forEach((message, index) => {
          if (!message.isNotice) accepted++;
          const seq = seqBefore + index + 1;
          hub.arrived(sender.userId, seq, () => asInboxItem(message, seq, createdAt));
        });
      }
      metrics.sends.inc(accepted);
      trip?.depart(took);
      if (withWork.length > 0) worker.wake();
    },
  };
}
