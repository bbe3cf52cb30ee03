import { expect } from 'vitest';
import { test } from './reader.ts';

test('every method and path sends, and answers with the id', async ({ user, post }) => {
  const { token } = user;
  for (const [method, path, body] of [
    ['GET', `send?token=${token}&content=GET`],
    ['POST', 'send/', { token, content: 'POST', title: '', channel: '', topic: '', template: '' }],
    ['PUT', `send/${token}`, { content: 'PUT' }],
    ['DELETE', `send/${token}?content=DELETE`],
  ] as const) {
    const answer = await post(`/pushplus/${path}`, body, {}, method);
    const { id, title, params } = await user.latest();
    expect([answer.body, title, params]).toEqual([{ code: 200, msg: '请求成功', data: id }, method, {}]);
  }
});

test('each template reads as its sender meant', async ({ user, post }) => {
  for (const [template, content, text] of [
    [undefined, 'one<br>two', 'one\ntwo'],
    [undefined, 'cpu ok\nerror in <module>', 'cpu ok\nerror in <module>'],
    ['txt', '<b>as typed</b>', '<b>as typed</b>'],
    ['markdown', '**bold**', 'bold'],
    ['json', '{"host":"db-1"}', '• host: db-1'],
  ]) {
    await post(`/pushplus/send/${user.token}`, { template, content });
    expect((await user.latest()).text).toBe(text);
  }
  await post(`/pushplus/send?token=${user.token}&template=json&title=Order`, { channel: 'shop', total: 42 });
  expect(await user.latest()).toMatchObject({ title: 'Order', text: '• channel: shop\n• total: 42' });
});

test('channels are matched with options by position, and a webhook code may name a robot', async ({
  world,
  user,
  post,
}) => {
  const { url } = await world.startReceiver();
  await user.addInstance({ type: 'dingtalk', code: 'ops', url: `${url}/robot/send?access_token=abc` });
  const message = { token: user.token, content: 'm', channel: 'app,webhook,mail', option: ',OPS' };
  const { data } = (await post('/pushplus/batchSend', message)).body;
  expect(Object.keys(await user.statuses(data[0].shortCode))).toEqual(['app', 'dingtalk:ops', 'email']);
  expect(data.map(({ channel }) => channel)).toEqual(['app', 'dingtalk', 'mail']);
});

test('a channel that we lack rings the app instead, and says so', async ({ user, post }) => {
  await post(`/pushplus/send/${user.token}`, { content: 'm', channel: 'voice', topic: 'team' });
  expect(await user.latest()).toMatchObject({
    requestedChannels: ['app'],
    params: { 'not applied': 'topic, channel' },
  });
});

test('refusals are codes under HTTP 200', async ({ world, user, post }) => {
  for (const [body, code] of [
    [{ token: 'wrong', content: 'm' }, 903],
    [{ content: 'm' }, 903],
    [{ token: user.token }, 999],
    [{ token: user.token, content: 'late', timestamp: world.now() - 1 }, 999],
  ]) {
    expect(await post('/pushplus/send', body)).toMatchObject({ status: 200, body: { code, data: null } });
  }
  expect((await user.inbox()).items).toEqual([]);
});
