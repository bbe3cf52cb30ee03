import { describe, expect } from 'vitest';
import { acknowledgeAlert, getAlertTimeline, resolveAlert, snoozeAlert } from '@multipush/contract/alerts';
import { deleteMessage, markAllRead } from '@multipush/contract/inbox';
import { sendMessage } from '@multipush/contract/send';
import { createToken } from '@multipush/contract/tokens';
import { test } from '../world/fixture.ts';
import { beQuiet, PAGER, setUp, titlesAt, wait } from './scene.ts';

const escalate = { afterSeconds: 60, channels: PAGER };
const down = { title: 'Site down', key: 'site', escalate };

describe('an alert', () => {
  test('fires, is acknowledged and is resolved, and whoever was paged hears so', async ({ world }) => {
    const { user, pager, open, alertOf, acknowledge, rung } = await setUp(world);
    await beQuiet(world, user);
    const sent = await user.send({ ...down, priority: 'urgent' });
    expect(await alertOf(sent)).toMatchObject({ state: 'firing', nextStep: { channels: PAGER } });
    await wait(world, 60);
    await acknowledge(sent);
    expect(await open()).toEqual(['Site down: acknowledged']);

    await user.send({ title: 'Site up', key: 'site', resolved: true });
    await wait(world, 600);
    expect([await open(), rung(), titlesAt(pager)]).toEqual([[], ['Site down', 'Site up'], ['Site down', 'Site up']]);
    const { events, deliveries } = await user.call(getAlertTimeline, { params: sent });
    expect(events.map(({ kind }) => kind)).toEqual(['fired', 'acknowledged', 'resolved']);
    expect(deliveries.map(({ channel, cause }) => `${channel} ${cause}`).join()).toBe(
      'app requested,webhook escalation,app requested,webhook requested',
    );
  });

  test('is not made of a plain send, and progress is not among the open ones', async ({ world }) => {
    const { user, open, alertOf } = await setUp(world);
    const plain = await user.send({ title: 'Hi' });
    await user.send({ title: 'Deploying: 40%', key: 'deploy' });
    expect([await alertOf(plain), await open()]).toEqual([null, []]);
    expect((await user.request(acknowledgeAlert, { params: plain })).body.code).toBe('not_an_alert');
    const keyless = await user.script.request(sendMessage, { body: { title: 'Up', resolved: true } });
    expect(keyless.body).toMatchObject({ code: 'invalid_request', field: 'resolved' });
  });

  test('is resolved by its person or its token, and by no other token', async ({ world }) => {
    const { user, pager, open } = await setUp(world);
    const [site, disk] = [await user.send(down), await user.send({ title: 'Disk full', escalate })];
    await wait(world, 60);
    const { token } = await user.call(createToken, { body: { name: 'CI' } });
    expect((await world.withToken(token).request(resolveAlert, { params: site })).status).toBe(404);

    for (const _ of ['once', 'again']) await user.call(resolveAlert, { params: site });
    await user.script.call(resolveAlert, { params: disk });
    await wait(world);
    expect([await open(), titlesAt(pager).slice(2).sort()]).toEqual([
      [],
      ['Resolved: Disk full', 'Resolved: Site down'],
    ]);
    expect((await user.inbox()).items).toHaveLength(2);
  });

  test('that is snoozed rings again, and climbs its ladder again', async ({ world }) => {
    const { user, pager, rung, open } = await setUp(world);
    const sent = await user.send(down);
    await wait(world);
    await user.call(snoozeAlert, { params: sent, body: { seconds: 1800 } });
    await wait(world, 1799);
    expect([rung().length, pager.calls.length]).toEqual([1, 0]);
    await wait(world, 1, 60);
    expect([rung().length, pager.calls.length, await open()]).toEqual([2, 1, ['Site down: firing']]);
  });

  test('that is acknowledged stays silent through repeats, and reopens for news', async ({ world }) => {
    const { monitor, preset, pager, acknowledge, alertOf, rung } = await setUp(world);
    await preset({ defaultEscalate: escalate });
    const first = await monitor(['a'], { severity: 'warning' });
    const pagesFor = async (...told) => {
      const before = [rung().length, pager.calls.length];
      const sent = await monitor(...told);
      await wait(world, 600);
      await acknowledge(sent);
      return [rung().length - before[0], pager.calls.length - before[1]];
    };
    await wait(world);
    await acknowledge(first);
    await wait(world, 5 * 3600);

    expect(await pagesFor(['a'], { severity: 'warning' })).toEqual([0, 0]);
    expect(await pagesFor(['a'])).toEqual([1, 1]);
    expect(await pagesFor(['a', 'b'])).toEqual([1, 1]);
    expect(await pagesFor(['b'])).toEqual([0, 0]);
    await pagesFor([]);
    expect((await alertOf(first)).state).toBe('resolved');
    expect(await pagesFor(['b'])).toEqual([1, 1]);
  });

  test('that a script never resolves fires again the next night, and the old message cannot acknowledge it', async ({
    world,
  }) => {
    const { user, pager, acknowledge, open } = await setUp(world);
    const first = await user.send(down);
    await acknowledge(first);
    await wait(world, 86_400);
    expect(await open()).toEqual([]);
    await user.send(down);
    expect((await user.request(acknowledgeAlert, { params: first })).body.code).toBe('alert_fired_again');
    await wait(world, 60);
    expect(pager.calls).toHaveLength(1);
  });

  test('is acknowledged by opening or deleting unless it must be, and never by marking all read', async ({ world }) => {
    const { user, pager, read } = await setUp(world);
    const remove = (params) => user.call(deleteMessage, { params });
    for (const mustAcknowledge of [false, true]) {
      await read(await user.send({ title: `Opened, ${mustAcknowledge}`, escalate, mustAcknowledge }));
      await remove(
        await user.send({
          title: `Deleted, ${mustAcknowledge}`,
          escalate: { ...escalate, afterSeconds: 300 },
          mustAcknowledge,
        }),
      );
    }
    await user.send({ title: 'Marked', escalate });
    const later = await user.send({ title: 'Marked, then opened', escalate });
    await user.call(markAllRead, { body: {} });
    await read(later);
    await wait(world, 60, 120, 120);
    expect(titlesAt(pager).sort()).toEqual(['Deleted, true', 'Marked', 'Opened, true']);
    expect((await user.inbox()).items.map(({ title }) => title)).toContain('Deleted, true');
  });
});

