import * as routes from '@multipush/contract/account';
import {
  createAppleNonce,
  signInToConsoleWithProvider,
  signInWithProvider,
  type Arrival,
} from '@multipush/contract/sign-in';
import { ApiError } from '../../http/api-error.ts';
import type { Api } from '../../http/api.ts';
import { requireAddress } from '../../outside/address.ts';
import { sendCode } from '../codes/codes.ts';
import { checkOwnPassword } from '../sign-in/passwords.ts';
import { describeUser, findUserBy, preferencesOf } from '../sign-in/users.ts';
import { issueNonce } from './apple-nonces.ts';
import { cancelDeletion, startDeletion } from './deletion.ts';
import { addMethod, isMethodOf, keepSecret, removeMethod } from './methods.ts';
import { admitByProvider } from './oidc.ts';
import type { AccountParts } from './parts.ts';
import { checkProof, checkProviderProof } from './proofs.ts';
import { releaseTypedAddress, type ReleaseNeeds } from './typed-address.ts';

type Needs = ReleaseNeeds & Pick<AccountParts, 'email' | 'sms' | 'revokeApple' | 'providers'>;

export function addProviderSignIn(
  api: Api,
  parts: Pick<AccountParts, 'db' | 'clock' | 'vault' | 'settings' | 'providers' | 'sessions'>,
) {
  const { db, providers, sessions } = parts;

  api.on(createAppleNonce, () => {
    if (!providers.apple) throw new ApiError('method_unavailable');
    return { nonce: issueNonce(parts) };
  });

  async function admitByProof({ proof, ...arrival }: Arrival & { proof: routes.ProviderProof }, ip: string) {
    const identity = await checkProviderProof(parts, proof, ip);
    const userId = await admitByProvider(parts, identity, arrival);
    await keepSecret(db, identity);
    return userId;
  }

  api.on(signInWithProvider, async ({ body, request }) =>
    sessions.start(await admitByProof(body, request.ip), 'provider', body.device),
  );

  api.on(signInToConsoleWithProvider, ({ body, request, reply }) =>
    sessions.startInBrowser(reply, 'provider', () => admitByProof(body, request.ip)),
  );
}

export function addAccountRoutes(api: Api, parts: Needs) {
  const { db, settings } = parts;

  api.on(routes.requestAccountCode, async ({ userId, body, request }) => {
    const address = requireAddress(body.address, settings.signIn.PHONE_COUNTRY);
    if (body.purpose === 'delete_account' && !(await isMethodOf(db, userId, address))) {
      throw new ApiError('method_not_found', { field: 'address', message: 'this account has no such address' });
    }
    const { language } = await preferencesOf(db, userId);
    return sendCode(parts, { address, use: body.purpose, userId, language, ip: request.ip });
  });

  api.on(routes.addSignInMethod, async ({ userId, body: { proof }, request: { ip } }) => {
    // A try whose answer was lost has spent the code, which must not then be called wrong.
    if (proof.method === 'code') {
      const holder = await findUserBy(db, requireAddress(proof.address, settings.signIn.PHONE_COUNTRY));
      if (holder?.id === userId && holder.isConfirmed) return describeUser(db, userId);
    }
    const identity = await checkProof(parts, proof, { userId, use: 'add_method', ip });
    await releaseTypedAddress(parts, userId, identity);
    await addMethod(parts, userId, identity);
    return describeUser(db, userId);
  });

  api.on(routes.removeSignInMethod, async ({ userId, params }) => {
    await removeMethod(parts, userId, params.method);
    return describeUser(db, userId);
  });

  api.on(routes.requestDeletion, async ({ userId, body: { proof }, request: { ip } }) => {
    if (proof.method === 'password') {
      await checkOwnPassword(parts, userId, proof.password, 'password');
      return startDeletion(parts, userId);
    }
    return startDeletion(parts, userId, await checkProof(parts, proof, { userId, use: 'delete_account', ip }));
  });

  api.on(routes.cancelDeletion, async ({ userId }) => {
    await cancelDeletion(parts, userId);
    return describeUser(db, userId);
  });
}
