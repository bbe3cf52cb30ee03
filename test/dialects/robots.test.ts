import { expect } from 'vitest';
import { download, formOf, picture } from '../files/samples.ts';
import { test } from './reader.ts';

const PATHS = {
  dingtalk: (token) => `/dingtalk/robot/send?access_token=${token}&timestamp=1&sign=x`,
  wecom: (token) => `/wecom/cgi-bin/webhook/send?key=${token}`,
  feishu: (token) => `/feishu/open-apis/bot/v2/hook/${token}`,
  discord: (token) => `/discord/api/webhooks/123/${token}`,
};

const REPLIES = {
  dingtalk: { status: 200, body: { errcode: 0, errmsg: 'ok' } },
  wecom: { status: 200, body: { errcode: 0, errmsg: 'ok' } },
  feishu: { status: 200, body: { code: 0, msg: 'success', StatusCode: 0 } },
  discord: { status: 204, body: '' },
};

const url = 'https://example.com/db?a=1&b=2';
const graph = 'https://example.com/graph.png';
const wrapped = `dingtalk://dingtalkclient/page/link?pc_slide=false&url=${encodeURIComponent(url)}`;
const plainText = (content) => ({ tag: 'plain_text', content });

const CASES = {
  dingtalk: [
    [
      { msgtype: 'text', text: { content: '磁盘告警\n*.log is 9 GB' } },
      { title: '磁盘告警', contentType: 'text' },
    ],
    [
      { msgtype: 'markdown', markdown: { title: 'Disk', text: '**95%** full' }, text: { content: 'unused' } },
      { title: 'Disk', text: '95% full' },
    ],
    [
      { msgtype: 'link', link: { title: 'Disk', text: 'Full', messageUrl: wrapped, picUrl: graph } },
      { text: 'Full', url, attachments: [{ url: graph }] },
    ],
    [
      { msgtype: 'actionCard', actionCard: { title: 'Disk', text: 'Full', btns: [{ title: 'Open', actionURL: url }] } },
      { text: `Full\n\nOpen (${url})` },
    ],
    [{ msgtype: 'feedCard', feedCard: { links: [{ title: 'News', messageURL: url }] } }, { title: 'News' }],
    [{ msgtype: 'text', text: 'Not as documented' }, { title: 'Not as documented' }],
  ],
  wecom: [
    [{ msgtype: 'text', text: { content: '备份失败', mentioned_list: ['@all'] } }, { title: '备份失败' }],
    [
      { msgtype: 'markdown', markdown: { content: 'Errors: <font color="warning">132</font>' } },
      { title: 'Errors: 132', content: 'Errors: <font color="warning">132</font>' },
    ],
    [{ msgtype: 'markdown_v2', markdown_v2: { content: '# Disk\nFull' } }, { title: 'Disk' }],
    [
      { msgtype: 'news', news: { articles: [{ title: 'Disk', description: 'a < b', url, picurl: graph }] } },
      { title: 'Disk', text: 'a < b', url, attachments: [{ url: graph }] },
    ],
    [
      {
        msgtype: 'template_card',
        template_card: {
          main_title: { title: 'Disk', desc: 'Full' },
          horizontal_content_list: [{ keyname: 'Host', value: 'db-1' }],
          card_action: { type: 1, url },
        },
      },
      { title: 'Disk', text: 'Full\n\nHost: db-1', url },
    ],
    [{ msgtype: 'file', file: { media_id: '3a8a' } }, { text: expect.stringContaining('file.media_id: 3a8a') }],
  ],
  feishu: [
    [{ msg_type: 'text', content: { text: '<at user_id="all">所有人</at> 备份失败' } }, { title: '@所有人 备份失败' }],
    [{ msg_type: 'text', content: '{"text":"Quoted"}' }, { title: 'Quoted' }],
    [
      {
        msg_type: 'post',
        content: {
          post: {
            zh_cn: { title: '磁盘', content: [[{ text: '<db-1> ' }, { text: '查看', href: url }], [{ text: '完' }]] },
          },
        },
      },
      { title: '磁盘', text: `<db-1> 查看 (${url})\n完` },
    ],
    [
      {
        msg_type: 'interactive',
        card: {
          header: { title: plainText('Down: Shop') },
          elements: [
            {
              tag: 'div',
              text: { tag: 'lark_md', content: '**Timeout**' },
              fields: [{ text: plainText('**/*.log**') }],
            },
            { tag: 'action', actions: [{ tag: 'button', text: plainText('Open'), url }] },
          ],
        },
      },
      { title: 'Down: Shop', text: `Timeout\n\n**/*.log**\n\nOpen (${url})` },
    ],
    [
      {
        msg_type: 'interactive',
        card: { schema: '2.0', body: { elements: [{ tag: 'markdown', content: '**New**' }] } },
      },
      { title: 'New' },
    ],
  ],
  discord: [
    [{ content: 'Backup of **db-1** failed' }, { title: 'Backup of db-1 failed' }],
    [new URLSearchParams({ content: 'From a form' }), { title: 'From a form' }],
    [
      {
        embeds: [
          { title: 'Disk', url, description: '**Full**', fields: [{ name: 'Host', value: '`db-1`' }] },
          { title: 'Also', image: { url: graph } },
        ],
      },
      { title: 'Disk', text: 'Full\n\nHost\ndb-1\n\nAlso', url, attachments: [{ url: graph }] },
    ],
  ],
};

test("each robot's kinds of message arrive, and get that robot's reply", async ({ user, post }) => {
  for (const [robot, cases] of Object.entries(CASES)) {
    for (const [request, message] of cases) {
      expect.soft(await post(PATHS[robot](user.token), request)).toMatchObject(REPLIES[robot]);
      expect.soft(await user.latest(), JSON.stringify(request)).toMatchObject(message);
    }
  }
});

test("a refusal has the robot's code, under a status that says so too", async ({ user, post }) => {
  const codes = { dingtalk: { errcode: 300005 }, wecom: { errcode: 93000 }, feishu: { code: 19001 } };
  for (const [robot, body] of Object.entries({ ...codes, discord: { code: 50027 } })) {
    expect(await post(PATHS[robot]('mp_wrong'), CASES[robot][0][0])).toMatchObject({ status: 401, body });
    expect((await post(PATHS[robot](user.token), {})).status).toBe(400);
  }
  expect((await user.inbox()).items).toEqual([]);
});

test("WeCom's picture and Discord's upload become files", async ({ user, post }) => {
  const bytes = picture(100_000);
  await post(PATHS.wecom(user.token), { msgtype: 'image', image: { base64: bytes.toString('base64') } });
  expect((await download((await user.latest()).attachments[0])).equals(bytes)).toBe(true);

  const payload = { embeds: [{ title: 'Motion', image: { url: 'attachment://door.png' } }] };
  const form = formOf({ payload_json: JSON.stringify(payload) }, { 'door.png': bytes });
  const { body } = await post(PATHS.discord(user.token), form);
  expect(await user.latest()).toMatchObject({
    id: body.id,
    title: 'Motion',
    attachments: [{ name: 'door.png', size: bytes.length }],
  });
});

test('a Discord webhook can be looked up without sending, and gives its message to one who waits', async ({
  user,
  post,
}) => {
  const path = PATHS.discord(user.token);
  expect(await post(path, undefined, {}, 'GET')).toMatchObject({ status: 200, body: { id: '123', avatar: null } });
  const { body } = await post(`${path}?wait=true`, { content: 'Hi' });
  expect((await user.inbox()).items).toMatchObject([{ id: body.id }]);
});
