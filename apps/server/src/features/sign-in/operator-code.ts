import type { Core } from '../../core.ts';
import type { Address } from '../../outside/address.ts';
import { issueCode, unlock, withdrawCode } from '../codes/store.ts';

/** A purpose of its own, so that asking for a code in the app does not replace it. */
export const OPERATOR_CODE = 'operator';

/** A code that admits the address even with sign-up closed, a lock in force, and no mail or SMS. */
export async function issueOperatorCode(needs: Pick<Core, 'db' | 'clock' | 'vault'>, { value }: Address) {
  await unlock(needs, value);
  await withdrawCode(needs, value, OPERATOR_CODE);
  return issueCode(needs, value, OPERATOR_CODE);
}
