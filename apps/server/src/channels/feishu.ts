import { createHmac, randomInt } from 'node:crypto';
import { z } from 'zod';
import { escapeText } from '@multipush/render';
import { MINUTE, SECOND } from '../outside/clock.ts';
import { readJson } from '../outside/http/replies.ts';
import type { AdapterNeeds, HandleFormat, InstanceChannel } from './channel.ts';
import { leavingRoomFor, textOf, type Letter, type TextFormat } from './letter.ts';
import { withMentions } from './mentions.ts';
import { keywordField, signingSecretField, webhookField } from './robot-fields.ts';
import { callRobot, common, robotKey, type Protocol } from './robot.ts';

/** A request may hold 20 KB. With the title, the keyword and the card around them, this stays under 19,000 bytes. */
const FORMAT: TextFormat = { flavor: 'feishu', limit: { max: 17_400, unit: 'jsonBytes' }, without: ['title'] };
const HEADER_COLORS = { low: 'grey', normal: 'turquoise', high: 'orange', urgent: 'red' };
const CARD_REFUSED = 11246;
/** Feishu throttles everyone on the hour and the half hour, so retries must not all come back together. */
const MOST_JITTER = 20 * SECOND;

const Reply = z.object({ code: z.number(), StatusCode: z.number(), msg: z.string() }).partial();

const protocol: Protocol = {
  name: 'Feishu',
  read(reply) {
    const said = readJson(reply, Reply);
    const code = said?.code ?? said?.StatusCode ?? (reply.status === 429 ? 429 : undefined);
    if (code === undefined) return undefined;
    return { accepted: code === 0, code, text: said?.msg, waitSeconds: Number(reply.headers['x-ogw-ratelimit-reset']) };
  },
  refusals: [
    { codes: [11232, 99991400, 429], ...common.throttling, afterMs: 10 * SECOND },
    { codes: [9499], text: /too many/i, ...common.throttling, afterMs: 10 * SECOND },
    { codes: [19006], ...common.busy },
    { codes: [19001], ...common.unknownWebhook },
    { codes: [19021], ...common.wrongSignature },
    { codes: [19022], ...common.unlistedAddress },
    { codes: [19024], ...common.missingKeyword },
  ],
};

function signature(secret: string, now: number) {
  const timestamp = String(Math.floor(now / SECOND));
  // The joined text is the key, and the message is empty.
  return { timestamp, sign: createHmac('sha256', `${timestamp}\n${secret}`).digest('base64') };
}

function asCard(title: string, letter: Letter, mentioned: string[]) {
  const mentions = mentioned.map((id) => `<at id=${id}></at>`).join(' ');
  const text = textOf(letter, leavingRoomFor(mentions, FORMAT));
  const header = { title: { tag: 'plain_text', content: title }, template: HEADER_COLORS[letter.priority] };
  const elements = [text, mentions].filter(Boolean).map((content) => ({ tag: 'markdown', content }));
  return { msg_type: 'interactive', card: { schema: '2.0', header, body: { elements } } };
}

function asPost(rawTitle: string, letter: Letter, mentioned: string[]) {
  const mentions = mentioned.map((id) => ({ tag: 'at', user_id: id }));
  const title = escapeText(rawTitle, 'feishuText');
  const text = textOf(letter, { ...leavingRoomFor(JSON.stringify(mentions), FORMAT), flavor: 'feishuText' }) || title;
  return { msg_type: 'post', content: { post: { zh_cn: { title, content: [[{ tag: 'text', text }, ...mentions]] } } } };
}

const HANDLE: HandleFormat = {
  pattern: /^(?!1\d{10}$)[\w-]{1,64}$/,
  placeholder: 'ou_7d8a6e6df7621556ce0d21922b676706',
  hint: {
    en: "An open ID, or the user ID in Feishu's admin console. A phone number or an email address will not do.",
    zh: '填写 Open ID，或飞书管理后台中的用户 ID，不支持手机号和邮箱。',
  },
};

export const feishu = (needs: AdapterNeeds): InstanceChannel =>
  withMentions({
    type: 'feishu',
    setup: 'instances',
    icon: 'bird',
    name: { en: 'Feishu', zh: '飞书' },
    description: {
      en: 'Posts a card to a Feishu or Lark group through a custom bot.',
      zh: '通过自定义机器人，以卡片形式发送到飞书或 Lark 群。',
    },
    fields: [
      webhookField('https://open.feishu.cn/open-apis/bot/v2/hook/…', {
        en: "In Feishu or Lark on a computer, open the group's Settings > Bots > Add Bot > Custom Bot, and copy its Webhook URL.",
        zh: '在电脑版飞书中打开 群设置 > 群机器人 > 添加机器人 > 自定义机器人，复制其 Webhook 地址。',
      }),
      signingSecretField({
        en: "Needed if signature verification is on in the bot's security settings.",
        zh: '机器人的安全设置勾选了“签名校验”时必填。',
      }),
      keywordField,
    ],
    handle: HANDLE,
    format: () => FORMAT,
    paces({ url }) {
      const key = robotKey('feishu', url, /\/hook\/([\w-]{16,})/);
      return [
        { key, calls: 100, perMs: MINUTE },
        { key, calls: 5, perMs: SECOND },
      ];
    },

    async send(target, letter, signal, { handles, isEveryone }) {
      const mentioned = isEveryone ? ['all'] : handles;
      const { url, secret, options } = target;
      const title = letter.title.includes(options.keyword ?? '')
        ? letter.title
        : `${letter.title} · ${options.keyword}`;
      const post = (message: object) => {
        const json = { ...(secret && signature(secret, needs.clock.now())), ...message };
        return callRobot(needs, protocol, target, { url, json, signal });
      };

      const first = await post(asCard(title, letter, mentioned));
      const outcome = first.answer?.code === CARD_REFUSED ? await post(asPost(title, letter, mentioned)) : first;
      if (outcome.kind !== 'retry' || !outcome.afterMs) return outcome;
      return { ...outcome, afterMs: outcome.afterMs + randomInt(MOST_JITTER) };
    },
  });
