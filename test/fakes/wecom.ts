import { hash, randomUUID } from 'node:crypto';
import { formIn, isPngOrJpeg, jsonIn, sizeOf, type ReceivedFile } from './robot.ts';
import { rateLimit, startWire, type Call } from './wire.ts';

const MOST_BYTES: Record<string, number> = { text: 2048, markdown: 4096, markdown_v2: 4096 };

export const wecomRefusal = (errcode: number, words: string) => ({
  json: {
    errcode,
    errmsg: `${words}, hint: [1700000000], from ip: 203.0.113.7, more info at https://open.work.weixin.qq.com/devtool/query?e=${errcode}`,
  },
});

export async function startWecom({ now }: { now: () => number }) {
  const key = randomUUID();
  const sent: { to: string; text: string; kind: string; mentions: string[] }[] = [];
  const admits = rateLimit(now, 20, 60_000);

  const media = new Map<string, ReceivedFile>();
  const files: ReceivedFile[] = [];

  async function upload(call: Call) {
    const file = (await formIn(call))?.media;
    if (call.url.searchParams.get('type') !== 'file') return wecomRefusal(40004, 'invalid media type');
    if (!(file?.bytes?.length > 5)) return wecomRefusal(44001, 'empty media data');
    const id = randomUUID();
    media.set(id, { kind: 'file', ...file });
    return { json: { errcode: 0, errmsg: 'ok', type: 'file', media_id: id } };
  }

  function sendFile({ image, file }: any) {
    const bytes = Buffer.from(image?.base64 ?? '', 'base64');
    const isImage = isPngOrJpeg(bytes) && bytes.length <= 2 * 1024 * 1024 && hash('md5', bytes) === image.md5;
    const taken = isImage ? { kind: 'image', bytes } : media.get(file?.media_id);
    if (!taken) return wecomRefusal(40007, 'invalid media');
    files.push(taken);
    return { json: { errcode: 0, errmsg: 'ok' } };
  }

  const wire = await startWire((call) => {
    if (!/^\/cgi-bin\/webhook\/(send|upload_media)$/.test(call.url.pathname)) return { status: 404 };
    if (call.url.searchParams.get('key') !== key) return wecomRefusal(93000, 'invalid webhook url');
    if (call.url.pathname.endsWith('upload_media')) return upload(call);
    if (!admits()) return wecomRefusal(45009, 'api freq out of limit');
    const body = jsonIn(call);
    if (!body) return wecomRefusal(93017, 'invalid json request');

    const kind = body.msgtype;
    if (kind === 'image' || kind === 'file') return sendFile({ [kind]: body[kind] });
    const [most, text] = [MOST_BYTES[kind], body[kind]?.content];
    if (!most) return wecomRefusal(40008, 'invalid message type');
    if (!text) return wecomRefusal(44004, 'empty content');
    if (sizeOf(text) > most) return wecomRefusal(40058, `${kind}.content exceed max length ${most}`);

    const inText = kind === 'markdown_v2' ? [] : (text.match(/<@[^>]+>/g) ?? []);
    const { mentioned_list: names = [], mentioned_mobile_list: numbers = [] } = kind === 'text' ? body.text : {};
    const isNumber = (handle: string) => /^1\d{10}$/.test(handle);
    const listed = [...names.filter((name: string) => !isNumber(name)), ...numbers.filter(isNumber)];
    sent.push({ to: 'group', text, kind, mentions: [...inText, ...listed] });
    return { json: { errcode: 0, errmsg: 'ok' } };
  });
  return { ...wire, sent, files, key, instance: { type: 'wecom', url: `${wire.url}/cgi-bin/webhook/send?key=${key}` } };
}
