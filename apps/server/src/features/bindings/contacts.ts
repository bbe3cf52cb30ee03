import { randomInt } from 'node:crypto';
import type { Contact } from '../../channels/contact.ts';
import type { Core } from '../../core.ts';
import { withUserLock } from '../../db/database.ts';
import { currentDate } from '../../outside/clock.ts';
import type { Vault } from '../../vault.ts';
import { setProblem } from '../../delivery/problems.ts';
import { bind } from './requests.ts';

// People may type a code, so it has no 0, O, 1 or I.
const CODE_LETTERS = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';
const CODE_LENGTH = 8;
const CODE = new RegExp(`\\b[${CODE_LETTERS}]{${CODE_LENGTH}}\\b`, 'g');

type Needs = Pick<Core, 'db' | 'clock' | 'vault'>;

const digestOf = (vault: Vault, type: string, code: string) => vault.digest('binding', type, code);

/** A code that binds whoever brings it to the provider. */
export function newBindingCode(vault: Vault, type: string) {
  const code = Array.from({ length: CODE_LENGTH }, () => CODE_LETTERS[randomInt(CODE_LETTERS.length)]).join('');
  return { code, codeDigest: digestOf(vault, type, code) };
}

/** Updates every binding to the address, and completes the request whose code it brings. `db` is a transaction. */
export async function applyContact(needs: Needs, type: string, { address, problem, text = '' }: Contact) {
  const { db, clock, vault } = needs;
  const codes = text.normalize('NFKC').toUpperCase().match(CODE) ?? [];
  const digests = codes.map((code) => digestOf(vault, type, code));
  const selectRequest = db
    .selectFrom('bindingRequests')
    .select('userId')
    .where((eb) => eb('codeDigest', '=', eb.fn.any(eb.val(digests))))
    .where('expiresAt', '>', currentDate(clock));
  const selectBinding = db
    .selectFrom('channelBindings')
    .select(['id', 'userId'])
    .where((eb) => eb.and({ type, target: address }));

  const concerned = [...(await selectRequest.execute()), ...(await selectBinding.execute())];
  for (const userId of new Set(concerned.map((row) => row.userId).sort())) {
    // Read again under the lock, so that of two people who bring one code, one is bound.
    await withUserLock(db, userId, async () => {
      const binding = await selectBinding.where('userId', '=', userId).executeTakeFirst();
      const request = await selectRequest.where('userId', '=', userId).executeTakeFirst();
      if (request) await bind(needs, { userId, type }, address);
      else if (binding) await setProblem(db, userId, [binding.id], problem);
    });
  }
}
