import { expect, test as bare } from 'vitest';
import { setPassword } from '@multipush/contract/account';
import { test, worldWith } from '../world/fixture.ts';
import { createPerson } from '../world/person.ts';
import { deleteAccount, from, PASSWORD, refusal, tryPassword } from './proofs.ts';

const change = (person, password, currentPassword?) =>
  person.request(setPassword, { body: { password, currentPassword } });

test('a password is set within ten minutes of a code, and after that only with the current one', async ({ world }) => {
  const mei = await world.signIn({ address: 'mei@example.com' });
  const wrong = await tryPassword(world, mei.address);
  expect(wrong).toMatchObject({ status: 401, body: (await tryPassword(world, 'nobody@example.com')).body });

  expect((await change(mei, 'cafe\u0301 ｏｌｅ 密码')).body.hasPassword).toBe(true);
  const signedIn = await tryPassword(world, ' Mei@Example.com ', 'café ole 密码');
  const byPassword = await createPerson(world.url, signedIn.body, world.now);
  expect(await change(byPassword, PASSWORD)).toMatchObject(refusal('sign_in_again'));

  await world.advance({ minutes: 10 });
  expect(await change(mei, PASSWORD)).toMatchObject(refusal('sign_in_again'));
  expect(await change(mei, PASSWORD, 'a guess')).toMatchObject(refusal('wrong_current_password'));
  expect((await change(mei, PASSWORD, 'café ole 密码')).status).toBe(200);
  expect((await tryPassword(world, mei.address, 'café ole 密码')).status).toBe(401);
  expect(JSON.stringify([await world.query('select * from users'), world.logs])).not.toContain(PASSWORD);

  expect((await deleteAccount(mei, { method: 'password', password: 'a guess' })).status).toBe(403);
  expect((await deleteAccount(mei, { method: 'password', password: PASSWORD })).status).toBe(200);
  expect((await tryPassword(world, mei.address)).body.user.status).toBe('deleting');
  await world.admin('disable-account', mei.address);
  expect(await tryPassword(world, mei.address)).toMatchObject(refusal('account_disabled'));
});

bare('five wrong passwords lock an address for that network, and fifty for all, but not its codes', async () => {
  const world = await worldWith({ settings: { TRUST_PROXY: 'on' } });
  const { address, ...mei } = await world.signIn();
  await change(mei, PASSWORD);
  const guessFrom = (network, length) =>
    Promise.all(Array.from({ length }, () => tryPassword(world, address, 'a guess', from(network))));

  const looked = (await guessFrom(1, 20)).filter(({ status }) => status === 401);
  expect(looked.flatMap(({ body }) => body.retryAfter ?? [])).toEqual([900]);
  expect(looked).toHaveLength(5);
  expect(await tryPassword(world, address, PASSWORD, from(1))).toMatchObject(refusal('sign_in_locked'));
  expect((await tryPassword(world, address, PASSWORD, from(99))).status).toBe(200);

  for (let network = 2; network <= 10; network++) await guessFrom(network, 5);
  expect(await tryPassword(world, address, PASSWORD, from(99))).toMatchObject(refusal('sign_in_locked'));
  expect((await world.signIn({ address })).id).toBe(mei.id);
  await world.advance({ minutes: 15 });
  expect((await tryPassword(world, address, PASSWORD, from(1))).status).toBe(200);
});
