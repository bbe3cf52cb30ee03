import type { Db } from '../db/database.ts';
import { currentDate, dateIn, DAY, type Clock } from '../outside/clock.ts';
import { fingerprint, type Vault } from '../vault.ts';
import { ApiError } from './api-error.ts';

declare module '../db/tables.ts' {
  interface Tables {
    creations: { userId: string; keyHash: string; sealedOutcome: string | null; expiresAt: Date };
  }
}

export interface CreationNeeds {
  db: Db;
  clock: Clock;
  vault: Vault;
}

interface Creation {
  userId: string;
  path: string;
  key: string | undefined;
  input: unknown;
}

/** Sealed, as a reply may hold a token, and a request a secret that is short enough to guess. */
interface Outcome {
  inputHash: string;
  reply: unknown;
}

/** Commits the key together with what `create` makes, so a crash keeps both or neither, and a refusal spends no key. */
export const createOnce = (
  { db, clock, vault }: CreationNeeds,
  { userId, path, key, input }: Creation,
  create: (tx: Db) => unknown,
) =>
  db.transaction().execute(async (tx) => {
    if (!key) return create(tx);
    const slot = { userId, keyHash: fingerprint(`${path} ${key}`) };
    const inputHash = fingerprint(JSON.stringify(input));

    // A repeat that overlaps the first request waits here for it to end.
    const { sealedOutcome, expiresAt } = await tx
      .insertInto('creations')
      .values({ ...slot, expiresAt: currentDate(clock) })
      .onConflict((conflict) => conflict.columns(['userId', 'keyHash']).doUpdateSet({ userId }))
      .returningAll()
      .executeTakeFirstOrThrow();
    if (sealedOutcome && expiresAt > currentDate(clock)) {
      const earlier = vault.open<Outcome>(sealedOutcome);
      if (earlier.inputHash !== inputHash) throw new ApiError('idempotency_conflict');
      return earlier.reply;
    }

    const outcome: Outcome = { inputHash, reply: await create(tx) };
    await tx
      .updateTable('creations')
      .set({ sealedOutcome: vault.seal(outcome), expiresAt: dateIn(clock, DAY) })
      .where((eb) => eb.and(slot))
      .execute();
    return outcome.reply;
  });
