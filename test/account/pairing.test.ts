import { expect } from 'vitest';
import { setPassword } from '@multipush/contract/account';
import { listDevices } from '@multipush/contract/devices';
import * as routes from '@multipush/contract/pairing';
import { signOut } from '@multipush/contract/sign-in';
import { test } from '../world/fixture.ts';
import { consentAt, PASSWORD, refusal, tryPassword } from './proofs.ts';

const EXPIRED = refusal('pairing_expired');
const device = { name: 'Pixel 9', platform: 'android' };

const claim = (world, code) => world.anyone.request(routes.claimPairing, { body: { code, phoneName: device.name } });
const collect = (world, secret) => world.anyone.request(routes.collectPairing, { body: { secret, consentAt, device } });

async function claimed(world, person) {
  const params = await person.call(routes.startPairing);
  return { params, ...(await claim(world, params.code)).body };
}

test('a claimed and confirmed code signs one phone in, whatever is locked', async ({ world }) => {
  const mei = await world.signIn();
  for (let guess = 0; guess < 5; guess++) await tryPassword(world, mei.address);
  const params = await mei.call(routes.startPairing);
  expect(routes.pairingIn(routes.pairingUrl(world.url, params.code))).toEqual({
    serverUrl: world.url,
    code: params.code,
  });
  expect(await mei.request(routes.confirmPairing, { params })).toMatchObject(EXPIRED);

  const { secret, checkNumber } = (await claim(world, params.code.replace(/\d{4}/g, '$&－ '))).body;
  expect(await claim(world, params.code)).toMatchObject(EXPIRED);
  expect(await mei.call(routes.getPairing, { params })).toEqual({
    status: 'claimed',
    phoneName: 'Pixel 9',
    checkNumber,
  });
  expect((await collect(world, secret)).body).toEqual({ session: null });

  await mei.call(routes.confirmPairing, { params });
  expect(await collect(world, params.code)).toMatchObject(EXPIRED);
  const [{ body }] = await Promise.all([collect(world, secret), collect(world, secret), collect(world, secret)]);
  await mei.call(routes.confirmPairing, { params });
  const phone = world.withToken(body.session.accessToken);
  expect((await phone.call(listDevices)).items.filter(({ name }) => name === 'Pixel 9')).toHaveLength(1);
  expect(await phone.request(setPassword, { body: { password: PASSWORD } })).toMatchObject(refusal('sign_in_again'));

  await phone.call(signOut);
  expect(await collect(world, secret)).toMatchObject(EXPIRED);
});

test('only the device that shows a code can confirm it, and declining, signing out or waiting ends it', async ({
  world,
}) => {
  const mei = await world.signIn();
  const otherDevice = await world.signIn({ address: mei.address });
  const [declined, unanswered, abandoned] = [
    await claimed(world, mei),
    await claimed(world, mei),
    await claimed(world, otherDevice),
  ];
  const unclaimed = await mei.call(routes.startPairing);
  for (const other of [otherDevice, await world.signIn()]) {
    for (const route of [routes.getPairing, routes.confirmPairing, routes.declinePairing]) {
      expect(await other.request(route, declined)).toMatchObject(EXPIRED);
    }
  }
  await mei.call(routes.declinePairing, declined);
  await otherDevice.call(routes.confirmPairing, abandoned);
  await otherDevice.call(signOut);
  for (const { secret } of [declined, abandoned]) expect(await collect(world, secret)).toMatchObject(EXPIRED);

  await world.advance({ minutes: 2 });
  expect(await mei.request(routes.confirmPairing, unanswered)).toMatchObject(EXPIRED);
  await world.advance({ minutes: 3 });
  expect(await claim(world, unclaimed.code)).toMatchObject(EXPIRED);
});
