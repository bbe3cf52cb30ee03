import { getAccount, updateAccount } from '@multipush/contract/account';
import { createInvite } from '@multipush/contract/links';
import * as routes from '@multipush/contract/sign-in';
import type { Api } from '../../http/api.ts';
import { announceChange } from '../../live/announce.ts';
import type { Parts } from '../../parts.ts';
import { requireAddress, type Address } from '../../outside/address.ts';
import { sendCode, sendCodeDiscreetly } from '../codes/codes.ts';
import { redeemCode } from '../codes/store.ts';
import { deleteDevice } from '../devices/devices.ts';
import { sweepExpired } from '../housekeeping/housekeeping.ts';
import { requireOwnOrigin, setCookie } from './cookie.ts';
import { createInviteLink } from './links.ts';
import { OPERATOR_CODE } from './operator-code.ts';
import { admit, describeUser, findUserBy } from './users.ts';

export function addSignIn(api: Api, parts: Parts) {
  const { db, sessions, settings } = parts;
  const { isOpen, invited, PHONE_COUNTRY } = settings.signIn;

  const maySignUp = ({ value }: Address) => isOpen || invited.has(value) || invited.has(value.replace(/.*@/, ''));

  async function admitByCode({ address: typed, code, ...arrival }: routes.Arrival & { address: string; code: string }) {
    const address = requireAddress(typed, PHONE_COUNTRY);
    const purpose = await redeemCode(parts, address.value, ['sign_in', OPERATOR_CODE], code);
    return admit(parts, address, arrival, purpose === OPERATOR_CODE || maySignUp(address));
  }

  api.on(routes.requestSignInCode, ({ body, request }) => {
    const address = requireAddress(body.address, PHONE_COUNTRY);
    const asked = { address, use: 'sign_in', language: body.language, ip: request.ip } as const;
    if (maySignUp(address)) return sendCode(parts, asked);
    return sendCodeDiscreetly(parts, asked, async () => (await findUserBy(db, address)) !== undefined);
  });

  api.on(routes.signInWithCode, async ({ body }) => sessions.start(await admitByCode(body), body.device));

  api.on(routes.signInToConsole, async ({ body, request, reply }) => {
    requireOwnOrigin(request.headers, settings.PUBLIC_URL);
    return { user: await sessions.startInBrowser(await admitByCode(body), reply) };
  });

  sweepExpired(parts, 'sign-in-links', ['signInLinks']);
  api.on(createInvite, ({ userId }) => createInviteLink(parts, userId));

  api.on(routes.refreshSession, ({ body }) => sessions.refresh(body.refreshToken));

  api.on(routes.signOut, async ({ userId, deviceId, request, reply }) => {
    await deleteDevice(db, userId, deviceId);
    // The app at /app shares the console's origin, and signing out of one leaves the other.
    if (!request.headers.authorization) setCookie(reply, settings.PUBLIC_URL, '');
  });

  api.on(getAccount, ({ userId }) => describeUser(db, userId));

  api.on(updateAccount, async ({ userId, body }) => {
    if (Object.keys(body).length > 0) {
      await db.updateTable('users').set(body).where('id', '=', userId).execute();
      await announceChange(db, [userId], 'account');
    }
    return describeUser(db, userId);
  });
}
