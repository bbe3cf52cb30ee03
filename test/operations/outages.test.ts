import { once } from 'node:events';
import { expect, test } from 'vitest';
import { WebSocket } from 'ws';
import { LIVE_PATH } from '@multipush/contract/live';
import { sendMessage } from '@multipush/contract/send';
import { checkHealth, checkReadiness, getMetrics } from '@multipush/contract/server';
import { startWire } from '../fakes/wire.ts';
import { bearer, createClient } from '../world/client.ts';
import { startDatabaseProxy } from '../world/database-proxy.ts';
import { createDeployment } from '../world/deployment.ts';
import { worldWith } from '../world/fixture.ts';

test.for(['cut', 'stall'] as const)(
  'with the database away (%s), sends get 503, and all recovers with no restart',
  async (fault, { onTestFinished }) => {
    await using deployment = await createDeployment();
    using proxy = await startDatabaseProxy(deployment.database.url);
    const [server, other] = await Promise.all([deployment.start({ DATABASE_URL: proxy.url }), deployment.start()]);
    const user = await deployment.signIn(server.url);
    const receiver = await startWire(() => ({}));
    onTestFinished(() => receiver.close());
    await user.addInstance({ url: receiver.url });
    const live = await user.live();
    const send = (client = user.script) =>
      client.request(sendMessage, { body: { title: 'Hi', channels: ['webhook'] } });

    proxy[fault]();
    const [refused, health, readiness] = await Promise.all([
      send(),
      user.request(checkHealth),
      user.request(checkReadiness),
    ]);
    expect([refused.status, refused.headers.get('retry-after'), health.status, readiness.status]).toEqual([
      503,
      '2',
      200,
      503,
    ]);

    live.events.length = 0;
    proxy.mend();
    await expect.poll(async () => (await send()).status).toBe(200);
    await expect.poll(() => receiver.calls.length).toBeGreaterThan(0);
    // Having lost events, the server tells its clients to catch up.
    if (fault === 'cut') await live.next(({ type }) => type === 'ready');
    await live.item((await send(createClient(other.url, () => bearer(user.token)))).body.id);
  },
);

test('overload is shed with 503 and Retry-After, and what was taken in is committed', async () => {
  const world = await worldWith({ settings: { SEND_RATE_PER_MINUTE: '10000' } });
  const { token } = await world.signIn();
  // More than a test could bring in over HTTP within one turn of the event loop.
  const sends = Array.from({ length: 5000 }, () =>
    world.parts.send({ token, request: { title: 'Hi', contentType: 'text' } }),
  );
  const refusals = (await Promise.allSettled(sends)).flatMap((result) =>
    result.status === 'rejected' ? result.reason : [],
  );

  expect(refusals).toHaveLength(904);
  expect(refusals[0]).toMatchObject({ status: 503, retryAfter: 1 });
  expect(await world.query('select count(*)::int from inbox_entries')).toEqual([{ count: 4096 }]);
});

test('a live client that stops reading is dropped', async () => {
  const world = await worldWith({ settings: { METRICS_TOKEN: 'a-token-for-the-scraper' } });
  const user = await world.signIn();
  const socket = new WebSocket(world.url + LIVE_PATH);
  await once(socket, 'open');
  socket.send(JSON.stringify({ accessToken: await user.accessToken() }));
  await once(socket, 'message');
  socket.pause();

  const scraper = world.withToken(world.environment.METRICS_TOKEN);
  async function floodAndCount() {
    await world.query(
      `select pg_notify('live', json_build_object('userIds', array[$1], 'event', json_build_object('type', repeat('x', 7000) || n))::text)
      from generate_series(1, 200) as n`,
      [user.id],
    );
    return scraper.call(getMetrics);
  }
  await expect.poll(floodAndCount).toContain('multipush_live_connections 0');
  socket.terminate();
});
