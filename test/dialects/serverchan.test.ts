import { expect } from 'vitest';
import { test } from './reader.ts';

test('both versions send, with every number that a client tests', async ({ user, post }) => {
  for (const [path, body, message] of [
    [`${user.token}.send`, new URLSearchParams({ text: '签到', desp: '**成功**' }), { title: '签到', text: '成功' }],
    [`send/${user.token}.send`, { title: 'Alone', tags: 'a|b' }, { title: 'Alone', params: { tags: 'a, b' } }],
    [`${user.token}.send?title=Query&short=Brief&desp=Long`, undefined, { title: 'Query', preview: 'Brief Long' }],
  ] as const) {
    const answer = await post(`/serverchan/${path}`, body, {}, body ? 'POST' : 'GET');
    const latest = await user.latest();
    expect(latest).toMatchObject(message);
    expect(answer.body).toMatchObject({ code: 0, errno: 0, data: { pushid: latest.id, errno: 0, error: 'SUCCESS' } });
  }
});

test('a bad key is HTTP 400 with code 40001', async ({ post }) => {
  expect(await post('/serverchan/wrong.send', { title: 't' })).toMatchObject({
    status: 400,
    body: { code: 40001, errno: 40001, data: { errno: 40001 }, message: expect.stringContaining('token') },
  });
});
