import { LRUCache } from 'lru-cache';
import type { SendReply } from '@multipush/contract/send';
import { createBatcher } from '../../db/batcher.ts';
import { ApiError } from '../../http/api-error.ts';
import { startBatch, type SendNeeds } from './batch.ts';
import type { Draft } from './draft.ts';
import { openKeyLedger } from './idempotency.ts';
import { lockSenders, type Sender, type SenderToken } from './senders.ts';

export interface Pending {
  tokenHash: string;
  draft: Draft;
  keepPastRate?: boolean;
  idempotency?: { key: string; fingerprint: string };
}

interface Holder {
  sender: Sender;
  token: SenderToken;
}

export type Lane = ReturnType<typeof createLane>;

const REMEMBERED_TOKENS = 25_000;

const holdersAmong = (senders: Sender[]) =>
  new Map(senders.flatMap((sender) => sender.tokens.map((token) => [token.hash, { sender, token }])));

/**
 * Commits sends in two ways that share all their rules.
 *
 * The sure way locks the senders, reads them and writes. The quick way plans from the senders as this lane last left
 * them and is a single statement, which takes a sender only if their version is still the same. So a revoked token, an
 * edited target or another process's send is never missed: it costs that send a trip the sure way.
 */
export function createLane(needs: SendNeeds) {
  const remembered = new LRUCache<string, Holder>({ max: REMEMBERED_TOKENS });

  function forget(sender: Sender) {
    for (const { hash } of sender.tokens) if (remembered.peek(hash)?.sender === sender) remembered.delete(hash);
  }

  async function commitFromMemory(sends: Pending[]) {
    const batch = startBatch(needs);
    const senders = new Map<string, Sender>();
    const planned = sends.map(({ tokenHash, draft, keepPastRate }) => {
      const holder = remembered.get(tokenHash);
      if (!holder) return undefined;
      const { sender, token } = holder;
      // A token that has been replaced is remembered with an older copy of its owner.
      if ((senders.get(sender.userId) ?? sender) !== sender) return void remembered.delete(tokenHash);
      senders.set(sender.userId, sender);
      return { sender, answer: batch.add({ sender, token, draft, keepPastRate }) };
    });
    try {
      await batch.store(needs.preparedDb);
    } finally {
      for (const sender of senders.values()) if (!batch.took(sender)) forget(sender);
    }
    batch.publish();
    return planned.map((plan) => (plan && batch.took(plan.sender) ? plan.answer : undefined));
  }

  async function commitUnderLocks(sends: Pending[]) {
    const { batch, holders, answers } = await needs.preparedDb.transaction().execute(async (tx) => {
      const holders = holdersAmong(
        await lockSenders(
          tx,
          sends.map(({ tokenHash }) => tokenHash),
        ),
      );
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
      return { batch, holders, answers };
    });
    batch.publish();
    for (const [hash, holder] of holders) remembered.set(hash, holder);
    return answers;
  }

  const quickly = createBatcher<Pending, SendReply | undefined>(commitFromMemory);
  const surely = createBatcher<Pending, SendReply>(commitUnderLocks);

  return async (send: Pending): Promise<SendReply> => {
    // Either kind of key has a history, which is not remembered.
    const mayBeQuick = !send.idempotency && !send.draft.key && remembered.has(send.tokenHash);
    return (mayBeQuick ? await quickly(send) : undefined) ?? surely(send);
  };
}
