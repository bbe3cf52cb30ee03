import { describe, expect, onTestFinished, test } from 'vitest';
import { sendMessage } from '@multipush/contract/send';
import { startWire } from '../fakes/wire.ts';
import { bearer, createClient } from '../world/client.ts';
import { createDeployment } from '../world/deployment.ts';
import { freePort } from '../world/ports.ts';

async function startReceiver(handle) {
  const receiver = await startWire(handle);
  onTestFinished(() => receiver.close());
  return receiver;
}

test(
  'after a SIGKILL during concurrent sends, every one answered 200 is in the inbox once and reaches its webhook',
  { timeout: 180_000 },
  async () => {
    await using deployment = await createDeployment({ SEND_RATE_PER_MINUTE: '10000' });
    const server = await deployment.start();
    const user = await deployment.signIn(server.url);
    const arrived = new Set();
    const receiver = await startReceiver(({ json }) => (arrived.add(json().data.id), {}));
    await user.addInstance({ url: receiver.url });
    // Calls that hang are certain to be under way when the process dies.
    receiver.misbehave('hang');

    const acknowledged: string[] = [];
    async function sendUntilRefused() {
      for (let sent = 0; sent < 500; sent++) {
        acknowledged.push((await user.send({ title: 'Disk almost full', channels: ['webhook'] })).id);
        if (acknowledged.length >= 150 && receiver.calls.length > 0) void server.kill('SIGKILL');
      }
    }
    const senders = await Promise.allSettled(Array.from({ length: 16 }, sendUntilRefused));
    expect(senders.every(({ status }) => status === 'rejected')).toBe(true);

    receiver.misbehave(undefined);
    await deployment.start({ PORT: server.port });
    await expect.poll(() => acknowledged.filter((id) => !arrived.has(id)), { timeout: 60_000 }).toEqual([]);

    const inbox: string[] = [];
    for (let hasMore = true; hasMore;) {
      const page = await user.inbox({ before: inbox.at(-1), limit: 200 });
      inbox.push(...page.items.map(({ id }) => id));
      hasMore = page.hasMore;
    }
    expect(inbox).toEqual(expect.arrayContaining(acknowledged));
    expect(new Set(inbox).size).toBe(inbox.length);
  },
);

test('two processes that start together share live events and the rate limit', async () => {
  await using deployment = await createDeployment();
  const servers = await Promise.all([deployment.start(), deployment.start()]);
  const user = await deployment.signIn(servers[0].url);
  const sendTo = (index) =>
    createClient(servers[index % 2].url, () => bearer(user.token)).request(sendMessage, {
      body: { title: `Send ${index}` },
    });

  const live = await user.live(servers[1].url);
  expect(await live.item((await sendTo(0)).body.id)).toMatchObject({ title: 'Send 0' });

  const answers = await Promise.all(Array.from({ length: 59 }, (_, index) => sendTo(index)));
  expect(answers.every(({ status }) => status === 200)).toBe(true);
  expect([(await sendTo(0)).status, (await sendTo(1)).status]).toEqual([429, 429]);
});

test('SIGTERM lets a request and a delivery that are under way finish', async () => {
  await using deployment = await createDeployment();
  const server = await deployment.start();
  const user = await deployment.signIn(server.url);
  const answer = Promise.withResolvers();
  const receiver = await startReceiver(() => answer.promise);
  await user.addInstance({ url: receiver.url });
  const live = await user.live();
  const waiting = user.script.call(sendMessage, { query: { wait: 30 }, body: { title: 'Hi', channels: ['webhook'] } });
  await expect.poll(() => receiver.calls).toHaveLength(1);

  const exited = server.kill('SIGTERM');
  expect(await live.closed).toBe(1001);
  answer.resolve({});
  expect((await waiting).deliveries).toMatchObject([{ status: 'delivered' }]);
  expect(await exited).toBe(0);
});

describe('at start', () => {
  test('a server with no account says how to make one', async () => {
    await using deployment = await createDeployment();
    expect((await deployment.start()).output()).toMatch(/Open http:\/\/127\.0\.0\.1\/#\/link\/\w{48} /);
    expect(await deployment.admin(['sign-in-code', '138', '0013', '8000'])).toMatch(/^\d{6}\n$/);
  });

  test('bad settings are refused by name', async () => {
    await using deployment = await createDeployment();
    const refusal = await deployment
      .start({ SECRET_KEY: 'short', PUBLIC_URL: '', SIGN_UP: 'yes', OUTBOUND_ALLOW_CIDRS: 'lan' })
      .catch(String);
    expect(refusal).toMatch(/SECRET_KEY: must be 32.*PUBLIC_URL: must be set.*OUTBOUND_ALLOW_CIDRS: .*SIGN_UP: /s);
  });

  test('a taken port, an absent database and a wrong key each get one sentence', async () => {
    await using deployment = await createDeployment();
    const { port } = await deployment.start();
    const DATABASE_URL = `postgres://user:hush@127.0.0.1:${await freePort()}/multipush`;
    await expect(deployment.start({ PORT: port })).rejects.toThrow(/^Port \d+ is taken: .*PORT.*\n$/);
    await expect(deployment.start({ DATABASE_URL })).rejects.toThrow(
      /^Cannot use PostgreSQL at 127.0.0.1:.*DATABASE_URL.\n$/,
    );
    await expect(deployment.start({ SECRET_KEY: 'x'.repeat(32) })).rejects.toThrow(/^SECRET_KEY is not the key.*\n$/);
  });
});
