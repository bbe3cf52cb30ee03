import { setTimeout as pause } from 'node:timers/promises';
import { LRUCache } from 'lru-cache';
import type { SendReply, SendRequest } from '@multipush/contract/send';
import type { Core } from '../core.ts';
import { createBatcher } from '../db/batcher.ts';
import { jsonStatement } from '../db/database.ts';
import type { Worker } from '../delivery/worker.ts';
import { warningsOf, type FileHandle } from '../files/handles.ts';
import { ApiError } from '../http/api-error.ts';
import { SECOND } from '../outside/clock.ts';
import { fingerprint } from '../vault.ts';
import { startBatch, type BatchNeeds } from './batch.ts';
import { toDraft, type Draft } from './draft.ts';
import { loadAnswers, type KeyUse } from './idempotency.ts';
import { lockSenders } from './senders.ts';

export interface SendOrder {
  token: string;
  request: SendRequest;
  idempotencyKey?: string;
  /** For a sender that cannot slow down or retry: past the token's rate, store it without delivering it. */
  keepPastRate?: boolean;
  /** From a monitor: what is firing under the request's `key`, each made by `memberOf`. */
  members?: string[];
  /** From `withUpload`, stored for the token's owner. */
  files?: FileHandle[];
}

interface TokenOwner {
  hash: string;
  tokenId: string;
  userId: string;
}

interface Pending {
  token: string;
  owner: TokenOwner;
  draft: Draft;
  keepPastRate?: boolean;
  keyUse?: KeyUse;
}

/** Past this many uncommitted sends, the process sheds load. A long one counts as several. */
const MAX_WAITING = 4096;
const CHARACTERS_PER_PLACE = 5000;
/** In milliseconds, between tries of a send whose user is locked. They add up to about four seconds. */
const PAUSES = [1, 1, 2, 2, 4, 4, 8, 16, 32, ...Array<number>(60).fill(64)];

const fingerprintOf = (request: SendRequest, files: FileHandle[] = []) =>
  fingerprint(JSON.stringify(request) + files.map(({ name, digest }) => `${digest}${name}`).join('/'));

const userIdOf = ({ owner }: Pending) => owner.userId;
const alertNamesOf = (sends: Pending[]) =>
  sends.flatMap(({ owner, draft: { key } }) => (key ? { sourceId: owner.tokenId, key } : []));

const selectOwners = jsonStatement<TokenOwner>(
  'select token_hash as hash, id as "tokenId", user_id as "userId" from send_tokens where token_hash = any ($1) and topic_id is null',
);

export function createSend(needs: BatchNeeds & Pick<Core, 'preparedDb' | 'metrics'>, worker: Worker) {
  const { preparedDb, accounts, channels, metrics } = needs;
  // By token, which may have been revoked since. A commit checks each under its owner's lock.
  const owners = new LRUCache<string, TokenOwner>({ maxSize: 50_000, sizeCalculation: () => 1 });
  let waiting = 0;

  const findOwner = createBatcher<string, TokenOwner>(async (tokens) => {
    const found = await selectOwners(preparedDb, tokens.map(fingerprint));
    return tokens.map((token) => {
      const tokenHash = fingerprint(token);
      const owner = found.find(({ hash }) => hash === tokenHash);
      // A copy, as a string that was cut from a request would keep all of it alive.
      if (owner) owners.set(structuredClone(token), owner);
      return owner ?? new ApiError('invalid_token');
    });
  });

  /**
   * Two round trips: lock and read, then write and commit.
   * A send gets no answer if its user is locked elsewhere, or no longer has its token, which may have moved to a team.
   */
  const commitBatch = (sends: Pending[]) =>
    preparedDb.pipeline(async (tx) => {
      const batch = startBatch(needs, tx, worker);
      const keyUses = sends.flatMap(({ keyUse }) => keyUse ?? []);
      const [senders, answers] = await Promise.all([
        lockSenders(accounts, tx, sends.map(userIdOf), 'skip'),
        loadAnswers(tx, keyUses, batch.createdAt),
        batch.loadAlerts(alertNamesOf(sends)),
        batch.loadSchedule(sends.filter(({ draft }) => draft.sendAt || draft.delaySeconds).map(userIdOf)),
      ]);
      // A team's members were locked only after that, and one of them may have read its alert in between.
      await batch.loadAlerts(alertNamesOf(sends.filter(({ owner }) => senders.get(owner.userId)?.readers)));

      let accepted = 0;
      function answer({ token: presented, owner, draft, keepPastRate, keyUse }: Pending) {
        const sender = senders.get(owner.userId);
        if (!sender) return undefined;
        const token = sender.account.tokens.find(({ hash }) => hash === owner.hash);
        if (!token || !sender.account.isActive) {
          owners.delete(presented);
          return token && new ApiError('invalid_token');
        }
        const earlier = keyUse && answers.find(keyUse);
        if (earlier) return earlier;
        const reply = batch.addWithinRate(sender, token, draft, keepPastRate);
        if (reply instanceof ApiError) return reply;
        if (draft.files) reply.warnings = warningsOf(draft.files);
        if (keyUse) answers.add({ ...keyUse, reply });
        accepted++;
        return reply;
      }

      let isCommitted = false;
      try {
        const replies = sends.map(answer);
        await tx.commitWith(Promise.all([batch.store(), answers.save()]));
        isCommitted = true;
        metrics.sends += accepted;
        return replies;
      } finally {
        batch.finish(isCommitted);
      }
    });

  const commit = createBatcher<Pending, SendReply | undefined>(commitBatch, userIdOf);

  /** It waits here rather than in the database, so a locked user holds neither a connection nor their neighbours. */
  async function commitWhenUnlocked(send: Pending) {
    for (const ms of PAUSES) {
      if (waiting > MAX_WAITING / 2) break;
      send.owner = owners.get(send.token) ?? (await findOwner(send.token));
      await pause(ms);
      const reply = await commit(send);
      if (reply) return reply;
    }
    // A user who has been erased looks the same.
    owners.delete(send.token);
    await findOwner(send.token);
    throw new ApiError('unavailable', { waitMs: SECOND });
  }

  /** Every way in ends here. It resolves once the message is committed, or throws an ApiError having stored nothing. */
  async function send(order: SendOrder): Promise<SendReply> {
    const { request, idempotencyKey: key, keepPastRate, members, files } = order;
    if (waiting >= MAX_WAITING) throw new ApiError('unavailable', { waitMs: SECOND });
    const token = order.token.trim();
    const draft = toDraft(channels, request, files);
    if (members) Object.assign(draft, { members, resolved: members.length === 0 });

    const places = 1 + Math.floor(draft.content.length / CHARACTERS_PER_PLACE);
    waiting += places;
    try {
      const owner = owners.get(token) ?? (await findOwner(token));
      const keyUse = key ? { tokenId: owner.tokenId, key, fingerprint: fingerprintOf(request, files) } : undefined;
      const pending = { token, owner, draft, keepPastRate, keyUse };
      return (await commit(pending)) ?? (await commitWhenUnlocked(pending));
    } finally {
      waiting -= places;
    }
  }

  /** Whose token this is, or throws `invalid_token`. A remembered token costs no query, and may since have been revoked. */
  async function ownerOf(token: string) {
    return (owners.get(token.trim()) ?? (await findOwner(token.trim()))).userId;
  }

  return Object.assign(send, { ownerOf });
}
