import { expect, test } from 'vitest';
import { listInstances, updateInstance } from '@multipush/contract/instances';
import { replaceRules } from '@multipush/contract/rules';
import { worldWith } from '../world/fixture.ts';
import { beQuiet, PAGER, setUp, titlesAt, wait } from './scene.ts';

const WARNING = { severity: 'warning' };

/** The token has spent this minute's rate, and its owner has been told so. */
async function pastRate({ hasPhone = true } = {}) {
  const world = await worldWith({ settings: { SEND_RATE_PER_MINUTE: '1' } });
  const scene = await setUp(world, hasPhone ? world.signInOnPhone : world.signIn);
  const publish = (query = '') =>
    world.anyone.fetch(`/ntfy/${scene.user.token}?${query}`, { method: 'POST', body: 'Hi' });
  await publish();
  await publish();
  await wait(world);
  world.pushes.length = 0;
  return { world, publish, ...scene };
}

test('an alert past the rate is delivered a minute late however often it repeats, and escalates', async () => {
  const { world, preset, monitor, publish, rung, ops, pager } = await pastRate();
  await preset({ defaultChannels: ['app', 'webhook:ops'] });
  await publish();
  await preset({ defaultEscalate: { afterSeconds: 300, channels: PAGER } });
  await monitor(['a'], WARNING);
  await wait(world, 50);
  await monitor(['a'], WARNING);
  await wait(world);
  expect([rung(), titlesAt(ops)]).toEqual([[], []]);

  const once = ['Firing: DiskFull'];
  await wait(world, 10);
  expect([rung(), titlesAt(ops), titlesAt(pager)]).toEqual([once, once, []]);
  await wait(world, 240, 600);
  expect([rung(), titlesAt(ops), titlesAt(pager)]).toEqual([once, once, once]);
});

test('it outlasts a restart, and follows an instance that is renamed meanwhile', async () => {
  const { world, user, preset, monitor, rung, pager } = await pastRate();
  await preset({ defaultChannels: ['app', ...PAGER] });
  await monitor(['a'], WARNING);
  const params = (await user.call(listInstances)).items.find(({ code }) => code === 'pager');
  await user.call(updateInstance, { params, body: { code: 'oncall' } });
  await world.restart();
  await wait(world, 60, 300);
  expect([rung(), titlesAt(pager)]).toEqual([['Firing: DiskFull'], ['Firing: DiskFull']]);
});

test('it does not ring once it is over or acknowledged, or in quiet hours', async () => {
  const { world, user, monitor, acknowledge, rung } = await pastRate();
  await monitor(['a'], { ...WARNING, name: 'Over' });
  await monitor([], { ...WARNING, name: 'Over' });
  await acknowledge(await monitor(['a'], { ...WARNING, name: 'Taken' }));
  await wait(world, 59);
  await monitor(['a'], { ...WARNING, name: 'Quiet' });
  await wait(world, 1);
  await beQuiet(world, user);
  await wait(world, 60);
  expect(rung()).toEqual(['Resolved: Over']);
});

test('with no device to ring, it falls back though it repeats', async () => {
  const { world, preset, monitor, pager } = await pastRate({ hasPhone: false });
  await preset({ defaultFallback: PAGER });
  await monitor(['a'], WARNING);
  await wait(world, 30);
  await monitor(['a'], WARNING);
  await wait(world, 30);
  expect(titlesAt(pager)).toEqual(['Firing: DiskFull']);
});

test('a rule still keeps it to the inbox', async () => {
  const { world, user, monitor, rung } = await pastRate();
  await user.call(replaceRules, { body: { items: [{ match: { words: 'DiskFull' }, set: { inboxOnly: true } }] } });
  await monitor(['a'], WARNING);
  await wait(world, 60, 300);
  expect(rung()).toEqual([]);
});

test('a reminder past the rate is refused unless it is urgent, as it would never ring', async () => {
  const { publish } = await pastRate();
  const statuses = [await publish('delay=1h'), await publish('delay=1h&priority=5'), await publish()];
  expect(statuses.map(({ status }) => status)).toEqual([429, 200, 200]);
});
