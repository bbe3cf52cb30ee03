import type { Core } from '../../core.ts';
import { inTransaction, statement } from '../../db/database.ts';
import { ApiError } from '../../http/api-error.ts';
import { currentDate, dateIn, MINUTE } from '../../outside/clock.ts';

const LOCK_TIME = 15 * MINUTE;

/**
 * How many wrong guesses set off a lock. Each kind of secret has its own counts, so that a lock on one leaves the
 * others open, and one guesser alone locks an address only for themselves.
 */
const MAX_FAILURES = {
  code: { byGuesserAtAddress: 5, byGuesser: 30, atAddress: 20 },
  password: { byGuesserAtAddress: 5, byGuesser: 30, atAddress: 50 },
  // It seldom exists, and then for ten minutes, so it can bear the guesses that were aimed at a mailed code.
  operatorCode: { byGuesserAtAddress: 50, byGuesser: 500, atAddress: 200 },
};

export interface Guess {
  secret: keyof typeof MAX_FAILURES;
  address: string;
  /** The network that it came from, or the signed-in user who made it. */
  guesser: string;
}

type Needs = Pick<Core, 'db' | 'clock'>;

function countersOf({ secret, address, guesser }: Guess) {
  const { byGuesserAtAddress, byGuesser, atAddress } = MAX_FAILURES[secret];
  return [
    { key: `${secret}:${address}:${guesser}`, max: byGuesserAtAddress },
    { key: `${secret}-by:${guesser}`, max: byGuesser },
    { key: `${secret}:${address}:`, max: atAddress },
  ] as const;
}

// A count lasts from its first failure, and a lock from the failure that set it off.
const addFailure = statement<{ failures: number; expiresAt: Date }>(`
  insert into wrong_guesses as g (key, failures, expires_at) values ($1, 1, $4)
  on conflict (key) do update set
    failures = case when g.expires_at > $3 then g.failures + 1 else 1 end,
    expires_at = case when g.expires_at > $3 and g.failures + 1 <> $2 then g.expires_at else $4 end
  returning failures, expires_at`);

/** Tells whether this failure sets off a lock. A guess that a lock refuses is counted nowhere. */
const countFailure = ({ db, clock }: Needs, guess: Guess) =>
  inTransaction(db, async (tx) => {
    let locks = false;
    for (const { key, max } of countersOf(guess)) {
      const [count] = await addFailure(tx, key, max, currentDate(clock), dateIn(clock, LOCK_TIME));
      if (count && count.failures > max) throw lockedUntil(count.expiresAt, clock);
      locks ||= count?.failures === max;
    }
    return locks;
  });

async function uncountFailure({ db }: Needs, guess: Guess) {
  const [own, ...shared] = countersOf(guess);
  await db.deleteFrom('wrongGuesses').where('key', '=', own.key).execute();
  for (const { key } of shared) {
    await db
      .updateTable('wrongGuesses')
      .set((eb) => ({ failures: eb('failures', '-', 1) }))
      .where('key', '=', key)
      .execute();
  }
}

const lockedUntil = (end: Date, clock: Needs['clock']) =>
  new ApiError('sign_in_locked', { waitMs: end.getTime() - clock.now() });

/**
 * Gives what `check` finds, or throws `refusal` if it finds nothing. The guess is counted as a failure before it is
 * looked at, so that parallel guesses get no more looks than guesses in a row.
 */
export async function tryGuess<Found>(
  needs: Needs,
  guess: Guess,
  refusal: Pick<ApiError, 'code' | 'field'>,
  check: () => Promise<Found | undefined | false>,
) {
  const locks = await countFailure(needs, guess);
  const found = await check();
  if (!found) throw new ApiError(refusal.code, { field: refusal.field, waitMs: locks ? LOCK_TIME : undefined });
  await uncountFailure(needs, guess);
  return found;
}

export async function refuseIfLocked({ db, clock }: Needs, guess: Guess) {
  const lock = await db
    .selectFrom('wrongGuesses')
    .select('expiresAt')
    .where((eb) => eb.or(countersOf(guess).map(({ key, max }) => eb('key', '=', key).and('failures', '>=', max))))
    .where('expiresAt', '>', currentDate(clock))
    .orderBy('expiresAt', 'desc')
    .executeTakeFirst();
  if (lock) throw lockedUntil(lock.expiresAt, clock);
}

export const unlock = ({ db }: Pick<Needs, 'db'>, secret: Guess['secret'], address: string) =>
  db.deleteFrom('wrongGuesses').where('key', '^@', `${secret}:${address}:`).execute();
