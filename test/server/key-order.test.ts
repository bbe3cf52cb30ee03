import { expect } from 'vitest';
import { listSends, retryDelivery, retryFailedDeliveries } from '@multipush/contract/deliveries';
import { Silence } from '@multipush/contract/reasons';
import { getStats } from '@multipush/contract/stats';
import { sendMessage } from '@multipush/contract/send';
import { PAGER, setUp, titlesAt, wait } from '../alerting/scene.ts';
import { bearer, createClient } from '../world/client.ts';
import { test } from '../world/fixture.ts';

const toWebhook = { key: 'site', channels: ['webhook:ops'] };

test('when a newer message comes, the older is tried at once, and the webhook is told the key', async ({ world }) => {
  const { user, ops } = await setUp(world);
  ops.answerOnce({ status: 500 });
  await user.send({ title: 'down', ...toWebhook });
  await wait(world);
  await user.send({ title: 'up', ...toWebhook });
  await wait(world);
  expect(titlesAt(ops)).toEqual(['down', 'down', 'up']);
  expect(ops.calls[2].json().data.key).toBe('site');
  await wait(world, 400);
  expect(ops.calls).toHaveLength(3);
});

test('if that fails, a webhook gets both later and in order, and other keys do not wait', async ({ world }) => {
  const { user, ops } = await setUp(world);
  ops.misbehave('error');
  await user.send({ title: 'down', ...toWebhook });
  await wait(world, 10, 60);
  await user.send({ title: 'up', ...toWebhook });
  await wait(world);
  ops.misbehave(undefined);
  expect(titlesAt(ops)).toEqual(['down', 'down', 'down', 'down']);

  await user.send({ title: 'other', ...toWebhook, key: 'disk' });
  await wait(world, 300);
  expect(titlesAt(ops).slice(4)).toEqual(['other', 'down', 'up']);
});

test('elsewhere the older is superseded, with no notice, fallback or Retry, and is no failure in Stats', async ({
  world,
}) => {
  const { user, robot, pager, notices } = await setUp(world);
  const fields = { key: 'site', channels: ['wecom'], fallback: PAGER };
  for (const _ of ['first', 'hurried']) robot.answerOnce({ status: 500 });
  const down = await user.send({ title: 'down', ...fields });
  await wait(world);
  await user.send({ title: 'up', ...fields });
  await wait(world, 10, 60, 300, 60);

  const [superseded] = await user.deliveries(down.id);
  expect(superseded).toMatchObject({ status: 'failed', errorCode: 'superseded' });
  expect((await user.request(retryDelivery, { params: superseded })).status).toBe(409);
  expect(await user.call(retryFailedDeliveries, { body: {} })).toEqual({ retried: 0 });
  expect([robot.sent, pager.calls, await notices()]).toMatchObject([[{ text: expect.stringContaining('up') }], [], []]);

  await user.send({ title: 'up', ...fields, channels: ['app'], priority: 'low' });
  const { days, ...week } = await user.call(getStats);
  expect(week).toEqual({ successRate: 1, silenced: 1, superseded: 1 });
  expect(days.reduce((sum, day) => sum + day.delivered + day.failed, 0)).toBe(1);
  expect((await user.call(listSends, { query: { status: 'failed' } })).items).toEqual([]);
  const codes = `unnest('{${Silence.options.join()}}'::text[]) as code`;
  expect(
    await world.query(`select code from ${codes} where not is_silenced('delivered', jsonb_build_object('code', code))`),
  ).toEqual([]);
});

test('neither a Retry nor a fallback brings an older message after a newer', async ({ world }) => {
  const { user, ops, pager } = await setUp(world);
  ops.misbehave('error');
  const down = await user.send({ title: 'down', ...toWebhook, fallback: PAGER });
  await user.send({ title: 'up', key: 'site', channels: PAGER });
  await wait(world, 10, 60, 300);
  ops.misbehave(undefined);
  await user.send({ title: 'up', ...toWebhook });
  await wait(world);

  expect(await user.call(retryDelivery, { params: down.deliveries[0] })).toMatchObject({ errorCode: 'superseded' });
  await wait(world);
  expect([titlesAt(ops).at(-1), titlesAt(pager)]).toEqual(['up', ['up']]);
});

test('a key that keeps changing is still seen to fail', async ({ world }) => {
  const { user, robot, pager, notices } = await setUp(world);
  robot.misbehave('error');
  for (let minute = 0; minute < 9; minute++) {
    await user.send({ title: `Down for ${minute} min`, key: 'site', channels: ['wecom'], fallback: PAGER });
    await wait(world, 60);
  }
  expect(await notices()).toEqual(['Deliveries to WeCom (ops) are failing']);
  expect(pager.calls).not.toEqual([]);
});

test("two servers keep a key's order", async ({ world }) => {
  const { user, ops } = await setUp(world);
  const servers = [user.script, createClient(await world.addServer(), () => bearer(user.token))];
  const titles = Array.from({ length: 50 }, (_, n) => String(n));
  for (const title of titles) await servers[Number(title) % 2].call(sendMessage, { body: { title, ...toWebhook } });
  await wait(world);
  expect(titlesAt(ops)).toEqual(titles);
});
