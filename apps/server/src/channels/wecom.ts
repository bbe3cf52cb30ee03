import { hash } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { z } from 'zod';
import { MB } from '@multipush/contract/attachments';
import { escapeText } from '@multipush/render';
import { MINUTE } from '../outside/clock.ts';
import { multipart } from '../outside/http/multipart.ts';
import { readJson } from '../outside/http/replies.ts';
import type { Outcome } from '../outside/outcome.ts';
import type { AdapterNeeds, HandleFormat, InstanceChannel, InstanceTarget } from './channel.ts';
import { followedByFiles, storedFilesOf, type StoredFile } from './files.ts';
import { markupOrPlain, textOf, type Letter, type TextFormat } from './letter.ts';
import { isAnyone, isMobile, withMentions, type Mentions } from './mentions.ts';
import { formatField, webhookField } from './robot-fields.ts';
import { callRobot, common, robotKey, type Answer, type Protocol } from './robot.ts';

const MessageType = z.enum(['markdown_v2', 'markdown', 'text']);

const FORMATS: Record<z.infer<typeof MessageType>, TextFormat> = {
  markdown_v2: { flavor: 'wecom', limit: { max: 4096, unit: 'bytes' }, needsPublicPictures: true },
  markdown: { flavor: 'wecomLegacy', limit: { max: 4096, unit: 'bytes' } },
  text: { flavor: 'wecomText', limit: { max: 2048, unit: 'bytes' } },
};

const IMAGE_BYTES = 2 * MB;
const FILE_BYTES = 20 * MB;

const Reply = z.object({ errcode: z.number(), errmsg: z.string().default(''), media_id: z.string().optional() });

const protocol: Protocol<Answer & { mediaId?: string }> = {
  name: 'WeCom',
  read(reply) {
    const said = readJson(reply, Reply);
    // What follows the hint names this server's outgoing address.
    return (
      said && {
        accepted: said.errcode === 0,
        code: said.errcode,
        text: said.errmsg.split(/,? hint:/)[0],
        mediaId: said.media_id,
      }
    );
  },
  refusals: [
    { codes: [45009], ...common.throttling, afterMs: MINUTE },
    { codes: [-1, 45033], ...common.busy },
    { codes: [93000], ...common.unknownWebhook },
    { codes: [93004, 93008], kind: 'rejected', reason: 'switched_off' },
  ],
};

const chosenTypeOf = ({ options }: InstanceTarget) => MessageType.parse(options.format);

function messageTypeOf(target: InstanceTarget, letter: Letter) {
  const chosen = chosenTypeOf(target);
  return markupOrPlain(letter, FORMATS[chosen], 'wecomText').isPlain ? 'text' : chosen;
}

/** Only plain text can mention everyone or a number, and the newer Markdown nobody at all. */
const mentionsApart = (target: InstanceTarget, letter: Letter, mentions: Mentions) =>
  isAnyone(mentions) && messageTypeOf(target, letter) !== 'text';

const listsOf = ({ handles, isEveryone }: Mentions) =>
  Object.groupBy(isEveryone ? ['@all'] : handles, (handle) =>
    isMobile(handle) ? 'mentioned_mobile_list' : 'mentioned_list',
  );

async function sendText(
  post: (json: object) => Promise<Outcome>,
  target: InstanceTarget,
  letter: Letter,
  mentions: Mentions,
): Promise<Outcome> {
  const msgtype = messageTypeOf(target, letter);
  const content = textOf(letter, FORMATS[msgtype]);
  if (!mentionsApart(target, letter, mentions)) return post({ msgtype, [msgtype]: { content, ...listsOf(mentions) } });

  const message = await post({ msgtype, [msgtype]: { content } });
  if (message.kind !== 'delivered') return message;
  const mention = await post({
    msgtype: 'text',
    text: { content: escapeText(letter.title, 'wecomText'), ...listsOf(mentions) },
  });
  // A retry posts the message again, which is better than one that nobody notices.
  return mention.kind === 'rejected'
    ? { ...message, note: { code: 'mention_refused', cause: mention.reason } }
    : mention;
}

async function sendFile(needs: AdapterNeeds, target: InstanceTarget, file: StoredFile, signal: AbortSignal) {
  const post = (json: object) => callRobot(needs, protocol, target, { url: target.url, json, signal });
  if (/^image\/(png|jpeg)$/.test(file.type) && file.size <= IMAGE_BYTES) {
    // It may have been deleted since, and WeCom then refuses the empty picture.
    const bytes = await buffer(file.read()).catch(() => Buffer.alloc(0));
    return post({ msgtype: 'image', image: { base64: bytes.toString('base64'), md5: hash('md5', bytes) } });
  }

  const url = new URL(target.url);
  url.pathname = url.pathname.replace(/send\/?$/, 'upload_media');
  url.searchParams.set('type', 'file');
  const upload = await callRobot(needs, protocol, target, { url, ...multipart({ media: file }), signal });
  return upload.kind === 'delivered' ? post({ msgtype: 'file', file: { media_id: upload.answer?.mediaId } }) : upload;
}

const HANDLE: HandleFormat = {
  pattern: /^\w[\w.@-]{0,63}$/,
  placeholder: '13800138000',
  hint: {
    en: 'The mobile number of a WeCom member, or their account name.',
    zh: '填写企业微信成员的手机号或账号（UserID）。',
  },
};

export const wecom = (needs: AdapterNeeds): InstanceChannel =>
  withMentions({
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
    handle: HANDLE,
    format: (target) => FORMATS[chosenTypeOf(target)],
    paces: ({ url }) => [{ key: robotKey('wecom', url, /key=([\w-]{16,})/), calls: 20, perMs: MINUTE }],
    callsFor: (letter, target, mentions) =>
      (mentionsApart(target, letter, mentions) ? 2 : 1) + storedFilesOf(letter, FILE_BYTES).length,

    async send(target, letter, signal, mentions) {
      const post = (json: object) => callRobot(needs, protocol, target, { url: target.url, json, signal });
      const message = await sendText(post, target, letter, mentions);
      return followedByFiles(message, storedFilesOf(letter, FILE_BYTES), (file) =>
        sendFile(needs, target, file, signal),
      );
    },
  });
