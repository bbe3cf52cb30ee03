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

test('the production entry delivers on all 15 channels, and its metrics count each attempt', async () => {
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
  expect(deliveries.map(({ status, note, error }) => error ?? note ?? status)).toEqual(Array(15).fill('delivered'));
  expect((await createClient(url, () => bearer(METRICS_TOKEN)).call(getMetrics)).split('\n')).toEqual(
    expect.arrayContaining(
      channels.map((type) => `multipush_delivery_attempts_total{channel="${type}",status="delivered"} 1`),
    ),
  );
});

test('SIGTERM lets express and queued deliveries be recorded, though no request waits for them', async () => {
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
  expect(
    await deployment.database.query('select status, claim, count(*)::int from deliveries group by 1, 2 order by 2'),
  ).toEqual([
    { status: 'delivered', claim: 0, count: 4 },
    { status: 'delivered', claim: 1, count: 2 },
  ]);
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

/** Both threads load this. Only the main one gets signals, and a channel does not hear itself. */
const inThreadOnSignal = (code) => ({
  NODE_OPTIONS: `--import=data:text/javascript,${encodeURIComponent(`
    const channel = new BroadcastChannel('fault');
    process.on('SIGUSR2', () => channel.postMessage(0));
    channel.onmessage = () => { ${code} };`)}`,
});

test('a crash of the delivery thread is reported and ends the process, which would otherwise only accept', async () => {
  const sentry = await forThisTest(startSentry());
  await using deployment = await createDeployment(sentry.settings);
  const server = await deployment.start(inThreadOnSignal('throw new RangeError()'));

  expect(await server.kill('SIGUSR2')).toBe(1);
  expect(sentry.sent).toMatchObject([{ text: 'RangeError: Failed', event: { level: 'fatal' } }]);
});

test('a process whose delivery thread is stuck fails both health checks', async () => {
  await using deployment = await createDeployment();
  const server = await deployment.start(
    inThreadOnSignal('Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0)'),
  );
  const probe = (path, ms) =>
    fetch(server.url + path, { signal: AbortSignal.timeout(ms) }).then(
      ({ ok }) => ok,
      () => false,
    );
  const probeBoth = (ms) => Promise.all([probe('/healthz', ms), probe('/readyz', ms)]);
  expect(await probeBoth(20_000)).toEqual([true, true]);

  void server.kill('SIGUSR2');
  await expect.poll(() => probeBoth(300)).toEqual([false, false]);
  expect(await probe('/api/openapi.json', 20_000)).toBe(true);
});
