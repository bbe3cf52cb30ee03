import { getAccount, updateAccount } from '@multipush/contract/account';
import * as routes from '@multipush/contract/sign-in';
import type { Api } from '../../http/api.ts';
import { bearerToken } from '../../http/body.ts';
import { networkOf } from '../../http/network.ts';
import { announceChange } from '../../live/announce.ts';
import type { Parts } from '../../parts.ts';
import { requireAddress } from '../../outside/address.ts';
import { sendCode, sendCodeDiscreetly } from '../codes/codes.ts';
import { deleteDevice } from '../devices/devices.ts';
import { sweepExpired } from '../housekeeping/housekeeping.ts';
import { readCookie, setCookie } from './cookie.ts';
import { addLinks } from './link-routes.ts';
import { redeemEitherCode } from './operator-code.ts';
import { addPairing } from './pairing.ts';
import { addPasswords } from './passwords.ts';
import { admit, describeUser, findUserBy, maySignUp } from './users.ts';

export function addSignIn(api: Api, parts: Parts) {
  const { db, sessions, settings } = parts;
  const { PHONE_COUNTRY } = settings.signIn;
  sweepExpired(parts, 'sign-in', ['signInLinks', 'pairings', 'wrongGuesses']);

  async function admitByCode(body: routes.Arrival & { address: string; code: string }, ip: string) {
    const address = requireAddress(body.address, PHONE_COUNTRY);
    const guess = { address: address.value, guesser: networkOf(ip), purpose: 'sign_in', code: body.code };
    const { isOperators } = await redeemEitherCode(parts, guess);
    return admit(parts, address, body, { allowsSignUp: maySignUp(settings, address.value), isVouchedFor: isOperators });
  }

  api.on(routes.requestSignInCode, ({ body, request }) => {
    const address = requireAddress(body.address, PHONE_COUNTRY);
    const asked = { address, use: 'sign_in', language: body.language, ip: request.ip } as const;
    if (maySignUp(settings, address.value)) return sendCode(parts, asked);
    return sendCodeDiscreetly(parts, asked, async () => (await findUserBy(db, address)) !== undefined);
  });

  api.on(routes.signInWithCode, async ({ body, request }) =>
    sessions.start(await admitByCode(body, request.ip), 'code', body.device),
  );

  api.on(routes.signInToConsole, ({ body, request, reply }) =>
    sessions.startInBrowser(reply, 'code', () => admitByCode(body, request.ip)),
  );

  addPasswords(api, parts);
  addLinks(api, parts);
  addPairing(api, parts);

  api.on(routes.refreshSession, ({ body }) => sessions.refresh(body.refreshToken));

  api.on(routes.signOut, async ({ userId, deviceId, request, reply }) => {
    await deleteDevice(db, userId, deviceId);
    // The app at /app shares the console's origin, and signing out of one leaves the other.
    if (!bearerToken(request)) setCookie(reply, settings.PUBLIC_URL, '');
  });

  api.on(routes.explainSignOut, ({ body: { refreshToken }, request }) =>
    sessions.explainEnd(refreshToken ? 'refresh' : 'cookie', refreshToken ?? readCookie(request.headers)),
  );

  api.on(getAccount, async ({ userId, request, reply }) => {
    if (!bearerToken(request)) await sessions.renewCookie(reply, userId);
    return describeUser(db, userId);
  });

  api.on(updateAccount, async ({ userId, body }) => {
    if (Object.keys(body).length > 0) {
      await db.updateTable('users').set(body).where('id', '=', userId).execute();
      await announceChange(db, [userId], 'account');
    }
    return describeUser(db, userId);
  });
}