describe('a ladder', () => {
  test('repeats a step, runs each once across a restart and two servers, and is one for all occurrences', async ({
    world,
  }) => {
    const { user, pager, preset, rung, acknowledge } = await setUp(world);
    await preset({
      defaultEscalate: [
        { afterSeconds: 60, repeatSeconds: 60, channels: ['app'] },
        { afterSeconds: 300, channels: PAGER },
      ],
    });
    await user.send({ title: 'Site down', key: 'site' });
    await wait(world, 60, 30);
    const latest = await user.send({ title: 'Site down', key: 'site' });
    await world.restart();
    await world.addServer();
    await wait(world, 30, 60, 60, 59);
    expect([rung().length, pager.calls.length]).toEqual([5, 0]);
    await wait(world, 1);
    await acknowledge(latest);
    await wait(world, 60, 600);
    expect([rung().length, pager.calls.length]).toEqual([6, 1]);
  });

  test('stops repeating after a day', async ({ world }) => {
    const { user, pager, alertOf } = await setUp(world);
    const sent = await user.send({ ...down, escalate: { ...escalate, repeatSeconds: 36_000 } });
    await wait(world, 60, 36_000, 36_000, 36_000);
    expect([pager.calls.length, await alertOf(sent)]).toMatchObject([3, { state: 'firing', nextStep: null }]);
  });

  test('pages nobody after a second host and a resolve', async ({ world }) => {
    const { monitor, preset, pager } = await setUp(world);
    await preset({ defaultEscalate: escalate });
    for (const hosts of [['a'], ['a', 'b'], []]) await monitor(hosts).then(() => wait(world, 10));
    await wait(world, 60, 600);
    expect(pager.calls).toEqual([]);
  });

  test('rings in quiet hours', async ({ world }) => {
    const { user, rung } = await setUp(world);
    await beQuiet(world, user);
    const { deliveries } = await user.send({ ...down, escalate: { afterSeconds: 60, channels: ['app'] } });
    await wait(world, 60);
    expect([deliveries, rung()]).toMatchObject([[{ status: 'delivered', noteCode: 'quiet_hours' }], ['Site down']]);
  });

  test("whose step names a channel that is not set up rings the owner's devices", async ({ world }) => {
    const { user, rung, notices } = await setUp(world);
    await beQuiet(world, user);
    await user.send({ ...down, escalate: { afterSeconds: 60, channels: ['dingtalk:opps'] } });
    await wait(world, 60, 600);
    expect([rung(), await notices()]).toEqual([['Site down'], ['Deliveries to DingTalk (opps) are failing']]);
  });

  test.for([
    ['news escalates', { priority: 'high' }, 1],
    ['a mere repeat is read and acknowledged with it', {}, 0],
  ])('when an offline read of the first occurrence comes after the second, %s', async ([, fields, left], { world }) => {
    const { user, pager, read } = await setUp(world);
    const first = await user.send(down);
    const readAt = new Date(world.now()).toISOString();
    await wait(world, 10);
    await user.send({ ...down, ...fields });
    await read(first, readAt);
    await wait(world, 600);
    expect([pager.calls.length, (await user.inbox()).unreadCount]).toEqual([left, left]);
  });
});

