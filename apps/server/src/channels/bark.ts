import { z } from 'zod';
import { MINUTE } from '../outside/clock.ts';
import { readJson } from '../outside/http/replies.ts';
import type { AdapterNeeds, InstanceChannel } from './channel.ts';
import { notificationPictureOf } from './files.ts';
import { textOf, type Letter, type TextFormat } from './letter.ts';
import { tapLinkOf, titleAndBody } from './notification.ts';
import { callRobot, type Protocol } from './robot.ts';

const FORMAT: TextFormat = { flavor: 'text', limit: { max: 3000, unit: 'jsonBytes' }, without: ['title', 'url'] };
/** Apple takes 4,096 bytes, of which Bark's server needs some. */
const PAYLOAD_BYTES = 3800;
const LEVELS = { low: 'passive', normal: 'active', high: 'timeSensitive', urgent: 'critical' };
const KEPT_PARAMETERS = ['group', 'sound', 'icon', 'call', 'volume', 'isArchive'];

/** Its own server answers 418, and a reverse proxy before it 401. */
const LOGIN_REFUSED = [418, 401];

const Reply = z.object({ code: z.number(), message: z.string() });

const protocol: Protocol = {
  name: 'Bark',
  read(reply) {
    if (LOGIN_REFUSED.includes(reply.status)) return { accepted: false, code: reply.status };
    const said = readJson(reply, Reply);
    return said && { accepted: said.code === 200, code: said.code, text: said.message };
  },
  refusals: [
    { codes: LOGIN_REFUSED, kind: 'rejected', reason: 'wrong_credential' },
    // Not `gone`: its server says the same when its own database fails, and opening the app registers it again.
    { text: /device ?token|Unregistered/i, kind: 'rejected', reason: 'unknown_device' },
    { text: /PayloadTooLarge/, kind: 'rejected', reason: 'too_long' },
  ],
};

/** The app shows `server/KEY/sample text`, and a server may have a path of its own. A key that Bark made has 22 characters. */
function deviceAt(address: string) {
  const { origin, pathname, searchParams } = new URL(address);
  const [, path = '', key] =
    /^(.*?)\/([a-z\d]{22})(?:\/|$)/i.exec(pathname) ?? /^(.*)\/([\w-]+)(?:\/|$)/.exec(pathname) ?? [];
  const parameters = Object.fromEntries([...searchParams].filter(([name]) => KEPT_PARAMETERS.includes(name)));
  return { url: `${origin}${path}/push`, key, parameters };
}

/** Bark's server writes the JSON again, spending six bytes on each of these characters. */
const sizeAtApple = (payload: object) =>
  Buffer.byteLength(JSON.stringify(payload).replace(/[<>&\u2028\u2029]/g, '\\u0000'));

function withText(fields: object, letter: Letter, max = FORMAT.limit.max): object {
  const text = textOf(letter, { ...FORMAT, limit: { ...FORMAT.limit, max } });
  const payload = { ...fields, ...titleAndBody(letter.title, text) };
  return !text || sizeAtApple(payload) <= PAYLOAD_BYTES ? payload : withText(fields, letter, Math.floor(max * 0.75));
}

export const bark = (needs: AdapterNeeds): InstanceChannel => ({
  type: 'bark',
  setup: 'instances',
  icon: 'dog',
  name: { en: 'Bark', zh: 'Bark' },
  description: { en: 'Notifies an iPhone or iPad that has the Bark app.', zh: '推送到装有 Bark 的 iPhone 或 iPad。' },
  fields: [
    {
      name: 'url',
      kind: 'url',
      required: true,
      label: { en: 'Device URL', zh: '推送地址' },
      placeholder: 'https://api.day.app/KEY',
      hint: {
        en: "Copy any example from Bark's first screen. Its sample text is ignored; a sound, group or icon is kept.",
        zh: '复制 Bark 首页的任意一条示例地址。示例文字会被忽略，铃声、分组和图标参数会保留。',
      },
      check: (url) => (deviceAt(url).key ? undefined : 'must include the device key, as in https://api.day.app/KEY'),
    },
    {
      name: 'secret',
      kind: 'secret',
      required: false,
      label: { en: 'Server login', zh: '服务器账号' },
      placeholder: 'user:password',
      hint: {
        en: 'Needed if your own Bark server has Basic authentication.',
        zh: '自建的 Bark 服务器开启了 Basic 认证时必填，格式为 用户名:密码。',
      },
    },
  ],
  format: () => FORMAT,
  paces(target) {
    const { url, key } = deviceAt(target.url);
    // The public server bans an address after 1,000 failed calls in five minutes.
    return [{ key: `bark:${url}:${key}`, calls: 120, perMs: MINUTE }];
  },

  send(target, letter, signal) {
    const { url, key, parameters } = deviceAt(target.url);
    // With the same id, a repeated attempt replaces the first notification.
    const fields = { device_key: key, id: letter.deliveryId, level: LEVELS[letter.priority], url: tapLinkOf(letter) };
    const headers = target.secret
      ? { authorization: `Basic ${Buffer.from(target.secret).toString('base64')}` }
      : undefined;
    return callRobot(needs, protocol, target, {
      url,
      headers,
      json: withText({ ...parameters, ...fields, image: notificationPictureOf(letter) }, letter),
      signal,
    });
  },
});
