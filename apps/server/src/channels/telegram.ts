import { z } from 'zod';
import { firstPictureIn, MB } from '@multipush/contract/attachments';
import { MINUTE, SECOND } from '../outside/clock.ts';
import { multipart } from '../outside/http/multipart.ts';
import { readJson } from '../outside/http/replies.ts';
import type { AdapterNeeds, HandleFormat, InstanceChannel, InstanceTarget } from './channel.ts';
import { followedByFiles, linkedFilesOf, storedFilesOf, withFilesOrLinks, type StoredFile } from './files.ts';
import { leavingRoomFor, textOf, type Letter, type TextFormat } from './letter.ts';
import { withMentions } from './mentions.ts';
import { callRobot, type Answer, type Protocol } from './robot.ts';

/** Telegram counts the text without its tags, so counting them too errs on the safe side. */
const FORMAT: TextFormat = { flavor: 'telegram', limit: { max: 4096, unit: 'utf16' } };
/** Its link ends in 1, but Telegram takes a message for it only without a topic. */
const GENERAL_TOPIC = 1;
const CAPTION_LENGTH = 1024;
const PHOTO_BYTES = 10 * MB;
const DOCUMENT_BYTES = 50 * MB;
const MARKUP_REFUSED = /entit(y|ies)/i;

const Reply = z.object({
  ok: z.boolean(),
  error_code: z.number().optional(),
  description: z.string().optional(),
  parameters: z.object({ retry_after: z.number(), migrate_to_chat_id: z.number() }).partial().default({}),
});

const protocol: Protocol<Answer & { newChatId?: number }> = {
  name: 'Telegram',
  read(reply) {
    const said = readJson(reply, Reply);
    if (!said) return undefined;
    const { retry_after: waitSeconds, migrate_to_chat_id: newChatId } = said.parameters;
    return { accepted: said.ok, code: said.error_code ?? reply.status, text: said.description, waitSeconds, newChatId };
  },
  refusals: [
    { codes: [401, 404], kind: 'gone', reason: 'wrong_credential' },
    { codes: [403], kind: 'rejected', reason: 'not_permitted' },
    { text: /chat not found/i, kind: 'rejected', reason: 'unknown_recipient' },
    { text: /thread not found/i, kind: 'rejected', reason: 'unknown_thread' },
  ],
};

const fields: InstanceChannel['fields'] = [
  {
    name: 'secret',
    kind: 'secret',
    required: true,
    label: { en: 'Bot token', zh: '机器人 Token' },
    placeholder: '123456789:AAE…',
    hint: {
      en: 'Send /newbot to @BotFather in Telegram to get one.',
      zh: '在 Telegram 中向 @BotFather 发送 /newbot 即可获得。',
    },
    check: (secret) => (tokenIn(secret) ? undefined : 'must be a bot token: digits, a colon, then letters'),
  },
  {
    name: 'chatId',
    kind: 'text',
    required: true,
    label: { en: 'Chat ID', zh: '会话 ID' },
    placeholder: '-1001234567890',
    hint: {
      en: 'Send /start to the bot, or in a group that has it. Then find "chat":{"id":…} at api.telegram.org/botTOKEN/getUpdates. A public channel can be @name.',
      zh: '向机器人（或在它所在的群里）发送 /start，再打开 api.telegram.org/botTOKEN/getUpdates，找到 "chat":{"id":…}。公开频道可填 @名称。',
    },
    check: (id) => (/^(-?\d+|@\w+)$/.test(id) ? undefined : "must be a number, or a public channel's @name"),
  },
  {
    name: 'threadId',
    kind: 'text',
    required: false,
    label: { en: 'Topic ID', zh: '话题 ID' },
    hint: {
      en: "In a group with topics, the number that ends the topic's link.",
      zh: '群组开启话题时，填写话题链接末尾的数字。',
    },
    check: (id) => (/^\d+$/.test(id) ? undefined : 'must be a number'),
  },
  {
    name: 'url',
    kind: 'url',
    required: true,
    initial: 'https://api.telegram.org',
    label: { en: 'API address', zh: 'API 地址' },
    hint: {
      en: 'Change it only to go through a reverse proxy.',
      zh: '服务器无法直连 Telegram 时，可改为反向代理地址。',
    },
  },
];

/** Also finds it inside a pasted address or a message from BotFather. */
const tokenIn = (text = '') => /(?:^|\s|bot)(\d+:[\w-]+)/.exec(text)?.[1];

function endpointOf({ url, secret }: InstanceTarget, method = 'sendMessage') {
  const { origin, pathname } = new URL(url);
  return `${origin}${pathname.replace(/\/(bot(\d+:.*|\/)?)?$/, '')}/bot${tokenIn(secret)}/${method}`;
}

