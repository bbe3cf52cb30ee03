import { createHmac, randomBytes } from 'node:crypto';
import { jsonIn, sizeOf } from './robot.ts';
import { rateLimit, startWire } from './wire.ts';

const MINUTE = 60_000;

const answer = (errcode: number, errmsg: string) => ({ json: { errcode, errmsg } });

/** Someone is alerted only if the right list has them and the text names them too. */
function mentionsIn(text: string, { atMobiles = [], atUserIds = [], isAtAll = false } = {}) {
  const isNumber = (handle: string) => /^(1\d{10}|\+\d+-\d+)$/.test(handle);
  const listed: string[] = [...atMobiles.filter(isNumber), ...atUserIds.filter((id) => !isNumber(id))];
  return isAtAll ? ['all'] : listed.filter((handle) => text.split(/\s/).includes(`@${handle}`));
}

/** One custom robot. Change `guards` as its owner would change its security settings. */
export async function startDingtalk({ now }: { now: () => number }) {
  const key = randomBytes(32).toString('hex');
  const guards = { secret: `SEC${randomBytes(32).toString('hex')}`, keyword: '' };
  const sent: { to: string; kind: string; text: string; title?: string; msgUuid?: string; mentions: string[] }[] = [];
  const admits = rateLimit(now, 20, MINUTE);
  let blockedUntil = 0;

  function securityFault(query: URLSearchParams, words: string) {
    if (!words.includes(guards.keyword)) return 'keywords not in content';
    if (!guards.secret) return undefined;
    const timestamp = query.getAll('timestamp').join();
    if (!(Math.abs(now() - Number(timestamp)) <= 60 * MINUTE)) return 'invalid timestamp';
    const expected = createHmac('sha256', guards.secret).update(timestamp).update('\n').update(guards.secret);
    return query.getAll('sign').join() === expected.digest('base64') ? undefined : 'sign not match';
  }

  const wire = await startWire((call) => {
    if (call.url.pathname !== '/robot/send') return { status: 404 };
    if (call.url.searchParams.get('access_token') !== key) return answer(300005, 'token is not exist');
    if (!admits()) blockedUntil = now() + 10 * MINUTE;
    if (now() < blockedUntil) return answer(410100, 'send too fast, exceed 20 times per minute');

    const body = jsonIn(call);
    if (!body) return answer(43004, '无效的HTTP HEADER Content-Type');
    if (sizeOf(call.text) > 20_000) return answer(460101, 'message too long, exceed 20000 bytes');
    const { msgtype: kind, msgUuid, at } = body;
    if (kind !== 'markdown' && kind !== 'text') return answer(400105, '不支持的消息类型');
    const [title, text] =
      kind === 'text' ? [undefined, body.text?.content] : [body.markdown?.title, body.markdown?.text];
    if (!text || (kind === 'markdown' && !title)) return answer(40035, `缺少参数 ${kind}`);
    const fault = securityFault(call.url.searchParams, text);
    if (fault) return answer(310000, fault);

    const isRepeat = msgUuid && sent.some((earlier) => earlier.msgUuid === msgUuid);
    if (!isRepeat) sent.push({ to: 'group', kind, text, title, msgUuid, mentions: mentionsIn(text, at) });
    return answer(0, 'ok');
  });
  const instance = { type: 'dingtalk', url: `${wire.url}/robot/send?access_token=${key}`, secret: guards.secret };
  return { ...wire, sent, key, guards, instance, wasBlocked: () => blockedUntil > 0 };
}
