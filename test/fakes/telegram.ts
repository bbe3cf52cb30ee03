import { randomBytes } from 'node:crypto';
import { formIn, isPngOrJpeg, jsonIn, type ReceivedFile } from './robot.ts';
import { rateLimit, startWire } from './wire.ts';

const GROUP = '-1001234567890';
const TOPIC = 42;
const TAG = /^<(a|b|i|u|s|code|pre|blockquote)(?: href="([^"]*)")?>$/;
const ENTITIES: Record<string, string> = { '&lt;': '<', '&gt;': '>', '&amp;': '&', '&quot;': '"' };

export const telegramRefusal = (status: number, description: string, parameters?: object) => ({
  status,
  json: { ok: false, error_code: status, description, parameters },
});

const namesIn = (text: string): string[] => text.match(/(?<![\w/])@\w{4,}/g) ?? [];

/** What a reader sees and whom it alerts, or nothing for markup that Telegram would refuse. */
function parseHtml(html: string) {
  const open: string[] = [];
  const parsed = { text: '', links: [] as string[], mentions: [] as string[] };
  for (const [piece] of html.matchAll(/<[^<>]*>?|[^<]+/g)) {
    const [, name, href] = TAG.exec(piece) ?? [];
    if (href) parsed[href.startsWith('tg:') ? 'mentions' : 'links'].push(href);

    if (name && !open.includes(name)) open.push(name);
    else if (piece === `</${open.at(-1)}>`) open.pop();
    else if (piece.startsWith('<')) return undefined;
    else {
      parsed.text += piece.replace(/&\w+;/g, (entity) => ENTITIES[entity] ?? entity);
      if (!open.includes('code') && !open.includes('pre')) parsed.mentions.push(...namesIn(piece));
    }
  }
  return open.length === 0 ? parsed : undefined;
}

/** One bot in one group, which has a topic. */
export async function startTelegram({ now }: { now: () => number }) {
  const key = randomBytes(26).toString('base64url');
  const token = `123456789:${key}`;
  const sent: { to: string; text: string; mentions: string[]; topic?: number; isSilent: boolean }[] = [];
  const [admitsThisSecond, admitsThisMinute] = [rateLimit(now, 1, 1000), rateLimit(now, 20, 60_000)];
  const tooMany = (seconds: number) => telegramRefusal(429, 'Too Many Requests', { retry_after: seconds });

  const files: ReceivedFile[] = [];

  const wire = await startWire(async (call) => {
    const [, bot, method] = /^\/bot([^/]+)\/send(Message|Photo|Document)$/.exec(call.url.pathname) ?? [];
    if (!method) return telegramRefusal(404, 'Not Found');
    if (bot !== token) return telegramRefusal(401, 'Unauthorized');
    const {
      chat_id: chat,
      message_thread_id: topic,
      caption = '',
      text = caption,
      ...manner
    } = jsonIn(call) ?? (await formIn(call)) ?? {};
    const kind = method.toLowerCase();
    const file = manner[kind];
    if (String(chat) !== GROUP) return telegramRefusal(400, 'Bad Request: chat not found');
    if (topic !== undefined && Number(topic) !== TOPIC)
      return telegramRefusal(400, 'Bad Request: message thread not found');

    const message = manner.parse_mode === 'HTML' ? parseHtml(text) : { text, mentions: namesIn(text) };
    if (!message) return telegramRefusal(400, "Bad Request: can't parse entities");
    if (kind !== 'message' && !file?.bytes?.length) return telegramRefusal(400, 'Bad Request: file must be non-empty');
    if (kind === 'photo' && !isPngOrJpeg(file.bytes)) return telegramRefusal(400, 'Bad Request: IMAGE_PROCESS_FAILED');
    if (!file && !message.text.trim()) return telegramRefusal(400, 'Bad Request: message text is empty');
    if (message.text.length > (file ? 1024 : 4096)) return telegramRefusal(400, 'Bad Request: message is too long');
    // Telegram allows a short burst, such as a message and its files.
    if (message.text && !admitsThisSecond()) return tooMany(1);
    if (!admitsThisMinute()) return tooMany(60);

    if (file) files.push({ kind, ...file });
    if (message.text) sent.push({ to: GROUP, ...message, topic, isSilent: manner.disable_notification === true });
    return { json: { ok: true, result: { message_id: sent.length, text: message.text } } };
  });
  const instance = { type: 'telegram', url: wire.url, secret: token, options: { chatId: GROUP } };
  return { ...wire, sent, files, key, topic: TOPIC, instance };
}
