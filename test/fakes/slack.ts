import { randomBytes } from 'node:crypto';
import { jsonIn } from './robot.ts';
import { rateLimit, startWire } from './wire.ts';

interface Section {
  type: string;
  text: { type: string; text: string; verbatim?: boolean };
}

const isValid = ({ type, text }: Section) =>
  type === 'section' && text.type === 'mrkdwn' && text.text.length > 0 && text.text.length <= 3000;

/** Unless text is verbatim, Slack also looks for bare names in it. */
const mentionsIn = (text: string, verbatim?: boolean) =>
  text.match(verbatim ? /<[!@][^>]*>/g : /<[!@][^>]*>|\B@\w+/g) ?? [];

export async function startSlack({ now }: { now: () => number }) {
  const key = randomBytes(12).toString('hex');
  const path = `/services/T0000000000/B0000000000/${key}`;
  const sent: { to: string; text: string; notification: string; mentions: string[] }[] = [];
  const admits = rateLimit(now, 1, 1000);

  const wire = await startWire((call) => {
    if (call.url.pathname !== path) return { status: 404, text: 'no_service' };
    const body = jsonIn(call);
    if (!body) return { status: 400, text: 'invalid_payload' };
    const { text: notification = '', blocks = [] }: { text?: string; blocks?: Section[] } = body;
    if (!notification && blocks.length === 0) return { status: 400, text: 'no_text' };
    if (!blocks.every(isValid)) return { status: 400, text: 'invalid_blocks' };
    if (!admits()) return { status: 429, headers: { 'retry-after': '1' }, text: 'rate_limited' };

    const mentions = [
      ...mentionsIn(notification, !body.link_names),
      ...blocks.flatMap(({ text }) => mentionsIn(text.text, text.verbatim)),
    ];
    const text = blocks.map((block) => block.text.text).join('\n') || notification;
    sent.push({ to: '#alerts', text, notification, mentions });
    return { text: 'ok' };
  });
  return { ...wire, sent, key, instance: { type: 'slack', url: wire.url + path } };
}
