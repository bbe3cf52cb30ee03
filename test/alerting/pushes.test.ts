import { expect, test } from 'vitest';
import { getMessage } from '@multipush/contract/inbox';
import { startApns } from '../fakes/apns.ts';
import { startFcm } from '../fakes/fcm.ts';
import { worldWith } from '../world/fixture.ts';
import { wait } from './scene.ts';

test("an alert's pushes replace one another, and have a button while there is something to acknowledge", async () => {
  const world = await worldWith({ fakes: { apns: startApns, fcm: startFcm } });
  const deviceOn = (platform, provider) => ({
    name: platform,
    platform,
    push: { provider, token: world[provider].register() },
  });
  const user = await world.signIn({ device: deviceOn('ios', 'apns') });
  await world.signIn({ address: user.address, device: deviceOn('android', 'fcm') });
  async function send(message, ...seconds) {
    const params = await user.send(message);
    await wait(world, ...seconds);
    return user.call(getMessage, { params });
  }

  const { alert } = await send({ title: 'Down', key: 'db', escalate: { afterSeconds: 60, channels: ['app'] } }, 60);
  await send({ title: 'Up', key: 'db', resolved: true });
  const progress = await send({ title: 'Half done', key: 'backup' });
  const plain = await send({ title: 'Hello' });

  const expected = [
    [alert.id, 'alert'],
    [alert.id, 'alert'],
    [alert.id, undefined],
    [progress.alert.id, undefined],
    [plain.id, undefined],
  ];
  expect(world.apns.sent.map(({ headers, payload }) => [headers['apns-collapse-id'], payload.aps.category])).toEqual(
    expected,
  );
  expect(world.fcm.sent.map(({ data }) => [data.tag, data.categoryId])).toEqual(expected);
});
