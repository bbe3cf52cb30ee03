import { z } from 'zod';
import { MINUTE, SECOND } from '../outside/clock.ts';
import { readJson } from '../outside/http/replies.ts';
import type { AdapterNeeds, InstanceChannel } from './channel.ts';
import { textOf, type TextFormat } from './letter.ts';
import { callRobot, serverAt, type Protocol } from './robot.ts';

/** An event may take 65,536 bytes. It holds the text twice, and `<br>` can double the size of one. */
const FORMAT: TextFormat = { flavor: 'matrix', limit: { max: 20_000, unit: 'jsonBytes' } };

const Accepted = z.object({ event_id: z.string() });
const Refused = z.object({ errcode: z.string(), error: z.string().optional(), retry_after_ms: z.number().catch(0) });

const protocol: Protocol = {
  name: 'Matrix',
  read(reply) {
    if (readJson(reply, Accepted)) return { accepted: true, code: reply.status };
    const said = readJson(reply, Refused);
    return said && { accepted: false, code: said.errcode, text: said.error, waitSeconds: said.retry_after_ms / SECOND };
  },
  refusals: [
    { codes: ['M_UNKNOWN_TOKEN', 'M_MISSING_TOKEN'], kind: 'rejected', reason: 'wrong_credential' },
    { codes: ['M_FORBIDDEN'], kind: 'rejected', reason: 'not_permitted' },
    { codes: ['M_TOO_LARGE'], kind: 'rejected', reason: 'too_long' },
  ],
};

const withBreaks = (html: string) =>
  html.replace(/<pre>[^<]*<\/pre>|\n/g, (match) => (match === '\n' ? '<br>' : match));

export const matrix = (needs: AdapterNeeds): InstanceChannel => ({
  type: 'matrix',
  setup: 'instances',
  icon: 'brackets',
  name: { en: 'Matrix', zh: 'Matrix' },
  description: {
    en: 'Posts to a Matrix room, without end-to-end encryption.',
    zh: '发送到 Matrix 房间，不使用端到端加密。',
  },
  fields: [
    {
      name: 'url',
      kind: 'url',
      required: true,
      label: { en: 'Homeserver URL', zh: '主服务器地址' },
      placeholder: 'https://matrix-client.matrix.org',
      hint: {
        en: 'In Element, it is under Settings > Help & About > Advanced.',
        zh: '可在 Element 的 设置 > 帮助及关于 > 高级 中找到。',
      },
    },
    {
      name: 'secret',
      kind: 'secret',
      required: true,
      label: { en: 'Access token', zh: '访问令牌' },
      hint: {
        en: 'Use a separate account that has joined the room. Your own messages would not notify you.',
        zh: '请使用已加入该房间的另一个账号，自己发的消息不会通知自己。',
      },
    },
    {
      name: 'roomId',
      kind: 'text',
      required: true,
      label: { en: 'Room ID', zh: '房间 ID' },
      placeholder: '!AbCdEf:matrix.org',
      hint: { en: "Under the room's Settings > Advanced.", zh: '可在 房间设置 > 高级 中找到。' },
      check: (id) => (/^!\S+$/.test(id) ? undefined : "must be the room's ID, which starts with !, not its address"),
    },
  ],
  format: () => FORMAT,
  // Synapse lets an account send ten at once, and then one in five seconds.
  paces: ({ secret }) => [{ key: `matrix:${secret}`, calls: 10, perMs: MINUTE }],

  send(target, letter, signal) {
    const room = encodeURIComponent(target.options.roomId ?? '');
    // With the same transaction id, a repeated attempt is not a second message.
    const path = `/_matrix/client/v3/rooms/${room}/send/m.room.message/${letter.deliveryId}`;
    const json = {
      // A notice notifies nobody.
      msgtype: letter.priority === 'low' ? 'm.notice' : 'm.text',
      body: textOf(letter, { ...FORMAT, flavor: 'matrixText' }),
      format: 'org.matrix.custom.html',
      formatted_body: withBreaks(textOf(letter, FORMAT)),
      // Without it, a name in the text would mention its owner.
      'm.mentions': {},
    };
    const url = serverAt(target.url, /\/_matrix(\/.*)?$/) + path;
    const headers = { authorization: `Bearer ${target.secret}` };
    return callRobot(needs, protocol, target, { method: 'PUT', url, headers, json, signal });
  },
});
