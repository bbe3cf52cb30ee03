import type { Core } from '../../core.ts';
import { ApiError } from '../../http/api-error.ts';
import type { Address } from '../../outside/address.ts';
import { unlock } from '../codes/guesses.ts';
import { findUnspentCode, issueCode, redeemCode, withdrawCode, type CodeGuess } from '../codes/store.ts';

type Needs = Pick<Core, 'db' | 'clock' | 'vault'>;

/** A purpose of its own, so that asking for a code in the app does not replace it. */
const PURPOSE = 'operator';

/** A code that admits the address even with sign-up closed, a lock in force, and no mail or SMS. */
export async function issueOperatorCode(needs: Needs, { value }: Address) {
  await unlock(needs, 'operatorCode', value);
  await withdrawCode(needs, value, PURPOSE);
  return issueCode(needs, value, PURPOSE);
}

async function spendsOperatorCode(needs: Needs, guess: CodeGuess) {
  if (!(await findUnspentCode(needs, guess.address, PURPOSE))) return false;
  try {
    await redeemCode(needs, { ...guess, purpose: PURPOSE }, 'operatorCode');
    return true;
  } catch (error) {
    if (error instanceof ApiError) return false;
    throw error;
  }
}

/** Spends an operator's code or the one that was sent, or throws. */
export async function redeemEitherCode(needs: Needs, guess: CodeGuess) {
  const isOperators = await spendsOperatorCode(needs, guess);
  if (!isOperators) await redeemCode(needs, guess);
  return { isOperators };
}
