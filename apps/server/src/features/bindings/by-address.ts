import { withUserLock } from '../../db/database.ts';
import { ApiError } from '../../http/api-error.ts';
import { readAddress, type Address } from '../../outside/address.ts';
import { checkCode, sendCode, type CodeNeeds } from '../codes/codes.ts';
import { preferencesOf } from '../sign-in/users.ts';
import type { Flow } from './flow.ts';
import { bind, openRequest, keysBoundWith } from './requests.ts';

const WANTED = { email: 'enter a valid email address', phone: 'enter a valid phone number' };

/** Email, SMS and calls: we send a code to the address, and the user types it in. */
export const flowByAddress = (core: CodeNeeds, kind: Address['kind']): Flow => ({
  async start(binding, { address: typed = '', ip }) {
    const address = readAddress(typed, core.settings.signIn.PHONE_COUNTRY);
    if (address?.kind !== kind) throw new ApiError('invalid_address', { field: 'address', message: WANTED[kind] });
    const { language } = await preferencesOf(core.db, binding.userId);
    await sendCode(core, { address, use: 'bind_channel', userId: binding.userId, language, ip });
    await openRequest(core, binding, { stage: `${kind}_code`, details: { address: address.value } });
  },

  async enterCode(request, code) {
    const { address: value = '' } = request.details;
    await checkCode(core, { address: { kind, value }, use: 'bind_channel', userId: request.userId }, code);
    await withUserLock(core.db, request.userId, async (db) => {
      for (const binding of keysBoundWith(request)) await bind({ ...core, db }, binding, value);
    });
  },
});
