import type { SendReply } from '@multipush/contract/send';
import type { Channels } from '../../channels/registry.ts';
import type { Core } from '../../core.ts';
import { inTransaction, type Db } from '../../db/database.ts';
import type { DeliveryQueue } from '../../delivery/queue.ts';
import type { Worker } from '../../delivery/worker.ts';
import { ApiError } from '../../http/api-error.ts';
import type { Hub } from '../../live/hub.ts';
import { currentDate } from '../../outside/clock.ts';
import { toItem } from '../inbox/items.ts';
import type { Draft } from './draft.ts';
import { planMessage, replyTo, type PlannedMessage } from './plan.ts';
import { countSend, waitForRoom } from './rate-window.ts';
import type { Sender, SenderToken } from './senders.ts';
import { storeMessages } from './store.ts';

export interface SendNeeds extends Core {
  channels: Channels;
  deliveryQueue: DeliveryQueue;
  worker: Worker;
  hub: Hub;
}

export type Batch = ReturnType<typeof startBatch>;

const queuedIn = (messages: PlannedMessage[]) =>
  messages.flatMap(({ userId, deliveries }) =>
    deliveries.filter(({ status }) => status === 'queued').map(({ id, targetId }) => ({ id, userId, targetId })),
  );

/** Sends that share a commit: `add` each, `store` them all, and `publish` once that has committed. */
export function startBatch({ settings, clock, channels, deliveryQueue, worker, hub }: SendNeeds) {
  const now = currentDate(clock);
  const createdAt = now.toISOString();
  const planned = new Map<Sender, PlannedMessage[]>();
  let taken = new Map<string, number>();
  let hasJobs = false;

  const describe = (
    { id, title, content, contentType, priority, requestedChannels, tokenId, source }: PlannedMessage,
    seq: number,
  ) =>
    toItem({
      id,
      seq,
      title,
      content,
      contentType,
      priority,
      requestedChannels,
      tokenId,
      topicId: null,
      source,
      createdAt,
      readAt: null,
    });

  return {
    now,

    /** The answer holds only if the sender turns out to be taken. That goes for a refusal too. */
    add(sender: Sender, token: SenderToken, draft: Draft): SendReply | ApiError {
      const messages = planned.get(sender) ?? [];
      planned.set(sender, messages);

      const limit = settings.SEND_RATE_PER_MINUTE;
      const waitMs = waitForRoom(token.window, limit, now.getTime());
      if (waitMs > 0)
        return new ApiError('rate_limited', { waitMs, message: `a token may send ${limit} times a minute` });
      token.window = countSend(token.window, limit, now.getTime());

      const message = planMessage(channels, sender, token, draft);
      messages.push(message);
      return replyTo(message, createdAt);
    },

    async store(db: Db) {
      if (planned.size === 0) return;
      const queued = queuedIn([...planned.values()].flat());
      hasJobs = queued.length > 0;
      const write = async (tx: Db) => {
        taken = await storeMessages(tx, planned, now, hub.origin);
        await deliveryQueue.add(
          tx,
          queued.filter(({ userId }) => taken.has(userId)),
        );
      };
      // One statement is a transaction by itself.
      await (hasJobs ? inTransaction(db, write) : write(db));
    },

    took: (sender: Sender) => taken.has(sender.userId),

    publish() {
      for (const [sender, messages] of planned) {
        const seqBefore = taken.get(sender.userId);
        if (seqBefore === undefined) continue;
        sender.version++;
        messages.forEach((message, index) => {
          const seq = seqBefore + index + 1;
          hub.arrived(sender.userId, seq, () => describe(message, seq));
        });
      }
      if (hasJobs) worker.wake();
    },
  };
}
