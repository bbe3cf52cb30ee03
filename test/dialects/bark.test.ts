import { expect } from 'vitest';
import { multipart, readerIn, test } from './reader.ts';

test('text in the path arrives intact, even from a GET labelled JSON', async ({ world, user }) => {
  const chinese = '告警'.repeat(1000);
  for (const [path, message] of [
    ['disk+full%2Bslow', { title: 'disk full+slow' }],
    ['%2Fvar%2Flog/95%25%20of%20a%2520b/', { title: '/var/log', content: '95% of a%20b' }],
    ['Title/Subtitle/Body?body=loses', { title: 'Title', content: 'Subtitle\nBody' }],
    ['/No%20title', { title: 'No title' }],
    [`Long/${encodeURIComponent(chinese)}`, { content: chinese }],
  ] as const) {
    const headers = { 'content-type': 'application/json' };
    const { body } = await world.anyone.fetch(`/bark/${user.token}/${path}`, { headers });
    expect(body).toEqual({ code: 200, message: 'success', timestamp: Math.floor(world.now() / 1000) });
    expect(await user.latest()).toMatchObject(message);
  }
});

test('fields come in any case and any encoding, and "" is unset', async ({ user, post }) => {
  const fields = { Title: 'Backup', BODY: 'done', level: 'timeSensitive', group: 'nas', url: '', icon: '' };
  for (const [path, body] of [
    [user.token, fields],
    [user.token, multipart(fields)],
    ['push', new URLSearchParams({ ...fields, device_key: user.token })],
  ]) {
    expect((await post(`/bark/${path}`, body)).status).toBe(200);
    const expected = { title: 'Backup', content: 'done', priority: 'high', url: null, params: { group: 'nas' } };
    expect(await user.latest()).toMatchObject(expected);
  }
});

test('`markdown` stands in for the body', async ({ user, post }) => {
  await post('/bark/push', { device_key: user.token, markdown: '**up**', level: 'passive' });
  expect(await user.latest()).toMatchObject({ text: 'up', priority: 'low' });
});

test('with several keys, a wrong one does not stop the others', async ({ world, user, post }) => {
  const other = await readerIn(world);
  const { body } = await post('/bark/push', { device_keys: [user.token, 'wrong', other.token], body: 'all' });
  expect(body.data.map(({ code }) => code)).toEqual([200, 400, 200]);
  expect([(await user.latest()).title, (await other.latest()).title]).toEqual(['all', 'all']);
  expect((await post('/bark/push', { device_keys: ['wrong'], body: 'none' })).status).toBe(400);
});

test('no refusal has the word that acme.sh takes for success', async ({ user, post }) => {
  for (const [key, body] of [
    ['wrong', { body: 'success' }],
    [user.token, {}],
    [user.token, { ciphertext: 'c2VjcmV0' }],
  ]) {
    const answer = await post(`/bark/${key}`, body);
    expect(answer).toMatchObject({ status: 400, body: { code: 400 } });
    expect(JSON.stringify(answer.body)).not.toMatch(/success/i);
  }
});
