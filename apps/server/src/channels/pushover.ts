import { z } from 'zod';
import { SECOND } from '../outside/clock.ts';
import { readJson } from '../outside/http/replies.ts';
import type { AdapterNeeds, InstanceChannel } from './channel.ts';
import { textOf, type TextFormat } from './letter.ts';
import { tapLinkOf, titleAndBody } from './notification.ts';
import { callRobot, serverAt, type Protocol } from './robot.ts';

const FORMAT: TextFormat = { flavor: 'text', limit: { max: 1024, unit: 'characters' }, without: ['title', 'url'] };

/** Never 2, at which Pushover would go on ringing for an alert that has been acknowledged here, or is over. */
const LOUDNESS = {
  low: { priority: -1 },
  normal: { priority: 0 },
  high: { priority: 1 },
  urgent: { priority: 1, sound: 'persistent' },
};

const Reply = z.object({ status: z.number(), errors: z.array(z.string()).optional(), info: z.string().optional() });
const NO_DEVICE = /no active devices/i;

const protocol: Protocol = {
  name: 'Pushover',
  read(reply) {
    const said = readJson(reply, Reply);
    const text = said?.errors?.join('; ') ?? said?.info ?? '';
    // It gives status 1 even when there was nowhere to send the message.
    return said && { accepted: said.status === 1 && !NO_DEVICE.test(text), code: reply.status, text };
  },
  refusals: [
    { status: 429, kind: 'rejected', reason: 'quota_spent' },
    { text: NO_DEVICE, kind: 'rejected', reason: 'unknown_device' },
    { text: /application token/i, kind: 'rejected', reason: 'wrong_credential' },
    { text: /user (identifier|key)/i, kind: 'rejected', reason: 'unknown_recipient' },
  ],
};

const checkKey = (key: string) => (/^[a-z\d]{30}$/i.test(key) ? undefined : 'must be 30 letters and digits');

export const pushover = (needs: AdapterNeeds): InstanceChannel => ({
  type: 'pushover',
  setup: 'instances',
  icon: 'bell-ring',
  name: { en: 'Pushover', zh: 'Pushover' },
  description: {
    en: 'Notifies the devices of a Pushover user or group.',
    zh: '推送到 Pushover 用户或群组的设备。',
  },
  fields: [
    {
      name: 'user',
      kind: 'text',
      required: true,
      label: { en: 'User key', zh: '用户密钥' },
      hint: {
        en: 'On your dashboard at pushover.net. A group key works too.',
        zh: '即 pushover.net 首页的 User Key，也可以填写群组密钥。',
      },
      check: checkKey,
    },
    {
      name: 'secret',
      kind: 'secret',
      required: true,
      label: { en: 'Application token', zh: '应用令牌' },
      hint: {
        en: 'Create an application at pushover.net/apps/build, and copy its API token.',
        zh: '在 pushover.net/apps/build 创建应用，复制其 API Token。',
      },
      check: checkKey,
    },
    {
      name: 'device',
      kind: 'text',
      required: false,
      label: { en: 'Device', zh: '设备' },
      hint: {
        en: 'Its name in Pushover. Leave it empty for all of them.',
        zh: '设备在 Pushover 中的名称，留空则推送到全部设备。',
      },
    },
    {
      name: 'url',
      kind: 'url',
      required: true,
      label: { en: 'API address', zh: 'API 地址' },
      initial: 'https://api.pushover.net',
      hint: { en: 'Change it only to go through a reverse proxy.', zh: '仅在使用反向代理时修改。' },
    },
  ],
  format: () => FORMAT,
  // Pushover asks for no more than two calls at a time.
  paces: ({ secret }) => [{ key: `pushover:${secret}`, calls: 2, perMs: SECOND }],

  send(target, letter, signal) {
    const { user, device } = target.options;
    const { title, body: message } = titleAndBody(letter.title, textOf(letter, FORMAT));
    const json = {
      token: target.secret,
      user,
      device,
      title,
      message,
      url: tapLinkOf(letter),
      ...LOUDNESS[letter.priority],
    };
    const url = `${serverAt(target.url, /\/1(\/messages\.json)?$/)}/1/messages.json`;
    return callRobot(needs, protocol, target, { url, json, signal });
  },
});
