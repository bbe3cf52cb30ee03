import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { sendMessage } from '@multipush/contract/send';
import { getMetrics } from '@multipush/contract/server';
import { signInWithCode } from '@multipush/contract/sign-in';
import { connectChannels } from '../../dev/seed/channels.ts';
import { DEMO, signInOf } from '../../dev/seed/seed.ts';
import { createDevService } from '../../dev/server.ts';
import { startStandIns } from '../../dev/stand-ins.ts';
import { startAliyunSms } from '../fakes/aliyun-sms.ts';
import { startJpush } from '../fakes/jpush.ts';
import { startSentry } from '../fakes/sentry.ts';
import { startSmtp } from '../fakes/smtp.ts';
import { startWire } from '../fakes/wire.ts';
import { bearer, createClient } from '../world/client.ts';
import { createDeployment } from '../world/deployment.ts';
import { createPerson } from '../world/person.ts';
import { freePort } from '../world/ports.ts';

const METRICS_TOKEN = 'a-token-for-the-scraper';

async function forThisTest(starting) {
  const fake = await starting;
  onTestFinished(() => fake.close());
  return fake;
}

test('the production entry delivers on all 22 channels, and its metrics count each attempt', async () => {
  const PORT = String(await freePort());
  const url = `http://127.0.0.1:${PORT}`;
  const clock = { now: Date.now };
  const fakes = await Promise.all(
    [startStandIns(url, () => {}), startJpush(clock), startAliyunSms(clock), startSmtp()].map(forThisTest),
  );
  const [standIns, jpush] = fakes;
  await using deployment = await createDeployment(
    Object.assign({ PORT, PUBLIC_URL: url, METRICS_TOKEN }, ...fakes.map(({ settings }) => settings)),
  );

  // Binding an address takes a code, which the dev service hands over.
  const dev = await createDevService(deployment.environment, standIns);
  await dev.start();
  const device = { name: 'Phone', platform: 'android', push: { provider: 'jpush', token: jpush.register() } } as const;
  const body = { ...(await signInOf(dev, DEMO)), device };
  const user = await createPerson(url, await createClient(url).call(signInWithCode, { body }));
  await connectChannels(user, standIns);
  await dev.stop();

  await deployment.start({ PORT });
  const channels = dev.parts.channels.all.map(({ type }) => type);
  const { deliveries } = await user.script.call(sendMessage, { query: { wait: 30 }, body: { title: 'Hi', channels } });
  expect(deliveries.map(({ status, note, error }) => error ?? note ?? status)).toEqual(Array(22).fill('delivered'));
  expect((await createClient(url, () => bearer(METRICS_TOKEN)).call(getMetrics)).split('\n')).toEqual(
    expect.arrayContaining(
      channels.map((type) => `multipush_delivery_attempts_total{channel="${type}",status="delivered"} 1`),
    ),
  );
});

test('SIGTERM lets the deliveries under way be recorded, though no request waits for them', async () => {
  await using deployment = await createDeployment();
  const server = await deployment.start();
  const user = await deployment.signIn(server.url);
  const answer = Promise.withResolvers();
  const receiver = await forThisTest(startWire(() => answer.promise));
  await user.addInstance({ url: receiver.url });
  for (let sent = 0; sent < 6; sent++) await user.send({ title: 'Hi', channels: ['webhook'] });
  await expect.poll(() => receiver.calls).toHaveLength(6);

  const exited = server.kill('SIGTERM');
  await expect.poll(() => fetch(server.url).catch(() => 'refused')).toBe('refused');
  answer.resolve({});
  expect(await exited).toBe(0);
  expect(await deployment.database.query('select status from deliveries')).toEqual(
    Array(6).fill({ status: 'delivered' }),
  );
});

test('a fault while delivering reaches the log and Sentry', async () => {
  const sentry = await forThisTest(startSentry());
  await using deployment = await createDeployment(sentry.settings);
  const server = await deployment.start();
  const user = await deployment.signIn(server.url);
  await user.addInstance({ url: (await forThisTest(startWire(() => ({})))).url });
  await deployment.database.query('alter table delivery_attempts add check (false)');

  await user.send({ title: 'Hi', channels: ['webhook'] });
  expect(await server.kill('SIGTERM')).toBe(0);
  expect(server.output()).toContain('Failed while delivering');
  expect(sentry.sent).toMatchObject([{ text: 'error: violates check constraint while delivering' }]);
});

test('PROCESSES=2 serves one port, within ten connections each, replaces a process that dies, and stops cleanly', async () => {
  await using deployment = await createDeployment({ PROCESSES: '2' });
  const server = await deployment.start();
  const children = async () =>
    (await promisify(execFile)('pgrep', ['-P', String(server.pid)])).stdout.trim().split('\n');
  expect(await children()).toHaveLength(2);
  const user = await deployment.signIn(server.url);
  await Promise.all(Array.from({ length: 50 }, () => [user.send({ title: 'Hi' }), user.inbox()]).flat());
  const connections = await deployment.database.query(
    "select from pg_stat_activity where datname = current_database() and application_name = 'multipush'",
  );
  expect(connections.length).toBeLessThanOrEqual(20);

  const victim = server.output().match(/"pid":(\d+)/)[1];
  process.kill(Number(victim), 'SIGKILL');
  await expect.poll(async () => (await children()).filter((pid) => pid !== victim)).toHaveLength(2);
  await expect.poll(async () => (await user.inbox()).items).toHaveLength(50);
  expect(await server.kill('SIGTERM')).toBe(0);
});
