import { expect } from 'vitest';
import { listTargets } from '@multipush/contract/channels';
import { listDeliveries } from '@multipush/contract/deliveries';
import { sendMessage } from '@multipush/contract/send';
import { createToken, listTokens, regenerateToken, revokeToken, updateToken } from '@multipush/contract/tokens';
import { createClient } from '../world/client.ts';
import { test } from '../world/fixture.ts';

const channelsOf = ({ deliveries }) => deliveries.map(({ channel }) => channel);

test('an account starts with one token, listed masked', async ({ world }) => {
  const user = await world.signIn();
  const listed = await user.call(listTokens);
  expect(listed.items).toMatchObject([{ name: 'Default', last4: user.token.slice(-4), defaultChannels: ['app'] }]);
  expect(JSON.stringify(listed)).not.toContain(user.token);
});

test("the first token is named in the account's language", async ({ world }) => {
  const user = await world.signIn({ language: 'zh' });
  expect((await user.call(listTokens)).items).toMatchObject([{ name: '默认' }]);
});

test("absent channels mean the token's defaults, and an empty list means app", async ({ world }) => {
  const user = await world.signIn();
  expect(channelsOf(await user.send({ title: 'a' }))).toEqual(['app']);
  await user.call(updateToken, { params: { id: user.tokenId }, body: { defaultChannels: ['webhook', 'email'] } });
  expect(channelsOf(await user.send({ title: 'b' }))).toEqual(['webhook', 'email']);
  expect(channelsOf(await user.send({ title: 'c', channels: [] }))).toEqual(['app']);
});

test('regenerating and revoking take effect at once, on every server', async ({ world }) => {
  const user = await world.signIn();
  const other = createClient(await world.addServer());
  const sendWith = async (token) => (await other.request(sendMessage, { body: { token, title: 'Hi' } })).status;
  const params = { id: user.tokenId };
  expect([await sendWith(user.token), await sendWith(user.token)]).toEqual([200, 200]);

  const { token } = await user.call(regenerateToken, { params });
  expect(await sendWith(token)).toBe(200);
  expect(await Promise.all([sendWith(user.token), sendWith(token), sendWith(user.token)])).toEqual([401, 200, 401]);

  await user.call(revokeToken, { params });
  expect(await sendWith(token)).toBe(401);
  expect((await user.inbox()).items).toHaveLength(4);
});

test('a token shows when it was last used', async ({ world }) => {
  const user = await world.signIn();
  await user.call(createToken, { body: { name: 'Idle' } });
  for (const minutes of [1, 5]) {
    await world.advance({ minutes });
    await user.send({ title: 'Hi' });
    const { items } = await user.call(listTokens);
    expect(items).toMatchObject([{ lastUsedAt: new Date(world.now()).toISOString() }, { lastUsedAt: null }]);
  }
});

test('an account has at most 100 tokens, even when it asks for many at once', async ({ world }) => {
  const user = await world.signIn();
  await Promise.all(Array.from({ length: 105 }, () => user.request(createToken, { body: { name: 'CI' } })));
  expect((await user.call(listTokens)).items).toHaveLength(100);
});

test('a token sees its own results and the names of targets, and no more', async ({ world }) => {
  const user = await world.signIn();
  await user.addInstance({ url: 'https://example.com/secret-path', name: 'On call' });
  const ci = world.withToken((await user.call(createToken, { body: { name: 'CI' } })).token);
  const params = { id: (await user.send({ title: 'From the first token' })).id };

  expect((await user.script.request(listDeliveries, { params })).status).toBe(200);
  expect((await ci.request(listDeliveries, { params })).status).toBe(404);
  expect((await ci.call(listTargets)).items.at(-1)).toEqual({
    target: 'webhook:ops',
    channel: 'webhook',
    name: 'On call',
    isDefault: true,
  });
});
