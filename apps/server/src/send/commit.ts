import type { SendReply } from '@multipush/contract/send';
import { createBatcher } from '../db/batcher.ts';
import { ApiError } from '../http/api-error.ts';
import { startBatch, type SendNeeds } from './batch.ts';
import type { Draft } from './draft.ts';
import { openKeyLedger } from './idempotency.ts';
import type { SenderMemory } from './memory.ts';
import { holdersAmong, lockSenders, type Sender } from './senders.ts';

export interface Pending {
  tokenHash: string;
  userId: string;
  draft: Draft;
  keepPastRate?: boolean;
  idempotency?: { key: string; fingerprint: string };
}

const ownerOf = ({ userId }: Pending) => userId;

/**
 * Commits sends in two ways that share all their rules.
 *
 * The quick way plans from the senders as they are remembered and is a single statement, which takes a sender only if
 * their version is still the same. So a revoked token, an edited target or another process's send is never missed: the
 * sender is looked up, and the send planned again. The sure way locks the senders, reads them and writes.
 */
export function createCommit(needs: SendNeeds, memory: SenderMemory) {
  async function commitFromMemory(sends: Pending[]) {
    const batch = startBatch(needs);
    const senders = new Map<string, Sender>();
    const planned = sends.map(({ tokenHash, draft, keepPastRate }) => {
      const holder = memory.get(tokenHash);
      if (!holder) return undefined;
      const { sender, token } = holder;
      // A token that has been replaced is remembered with an older copy of its owner.
      if ((senders.get(sender.userId) ?? sender) !== sender) return memory.forgetToken(tokenHash);
      senders.set(sender.userId, sender);
      return { sender, answer: batch.add({ sender, token, draft, keepPastRate }) };
    });
    try {
      await batch.store(needs.preparedDb);
    } finally {
      for (const sender of senders.values()) if (!batch.took(sender)) memory.forget(sender);
    }
    batch.publish();
    return planned.map((plan) => (plan && batch.took(plan.sender) ? plan.answer : undefined));
  }

  async function commitUnderLocks(sends: Pending[]) {
    const { batch, senders, answers } = await needs.preparedDb.transaction().execute(async (tx) => {
      const senders = await lockSenders(tx, [...new Set(sends.map(ownerOf))]);
      const holders = holdersAmong(senders);
      const batch = startBatch(needs);
      const known = sends.map(({ tokenHash, idempotency, ...send }) => {
        const holder = holders.get(tokenHash);
        return holder && { ...holder, ...send, keyUse: idempotency && { ...idempotency, tokenId: holder.token.id } };
      });
      const keys = await openKeyLedger(
        tx,
        known.flatMap((send) => send?.keyUse ?? []),
        batch.now,
      );

      await batch.loadFolds(
        tx,
        known.filter((send) => send !== undefined),
      );

      const answers = known.map((send) => {
        if (!send) return new ApiError('invalid_token');
        const earlier = send.keyUse && keys.earlierAnswer(send.keyUse);
        if (earlier) return earlier;
        const reply = batch.add(send);
        if (send.keyUse && !(reply instanceof ApiError)) keys.add({ ...send.keyUse, reply });
        return reply;
      });
      await Promise.all([batch.store(tx), keys.save()]);
      return { batch, senders, answers };
    });
    batch.publish();
    senders.forEach(memory.keep);
    return answers;
  }

  const quickly = createBatcher<Pending, SendReply | undefined>(commitFromMemory, ownerOf);
  const surely = createBatcher<Pending, SendReply>(commitUnderLocks, ownerOf);

  async function afresh(send: Pending) {
    if (!memory.get(send.tokenHash)) await memory.lookUp(send.tokenHash);
    return (await quickly(send)) ?? surely(send);
  }

  return async (send: Pending): Promise<SendReply> => {
    // Either kind of key has a history, which is not remembered.
    if (send.idempotency || send.draft.key) return surely(send);
    return (await quickly(send)) ?? afresh(send);
  };
}
