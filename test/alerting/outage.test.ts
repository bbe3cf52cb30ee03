import { expect, test } from 'vitest';
import { retryDelivery } from '@multipush/contract/deliveries';
import { bindAddress, bindingOf, newUserOf } from '../channels/bound/binding.ts';
import { withInstance } from '../channels/instances.ts';
import { startFcm } from '../fakes/fcm.ts';
import { worldWith } from '../world/fixture.ts';
import { beQuiet, PAGER, setUp, titlesAt, wait } from './scene.ts';

test('after 13 minutes without a network, an open step gets through, and people get one list of what they missed', async () => {
  const world = await worldWith({ fakes: { fcm: startFcm } });
  await world.addServer();
  const device = { name: 'Pixel 9', platform: 'android', push: { provider: 'fcm', token: world.fcm.register() } };
  const { user, ops, pager, robot } = await setUp(world, () => world.signIn({ device }));
  const outside = [world.fcm, ops, pager, robot];
  for (const service of outside) service.misbehave('reset');

  const escalate = { afterSeconds: 60, channels: PAGER };
  const alert = await user.send({ title: 'Site down', priority: 'urgent', fallback: ['wecom'], escalate });
  const plain = await user.send({ title: 'Backup done', channels: ['app', 'wecom', 'webhook:ops'] });
  await wait(world, ...Array(78).fill(10));
  for (const service of outside) service.misbehave(undefined);
  for (const receiver of [ops, pager]) receiver.calls.length = 0;

  await wait(world, 60, 60);
  const listsAt = ({ sent }) =>
    sent.map((each) => JSON.stringify(each)).filter((text) => text.includes('could not be delivered'));
  const both = [expect.stringMatching(/Site down.*Backup done|Backup done.*Site down/s)];
  expect([listsAt(world.fcm), listsAt(robot)]).toEqual([both, both]);

  await wait(world, 300, 3600);
  expect([listsAt(world.fcm), listsAt(robot), titlesAt(pager), ops.calls]).toEqual([both, both, ['Site down'], []]);
  expect(Object.values(await user.statuses(plain.id))).toEqual(['failed', 'failed', 'failed']);
  expect((await user.deliveries(alert.id))[0]).toMatchObject({ status: 'failed', attempts: 4, nextAttemptAt: null });
});

test("an outage spends none of a channel's quota, however often steps and summaries are tried", async () => {
  const world = await worldWith({ settings: { EMAIL_DAILY_PER_USER: '3' } });
  const email = await newUserOf(world, 'email');
  await bindAddress(email, world.smtp, 'ops@example.com');
  world.smtp.misbehave('reset');
  await email.user.send({ title: 'Site down', escalate: { afterSeconds: 60, channels: ['email'] } });
  await wait(world, 60, 10, 60, 300, 60, 60, 60);
  world.smtp.misbehave(undefined);
  await wait(world, 60);
  expect(await email.deliver()).toMatchObject({ status: 'delivered' });
  expect(world.smtp.sent.slice(1)).toHaveLength(3);
});

test('retrying any one of the deliveries that a target missed leaves it the list of the others', async () => {
  const world = await worldWith({});
  const { user, robot } = await setUp(world);
  robot.misbehave('reset');
  for (const title of ['One', 'Two', 'Three']) await user.send({ title, channels: ['wecom'] });
  await wait(world, 10, 60, 300, 60);
  robot.misbehave(undefined);

  const [carrier] = await world.query('select id from deliveries where due_at is not null');
  await user.call(retryDelivery, { params: carrier });
  await wait(world, 60, 60);
  expect(robot.sent.filter(({ text }) => text.includes('2 messages could not be delivered'))).toHaveLength(1);
  expect(robot.sent).toHaveLength(2);
});

test('a list with nothing urgent in it waits for the end of quiet hours', async () => {
  const world = await worldWith({ fakes: { fcm: startFcm } });
  const device = { name: 'Pixel 9', platform: 'android', push: { provider: 'fcm', token: world.fcm.register() } };
  const user = await world.signIn({ device });
  world.fcm.misbehave('error');
  await user.send({ title: 'Backup done' });
  await wait(world, 10, 60, 300);
  await beQuiet(world, user);
  world.fcm.misbehave(undefined);

  await wait(world, 60, 3600);
  expect(world.fcm.sent).toEqual([]);
  await wait(world, 6 * 3600);
  expect(world.fcm.sent).toMatchObject([{ data: { title: '1 message could not be delivered here' } }]);
});

test('someone whose only phone has lost its push is told so by mail, once', async () => {
  const world = await worldWith({ fakes: { fcm: startFcm } });
  const device = { name: 'Pixel 9', platform: 'android', push: { provider: 'fcm', token: 'uninstalled' } };
  const user = await world.signIn({ device });
  await bindAddress(bindingOf(world, user, 'email'), world.smtp, 'ops@example.com');
  for (const title of ['Site down', 'Disk full']) {
    await user.send({ title });
    await wait(world);
  }
  expect(world.smtp.sent.slice(1)).toMatchObject([{ text: expect.stringContaining('no reachable device') }]);
});

test('with no mail on the server, their robot is told, and their webhooks are not', async () => {
  const world = await worldWith({ fakes: { fcm: startFcm } });
  const device = { name: 'Pixel 9', platform: 'android', push: { provider: 'fcm', token: 'uninstalled' } };
  const { user, robot, ops } = await setUp(world, () => world.signIn({ device }));
  await user.send({ title: 'Site down' });
  await wait(world);
  expect([robot.sent, ops.calls]).toMatchObject([[{ text: expect.stringContaining('no reachable device') }], []]);
});

test('a list that is too long for its channel keeps the urgent messages', async () => {
  const world = await worldWith({});
  const { user, fake } = await withInstance(world, 'bark');
  fake.misbehave('reset');
  await user.send({ title: 'Site down', priority: 'urgent', channels: ['bark'] });
  for (let n = 0; n < 40; n++) await user.send({ title: `Job ${n} is done`, channels: ['bark'] });
  await wait(world, ...Array(12).fill(60));
  fake.misbehave(undefined);
  await wait(world, 60, 60);
  expect(fake.calls.at(-1).json()).toMatchObject({
    title: '41 messages could not be delivered here',
    body: expect.stringContaining('Site down'),
    level: 'critical',
  });
});

test("someone with no device hears once, by their default robot, that a script's only channel has gone", async () => {
  const world = await worldWith({});
  const { user, robot, notices } = await setUp(world, world.signIn);
  await user.send({ title: 'Backup done', channels: ['webhook:renamed', 'webhook:ops'] });
  await wait(world);
  expect(await notices()).toEqual([]);

  for (const code of ['renamed', 'deleted']) {
    await user.send({ title: 'Site down', channels: ['app', `wecom:${code}`] });
    await wait(world);
  }
  expect(robot.sent).toMatchObject([{ text: expect.stringContaining('WeCom (renamed) are failing') }]);
});

test("a robot's group is not given the address that a relay refused", async () => {
  const world = await worldWith({});
  const { user, robot } = await setUp(world, world.signIn);
  await bindAddress(bindingOf(world, user, 'email'), world.smtp, 'ops@example.com');
  world.smtp.refuseOnce(550, '<ops@example.com>: no such mailbox');
  await user.send({ title: 'Site down', channels: ['email'] });
  await wait(world);
  expect(robot.sent).toMatchObject([{ text: expect.stringContaining('Email are failing') }]);
  expect(robot.sent[0].text).not.toContain('ops@');
});