const HANDLE: HandleFormat = {
  pattern: /^(\d{1,20}|[a-z]\w{3,31})$/i,
  placeholder: '@username',
  hint: { en: 'A Telegram username, or a numeric user ID.', zh: '填写 Telegram 用户名或数字用户 ID。' },
  lacksEveryone: true,
};

/** Someone with no username can be mentioned only by a link, which plain text cannot hold. */
function textWithMentions(letter: Letter, handles: string[], flavor: 'telegram' | 'telegramText') {
  const linkTo = (id: string) => (flavor === 'telegram' ? `<a href="tg://user?id=${id}">${id}</a>` : []);
  const mentions = handles.flatMap((handle) => (/^\d/.test(handle) ? linkTo(handle) : `@${handle}`)).join(' ');
  const line = mentions && `\n\n${mentions}`;
  return textOf(letter, leavingRoomFor(line, { ...FORMAT, flavor })) + line;
}

export const telegram = (needs: AdapterNeeds): InstanceChannel =>
  withMentions({
    type: 'telegram',
    setup: 'instances',
    icon: 'send',
    name: { en: 'Telegram', zh: 'Telegram' },
    description: {
      en: 'Writes to you, a group or a channel through a Telegram bot of your own.',
      zh: '通过你自己的 Telegram 机器人发送到私聊、群组或频道。',
    },
    fields,
    handle: HANDLE,
    format: () => FORMAT,
    paces({ secret, options: { chatId = '' } }) {
      const bot = `telegram:${tokenIn(secret)}`;
      const key = `${bot}:${chatId}`;
      const inGroups = /^[-@]/.test(chatId) ? [{ key, calls: 20, perMs: MINUTE }] : [];
      return [{ key, calls: 1, perMs: SECOND }, ...inGroups, { key: bot, calls: 30, perMs: SECOND }];
    },

    callsFor: (letter) => 1 + storedFilesOf(letter, DOCUMENT_BYTES).length,

    async send(target, letter, signal, { handles }) {
      const { chatId, threadId } = target.options;
      const manner = {
        message_thread_id: Number(threadId) > GENERAL_TOPIC ? Number(threadId) : undefined,
        disable_notification: letter.priority === 'low' && handles.length === 0,
      };
      const picture = firstPictureIn(linkedFilesOf(letter));
      const preview = { link_preview_options: picture ? { url: picture } : { is_disabled: true } };
      const post = (message: object) =>
        callRobot(needs, protocol, target, {
          url: endpointOf(target),
          json: { ...message, ...manner, ...preview },
          signal,
        });

      const text = textWithMentions(letter, handles, 'telegram');

      async function postText(chat?: string | number) {
        const asHtml = await post({ chat_id: chat, text, parse_mode: 'HTML' });
        if (!MARKUP_REFUSED.test(asHtml.answer?.text ?? '')) return asHtml;
        return post({ chat_id: chat, text: textWithMentions(letter, handles, 'telegramText') });
      }

      /** A picture that is too long or too narrow for a photo goes as a document. */
      async function postFile(file: StoredFile, message: Parameters<typeof multipart>[0]) {
        const upload = (method: string, part: string) => {
          const form = multipart({ ...manner, ...message, [part]: file });
          return callRobot(needs, protocol, target, { url: endpointOf(target, method), ...form, signal });
        };
        const asPhoto =
          /^image\/(png|jpeg|webp)$/.test(file.type) &&
          file.size <= PHOTO_BYTES &&
          (await upload('sendPhoto', 'photo'));
        return asPhoto && asPhoto.kind !== 'rejected' ? asPhoto : upload('sendDocument', 'document');
      }

      async function sendTo(chat?: string | number) {
        const files = storedFilesOf(letter, DOCUMENT_BYTES);
        const captioned = files.splice(0, text.length <= CAPTION_LENGTH ? 1 : 0);
        const first = await withFilesOrLinks(captioned, ([file]) =>
          file ? postFile(file, { chat_id: chat, caption: text, parse_mode: 'HTML' }) : postText(chat),
        );
        return followedByFiles(first, files, (file) => postFile(file, { chat_id: chat, disable_notification: true }));
      }

      const outcome = await sendTo(chatId);
      // A group gets a new id when it becomes a supergroup, as a mere change of its settings can cause.
      const newChatId = outcome.answer?.newChatId;
      if (!newChatId) return outcome;
      const followed = await sendTo(newChatId);
      const note = { code: 'chat_moved', value: String(newChatId) } as const;
      return followed.kind === 'delivered' ? { ...followed, note } : followed;
    },
  });
