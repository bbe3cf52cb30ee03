import type { SendReply, SendRequest } from '@multipush/contract/send';
import { ApiError } from '../http/api-error.ts';
import { SECOND } from '../outside/clock.ts';
import { fingerprint } from '../vault.ts';
import type { SendNeeds } from './batch.ts';
import { createCommit } from './commit.ts';
import { toDraft } from './draft.ts';
import { createSenderMemory } from './memory.ts';

export interface SendOrder {
  token: string;
  request: SendRequest;
  idempotencyKey?: string;
  /** For a sender that cannot slow down or retry: past the token's rate, store it without delivering it. */
  keepPastRate?: boolean;
  /** Ids of the alerts firing under the request's `key`. One that the last occurrence lacked makes this one news. */
  members?: string[];
}

/** Past this many uncommitted sends, the process sheds load. A long one counts as several. */
const MAX_WAITING = 4096;
const CHARACTERS_PER_PLACE = 5000;

/** Every way in ends here. It resolves once the message is committed, or throws an ApiError having stored nothing. */
export function createSend(needs: SendNeeds) {
  const memory = createSenderMemory(needs.preparedDb);
  const commit = createCommit(needs, memory);
  let waiting = 0;

  /** Whose token this is, or throws `invalid_token`. A remembered token costs no query, and may since have been revoked. */
  async function ownerOf(token: string) {
    const tokenHash = fingerprint(token.trim());
    return (memory.get(tokenHash) ?? (await memory.lookUp(tokenHash))).sender.userId;
  }

  async function send(order: SendOrder): Promise<SendReply> {
    const { token, request, idempotencyKey: key, keepPastRate, members } = order;
    if (waiting >= MAX_WAITING) throw new ApiError('unavailable', { waitMs: SECOND });
    const tokenHash = fingerprint(token.trim());
    const draft = toDraft(needs.channels, request);
    if (members) draft.members = members.map(fingerprint);
    const idempotency = key ? { key, fingerprint: fingerprint(JSON.stringify(request)) } : undefined;

    const places = 1 + Math.floor(draft.content.length / CHARACTERS_PER_PLACE);
    waiting += places;
    try {
      const { sender } = memory.get(tokenHash) ?? (await memory.lookUp(tokenHash));
      return await commit({ tokenHash, userId: sender.userId, draft, idempotency, keepPastRate });
    } finally {
      waiting -= places;
    }
  }

  return Object.assign(send, { ownerOf });
}
