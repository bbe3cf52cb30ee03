import { expect, test } from 'vitest';
import { startFcm } from '../fakes/fcm.ts';
import { worldWith } from '../world/fixture.ts';
import { PAGER, setUp, titlesAt, wait } from './scene.ts';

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
