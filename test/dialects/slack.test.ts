import { expect } from 'vitest';
import { test } from './reader.ts';

test('an attachment with only a title and a fallback is a message, answered with exactly "ok"', async ({
  user,
  post,
}) => {
  const attachments = [{ title: 'db', title_link: 'https://example.com/db', text: '', fallback: 'db down' }];
  const { status, headers, body } = await post(`/slack/${user.token}`, { attachments });
  expect([status, headers.get('content-type'), body]).toEqual([200, 'text/plain; charset=utf-8', 'ok']);
  expect(await user.latest()).toMatchObject({ title: 'db', text: 'db down', url: 'https://example.com/db' });
});

test("the JSON may be unlabelled, in a form, or sent to Mattermost's path", async ({ user, post }) => {
  const json = (text: string) => JSON.stringify({ text: `*${text}*\nrenewed`, mrkdwn: 'true' });
  for (const [path, title, body] of [
    [user.token, 'text', json('text')],
    [user.token, 'form', new URLSearchParams({ payload: json('form') })],
    [`hooks/${user.token}`, 'hooks', JSON.parse(json('hooks'))],
  ]) {
    await post(`/slack/${path}`, body);
    expect((await user.latest()).title).toBe(title);
  }
});

test("Slack's markup is read, and everything else stays text", async ({ user, post }) => {
  for (const [text, html] of [
    ['*bold _both_* ~gone~ 2 * 3 * 4 a_b_c', '<b>bold <i>both</i></b> <s>gone</s> 2 * 3 * 4 a_b_c'],
    ['<https://example.com/?a=1&amp;b=2|R&amp;D>', '<a href="https://example.com/?a=1&amp;b=2">R&amp;D</a>'],
    ['(*^▽^*) ~/a~ user_*_a b_*_c', '(*^▽^*) ~/a~ user_*_a b_*_c'],
    ['&lt;b&gt; <script> &amp;lt; <!here>', '&lt;b&gt; &lt;script&gt; &amp;lt; @here'],
    [':warning: at 10:100:5 `:x: *a*`', '⚠️ at 10:100:5 <code>:x: *a*</code>'],
    ['&quot;a&quot; &#x27;b&#39; &#43;1 &amp;quot; &x;', '&quot;a&quot; &#39;b&#39; +1 &amp;quot; &amp;x;'],
    ['\u034f*/5 \u034f* \u034f*a\u034f* \u034f*-\u034f*-1', '*/5 * *a* *-*-1'],
    [
      '张*三 和 李*四 /var/*/*.log COUNT(*), MAX(*) *:* 138****1',
      '张*三 和 李*四 /var/*/*.log COUNT(*), MAX(*) *:* 138****1',
    ],
    [
      '**a** ~~b~~ *_c_* [d](https://example.com)',
      '<b>a</b> <s>b</s> <b><i>c</i></b> <a href="https://example.com">d</a>',
    ],
    ["in `run': no `id' in `shop`.`t`", 'in `run&#39;: no `id&#39; in `shop`.`t`'],
    ['```\na < b\n```', '<pre>a &lt; b</pre>'],
  ]) {
    await post(`/slack/${user.token}`, { text });
    expect((await user.latest()).content).toBe(html);
  }
});

test('blocks inside an attachment give the title, the facts and the link, as from Uptime Kuma', async ({
  user,
  post,
}) => {
  const plain = (text: string) => ({ type: 'plain_text', text });
  const blocks = [
    { type: 'header', text: plain('Shop') },
    { type: 'section', fields: [{ type: 'mrkdwn', text: '*Message*\nTimed out' }] },
    { type: 'divider' },
    { type: 'actions', elements: [{ type: 'button', text: plain('Visit'), url: 'https://example.com/shop' }] },
  ];
  await post(`/slack/${user.token}`, { text: 'Shop is down', attachments: [{ color: '#e01e5a', blocks }] });
  expect(await user.latest()).toMatchObject({
    title: 'Shop',
    preview: 'Shop is down Message Timed out Visit',
    url: 'https://example.com/shop',
  });
});

test('a Mattermost heading is the title, without its signs', async ({ user, post }) => {
  await post(`/slack/hooks/${user.token}`, { text: '##### nas CPU high\n97%\n# of cores: 4' });
  expect(await user.latest()).toMatchObject({ title: 'nas CPU high', text: 'nas CPU high\n97%\n# of cores: 4' });
});

test('a refusal is one plain word', async ({ user, post }) => {
  expect(await post('/slack/wrong', { text: 't' })).toMatchObject({ status: 403, body: 'invalid_token' });
  expect(await post(`/slack/${user.token}`, {})).toMatchObject({ status: 400, body: 'no_text' });
  expect(await post(`/slack/${user.token}`, '{"text":')).toMatchObject({ status: 400, body: 'invalid_payload' });
});
