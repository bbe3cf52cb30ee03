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
  select token_id as "tokenId", key, fingerprint, reply
  from unnest($1::uuid[], $2::text[]) as wanted (token_id, key) join idempotency_keys using (token_id, key)
  where expires_at > $3`);

const insertAnswers = statement(`
  insert into idempotency_keys (token_id, key, fingerprint, reply, expires_at)
  select *, $2 from json_to_recordset($1) as answer ("tokenId" uuid, key text, fingerprint text, reply json)
  on conflict (token_id, key) do update set
    fingerprint = excluded.fingerprint, reply = excluded.reply, expires_at = excluded.expires_at`);

const nameOf = ({ tokenId, key }: KeyUse) => tokenId + key;

/** What these keys have been answered before, and within this batch. Their owners must be locked. */
export async function loadAnswers(tx: Connection, uses: KeyUse[], now: Date) {
  const stored =
    uses.length > 0
      ? await selectAnswers(
          tx,
          uses.map(({ tokenId }) => tokenId),
          uses.map(({ key }) => key),
          now,
        )
      : [];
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

    async save() {
      if (added.length > 0) await insertAnswers(tx, JSON.stringify(added), new Date(now.getTime() + DAY));
    },
  };
}
