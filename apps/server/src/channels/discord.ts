import { z } from 'zod';
import { firstPictureIn, MB } from '@multipush/contract/attachments';
import { escapeText } from '@multipush/render';
import { palettes } from '@multipush/render/palette';
import { MINUTE, SECOND } from '../outside/clock.ts';
import { multipart } from '../outside/http/multipart.ts';
import { readJson } from '../outside/http/replies.ts';
import type { AdapterNeeds, HandleFormat, InstanceChannel } from './channel.ts';
import { linkedFilesOf, MOST_UPLOADS, storedFilesWithin, withFilesOrLinks } from './files.ts';
import { textOf, type TextFormat } from './letter.ts';
import { isAnyone, withMentions, type Mentions } from './mentions.ts';
import { webhookField } from './robot-fields.ts';
import { callRobot, common, robotKey, type Protocol } from './robot.ts';

const FORMAT: TextFormat = { flavor: 'discord', limit: { max: 4096, unit: 'utf16' }, without: ['title'] };
const { light, dark } = palettes;
const STRIPE_COLORS = { low: dark.muted, normal: light.accent, high: dark.warning, urgent: light.danger };
const FILE_BYTES = 20 * MB;
const SUPPRESS_NOTIFICATIONS = 1 << 12;
/** Discord may block a client that names itself in any other form. */
const HEADERS = { 'user-agent': 'DiscordBot (Multipush, 1)' };

const Accepted = z.object({ id: z.string() });
const Refused = z.object({ message: z.string(), code: z.number().optional(), retry_after: z.number().optional() });

const protocol: Protocol = {
  name: 'Discord',
  read(reply) {
    if (readJson(reply, Accepted)) return { accepted: true, code: reply.status };
    const said = readJson(reply, Refused);
    return (
      said && { accepted: false, code: said.code || reply.status, text: said.message, waitSeconds: said.retry_after }
    );
  },
  refusals: [
    // Discord blocks a server that goes on calling a dead webhook.
    { status: 404, ...common.unknownWebhook },
    { codes: [50027], ...common.unknownWebhook },
    { codes: [220001], kind: 'rejected', reason: 'unknown_thread' },
  ],
};

const HANDLE: HandleFormat = {
  pattern: /^&?\d{17,20}$/,
  placeholder: '80351110224678912',
  hint: {
    en: "With Discord's Developer Mode on, right-click the name > Copy User ID. Put & before a role's ID.",
    zh: '开启 Discord 的开发者模式，右键点击用户名 > 复制用户 ID。身份组 ID 前请加 &。',
  },
};

/** A mention counts only outside the embed, and only if it is also allowed. */
function mentioning({ handles, isEveryone }: Mentions) {
  if (isEveryone) return { content: '@everyone', allowed_mentions: { parse: ['everyone'] } };
  const { users, roles } = Object.groupBy(handles, (id) => (id.startsWith('&') ? 'roles' : 'users'));
  return {
    content: handles.map((id) => `<@${id}>`).join(' ') || undefined,
    allowed_mentions: { parse: [], users, roles: roles?.map((id) => id.slice(1)) },
  };
}

export const discord = (needs: AdapterNeeds): InstanceChannel =>
  withMentions({
    type: 'discord',
    setup: 'instances',
    icon: 'gamepad',
    name: { en: 'Discord', zh: 'Discord' },
    description: { en: 'Posts to a Discord channel through a webhook.', zh: '通过 Webhook 发送到 Discord 频道。' },
    fields: [
      webhookField('https://discord.com/api/webhooks/…', {
        en: 'Open Edit Channel > Integrations > Webhooks > New Webhook, and copy its URL. For a thread, add ?thread_id= and its ID.',
        zh: '打开 编辑频道 > 整合 > Webhook > 新 Webhook，复制其 URL。发送到子区时，在末尾加上 ?thread_id= 和子区 ID。',
      }),
    ],
    handle: HANDLE,
    format: () => FORMAT,
    paces({ url }) {
      const key = robotKey('discord', url, /\/webhooks\/(\d+\/[\w-]{16,})/);
      return [
        { key, calls: 30, perMs: MINUTE },
        { key, calls: 5, perMs: 2 * SECOND },
      ];
    },

    send(target, letter, signal, mentions) {
      const url = new URL(target.url);
      // Without it, Discord answers before it knows whether the message was saved.
      url.searchParams.set('wait', 'true');
      const picture = firstPictureIn(linkedFilesOf(letter));
      const embed = {
        title: escapeText(letter.title, 'discord'),
        description: textOf(letter, FORMAT) || undefined,
        image: picture && { url: picture },
        color: Number.parseInt(STRIPE_COLORS[letter.priority].slice(1), 16),
      };
      const flags = letter.priority === 'low' && !isAnyone(mentions) ? SUPPRESS_NOTIFICATIONS : undefined;
      const json = { embeds: [embed], ...mentioning(mentions), flags };
      return withFilesOrLinks(storedFilesWithin(letter, FILE_BYTES).slice(0, MOST_UPLOADS), (files) => {
        if (files.length === 0) return callRobot(needs, protocol, target, { url, headers: HEADERS, json, signal });
        const parts = Object.fromEntries(files.map((file, index) => [`files[${index}]`, file]));
        const { headers, body } = multipart({ payload_json: JSON.stringify(json), ...parts });
        return callRobot(needs, protocol, target, { url, headers: { ...HEADERS, ...headers }, body, signal });
      });
    },
  });
