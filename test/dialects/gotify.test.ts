import { expect } from 'vitest';
import { createToken } from '@multipush/contract/tokens';
import { AS_CURL, multipart, test } from './reader.ts';

test('JSON, a form and multipart give the same message, with the token in any of its places', async ({
  user,
  post,
}) => {
  const fields = { title: '备份失败', message: 'disk 95% full, *really*', priority: '8' };
  for (const [query, body, headers] of [
    [`?token=${user.token}`, { ...fields, id: 'job-7' }, {}],
    ['', JSON.stringify(fields), { ...AS_CURL, 'x-gotify-key': user.token }],
    ['', new URLSearchParams(fields), { authorization: `Bearer ${user.token}` }],
    ['/', multipart(fields), { 'x-gotify-key': user.token, authorization: 'Bearer for-a-proxy' }],
  ] as const) {
    expect((await post(`/gotify/message${query}`, body, headers)).status).toBe(200);
    expect(await user.latest()).toMatchObject({ title: '备份失败', text: fields.message, priority: 'high' });
  }
  expect((await user.inbox()).items).toHaveLength(4);
});

test('the reply has the positive integers that Qinglong and shoutrrr test', async ({ world, user, post }) => {
  const { body } = await post(`/gotify/message?token=${user.token}`, { title: 't', message: 'm', priority: 5 });
  const date = new Date(world.now()).toISOString();
  expect(body).toEqual({ id: body.id, appid: 1, title: 't', message: 'm', priority: 5, date });
  expect(body.id).toSatisfy((id) => Number.isInteger(id) && id > 0 && id < 2 ** 31);
});

test('extras choose Markdown and the link, as Proxmox sends them', async ({ user, post }) => {
  const extras = {
    'client::display': { contentType: 'text/markdown' },
    'client::notification': { click: { url: 'https://example.com/pve' } },
  };
  await post(`/gotify/message?token=${user.token}`, { title: 'vzdump', message: '```\nok\n```', extras });
  expect(await user.latest()).toMatchObject({ contentType: 'markdown', text: 'ok', url: 'https://example.com/pve' });
});

test("no tool's default priority is silent, and 0 or none leaves it to the token", async ({ user, post }) => {
  const { token } = await user.call(createToken, { body: { name: 'Pager', defaultPriority: 'high' } });
  const levels = [];
  for (const priority of [undefined, 0, -1, 1, 7, 9, 10]) {
    await post(`/gotify/message?token=${token}`, { message: 'm', priority });
    levels.push((await user.latest()).priority);
  }
  expect(levels).toEqual(['high', 'high', 'low', 'normal', 'normal', 'high', 'urgent']);
});

test("refusals are in Gotify's words", async ({ user, post }) => {
  expect(await post('/gotify/message?token=wrong', { message: 'm' })).toMatchObject({
    status: 401,
    body: { error: 'Unauthorized', errorCode: 401, errorDescription: expect.stringContaining('token') },
  });
  expect((await post(`/gotify/message?token=${user.token}`, {})).body).toMatchObject({ errorCode: 400 });
});
