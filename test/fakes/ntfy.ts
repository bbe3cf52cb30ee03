import { randomBytes } from 'node:crypto';
import { decodeWords } from 'postal-mime';
import { jsonIn, sizeOf, type ReceivedFile } from './robot.ts';
import { startWire, type Call } from './wire.ts';

const BURST = 60;
const REFILL_MS = 5000;

export function ntfyRefusal(code: number, error: string) {
  const status = Math.floor(code / 100);
  return { status, json: { code, http: status, error } };
}

/** Posted to a topic, the body is the file that a header names. */
function uploadIn({ url, headers }: Call) {
  const [filename, title, message, click, priority, markdown] = [
    'filename',
    'title',
    'message',
    'click',
    'priority',
    'markdown',
  ].map((name) => decodeWords(String(headers[`x-${name}`] ?? '')));
  const topic = url.pathname.slice(1);
  return (
    filename && { topic, filename, title, message, click, priority: Number(priority), markdown: markdown === 'true' }
  );
}

/** A server with one protected topic and the default request limit. `quota.daily` starts as ntfy.sh's. */
export async function startNtfy({ now }: { now: () => number }) {
  const key = `alerts-${randomBytes(8).toString('hex')}`;
  const token = `tk_${randomBytes(15).toString('hex').slice(1)}`;
  const sent: { to: string; text: string; priority: number; markdown: boolean; click?: string }[] = [];
  const files: ReceivedFile[] = [];
  const quota = { daily: 250 };
  const days: number[] = [];
  let refilledAt = 0;

  const wire = await startWire((call) => {
    const { authorization } = call.headers;
    const upload = uploadIn(call);
    if (!upload && call.url.pathname !== '/') return ntfyRefusal(40401, 'page not found');
    if (authorization && authorization !== `Bearer ${token}`) return ntfyRefusal(40101, 'unauthorized');
    if (!upload && sizeOf(call.text) > 8192) return ntfyRefusal(41303, 'JSON body too large');
    const { topic, title, message, priority = 3, markdown = false, click } = upload || (jsonIn(call) ?? {});
    if (!/^[\w-]{1,64}$/.test(topic ?? '')) return ntfyRefusal(40009, 'invalid request: topic invalid');
    if (!authorization || topic !== key) return ntfyRefusal(40301, 'forbidden');
    if (![1, 2, 3, 4, 5].includes(priority)) return ntfyRefusal(40007, 'invalid priority parameter');
    if (sizeOf(message ?? '') >= 4096) return ntfyRefusal(40014, 'invalid request: attachments not allowed');

    if (refilledAt - now() > (BURST - 1) * REFILL_MS) return ntfyRefusal(42901, 'limit reached: too many requests');
    refilledAt = Math.max(refilledAt, now()) + REFILL_MS;

    const today = Math.floor(now() / 86_400_000);
    if (days.filter((day) => day === today).length >= quota.daily)
      return ntfyRefusal(42908, 'limit reached: daily message quota reached');
    days.push(today);

    if (upload) files.push({ kind: 'file', name: upload.filename, bytes: call.raw });
    sent.push({
      to: topic,
      text: [title, message || 'triggered'].filter(Boolean).join('\n\n'),
      priority,
      markdown,
      click,
    });
    return { json: { id: String(sent.length), time: Math.floor(now() / 1000), event: 'message', topic, message } };
  });
  /** As if this many requests had just come. */
  const spendBurst = (requests: number) => void (refilledAt = now() + requests * REFILL_MS);
  return {
    ...wire,
    sent,
    files,
    key,
    quota,
    spendBurst,
    instance: { type: 'ntfy', url: `${wire.url}/${key}`, secret: token },
  };
}
