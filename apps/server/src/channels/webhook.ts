import { createHmac, randomBytes } from 'node:crypto';
import { z } from 'zod';
import { SECOND } from '../outside/clock.ts';
import type { HttpReply } from '../outside/http/http.ts';
import { retryAfterMs } from '../outside/http/replies.ts';
import { delivered, gone, retry } from '../outside/outcome.ts';
import type { AdapterNeeds, InstanceChannel } from './channel.ts';
import type { Letter } from './letter.ts';
import { signingSecretField, webhookField } from './robot-fields.ts';

const SECRET_PREFIX = 'whsec_';

export const newWebhookSecret = () => SECRET_PREFIX + randomBytes(32).toString('base64');

const encodedKeyIn = (secret: string) =>
  secret.startsWith(SECRET_PREFIX) ? secret.slice(SECRET_PREFIX.length) : undefined;

/** As in the Standard Webhooks specification. */
function sign(secret: string, id: string, timestamp: string, body: string) {
  const encoded = encodedKeyIn(secret);
  const key = encoded ? Buffer.from(encoded, 'base64') : secret;
  return `v1,${createHmac('sha256', key).update(`${id}.${timestamp}.`).update(body).digest('base64')}`;
}

function eventOf(letter: Letter) {
  const { messageId: id, title, content, contentType, url, params, priority, key = null, resolved = false } = letter;
  const answer = letter.isAnswer && letter.question?.answer;
  if (answer)
    return { type: 'message.answered', timestamp: answer.answeredAt, data: { id, title, params, key, answer } };
  const buttons = { actions: letter.actions ?? undefined, answerUrl: letter.answerUrl };
  const attachments = letter.files?.map(({ name, type, size, url, state }) => ({ name, type, size, url, state }));
  const tags = letter.tags ?? [];
  const data = { id, title, content, contentType, url, params, tags, priority, key, resolved, attachments, ...buttons };
  return { type: 'message.created', timestamp: letter.createdAt, data };
}

function failureOf(reply: HttpReply, now: number) {
  const { status } = reply;
  const value = String(status);
  if (status === 410) return gone({ code: 'http_gone', value });
  if (status < 400) return retry({ code: 'http_redirect', value });

  const afterMs = retryAfterMs(reply, now);
  if (status === 429) return retry({ code: 'throttled', provider: 'Webhook', providerCode: 'HTTP 429' }, afterMs);
  if (status === 401 || status === 403) return retry({ code: 'http_denied', value }, afterMs);
  return retry({ code: status < 500 ? 'http_refused' : 'http_fault', value }, afterMs);
}

export const webhook = ({ http, clock }: AdapterNeeds): InstanceChannel => ({
  type: 'webhook',
  setup: 'instances',
  icon: 'webhook',
  name: { en: 'Webhook', zh: 'Webhook' },
  description: {
    en: 'Posts each message as JSON to an address of yours.',
    zh: '把每条消息以 JSON 格式 POST 到你的地址。',
  },
  fields: [
    webhookField('https://example.com/hooks/alerts', {
      en: 'It must answer a POST with a 2xx status within 15 seconds.',
      zh: '该地址需在 15 秒内以 2xx 状态码响应 POST 请求。',
    }),
    {
      ...signingSecretField({
        en: 'Any Standard Webhooks library can verify the signature.',
        zh: '可用任意 Standard Webhooks 库验证签名。',
      }),
      canGenerate: true,
      check: (secret) =>
        z.regexes.base64.test(encodedKeyIn(secret) ?? '') ? undefined : `must be base64 after ${SECRET_PREFIX}`,
    },
  ],

  async send(target, letter, signal) {
    const { deliveryId } = letter;
    const body = JSON.stringify(eventOf(letter));
    const timestamp = String(Math.floor(clock.now() / SECOND));
    const headers = {
      'content-type': 'application/json',
      'webhook-id': deliveryId,
      'webhook-timestamp': timestamp,
      ...(target.secret && { 'webhook-signature': sign(target.secret, deliveryId, timestamp, body) }),
    };

    const reply = await http.request({ url: target.url, headers, body, signal });
    if (reply.kind !== 'answered') return reply;
    return reply.ok ? delivered : failureOf(reply, clock.now());
  },
});
