import * as fc from 'fast-check';
import { describe, expect, test as bare } from 'vitest';
import { sendMessage } from '@multipush/contract/send';
import { createToken } from '@multipush/contract/tokens';
import { countAgainstRate } from '@multipush/server/send/rate';
import { bearer, createClient } from '../world/client.ts';
import { test, worldWith } from '../world/fixture.ts';

const send = (client, body: object = { title: 'Hi' }, headers = {}, query = {}) =>
  client.request(sendMessage, { body, headers, query });
const sendMany = (client, count) => Promise.all(Array.from({ length: count }, () => send(client)));
const accepted = (answers) => answers.filter(({ status }) => status === 200).length;
const anotherToken = async (world, user) =>
  world.withToken((await user.call(createToken, { body: { name: 'CI' } })).token);

describe('the rate limit', () => {
  test('slides: 60 sends in any minute, with Retry-After for the rest', async ({ world }) => {
    const user = await world.signIn();
    expect(accepted(await sendMany(user.script, 20))).toBe(20);
    await world.advance({ seconds: 45 });
    expect(accepted(await sendMany(user.script, 50))).toBe(40);

    const refused = await send(user.script);
    expect([refused.status, refused.headers.get('retry-after')]).toEqual([429, '15']);
    expect((await send(await anotherToken(world, user))).status).toBe(200);
    await world.advance({ seconds: 15 });
    expect(accepted(await sendMany(user.script, 30))).toBe(20);
    expect((await user.inbox({ tokenId: user.tokenId, limit: 200 })).items).toHaveLength(80);
  });

  bare('never admits more than its limit in a minute, and refuses at most a sixtieth early', async () => {
    const bursts = fc.array(fc.tuple(fc.nat(30_000), fc.nat(150)), { maxLength: 15 });
    const property = fc.property(fc.integer({ min: 1, max: 400 }), bursts, (limit, schedule) => {
      const rate = { sends: [] };
      let [now, admitted] = [1e12, [] as number[]];
      for (const [gap, count] of schedule) {
        now += gap;
        admitted = admitted.filter((at) => at > now - 60_000);
        for (let sent = 0; sent < count; sent++) {
          if (countAgainstRate(rate, limit, now))
            expect(admitted.length).toBeGreaterThan(limit - Math.max(1, limit / 60));
          else expect(admitted.push(now)).toBeLessThanOrEqual(limit);
        }
      }
    });
    await fc.assert(property, { seed: 1 });
  });
});

describe('an idempotency key', () => {
  const key = { 'idempotency-key': 'deploy-7' };

  test('makes one message of repeats, even at once through two servers', async ({ world }) => {
    const user = await world.signIn();
    const other = createClient(await world.addServer(), () => bearer(user.token));
    const answers = await Promise.all(
      Array.from({ length: 80 }, (_, index) => send(index % 2 ? other : user.script, undefined, key)),
    );
    expect(accepted(answers)).toBe(80);
    expect(new Set(answers.map(({ body }) => JSON.stringify(body))).size).toBe(1);
    expect((await user.inbox()).items).toHaveLength(1);
  });

  test('refuses another body, and belongs to its token for 24 hours', async ({ world }) => {
    const user = await world.signIn();
    const { id } = (await send(user.script, undefined, key)).body;
    expect((await send(user.script, { title: 'Other' }, key)).status).toBe(409);
    expect((await send(await anotherToken(world, user), { title: 'Other' }, key)).status).toBe(200);

    await world.advance({ hours: 23 });
    expect((await send(user.script, undefined, key)).body.id).toBe(id);
    await world.advance({ hours: 1 });
    expect((await send(user.script, { title: 'Other' }, key)).status).toBe(200);
  });
});

bare('a send that the database refuses does not fail its neighbours', async () => {
  const world = await worldWith({ expectsFaults: true });
  const user = await world.signIn();
  await world.query("alter table messages add check (title <> 'Poison')");
  const titles = Array.from({ length: 30 }, (_, index) => (index === 20 ? 'Poison' : 'Fine'));
  const answers = await Promise.all(titles.map((title) => send(user.script, { title })));
  expect(answers.map(({ status }) => status)).toEqual(titles.map((title) => (title === 'Poison' ? 500 : 200)));
  expect((await user.inbox()).items).toHaveLength(29);
  expect(world.logs.join()).not.toContain('Poison');
});

describe('?wait', () => {
  async function withWebhook(world) {
    const [user, receiver] = [await world.signIn(), await world.startReceiver()];
    await user.addInstance({ url: receiver.url });
    return {
      receiver,
      sendAndWait: (wait) => send(user.script, { title: 'Hi', channels: ['app', 'webhook'] }, {}, { wait }),
    };
  }

  test('answers with the first result of every delivery', async ({ world }) => {
    const { receiver, sendAndWait } = await withWebhook(world);
    expect((await sendAndWait(30)).body.deliveries).toMatchObject([{ status: 'delivered' }, { status: 'delivered' }]);
    receiver.answerOnce({ status: 502 });
    expect((await sendAndWait(30)).body.deliveries[1]).toMatchObject({
      status: 'queued',
      attempts: 1,
      error: 'the webhook answered HTTP 502',
    });
    expect((await sendAndWait(31)).body).toMatchObject({ code: 'invalid_request', field: 'wait' });
  });

  test('gives up when its time is up', async ({ world }) => {
    const { receiver, sendAndWait } = await withWebhook(world);
    receiver.misbehave('hang');
    const answering = sendAndWait(5);
    await expect.poll(() => receiver.calls).toHaveLength(1);
    await world.advance({ seconds: 5 });
    expect((await answering).body.deliveries[1]).toMatchObject({ status: 'sending', attempts: 1, error: null });
  });
});
