import { createHmac, randomUUID } from 'node:crypto';
import { jsonIn, sizeOf } from './robot.ts';
import { rateLimit, startWire } from './wire.ts';

const refuse = (code: number, msg: string) => ({ json: { code, msg, data: {} } });

function readCard({ schema, header, body }: any) {
  const elements: { tag: string; content: string }[] = body.elements;
  const text = elements.map(({ content }) => content).join('\n\n');
  const isRefused =
    schema !== '2.0' ||
    header.title.tag !== 'plain_text' ||
    elements.some(({ tag, content }) => tag !== 'markdown' || !content) ||
    /!\[[^\]]*\]\(https?:/.test(text) ||
    (text.match(/^\|[-:| ]*-[-:| ]*\|$/gm) ?? []).length > 4;
  return isRefused ? undefined : { title: header.title.content, text };
}

function readPost({ title, content }: { title: string; content: Record<string, string>[][] }) {
  const write = ({ tag, text, user_id: id }: Record<string, string>) => (tag === 'at' ? `<at id=${id}></at>` : text);
  return { title, text: content.map((line) => line.map(write).join('')).join('\n') };
}

/** One custom bot. Change `guards` as its owner would change its security settings. */
export async function startFeishu({ now }: { now: () => number }) {
  const key = randomUUID();
  const guards = { secret: randomUUID().replaceAll('-', ''), keyword: '' };
  const sent: { to: string; text: string; kind: string; mentions: string[] }[] = [];
  const rates = [rateLimit(now, 5, 1000), rateLimit(now, 100, 60_000)];

  function isSigned({ timestamp, sign }: any) {
    if (typeof timestamp !== 'string' || Math.abs(now() / 1000 - Number(timestamp)) > 3600) return false;
    return sign === createHmac('sha256', [timestamp, guards.secret].join('\n')).update('').digest('base64');
  }

  const wire = await startWire((call) => {
    if (call.url.pathname !== `/open-apis/bot/v2/hook/${key}`) {
      return refuse(19001, 'param invalid: incoming webhook access token invalid');
    }
    if (!rates.every((admits) => admits())) return refuse(11232, 'frequency limited');
    const body = jsonIn(call);
    const card = body?.msg_type === 'interactive' && body.card;
    const post = body?.msg_type === 'post' && body.content?.post?.zh_cn;
    if (!(card || post) || sizeOf(call.text) > 20_000) return refuse(9499, 'Bad Request');
    if (guards.secret && !isSigned(body)) {
      return refuse(19021, 'sign match fail or timestamp is not within one hour from current time');
    }

    const message = card ? readCard(card) : readPost(post);
    if (!message) return refuse(11246, 'Failed to create card content, ext=ErrCode: 11310');
    const text = `${message.title}\n\n${message.text}`;
    if (!text.replace(/\]\(\S*\)/g, '').includes(guards.keyword)) return refuse(19024, 'Key Words Not Found');

    sent.push({ to: 'group', text, kind: body.msg_type, mentions: message.text.match(/<at\s[^>]*>/gi) ?? [] });
    return { json: { code: 0, msg: 'success', data: {}, StatusCode: 0, StatusMessage: 'success' } };
  });
  const instance = { type: 'feishu', url: `${wire.url}/open-apis/bot/v2/hook/${key}`, secret: guards.secret };
  return { ...wire, sent, key, guards, instance };
}
