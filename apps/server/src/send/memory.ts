import { LRUCache } from 'lru-cache';
import { createBatcher } from '../db/batcher.ts';
import type { Db } from '../db/database.ts';
import { ApiError } from '../http/api-error.ts';
import { findSenders, holdersAmong, type Holder, type Sender } from './senders.ts';

const REMEMBERED_TOKENS = 50_000;

export type SenderMemory = ReturnType<typeof createSenderMemory>;

/** Senders as this process last left them, by the hashes of their tokens. Any of it may be out of date. */
export function createSenderMemory(db: Db) {
  const remembered = new LRUCache<string, Holder>({ max: REMEMBERED_TOKENS });

  function keep(sender: Sender) {
    for (const token of sender.tokens) remembered.set(token.hash, { sender, token });
  }

  return {
    keep,
    get: (tokenHash: string) => remembered.get(tokenHash),
    forgetToken: (tokenHash: string) => void remembered.delete(tokenHash),

    forget(sender: Sender) {
      for (const { hash } of sender.tokens) if (remembered.peek(hash)?.sender === sender) remembered.delete(hash);
    },

    lookUp: createBatcher<string, Holder>(async (tokenHashes) => {
      const holders = holdersAmong(await findSenders(db, tokenHashes));
      return tokenHashes.map((hash) => {
        const holder = holders.get(hash);
        // A copy that has come meanwhile may have been sent from since, and so be the newer.
        if (holder && !remembered.has(hash)) keep(holder.sender);
        return holder ?? new ApiError('invalid_token');
      });
    }),
  };
}
