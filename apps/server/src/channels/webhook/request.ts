import { createHmac, randomBytes } from 'node:crypto';
import { z } from 'zod';
import { invalidField } from '../../http/api-error.ts';
import { SECOND } from '../../outside/clock.ts';
import type { InstanceTarget } from '../channel.ts';
import type { Letter } from '../letter.ts';
import { HIDDEN, parseHeaders } from './headers.ts';
import { answerOf, FORM_TYPE, parseTemplate } from './template.ts';

export const METHODS = ['POST', 'PUT', 'PATCH', 'GET', 'DELETE'] as const;

const SECRET_PREFIX = 'whsec_';

export const newWebhookSecret = () => SECRET_PREFIX + randomBytes(32).toString('base64');

const encodedKeyIn = (secret: string) =>
  secret.startsWith(SECRET_PREFIX) ? secret.slice(SECRET_PREFIX.length) : undefined;

export const checkSecret = (secret: string) =>
  z.regexes.base64.test(encodedKeyIn(secret) ?? '') ? undefined : `must be base64 after ${SECRET_PREFIX}`;

/** As in the Standard Webhooks specification. */
function sign(secret: string, id: string, timestamp: string, body = '') {
  const encoded = encodedKeyIn(secret);
  const key = encoded ? Buffer.from(encoded, 'base64') : secret;
  return `v1,${createHmac('sha256', key).update(`${id}.${timestamp}.`).update(body).digest('base64')}`;
}

function eventOf(letter: Letter) {
  const { messageId: id, title, content, contentType, url, params, priority, key = null, resolved = false } = letter;
  const answer = answerOf(letter);
  if (answer)
    return { type: 'message.answered', timestamp: answer.answeredAt, data: { id, title, params, key, answer } };
  const buttons = { actions: letter.actions ?? undefined, answerUrl: letter.answerUrl };
  const attachments = letter.files?.map(({ name, type, size, url, state }) => ({ name, type, size, url, state }));
  const tags = letter.tags ?? [];
  const data = { id, title, content, contentType, url, params, tags, priority, key, resolved, attachments, ...buttons };
  return { type: 'message.created', timestamp: letter.createdAt, data };
}

type Payload = { url: string; type?: string; body?: string };

/** Gives the function that writes a message's request. Options that could make none are refused here. */
export function parseRequest({ url, secret, options }: InstanceTarget) {
  const method = (options.method ?? 'POST') as (typeof METHODS)[number];
  const own = Object.fromEntries(Array.from(parseHeaders(options.headers), ([key, { value }]) => [key, value]));
  const template = options.body ? parseTemplate(options.body, own['content-type']) : undefined;
  if (method === 'GET' && template && template.type !== FORM_TYPE)
    throw invalidField('options.body', 'must be like name={{title}} for GET, which puts it in the query');

  function payloadOf(letter: Letter): Payload {
    if (method === 'GET') {
      const address = new URL(url);
      address.search = [address.search, template?.fill(letter)].filter(Boolean).join('&');
      return { url: address.href };
    }
    if (template) return { url, type: template.type, body: template.fill(letter) };
    return { url, type: 'application/json', body: JSON.stringify(eventOf(letter)) };
  }

  return (letter: Letter, now: number) => {
    const { type, ...payload } = payloadOf(letter);
    const timestamp = String(Math.floor(now / SECOND));
    const headers: Record<string, string> = {
      ...(type && { 'content-type': type }),
      ...own,
      'webhook-id': letter.deliveryId,
      'webhook-timestamp': timestamp,
      ...(secret && { 'webhook-signature': sign(secret, letter.deliveryId, timestamp, payload.body) }),
    };
    return { method, headers, ...payload };
  };
}

/** The request as text. A signature is hidden too, as the receiver would take it. */
export function previewRequest(target: InstanceTarget, letter: Letter, now: number) {
  const { method, url, headers, body } = parseRequest(target)(letter, now);
  const lines = Object.entries(headers).map(
    ([name, value]) => `${name}: ${/^(content-type|webhook-id|webhook-timestamp)$/.test(name) ? value : HIDDEN}`,
  );
  return [`${method} ${url}`, ...lines, '', body].join('\n').trimEnd();
}
