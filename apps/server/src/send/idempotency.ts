import type { SendReply } from '@multipush/contract/send';
import { jsonStatement, statement, type Connection } from '../db/database.ts';
import { ApiError } from '../http/api-error.ts';
import { DAY } from '../outside/clock.ts';

export interface KeyUse {
  tokenId: string;
  key: string;
  /** Of the request. */
  fingerprint: string;
}

type Answered = KeyUse & { reply: SendReply };

const selectAnswers = jsonStatement<Answered>(`
  select wanted.*, fingerprint, reply
  from rows($1) as wanted ("tokenId" uuid, key text) join idempotency_keys k on token_id = "tokenId" and k.key = wanted.key
  where expires_at > $2`);

const insertAnswers = statement(`
  insert into idempotency_keys (token_id, key, fingerprint, reply, expires_at)
  select *, $2 from rows($1) as answer ("tokenId" uuid, key text, fingerprint text, reply json)
  on conflict (token_id, key) do update set
    fingerprint = excluded.fingerprint, reply = excluded.reply, expires_at = excluded.expires_at`);

const nameOf = ({ tokenId, key }: KeyUse) => tokenId + key;

/** What these keys have been answered before, and within this batch. Their owners must be locked. */
export async function loadAnswers(tx: Connection, uses: KeyUse[], now: Date) {
  const stored = uses.length > 0 ? await selectAnswers(tx, uses, now) : [];
  const answers = new Map(stored.map((answer) => [nameOf(answer), answer]));
  const added: Answered[] = [];

  return {
    find(use: KeyUse) {
      const earlier = answers.get(nameOf(use));
      return (
        earlier && (earlier.fingerprint === use.fingerprint ? earlier.reply : new ApiError('idempotency_conflict'))
      );
    },

    add(answer: Answered) {
      answers.set(nameOf(answer), answer);
      added.push(answer);
    },

    save: () => added.length > 0 && insertAnswers(tx, added, new Date(now.getTime() + DAY)),
  };
}
