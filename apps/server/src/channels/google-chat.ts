import { z } from 'zod';
import { SECOND } from '../outside/clock.ts';
import { readJson } from '../outside/http/replies.ts';
import type { AdapterNeeds, InstanceChannel } from './channel.ts';
import { textOf, type TextFormat } from './letter.ts';
import { webhookField } from './robot-fields.ts';
import { callRobot, common, robotKey, type Protocol } from './robot.ts';

/** A message may take 32,000 bytes, but its text only 4,096 characters. */
const FORMAT: TextFormat = { flavor: 'googleChat', limit: { max: 4000, unit: 'utf16' } };

const Accepted = z.object({ name: z.string() });
const Refused = z.object({ error: z.object({ status: z.string(), message: z.string() }) });

const protocol: Protocol = {
  name: 'Google Chat',
  read(reply) {
    if (readJson(reply, Accepted)) return { accepted: true, code: reply.status };
    const said = readJson(reply, Refused)?.error;
    return said && { accepted: false, code: said.status, text: said.message };
  },
  refusals: [
    { codes: ['NOT_FOUND', 'UNAUTHENTICATED'], ...common.unknownWebhook },
    {
      codes: ['INVALID_ARGUMENT', 'PERMISSION_DENIED'],
      text: /API key|(valid|malformed) token/i,
      ...common.unknownWebhook,
    },
    { codes: ['PERMISSION_DENIED'], kind: 'rejected', reason: 'not_permitted' },
  ],
};

export const googleChat = (needs: AdapterNeeds): InstanceChannel => ({
  type: 'googlechat',
  setup: 'instances',
  icon: 'message-square-more',
  name: { en: 'Google Chat', zh: 'Google Chat' },
  description: {
    en: 'Posts to a Google Chat space through a webhook.',
    zh: '通过 Webhook 发送到 Google Chat 聊天室。',
  },
  fields: [
    webhookField('https://chat.googleapis.com/v1/spaces/…', {
      en: "In a browser, open the space's menu > Apps & integrations > Add webhooks, and copy its whole link.",
      zh: '在浏览器中打开聊天室菜单 > 应用和集成 > 添加 Webhook，复制完整链接。',
    }),
  ],
  format: () => FORMAT,
  paces: ({ url }) => [{ key: robotKey('googlechat', url, /[?&]token=([\w-]{16,})/), calls: 1, perMs: SECOND }],

  send: (target, letter, signal) =>
    callRobot(needs, protocol, target, { url: target.url, json: { text: textOf(letter, FORMAT) }, signal }),
});
