import { expect } from 'vitest';
import { listDevices } from '@multipush/contract/devices';
import { getServerInfo } from '@multipush/contract/server';
import { createAppleNonce } from '@multipush/contract/sign-in';
import { readSettings } from '@multipush/server/settings/settings';
import { test } from '../world/fixture.ts';
import { addMethod, appleProof, arriveWith, refusal, signInWith, worldWithProviders } from './proofs.ts';

const providers = [
  { method: 'apple', prove: appleProof, wrongSetting: { APPLE_TEAM_ID: 'OTHERTEAM1' } },
  {
    method: 'wechat',
    prove: async (world, openid = 'wechat-ops') => world.wechat.authorize(openid),
    wrongSetting: { WECHAT_SIGN_IN_SECRET: 'not-the-secret' },
  },
];

test.for(providers)('$method signs a person up, and finds the same account again', async ({ method, prove }) => {
  const world = await worldWithProviders();
  expect((await world.anyone.call(getServerInfo)).signInMethods).toContain(method);
  const first = await signInWith(world, await prove(world), { device: { name: 'iPhone', platform: 'ios' } });
  expect(first.session.user).toMatchObject({ methods: [method], email: null, phone: null });
  expect((await first.call(listDevices)).items).toMatchObject([{ name: 'iPhone' }]);
  expect((await signInWith(world, await prove(world))).id).toBe(first.id);
  expect((await signInWith(world, await prove(world, 'someone-else'))).id).not.toBe(first.id);
});

test.for(providers)('a $method proof is good once, and not after ten minutes', async ({ prove }) => {
  const world = await worldWithProviders();
  const [proof, late] = [await prove(world), await prove(world)];
  const answers = await Promise.all([proof, proof, proof].map((same) => arriveWith(world, same)));
  expect(answers.map(({ status }) => status).toSorted((a, b) => a - b)).toEqual([200, 401, 401]);
  await world.advance({ minutes: 10 });
  expect(await arriveWith(world, late)).toMatchObject(refusal('proof_refused'));
});

test.for(providers)('unless sign-up is open, $method only opens an account that has it', async ({ prove }) => {
  const world = await worldWithProviders({ SIGN_UP: 'example.com' });
  expect(await arriveWith(world, await prove(world))).toMatchObject(refusal('sign_up_closed'));
  const ops = await world.signIn();
  await addMethod(ops, await prove(world));
  expect((await signInWith(world, await prove(world))).id).toBe(ops.id);
});

test.for(providers)('while $method is away, the answer is to try again', async ({ method, prove }) => {
  const world = await worldWithProviders();
  const unreachable = { status: 502, body: { message: "Can't reach sign-in, try again" } };
  for (const fault of ['error', 'reset', 'garbage', 'endless']) {
    world[method].misbehave(fault);
    expect(await arriveWith(world, await prove(world)), fault).toMatchObject(unreachable);
  }

  world[method].misbehave('hang');
  const waiting = arriveWith(world, await prove(world));
  await expect.poll(() => world[method].calls.length, { timeout: 20_000 }).toBe(5);
  await world.advance({ seconds: 9 });
  expect(await waiting).toMatchObject(unreachable);

  world[method].misbehave(undefined);
  expect(await arriveWith(world, await prove(world))).toMatchObject({ status: 200 });
});

test.for(providers)('the log names a $method setting that is refused, without its value', async (provider) => {
  const world = await worldWithProviders(provider.wrongSetting);
  expect(await arriveWith(world, await provider.prove(world))).toMatchObject(refusal('method_unavailable'));
  const [[name, value]] = Object.entries(provider.wrongSetting);
  expect(world.logs.join()).toContain(name);
  expect(world.logs.join()).not.toContain(value);
});

test('an Apple token is refused unless Apple signed it, for this app, lately, with a nonce of ours', async () => {
  const world = await worldWithProviders();
  const { nonce } = await world.anyone.call(createAppleNonce);
  await signInWith(world, await appleProof(world, 'apple-ops', { nonce }));
  const faults = {
    'wrong audience': [{ aud: 'host.exp.Exponent' }],
    'wrong issuer': [{ iss: 'https://example.com' }],
    expired: [{ exp: Math.floor(world.now() / 1000) - 1 }],
    'no expiry': [{ exp: undefined }],
    'no nonce': [{ nonce: undefined }],
    'made-up nonce': [{ nonce: `x${nonce}` }],
    'replayed nonce': [{ nonce }],
    'unknown key': [{}, { kid: 'unknown' }],
    unsigned: [{}, { alg: 'none' }],
    'signed with the public key': [{}, { alg: 'HS256' }],
    "another person's code": [{ sub: 'someone-else' }],
  };
  for (const [fault, [claims, header]] of Object.entries(faults)) {
    const proof = await appleProof(world, 'apple-ops', claims, header);
    expect(await arriveWith(world, proof), fault).toMatchObject({ status: 401, ...refusal('proof_refused') });
  }
});

test('an Apple nonce lasts five minutes', async () => {
  const world = await worldWithProviders();
  const old = await world.anyone.call(createAppleNonce);
  await world.advance({ minutes: 5 });
  expect(await arriveWith(world, await appleProof(world, 'apple-ops', old))).toMatchObject(refusal('proof_refused'));
});

test("Apple's keys are fetched once, and again when it signs with a new one", async () => {
  const world = await worldWithProviders();
  const { id } = await signInWith(world, await appleProof(world));
  await signInWith(world, await appleProof(world));
  world.apple.rotateKey();
  expect((await signInWith(world, await appleProof(world))).id).toBe(id);
  expect(world.apple.calls.filter(({ url }) => url.pathname === '/auth/keys')).toHaveLength(2);
});

test("the email in an Apple token never opens that address's account", async () => {
  const world = await worldWithProviders();
  const ops = await world.signIn();
  const proof = await appleProof(world, 'apple-ops', { email: ops.address, email_verified: 'true' });
  expect((await signInWith(world, proof)).id).not.toBe(ops.id);
});

test('a WeChat code that was given to another app is refused, and a busy WeChat is not a refusal', async () => {
  const world = await worldWithProviders();
  const forAnotherApp = world.wechat.authorize('wechat-ops', 'wxfedcba9876543210');
  expect(await arriveWith(world, forAnotherApp)).toMatchObject(refusal('proof_refused'));
  world.wechat.answerOnce({ json: { errcode: -1, errmsg: 'system error' } });
  expect(await arriveWith(world, world.wechat.authorize('wechat-ops'))).toMatchObject(refusal('provider_unreachable'));
});

test('a server without their settings offers neither, and does not start with half of them', async ({ world }) => {
  expect((await world.anyone.call(getServerInfo)).signInMethods).toEqual(['email']);
  expect(await world.anyone.request(createAppleNonce)).toMatchObject(refusal('method_unavailable'));
  expect(await arriveWith(world, { method: 'wechat', code: 'x' })).toMatchObject(refusal('method_unavailable'));
  const halves = { APPLE_BUNDLE_ID: 'com.example.multipush', WECHAT_SIGN_IN_APP_ID: 'wx0123456789abcdef' };
  expect(() => readSettings({ ...world.environment, ...halves })).toThrow(/APPLE_KEY: must[^]*WECHAT_SIGN_IN_SECRET/);
});
