import { expect } from 'vitest';
import { testInstance } from '@multipush/contract/instances';
import { instanceFakes } from '../fakes/instances.ts';
import { test } from '../world/fixture.ts';
import { withInstance } from './instances.ts';

test("Telegram's General topic, DingTalk's code as text and Feishu's internal error are understood", async ({
  world,
}) => {
  const user = await world.signIn();
  const [telegram, dingtalk, feishu] = await Promise.all(
    ['telegram', 'dingtalk', 'feishu'].map((type) => world.startFake(instanceFakes[type])),
  );
  const tryOut = (body) => user.call(testInstance, { body });

  expect(
    await tryOut({ ...telegram.instance, options: { ...telegram.instance.options, threadId: '1' } }),
  ).toMatchObject({ ok: true });
  dingtalk.answerOnce({ json: { errcode: '0', errmsg: 'ok' } });
  expect(await tryOut(dingtalk.instance)).toMatchObject({ ok: true });
  dingtalk.answerOnce({ json: { errcode: '' } });
  expect(await tryOut(dingtalk.instance)).toMatchObject({ reason: { code: 'no_usable_answer' } });
  feishu.answerOnce({ json: { code: 19006, msg: 'internal error' } });
  expect(await tryOut(feishu.instance)).toMatchObject({ reason: { code: 'provider_busy' } });
});

test('Bark behind Basic authentication fails at once without the login, and takes it', async ({ world }) => {
  const { fake, user, deliver } = await withInstance(world, 'bark');
  fake.guards.login = 'ops:pass:word';
  expect(await deliver()).toMatchObject({ status: 'failed', attempts: 1, errorCode: 'wrong_credential' });
  expect(await user.call(testInstance, { body: { ...fake.instance, secret: fake.guards.login } })).toMatchObject({
    ok: true,
  });
});

test('ntfy is left alone once its daily quota is spent, and tried again within the hour', async ({ world }) => {
  const { fake, deliver, wait } = await withInstance(world, 'ntfy');
  fake.quota.daily = 0;
  const spent = { status: 'failed', errorCode: 'quota_spent' };
  expect([await deliver(), await deliver()]).toMatchObject([spent, spent]);
  expect(fake.calls).toHaveLength(1);

  fake.quota.daily = 250;
  await wait(3600);
  expect(await deliver()).toMatchObject({ status: 'delivered' });
});

test('a long stream to ntfy stays within the rate that it sustains', async ({ world }) => {
  const { fake, send, wait } = await withInstance(world, 'ntfy');
  fake.spendBurst(45);
  for (let count = 0; count < 20; count += 1) await send({ title: `Alert ${count}` });
  await wait(65);
  expect(fake.calls).toHaveLength(fake.sent.length);
  expect(
    fake.sent
      .map(({ text }) => text)
      .join()
      .match(/Alert \d+/g),
  ).toHaveLength(20);
});
