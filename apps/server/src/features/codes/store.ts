import { randomInt } from 'node:crypto';
import { limits } from '@multipush/contract/limits';
import type { Core } from '../../core.ts';
import { ApiError } from '../../http/api-error.ts';
import { currentDate, dateIn, MINUTE, SECOND } from '../../outside/clock.ts';
import { tryGuess, type Guess } from './guesses.ts';

export const CODE_MINUTES = 10;
const RESEND_TIME = limits.codeResendSeconds * SECOND;

type Needs = Pick<Core, 'db' | 'clock' | 'vault'>;

export const findUnspentCode = ({ db, clock }: Needs, address: string, purpose: string) =>
  db
    .selectFrom('codes')
    .select('sentAt')
    .where((eb) => eb.and({ address, purpose }))
    .where('digest', 'is not', null)
    .where('expiresAt', '>', currentDate(clock))
    .executeTakeFirst();

/** Replaces the address's code for this purpose, unless that one is unspent and under a minute old. */
export async function issueCode(needs: Needs, address: string, purpose: string) {
  const { db, clock, vault } = needs;
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const fresh = {
    digest: vault.digest('code', address, code),
    sentAt: currentDate(clock),
    expiresAt: dateIn(clock, CODE_MINUTES * MINUTE),
  };
  const stored = await db
    .insertInto('codes')
    .values({ address, purpose, ...fresh })
    .onConflict((conflict) =>
      conflict
        .columns(['address', 'purpose'])
        .doUpdateSet(fresh)
        .where((eb) => eb('codes.sentAt', '<=', dateIn(clock, -RESEND_TIME)).or('codes.digest', 'is', null)),
    )
    .returning('purpose')
    .executeTakeFirst();
  if (stored) return code;
  const { sentAt = currentDate(clock) } = (await findUnspentCode(needs, address, purpose)) ?? {};
  throw new ApiError('code_too_soon', { waitMs: sentAt.getTime() + RESEND_TIME - clock.now() });
}

export const withdrawCode = ({ db }: Needs, address: string, purpose: string) =>
  db.deleteFrom('codes').where('address', '=', address).where('purpose', '=', purpose).execute();

export interface CodeGuess extends Omit<Guess, 'secret'> {
  purpose: string;
  code: string;
}

/** Spends the code, or throws. */
export async function redeemCode(needs: Needs, guess: CodeGuess, secret: Guess['secret'] = 'code') {
  const { db, clock, vault } = needs;
  const { address, purpose, code } = guess;
  await tryGuess(needs, { ...guess, secret }, { code: 'wrong_code', field: 'code' }, () =>
    db
      .updateTable('codes')
      .set({ digest: null })
      .where((eb) => eb.and({ address, purpose, digest: vault.digest('code', address, code) }))
      .where('expiresAt', '>', currentDate(clock))
      .returning('purpose')
      .executeTakeFirst(),
  );
}