describe('repeats', () => {
  test('reach a robot once in five minutes, a webhook each time, and a channel that is new at once', async ({
    world,
  }) => {
    const { user, ops, robot, rung } = await setUp(world);
    const send = (...more) =>
      user.send({ title: 'Site down', key: 'site', channels: ['wecom', 'webhook:ops', ...more] });
    for (let sent = 0; sent < 4; sent++) await send(...(sent === 3 ? ['app'] : []));
    await wait(world, 300);
    expect([robot.sent.length, ops.calls.length, rung().length]).toEqual([1, 4, 1]);
    await send();
    await wait(world);
    expect(robot.sent).toHaveLength(2);
  });

  test('with a changed body stay unread, and ring when the five minutes end', async ({ world }) => {
    const { user, robot, read } = await setUp(world);
    const send = (content) => user.send({ title: 'Backup', content, key: 'backup', channels: ['app', 'wecom'] });
    const first = await send('OK');
    await wait(world, 60);
    for (const _ of ['changed', 'repeated']) await send('FAILED: disk full');
    await read(first);
    await wait(world, 239);
    expect([(await user.inbox()).unreadCount, world.pushes.length]).toEqual([1, 1]);
    await wait(world, 1, 600);
    expect(world.pushes.map(({ payload }) => payload.body)).toEqual(['OK', 'FAILED: disk full']);
    expect(robot.sent).toHaveLength(2);
  });
});

test("past a hook's rate and in quiet hours, a critical alert still rings, and its resolve counts", async ({
  world,
}) => {
  const { user, monitor, rung, alertOf } = await setUp(world);
  await beQuiet(world, user);
  await Promise.all(Array.from({ length: 61 }, (_, n) => monitor(['a'], { name: `Slow${n}`, severity: 'warning' })));
  const critical = await monitor(['a']);
  await wait(world);
  await monitor([]);
  await wait(world);
  expect([rung(), (await alertOf(critical)).state]).toEqual([['Firing: DiskFull', 'Resolved: DiskFull'], 'resolved']);

  await Promise.all(Array.from({ length: 60 }, (_, n) => monitor(['a'], { name: `Down${n}` })));
  await wait(world);
  expect(rung()).toContain('Token “Default” is sending too fast');
});

test('an alert that gets worse after its last step has run escalates again, where a repeat does not', async ({
  world,
}) => {
  const { pager, preset, monitor } = await setUp(world);
  await preset({ defaultEscalate: { afterSeconds: 60, channels: PAGER } });
  for (const [hosts, pages] of [
    [['a'], 1],
    [['a'], 1],
    [['a', 'b'], 2],
  ] as const) {
    await monitor(hosts);
    await wait(world, 60, 3600);
    expect(pager.calls).toHaveLength(pages);
  }
});
