import { describe, expect } from 'vitest';
import { listDeliveries, listSends, retryFailedDeliveries } from '@multipush/contract/deliveries';
import { markRead } from '@multipush/contract/inbox';
import { sendMessage } from '@multipush/contract/send';
import { getStats } from '@multipush/contract/stats';
import { updateToken } from '@multipush/contract/tokens';
import { test } from '../world/fixture.ts';
import { PAGER, setUp, wait } from './scene.ts';

const escalate = { afterSeconds: 300, channels: PAGER };
const storyOf = (user, { id }) => user.call(listDeliveries, { params: { id } });

describe('a fallback', () => {
  test('is used once, and only when a delivery has finally failed', async ({ world }) => {
    const { user, ops, pager } = await setUp(world);
    await user.addInstance({ code: 'db', url: ops.url });
    ops.misbehave('error');
    const sent = await user.send({
      title: 'Site down',
      channels: ['app', 'webhook:ops', 'webhook:db'],
      fallback: PAGER,
    });
    await wait(world, 10, 60);
    expect([pager.calls.length, (await storyOf(user, sent)).fallback]).toEqual([0, { channels: PAGER, usedAt: null }]);

    await wait(world, 300);
    await user.call(retryFailedDeliveries, { body: {} });
    await wait(world, 10, 60, 300);
    expect(pager.calls).toHaveLength(1);
    expect((await storyOf(user, sent)).items.at(-1)).toMatchObject({
      instanceCode: 'pager',
      cause: 'fallback',
      status: 'delivered',
    });
  });

  test('is used at once when app has no device to ring, but not when it was told not to ring', async ({ world }) => {
    const { user, pager } = await setUp(world, world.signIn);
    await user.call(updateToken, { params: { id: user.tokenId }, body: { defaultFallback: PAGER } });
    await user.send({ title: 'Minor', priority: 'low' });
    await user.send({ title: 'Opted out', fallback: [] });
    await user.send({ title: 'Site down' });
    await wait(world);
    await user.send({ title: 'Named too', channels: ['app', ...PAGER] });
    await wait(world);
    expect(pager.calls.map(({ json }) => json().data.title)).toEqual(['Site down', 'Named too']);
  });
});

describe('an escalation', () => {
  test('is raised once if the message is still unread, across a restart and with two servers', async ({ world }) => {
    const { user, pager } = await setUp(world);
    const sent = await user.send({ title: 'Site down', escalate });
    await world.restart();
    await world.addServer();
    await wait(world, 299);
    expect([pager.calls.length, (await storyOf(user, sent)).escalation.state]).toEqual([0, 'pending']);

    await wait(world, 1, 3600);
    expect(pager.calls).toHaveLength(1);
    expect(await storyOf(user, sent)).toMatchObject({
      escalation: { state: 'sent' },
      items: [{ cause: 'requested' }, { cause: 'escalation', status: 'delivered' }],
    });
  });

  test('that only a repeat asks for is raised', async ({ world }) => {
    const { user, pager } = await setUp(world);
    for (const asked of [undefined, escalate, escalate, escalate])
      await user.send({ title: 'Site down', key: 'site', escalate: asked });
    await wait(world, 300);
    expect(pager.calls).toHaveLength(1);
  });

  test('is cancelled by a read on any device', async ({ world }) => {
    const { user, pager } = await setUp(world);
    const body = 'title=Site+down&escalate.afterSeconds=300&escalate.channels=webhook:pager';
    const sent = (await user.script.fetch('/api/send', { method: 'POST', body: new URLSearchParams(body) })).body;
    await (await world.signIn({ address: user.address })).call(markRead, { params: sent });
    await wait(world, 300);
    expect([pager.calls.length, (await storyOf(user, sent)).escalation.state]).toEqual([0, 'cancelled']);
  });

  test("from a token's defaults is raised once for a storm, and reading the row cancels those of its occurrences", async ({
    world,
  }) => {
    const { user, pager } = await setUp(world);
    await user.call(updateToken, { params: { id: user.tokenId }, body: { defaultEscalate: escalate } });
    await Promise.all(Array.from({ length: 10 }, () => user.send({ title: 'Firing: disk', key: 'disk' })));
    await user.send({ title: 'Firing: load', key: 'load' });
    await user.call(markRead, { params: await user.send({ title: 'Resolved: load', key: 'load' }) });
    await wait(world, 300);
    expect(pager.calls.map(({ json }) => json().data.title)).toEqual(['Firing: disk']);
  });
});

describe('one notice', () => {
  test('tells that a token is being refused, and again only after a calm hour', async ({ world }) => {
    const { user, notices } = await setUp(world, world.signIn);
    const flood = () =>
      Promise.all(Array.from({ length: 65 }, () => user.script.request(sendMessage, { body: { title: 'Hi' } })));
    await flood();
    await world.advance({ minutes: 30 });
    await flood();
    expect(await notices()).toEqual(['Token “Default” is sending too fast']);
    await world.advance({ hours: 1 });
    await flood();
    expect(await notices()).toHaveLength(2);
  });

  test("tells that a token's default channel is not set up", async ({ world }) => {
    const { user, notices } = await setUp(world);
    await user.call(updateToken, { params: { id: user.tokenId }, body: { defaultChannels: ['webhook:renamed'] } });
    for (const title of ['a', 'b']) await user.send({ title });
    await wait(world);
    expect(await notices()).toEqual(['Deliveries to Webhook (renamed) are failing']);
  });

  test('tells that a target has started to fail, again only after it has recovered, and is not counted as a send', async ({
    world,
  }) => {
    const { user, ops, notices } = await setUp(world);
    async function sendThree(misbehaviour) {
      ops.misbehave(misbehaviour);
      for (const title of ['a', 'b', 'c']) await user.send({ title, channels: ['webhook'] });
      await wait(world, 10, 60, 3600);
    }

    await sendThree('error');
    await sendThree('error');
    expect([await notices(), world.pushes.length]).toEqual([['Deliveries to Webhook (ops) are failing'], 1]);
    await sendThree(undefined);
    await sendThree('error');
    expect(await notices()).toHaveLength(2);
    expect([(await user.call(listSends)).items.length, (await user.call(getStats)).successRate]).toEqual([12, 0.25]);
  });
});
