import { expect } from 'vitest';
import { AS_CURL, test } from './reader.ts';

const asBytes = (text: string) => Buffer.from(text).toString('latin1');

test('the raw body is the message, whatever it is labelled', async ({ user, post }) => {
  for (const [body, headers] of [
    ['a=1&b=95%20+full', AS_CURL],
    ['{"not":"fields"}', { 'content-type': 'application/json' }],
  ] as const) {
    await post(`/ntfy/${user.token}`, body, headers);
    expect(await user.latest()).toMatchObject({ content: body, contentType: 'text' });
  }
  await post(`/ntfy/${user.token}`, undefined, {}, 'PUT');
  expect((await user.latest()).content).toBe('triggered');
});

test('the reply has the `expires` that acme.sh looks for', async ({ world, user, post }) => {
  const { body } = await post('/ntfy/ops', 'm', { authorization: `Bearer ${user.token}` });
  const time = Math.floor(world.now() / 1000);
  const { id } = await user.latest();
  expect(body).toEqual({ id, time, expires: time + 43_200, event: 'message', topic: 'ops', message: 'm' });
});

test('the token is the credential or the topic, and never becomes part of the message', async ({ user, post }) => {
  const bearer = `Bearer ${user.token}`;
  for (const [path, authorization, params] of [
    ['ops', bearer, { topic: 'ops' }],
    ['a', `Basic ${btoa(`anyone:${user.token}`)}`, { topic: 'a' }],
    ['b', `Basic ${btoa(`${user.token}:`)}`, { topic: 'b' }],
    [`c?auth=${Buffer.from(bearer).toString('base64url')}`, undefined, { topic: 'c' }],
    [user.token, undefined, {}],
    [user.token, bearer, {}],
  ]) {
    expect((await post(`/ntfy/${path}`, 'm', authorization && { authorization })).status).toBe(200);
    expect((await user.latest()).params).toEqual(params);
  }
});

test("titles are readable as UTF-8 or RFC 2047, and a proxy's Priority is ignored", async ({ user, post }) => {
  await post(`/ntfy/${user.token}`, 'm', { Title: asBytes('磁盘告警'), Priority: 'u=1, i' });
  expect(await user.latest()).toMatchObject({ title: '磁盘告警', priority: 'normal' });
  await post(`/ntfy/${user.token}?p=5`, 'm', { Title: '=?UTF-8?B?5ZGK6K2m?=', Priority: 'u=1, i' });
  expect(await user.latest()).toMatchObject({ title: '告警', priority: 'urgent' });
});

test('priorities come as numbers or as words in any case', async ({ user, post }) => {
  for (const [given, ours] of Object.entries({ 1: 'low', Low: 'low', Default: 'normal', 4: 'high', Max: 'urgent' })) {
    await post(`/ntfy/${user.token}`, 'm', { 'X-Priority': given });
    expect((await user.latest()).priority).toBe(ours);
  }
});

test('JSON at the root takes options from headers too, as Uptime Kuma and Apprise send them', async ({
  user,
  post,
}) => {
  const actions = [{ action: 'view', label: 'Open shop', url: 'https://example.com/shop' }];
  const json = { topic: user.token, title: 'Shop down', message: '**503**', tags: ['red_circle', 'prod'], actions };
  await post('/ntfy', json, { 'X-Priority': 'high', 'X-Markdown': 'yes' });
  expect(await user.latest()).toMatchObject({
    title: '🔴 Shop down',
    text: '503',
    priority: 'high',
    url: 'https://example.com/shop',
    params: { tags: 'red_circle, prod' },
  });
});

test('a GET publishes from its query, where \\n is a line break', async ({ world, user }) => {
  await world.anyone.fetch(`/ntfy/${user.token}/trigger?m=one%5Cntwo&tags=warning,constructor`);
  expect(await user.latest()).toMatchObject({ title: '⚠️ one', content: 'one\ntwo' });
});

test('the message that comes with a picture arrives with it', async ({ user, post }) => {
  const jpeg = new Uint8Array([0xff, 0xd8, 0xff, 0xe0]);
  await post(`/ntfy/${user.token}`, jpeg, { Filename: 'door.jpg', Message: 'Motion' }, 'PUT');
  expect(await user.latest()).toMatchObject({
    text: 'Motion',
    attachments: [{ name: 'door.jpg', type: 'image/jpeg', size: 4 }],
  });
});

test("a topic that is no token is refused in ntfy's words", async ({ post }) => {
  expect(await post('/ntfy/ops', 'm')).toMatchObject({ status: 401, body: { code: 40101, http: 401 } });
});
