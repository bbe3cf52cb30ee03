import type { HttpReply } from '../../outside/http/http.ts';
import { retryAfterMs } from '../../outside/http/replies.ts';
import { delivered, gone, retry } from '../../outside/outcome.ts';
import type { AdapterNeeds, InstanceChannel } from '../channel.ts';
import { signingSecretField, webhookField } from '../robot-fields.ts';
import { concealHeaders, restoreHeaders } from './headers.ts';
import { checkSecret, METHODS, parseRequest } from './request.ts';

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

const requestFields: InstanceChannel['fields'] = [
  {
    name: 'method',
    kind: 'choice',
    required: false,
    isAdvanced: true,
    label: { en: 'Method', zh: '请求方法' },
    initial: 'POST',
    choices: METHODS.map((value) => ({ value, label: { en: value, zh: value } })),
    hint: { en: 'GET puts the body in the query.', zh: '选择 GET 时，请求体会放入查询参数。' },
  },
  {
    name: 'headers',
    kind: 'lines',
    required: false,
    isAdvanced: true,
    label: { en: 'Headers', zh: '请求头' },
    placeholder: 'Authorization: Bearer …',
    hint: {
      en: 'One on each line. Values are hidden once saved, and kept until you type over them.',
      zh: '每行一个。保存后值会被隐藏，不修改则保持原值。',
    },
    conceal: concealHeaders,
    restore: restoreHeaders,
  },
  {
    name: 'body',
    kind: 'lines',
    required: false,
    isAdvanced: true,
    label: { en: 'Body', zh: '请求体' },
    placeholder: '{"message": "{{title}}"}',
    hint: {
      en: 'JSON, a form or text, with {{title}}, {{content}}, {{text}} (no markup), {{url}}, {{priority}}, {{resolved}} or {{params.NAME}}.',
      zh: '可写 JSON、表单或文本，并使用 {{title}}、{{content}}、{{text}}（纯文本）、{{url}}、{{priority}}、{{resolved}} 或 {{params.名称}}。',
    },
  },
];

export const webhook = ({ http, clock }: AdapterNeeds): InstanceChannel => ({
  type: 'webhook',
  setup: 'instances',
  icon: 'webhook',
  name: { en: 'Webhook', zh: 'Webhook' },
  description: {
    en: 'Posts each message to an address of yours, as JSON or in a request that you write.',
    zh: '把每条消息以 JSON 或自定义的请求发送到你的地址。',
  },
  fields: [
    webhookField('https://example.com/hooks/alerts', {
      en: 'It must answer with a 2xx status within 15 seconds.',
      zh: '该地址需在 15 秒内以 2xx 状态码响应。',
    }),
    {
      ...signingSecretField({
        en: 'Any Standard Webhooks library can verify the signature.',
        zh: '可用任意 Standard Webhooks 库验证签名。',
      }),
      canGenerate: true,
      check: checkSecret,
    },
    ...requestFields,
  ],
  check: parseRequest,

  async send(target, letter, signal) {
    const reply = await http.request({ ...parseRequest(target)(letter, clock.now()), signal });
    if (reply.kind !== 'answered') return reply;
    return reply.ok ? delivered : failureOf(reply, clock.now());
  },
});
