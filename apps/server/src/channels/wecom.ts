import { z } from 'zod';
import { MINUTE } from '../outside/clock.ts';
import { readJson } from '../outside/http/replies.ts';
import type { AdapterNeeds, InstanceChannel, InstanceTarget } from './channel.ts';
import { textOf, type TextFormat } from './letter.ts';
import { formatField, webhookField } from './robot-fields.ts';
import { callRobot, common, robotKey, type Protocol } from './robot.ts';

const MessageType = z.enum(['markdown_v2', 'markdown', 'text']);

const FORMATS: Record<z.infer<typeof MessageType>, TextFormat> = {
  markdown_v2: { flavor: 'wecom', limit: { max: 4096, unit: 'bytes' } },
  markdown: { flavor: 'wecomLegacy', limit: { max: 4096, unit: 'bytes' } },
  text: { flavor: 'wecomText', limit: { max: 2048, unit: 'bytes' } },
};

const Reply = z.object({ errcode: z.number(), errmsg: z.string().default('') });

const protocol: Protocol = {
  name: 'WeCom',
  read(reply) {
    const said = readJson(reply, Reply);
    // What follows the hint names this server's outgoing address.
    return said && { accepted: said.errcode === 0, code: said.errcode, text: said.errmsg.split(/,? hint:/)[0] };
  },
  refusals: [
    { codes: [45009], ...common.throttling, afterMs: MINUTE },
    { codes: [-1, 45033], ...common.busy },
    { codes: [93000], ...common.unknownWebhook },
    { codes: [93004, 93008], kind: 'rejected', reason: 'switched_off' },
  ],
};

const messageTypeOf = ({ options }: InstanceTarget) => MessageType.parse(options.format);

export const wecom = (needs: AdapterNeeds): InstanceChannel => ({
  type: 'wecom',
  setup: 'instances',
  icon: 'building',
  name: { en: 'WeCom', zh: '企业微信' },
  description: { en: 'Posts to a WeCom group through its robot.', zh: '通过消息推送（群机器人）发送到企业微信群。' },
  fields: [
    webhookField('https://qyapi.weixin.qq.com/cgi-bin/webhook/send?key=…', {
      en: "Open the group's ··· menu > Message Push (or Group Robot) > Add, and copy its Webhook URL.",
      zh: '打开群聊右上角 ··· > 消息推送（或群机器人）> 添加，复制其 Webhook 地址。',
    }),
    formatField(
      {
        markdown_v2: { en: 'Markdown', zh: 'Markdown' },
        markdown: { en: 'Basic', zh: '基础格式' },
        text: { en: 'Plain text', zh: '纯文本' },
      },
      {
        en: 'Choose Basic for WeCom apps older than 4.1.38, and Plain text if people read the group in personal WeChat.',
        zh: '企业微信版本低于 4.1.38 请选“基础格式”；有人通过个人微信看群消息请选“纯文本”。',
      },
    ),
  ],
  format: (target) => FORMATS[messageTypeOf(target)],
  paces: ({ url }) => [{ key: robotKey('wecom', url, /key=([\w-]{16,})/), calls: 20, perMs: MINUTE }],

  send(target, letter, signal) {
    const msgtype = messageTypeOf(target);
    const json = { msgtype, [msgtype]: { content: textOf(letter, FORMATS[msgtype]) } };
    return callRobot(needs, protocol, target, { url: target.url, json, signal });
  },
});
