import { createHmac } from 'node:crypto';
import { z } from 'zod';
import { MINUTE } from '../outside/clock.ts';
import { readJson } from '../outside/http/replies.ts';
import type { AdapterNeeds, HandleFormat, InstanceChannel, InstanceTarget } from './channel.ts';
import { leavingRoomFor, markupOrPlain, type TextFormat } from './letter.ts';
import { isAnyone, isMobile, withMentions } from './mentions.ts';
import { keywordField, signingSecretField, webhookField } from './robot-fields.ts';
import { callRobot, common, robotKey, type Protocol } from './robot.ts';

/** A request may hold 20,000 bytes. With the title, the keyword and the JSON around them, this stays under 19,000. */
const FORMAT: TextFormat = { flavor: 'dingtalk', limit: { max: 17_500, unit: 'jsonBytes' }, needsPublicPictures: true };

/** Its documentation shows the code both as a number and as text. */
const Code = z.union([
  z.number(),
  z
    .string()
    .regex(/^-?\d+$/)
    .transform(Number),
]);
const Reply = z.object({ errcode: Code, errmsg: z.string().optional() });

const protocol: Protocol = {
  name: 'DingTalk',
  read(reply) {
    const said = readJson(reply, Reply);
    return said && { accepted: said.errcode === 0, code: said.errcode, text: said.errmsg };
  },
  refusals: [
    { codes: [410100, 130101], ...common.throttling, afterMs: 10 * MINUTE },
    { codes: [660026], ...common.throttling, afterMs: MINUTE },
    { codes: [-1], ...common.busy },
    // One code covers every security check, and only its changeable wording tells them apart.
    { codes: [310000], text: /keyword|关键词/i, ...common.missingKeyword },
    { codes: [310000], text: /sign not match|签名不匹配/i, ...common.wrongSignature },
    { codes: [310000], text: /whitelist|白名单/i, ...common.unlistedAddress },
    { codes: [310000], kind: 'rejected', reason: 'security_check_failed' },
    { codes: [300001, 300005, 400101], ...common.unknownWebhook },
    { codes: [400106, 400013], kind: 'gone', reason: 'unknown_recipient' },
    { codes: [400102], kind: 'rejected', reason: 'switched_off' },
    { codes: [430101, 430102, 430103, 430104], kind: 'rejected', reason: 'content_refused' },
    { codes: [90030], kind: 'rejected', reason: 'quota_spent' },
  ],
};

function signedUrl({ url, secret }: InstanceTarget, now: number) {
  const signed = new URL(url);
  // A pasted address may carry an old signature.
  signed.searchParams.delete('timestamp');
  signed.searchParams.delete('sign');
  if (secret) {
    signed.searchParams.set('timestamp', String(now));
    signed.searchParams.set('sign', createHmac('sha256', secret).update(`${now}\n${secret}`).digest('base64'));
  }
  return signed;
}

const HANDLE: HandleFormat = {
  pattern: /^(\+\d{1,3}-\d{5,14}|[\w-]{1,64})$/,
  placeholder: '13800138000',
  hint: { en: 'The mobile number of a DingTalk account, or its user ID.', zh: '填写钉钉账号的手机号或 UserID。' },
};

export const dingtalk = (needs: AdapterNeeds): InstanceChannel =>
  withMentions({
    type: 'dingtalk',
    setup: 'instances',
    icon: 'zap',
    name: { en: 'DingTalk', zh: '钉钉' },
    description: { en: 'Posts to a DingTalk group through a custom robot.', zh: '通过自定义机器人发送到钉钉群。' },
    fields: [
      webhookField('https://oapi.dingtalk.com/robot/send?access_token=…', {
        en: 'In DingTalk on a computer, open Group Settings > Bot > Add Robot > Custom, and copy its Webhook.',
        zh: '在电脑版钉钉中打开 群设置 > 机器人 > 添加机器人 > 自定义，复制其 Webhook。',
      }),
      signingSecretField({
        en: "Starts with SEC. Needed if signing is on in the robot's security settings.",
        zh: '以 SEC 开头。机器人的安全设置勾选了“加签”时必填。',
      }),
      keywordField,
    ],
    handle: HANDLE,
    format: () => FORMAT,
    paces: ({ url }) => [{ key: robotKey('dingtalk', url, /access_token=(\w{16,})/), calls: 20, perMs: MINUTE }],

    send(target, letter, signal, mentions) {
      const { keyword = '' } = target.options;
      // It mentions only those who are both listed and written in the text.
      const listed = Object.groupBy(mentions.handles, (handle) => (isMobile(handle) ? 'atMobiles' : 'atUserIds'));
      const written = mentions.handles.length > 0 ? `\n\n@${mentions.handles.join(' @')}` : '';
      const at = isAnyone(mentions) ? { ...listed, isAtAll: mentions.isEveryone } : undefined;
      const { text: body, isPlain } = markupOrPlain(letter, leavingRoomFor(written, FORMAT), 'text');
      const fitted = body + written;
      const text = fitted.includes(keyword) ? fitted : `${fitted}\n\n${keyword}`;
      const message = isPlain
        ? { msgtype: 'text', text: { content: text } }
        : { msgtype: 'markdown', markdown: { title: letter.title, text } };
      const json = { ...message, at, msgUuid: letter.deliveryId };
      return callRobot(needs, protocol, target, { url: signedUrl(target, needs.clock.now()), json, signal });
    },
  });
