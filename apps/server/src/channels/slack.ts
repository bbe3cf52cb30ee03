import { escapeText } from '@multipush/render';
import { SECOND } from '../outside/clock.ts';
import type { AdapterNeeds, InstanceChannel } from './channel.ts';
import { textOf, type TextFormat } from './letter.ts';
import { webhookField } from './robot-fields.ts';
import { callRobot, common, robotKey, type Protocol } from './robot.ts';

const FORMAT: TextFormat = { flavor: 'slack', limit: { max: 3000, unit: 'utf16' } };

const protocol: Protocol = {
  name: 'Slack',
  // It answers with one plain word.
  read({ text, status }) {
    const code = /^[a-z_]{2,50}$/.exec(text.trim())?.[0] ?? (status === 429 ? status : undefined);
    return code ? { accepted: code === 'ok', code } : undefined;
  },
  refusals: [
    { codes: ['no_service', 'no_service_id', 'no_team', 'invalid_token'], ...common.unknownWebhook },
    { codes: ['channel_not_found'], kind: 'gone', reason: 'unknown_recipient' },
    { codes: ['channel_is_archived'], kind: 'rejected', reason: 'switched_off' },
    {
      codes: ['action_prohibited', 'posting_to_general_channel_denied', 'no_active_hooks'],
      kind: 'rejected',
      reason: 'not_permitted',
    },
  ],
};

export const slack = (needs: AdapterNeeds): InstanceChannel => ({
  type: 'slack',
  setup: 'instances',
  icon: 'hash',
  name: { en: 'Slack', zh: 'Slack' },
  description: {
    en: 'Posts to a Slack channel through an incoming webhook.',
    zh: '通过 Incoming Webhook 发送到 Slack 频道。',
  },
  fields: [
    webhookField('https://hooks.slack.com/services/…', {
      en: 'At api.slack.com/apps, create an app, turn on Incoming Webhooks, add one for the channel, and copy its URL.',
      zh: '在 api.slack.com/apps 创建应用，开启 Incoming Webhooks，为频道添加一个并复制其地址。',
    }),
  ],
  format: () => FORMAT,
  paces: ({ url }) => [{ key: robotKey('slack', url, /\/services\/(\w+\/\w+\/\w{16,})/), calls: 1, perMs: SECOND }],

  send(target, letter, signal) {
    const json = {
      // Notifications show this in place of the blocks.
      text: escapeText(letter.title, 'slack'),
      blocks: [{ type: 'section', text: { type: 'mrkdwn', text: textOf(letter, FORMAT), verbatim: true } }],
      unfurl_links: false,
    };
    return callRobot(needs, protocol, target, { url: target.url, json, signal });
  },
});
