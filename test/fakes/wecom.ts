import { randomUUID } from 'node:crypto';
import { jsonIn, sizeOf } from './robot.ts';
import { rateLimit, startWire } from './wire.ts';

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

  const wire = await startWire((call) => {
    if (call.url.pathname !== '/cgi-bin/webhook/send') return { status: 404 };
    if (call.url.searchParams.get('key') !== key) return wecomRefusal(93000, 'invalid webhook url');
    if (!admits()) return wecomRefusal(45009, 'api freq out of limit');
    const body = jsonIn(call);
    if (!body) return wecomRefusal(93017, 'invalid json request');

    const kind = body.msgtype;
    const [most, text] = [MOST_BYTES[kind], body[kind]?.content];
    if (!most) return wecomRefusal(40008, 'invalid message type');
    if (!text) return wecomRefusal(44004, 'empty content');
    if (sizeOf(text) > most) return wecomRefusal(40058, `${kind}.content exceed max length ${most}`);

    const inText = kind === 'markdown_v2' ? [] : (text.match(/<@[^>]+>/g) ?? []);
    const { mentioned_list: names = [], mentioned_mobile_list: numbers = [] } = body[kind];
    sent.push({ to: 'group', text, kind, mentions: [...inText, ...names, ...numbers] });
    return { json: { errcode: 0, errmsg: 'ok' } };
  });
  return { ...wire, sent, key, instance: { type: 'wecom', url: `${wire.url}/cgi-bin/webhook/send?key=${key}` } };
}
