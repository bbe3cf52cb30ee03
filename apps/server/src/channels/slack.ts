import { escapeText } from '@multipush/render';
import { SECOND } from '../outside/clock.ts';
import type { AdapterNeeds, HandleFormat, InstanceChannel } from './channel.ts';
import { markupOrPlain, type TextFormat } from './letter.ts';
import { withMentions } from './mentions.ts';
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

const HANDLE: HandleFormat = {
  pattern: /^[UWS][A-Z\d]{8,20}$/,
  placeholder: 'U012AB3CD',
  hint: {
    en: 'In Slack, open the profile > ⋮ > Copy member ID.',
    zh: '在 Slack 中打开个人档案 > ⋮ > 复制成员 ID。',
  },
};

/** A user group's id starts with S. */
const mentionOf = (id: string) => (id.startsWith('S') ? `<!subteam^${id}>` : `<@${id}>`);

const section = (text: string) => ({ type: 'section', text: { type: 'mrkdwn', text, verbatim: true } });

export const slack = (needs: AdapterNeeds): InstanceChannel =>
  withMentions({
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
    handle: HANDLE,
    format: () => FORMAT,
    paces: ({ url }) => [{ key: robotKey('slack', url, /\/services\/(\w+\/\w+\/\w{16,})/), calls: 1, perMs: SECOND }],

    send(target, letter, signal, { handles, isEveryone }) {
      const mentions = isEveryone ? '<!channel>' : handles.map(mentionOf).join(' ');
      const { text, isPlain } = markupOrPlain(letter, FORMAT, 'slackText');
      const json = {
        // Where there are blocks, only notifications show this.
        text: `${isPlain ? text : escapeText(letter.title, 'slackText')} ${mentions}`.trimEnd(),
        mrkdwn: false,
        blocks: isPlain ? undefined : [text, mentions].filter(Boolean).map(section),
        unfurl_links: false,
      };
      return callRobot(needs, protocol, target, { url: target.url, json, signal });
    },
  });
