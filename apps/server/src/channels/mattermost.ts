import { z } from 'zod';
import { SECOND } from '../outside/clock.ts';
import { readJson } from '../outside/http/replies.ts';
import type { AdapterNeeds, InstanceChannel } from './channel.ts';
import { textOf, type TextFormat } from './letter.ts';
import { webhookField } from './robot-fields.ts';
import { callRobot, common, robotKey, type Protocol } from './robot.ts';

/** Past 16,383 characters, Mattermost splits a message into several posts. */
const FORMAT: TextFormat = { flavor: 'mattermost', limit: { max: 16_000, unit: 'utf16' } };

const Refused = z.object({ id: z.string(), message: z.string() });

const protocol: Protocol = {
  name: 'Mattermost',
  read(reply) {
    if (reply.text.trim() === 'ok') return { accepted: true, code: reply.status };
    if (reply.status === 429) return { accepted: false, code: reply.status };
    const said = readJson(reply, Refused);
    return said && { accepted: false, code: said.id, text: said.message };
  },
  refusals: [
    { codes: ['web.incoming_webhook.invalid.app_error'], ...common.unknownWebhook },
    // Newer servers give this id to every failure, so an unknown webhook is only the likeliest cause.
    { codes: ['web.incoming_webhook.general.app_error'], status: 400, kind: 'rejected', reason: 'unknown_webhook' },
    { status: 403, kind: 'rejected', reason: 'not_permitted' },
    // Incoming webhooks are turned off.
    { status: 501, kind: 'rejected', reason: 'not_permitted' },
  ],
};

export const mattermost = (needs: AdapterNeeds): InstanceChannel => ({
  type: 'mattermost',
  setup: 'instances',
  icon: 'gauge',
  name: { en: 'Mattermost', zh: 'Mattermost' },
  description: {
    en: 'Posts to a Mattermost channel through an incoming webhook.',
    zh: '通过传入 Webhook 发送到 Mattermost 频道。',
  },
  fields: [
    webhookField('https://chat.example.com/hooks/…', {
      en: 'Open Integrations > Incoming Webhooks > Add Incoming Webhook, choose the channel, and copy its URL.',
      zh: '打开 集成 > 传入 Webhook > 添加传入 Webhook，选择频道后复制其 URL。',
    }),
  ],
  format: () => FORMAT,
  paces: ({ url }) => [{ key: robotKey('mattermost', url, /\/hooks\/(\w{16,})/), calls: 10, perMs: SECOND }],

  send: (target, letter, signal) =>
    callRobot(needs, protocol, target, { url: target.url, json: { text: textOf(letter, FORMAT) }, signal }),
});
