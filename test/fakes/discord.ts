import { randomBytes } from 'node:crypto';
import { formIn, jsonIn, type ReceivedFile } from './robot.ts';
import { rateLimit, startWire } from './wire.ts';

const WEBHOOK = '/api/webhooks/1200000000000000000/';
const SILENT = 4096;

interface Embed {
  title?: string;
  description?: string;
}

const refuse = (status: number, code: number, message: string) => ({ status, json: { code, message } });

/** With no `allowed_mentions`, anything that looks like a mention counts as one. */
function mentionsIn(content: string, text: string, allowed?: Partial<Record<string, string[]>>) {
  const written = [...(allowed ? content : text).matchAll(/<@([!&]?)(\d+)>|@everyone|@here/g)];
  return written.flatMap(([mention, mark, id = '']) => {
    const kind = id ? (mark === '&' ? 'roles' : 'users') : 'everyone';
    return !allowed || allowed.parse?.includes(kind) || allowed[kind]?.includes(id) ? mention : [];
  });
}

export async function startDiscord({ now }: { now: () => number }) {
  const key = randomBytes(51).toString('base64url');
  const sent: { to: string; text: string; mentions: string[]; isSilent: boolean }[] = [];
  const rates = [rateLimit(now, 5, 2000), rateLimit(now, 30, 60_000)];
  const files: ReceivedFile[] = [];

  const wire = await startWire(async (call) => {
    const { pathname, searchParams } = call.url;
    if (!/^DiscordBot \(.+, .+\)/.test(call.headers['user-agent'] ?? ''))
      return refuse(403, 40333, 'internal network error');
    if (!pathname.startsWith(WEBHOOK)) return refuse(404, 10015, 'Unknown Webhook');
    if (pathname !== WEBHOOK + key) return refuse(401, 50027, 'Invalid Webhook Token');
    if (!rates.every((admits) => admits())) {
      return { status: 429, json: { message: 'You are being rate limited.', retry_after: 1.5, global: false } };
    }

    const { payload_json: payload = '{}', ...parts } = (await formIn(call)) ?? {};
    const { content = '', allowed_mentions: allowed, flags, ...rest } = jsonIn(call) ?? JSON.parse(payload);
    const embeds: Embed[] = rest.embeds ?? [];
    const inEmbeds = embeds.flatMap(({ title, description }) => [title, description]);
    const text = [content, ...inEmbeds].filter(Boolean).join('\n\n');
    const isTooLong =
      content.length > 2000 ||
      inEmbeds.join('').length > 6000 ||
      embeds.some(({ title = '', description = '' }) => title.length > 256 || description.length > 4096);
    if (!text) return refuse(400, 50006, 'Cannot send an empty message');
    if (isTooLong) return refuse(400, 50035, 'Invalid Form Body');

    const mentions = mentionsIn(content, text, allowed);
    for (const name in parts) if (/^files\[\d\]$/.test(name)) files.push({ kind: 'file', ...parts[name] });
    sent.push({ to: searchParams.get('thread_id') ?? '#alerts', text, mentions, isSilent: flags === SILENT });
    return searchParams.get('wait') === 'true' ? { json: { id: String(sent.length), embeds } } : { status: 204 };
  });
  return { ...wire, sent, files, key, instance: { type: 'discord', url: wire.url + WEBHOOK + key } };
}
