import { randomInt } from 'node:crypto';
import { limits } from '@multipush/contract/limits';
import type { Core } from '../../core.ts';
import { statement } from '../../db/database.ts';
import { ApiError } from '../../http/api-error.ts';
import { currentDate, dateIn, MINUTE, SECOND } from '../../outside/clock.ts';

export const CODE_MINUTES = 10;
const MAX_FAILURES = 5;
const LOCK_TIME = 15 * MINUTE;
const RESEND_TIME = limits.codeResendSeconds * SECOND;

type Needs = Pick<Core, 'db' | 'clock' | 'vault'>;

/** Replaces the address's code for this purpose, unless that one is unspent and under a minute old. */
export async function issueCode({ db, clock, vault }: Needs, address: string, purpose: string) {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const fresh = {
    digest: vault.digest('code', address, code),
    sentAt: currentDate(clock),
    expiresAt: dateIn(clock, CODE_MINUTES * MINUTE),
  };
  await db
    .insertInto('codes')
    .values({ address, purpose, ...fresh })
    .onConflict((conflict) =>
      conflict
        .columns(['address', 'purpose'])
        .doUpdateSet(fresh)
        .where((eb) => eb('codes.sentAt', '<=', dateIn(clock, -RESEND_TIME)).or('codes.digest', 'is', null)),
    )
    .returning('purpose')
    .executeTakeFirstOrThrow(() => new ApiError('code_too_soon', { waitMs: RESEND_TIME }));
  return code;
}

export const withdrawCode = ({ db }: Needs, address: string, purpose: string) =>
  db.deleteFrom('codes').where('address', '=', address).where('purpose', '=', purpose).execute();

export const unlock = ({ db }: Pick<Needs, 'db'>, address: string) =>
  db.deleteFrom('codeFailures').where('address', '=', address).execute();

const readWaits = statement<{ lockedUntil: Date | null; sentAt: Date | null }>(`
  select (select expires_at from code_failures where address = $1 and failures >= ${MAX_FAILURES}) as locked_until,
    (select sent_at from codes where address = $1 and purpose = $2 and digest is not null) as sent_at`);

export async function refuseIfTooEarly({ db, clock }: Needs, address: string, purpose: string) {
  const [waits] = await readWaits(db, address, purpose);
  const lockWait = Number(waits?.lockedUntil) - clock.now();
  if (lockWait > 0) throw new ApiError('sign_in_locked', { waitMs: lockWait });
  const resendWait = Number(waits?.sentAt) + RESEND_TIME - clock.now();
  if (resendWait > 0) throw new ApiError('code_too_soon', { waitMs: resendWait });
}

// Each guess is counted as a failure before it is looked at, so parallel guesses get five looks between them.
const countGuess = statement<{ failures: number; expiresAt: Date }>(`
  insert into code_failures as f (address, failures, expires_at) values ($1, 1, $3)
  on conflict (address) do update set
    failures = case when f.expires_at > $2 then f.failures + 1 else 1 end,
    expires_at = case when f.expires_at > $2 and f.failures >= ${MAX_FAILURES} then f.expires_at else $3 end
  returning failures, expires_at`);

/** Spends the code and gives the purpose that it was issued for, or throws. */
export async function redeemCode(needs: Needs, address: string, purposes: string[], code: string) {
  const { db, clock, vault } = needs;
  const [guesses] = await countGuess(db, address, currentDate(clock), dateIn(clock, LOCK_TIME));
  if (guesses && guesses.failures > MAX_FAILURES) {
    throw new ApiError('sign_in_locked', { waitMs: guesses.expiresAt.getTime() - clock.now() });
  }
  const { purpose } = await db
    .updateTable('codes')
    .set({ digest: null })
    .where('address', '=', address)
    .where('purpose', 'in', purposes)
    .where('digest', '=', vault.digest('code', address, code))
    .where('expiresAt', '>', currentDate(clock))
    .returning('purpose')
    .executeTakeFirstOrThrow(() => new ApiError('wrong_code', { field: 'code' }));
  await unlock(needs, address);
  return purpose;
}
