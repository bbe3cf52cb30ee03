import { expect, test } from 'vitest';
import { getAccount } from '@multipush/contract/account';
import { getServerInfo } from '@multipush/contract/server';
import { startOidc } from '@multipush/contract/sign-in';
import { startOidcProvider } from '../fakes/oidc.ts';
import { worldWith } from '../world/fixture.ts';
import { addMethod, arriveWith, deleteAccount, inviteFrom, refusal, signInWith, useLink } from './proofs.ts';

const worldWithOidc = (settings = {}) => worldWith({ settings, fakes: { oidc: startOidcProvider } });
const verified = (email) => ({ sub: `id of ${email}`, email, email_verified: true });

async function oidcProof(world, visitor, client = 'native') {
  world.oidc.visitor = visitor;
  const { url, flow } = await world.anyone.call(startOidc, { body: { client } });
  const [returnsTo, answer] = (await world.oidc.visit(url)).split('?');
  return { method: 'oidc', flow, answer, returnsTo };
}

const arriveAs = async (world, visitor) => arriveWith(world, await oidcProof(world, visitor));

test('OpenID Connect signs up, signs in, links and deletes, and joins an account only on a verified address', async () => {
  const world = await worldWithOidc({ OIDC_NAME: 'Keycloak' });
  expect(await world.anyone.call(getServerInfo)).toMatchObject({
    signInMethods: ['email', 'oidc'],
    oidcName: 'Keycloak',
  });
  const { user } = (await arriveAs(world, verified('Mei@example.com'))).body;
  expect(user).toMatchObject({ email: 'mei@example.com', methods: ['email', 'oidc'] });
  const renamed = { ...verified('Mei@example.com'), email: 'other@example.com' };
  expect((await arriveAs(world, renamed)).body.user.id).toBe(user.id);

  const ops = await world.signIn({ address: 'ops@example.com' });
  for (const claims of [
    { sub: '1', email: ops.address, email_verified: false },
    { sub: '2', email: ops.address, email_verified: 'false' },
    { sub: '3', email: ops.address },
    verified('ｏps@example.com'),
  ]) {
    expect((await arriveAs(world, claims)).body.user).toMatchObject({ email: null, methods: ['oidc'] });
  }
  expect((await arriveAs(world, verified(ops.address))).body.user.id).toBe(ops.id);
  expect(await arriveAs(world, { ...verified(ops.address), sub: 'successor' })).toMatchObject(refusal('address_taken'));

  await useLink(world, await inviteFrom(world, ops), { address: 'typed@example.com' });
  expect(await arriveAs(world, verified('typed@example.com'))).toMatchObject(refusal('address_unconfirmed'));

  const lin = await world.signIn();
  await addMethod(lin, await oidcProof(world, { sub: 'lin' }));
  const again = await signInWith(world, await oidcProof(world, { sub: 'lin' }));
  expect(again.id).toBe(lin.id);
  expect(await deleteAccount(lin, await oidcProof(world, { sub: '1' }))).toMatchObject(refusal('proof_refused'));
  await deleteAccount(lin, await oidcProof(world, { sub: 'lin' }));
  expect((await again.request(getAccount)).status).toBe(401);
});

test('OpenID Connect obeys SIGN_UP', async () => {
  const world = await worldWithOidc({ SIGN_UP: 'example.com' });
  expect((await arriveAs(world, verified('mei@example.com'))).status).toBe(200);
  for (const claims of [verified('mei@example.org'), { sub: '1', email: 'lin@example.com', email_verified: false }]) {
    expect(await arriveAs(world, claims)).toMatchObject(refusal('sign_up_closed'));
  }
  await world.restart({ settings: { SIGN_UP: 'closed' } });
  expect(await arriveAs(world, verified('lin@example.com'))).toMatchObject(refusal('sign_up_closed'));
  expect((await arriveAs(world, verified('mei@example.com'))).status).toBe(200);
  await world.admin('disable-account', 'mei@example.com');
  expect(await arriveAs(world, verified('mei@example.com'))).toMatchObject(refusal('account_disabled'));
});

test('an answer returns to the client that asked, and is good once, for ten minutes, with its own flow', async () => {
  const world = await worldWithOidc();
  const mei = verified('mei@example.com');
  const [first, second, late] = [
    await oidcProof(world, mei, 'console'),
    await oidcProof(world, mei, 'app'),
    await oidcProof(world, mei, 'native'),
  ];
  expect([first, second, late].map(({ returnsTo }) => returnsTo)).toEqual([
    `${world.url}/#oidc`,
    `${world.url}/app/#oidc`,
    'multipush://oidc',
  ]);
  expect((await arriveWith(world, first)).status).toBe(200);
  const stolen = new URLSearchParams(second.answer);
  stolen.set('state', new URLSearchParams(late.answer).get('state'));
  const declined = await oidcProof(world, undefined);
  for (const proof of [first, { ...late, answer: String(stolen) }, { ...late, flow: 'made up' }, declined]) {
    expect(await arriveWith(world, proof)).toMatchObject(refusal('proof_refused'));
  }
  await world.advance({ minutes: 10 });
  expect(await arriveWith(world, late)).toMatchObject(refusal('proof_refused'));
});

test('a provider that is away is tried again, and the log names a setting that it refuses', async () => {
  const world = await worldWithOidc({ OIDC_CLIENT_SECRET: 'a wrong secret' });
  world.oidc.isDown = true;
  const start = () => world.anyone.request(startOidc, { body: { client: 'app' } });
  expect(await start()).toMatchObject(refusal('provider_unreachable'));
  world.oidc.isDown = false;
  expect(await arriveAs(world, { sub: 'mei' })).toMatchObject(refusal('method_unavailable'));
  expect(world.logs.join()).toContain('OIDC_CLIENT_SECRET');
  expect(world.logs.join()).not.toContain('a wrong secret');

  await world.restart({ settings: { OIDC_ISSUER: `${world.oidc.settings.OIDC_ISSUER}/realms/none` } });
  expect(await start()).toMatchObject(refusal('method_unavailable'));
  expect(world.logs.join()).toContain('OIDC_ISSUER');
});
