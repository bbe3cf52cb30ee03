import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { enterBindingCode } from '@multipush/contract/bindings';
import { startClawBot } from '../../fakes/clawbot.ts';
import { bearer, createClient } from '../../world/client.ts';
import { worldWith } from '../../world/fixture.ts';
import { holdLocks } from '../../world/locks.ts';
import { bindClawBot, eventually, newUserOf } from './binding.ts';

async function setUp() {
  const world = await worldWith({ fakes: { fake: startClawBot } });
  const clawbot = await newUserOf(world, 'clawbot');
  /** For each poll so far, how many of the user's messages its cursor had passed. */
  const cursors = () =>
    world.fake.callsTo('getupdates').map((call) => Number(call.json().get_updates_buf.split(':')[1] ?? 0));
  async function bind() {
    await bindClawBot(clawbot, world.fake);
    await eventually(cursors).toEqual([0, 1]);
  }
  return { world, clawbot, cursors, bind, fake: world.fake };
}

test('two servers keep up one poll between them, wherever each step of the binding arrived', async () => {
  const { world, clawbot, cursors, fake } = await setUp();
  const second = createClient(await world.addServer(), async () => bearer(await clawbot.user.accessToken()));
  const code = fake.scan((await clawbot.start()).qr);
  await eventually(clawbot.progress).toMatchObject({ step: 'enter_code' });
  await second.call(enterBindingCode, { params: { channel: 'clawbot' }, body: { code } });
  await eventually(cursors).toEqual([0]);

  for (const written of [1, 2, 3, 4]) {
    await world.advance({ seconds: 10 });
    const renewed = () => world.query('select from pollers where expires_at = $1', [new Date(world.now() + 30_000)]);
    await eventually(renewed).toHaveLength(2);
    fake.writeToBot('hi');
    await eventually(cursors).toContain(written);
  }
  expect(cursors()).toEqual([0, 1, 2, 3, 4]);
});

test('a restart interrupts the poll, and resumes with the sealed cursor and context', async () => {
  const { world, clawbot, cursors, bind, fake } = await setUp();
  await bind();
  await world.restart();
  await eventually(cursors).toEqual([0, 1, 1]);
  expect(await clawbot.deliver()).toMatchObject({ status: 'delivered' });

  const stored = JSON.stringify(await world.query('select * from clawbot_sessions'));
  for (const secret of fake.secrets()) expect(stored).not.toContain(secret);
});

test("a dead process's poll is taken over when its lease ends, and not before", async () => {
  const { world, clawbot, cursors, bind, fake } = await setUp();
  await bind();
  await clawbot.deliver();
  const dead = randomUUID();
  await world.restart({
    async whileDown() {
      await world.query('insert into pollers values ($1, $2)', [dead, new Date(world.now() + 30_000)]);
      await world.query('update polls set poller_id = $1', [dead]);
      fake.writeToBot('anyone there?');
    },
  });
  expect(await world.query('select poller_id from polls')).toEqual([{ poller_id: dead }]);

  await world.advance({ seconds: 31 });
  await eventually(cursors).toEqual([0, 1, 1, 2]);
  expect((await clawbot.info()).notice.text.en).toContain('10 messages left');
});

test('a process that cannot renew its lease hangs up, and resumes when it can', async () => {
  const { world, cursors, bind } = await setUp();
  await bind();
  const blocker = await holdLocks(world.environment.DATABASE_URL, 'lock table pollers');
  await world.advance({ seconds: 26 });
  await blocker.end();
  await eventually(cursors).toEqual([0, 1, 1]);
});

test('a failing poll waits 2 seconds, then 30 after the third failure', async () => {
  const { world, cursors, bind, fake } = await setUp();
  await bind();
  fake.misbehave('error');
  fake.writeToBot('hi');
  const hasWarned = () => world.logs.some((line) => line.includes('A ClawBot poll is failing'));
  await eventually(async () => hasWarned() || world.advance({ seconds: 0.25 })).toBe(true);
  await world.advance({ seconds: 10 });
  expect(cursors()).toEqual([0, 1, 2, 2, 2]);

  fake.misbehave(undefined);
  fake.writeToBot('back');
  await world.advance({ seconds: 20 });
  await eventually(cursors).toContain(3);
});

test('unbinding ends the poll and forgets the bot', async () => {
  const { world, clawbot, cursors, bind, fake } = await setUp();
  await bind();
  await clawbot.remove();
  fake.writeToBot('still there?');
  await world.restart();
  expect(cursors()).toEqual([0, 1]);
  expect(await world.query('select from polls union all select from clawbot_sessions')).toEqual([]);
});
