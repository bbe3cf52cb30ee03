import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { singleLine } from '@multipush/contract/text';
import { MINUTE } from '../clock.ts';
import type { ProviderAccess } from '../http/provider-http.ts';
import { isTemporary, quote, readJson, unusableReply } from '../http/replies.ts';
import { rejected, retry, type Failure, type Outcome } from '../outcome.ts';
import type { SmsSettings } from './settings.ts';
import { signAliyun } from './signatures.ts';
import { templateSender } from './templates.ts';

const SERVICES = {
  sms: { url: 'https://dysmsapi.aliyuncs.com', action: 'SendSms', numberParam: 'PhoneNumbers' },
  verification: { url: 'https://dypnsapi.aliyuncs.com', action: 'SendSmsVerifyCode', numberParam: 'PhoneNumber' },
};

const Receipt = z.object({ BizId: z.string().optional(), CallId: z.string().optional() });
const Answer = Receipt.extend({
  Code: z.string(),
  Message: z.string().catch(''),
  Model: Receipt.nullish(),
  Data: z.string().catch(''),
});

const THROTTLED = /^Throttling|BUSINESS_LIMIT_CONTROL$|FREQUENCY_FAIL$/i;
/** One code covers the limits of a minute, an hour and a day. The last two outlast our retries. */
const LONG_LIMIT = /小时级|天级/;
const VARIABLE_REFUSED = /^isv\.(TEMPLATE_PARAMS_ILLEGAL|UNSUPPORTED_CONTENT|PARAM_NOT_SUPPORT_URL)$/;
/** Aliyun blocks a text with an emoji or a rare symbol, and may say so only in a receipt, after it has answered OK. */
const RARE_SYMBOLS = /[\p{So}\p{No}\p{Cf}\p{Me}\p{Emoji_Modifier}\p{Variation_Selector}•·〖〗]/gu;

const withoutRareSymbols = (text: string) => singleLine(text.replace(RARE_SYMBOLS, ' ')) || '-';

interface AliyunRequest extends Record<'provider' | 'url' | 'id' | 'secret' | 'action', string> {
  params: Record<string, string>;
  /** What a refusal must not repeat. */
  secrets?: string[];
}

/** Its services for texts and for calls sign and answer alike. */
export async function askAliyun(
  { providerHttp, clock }: ProviderAccess,
  { provider, url, id, secret, action, params, secrets = [] }: AliyunRequest,
  signal: AbortSignal,
): Promise<z.infer<typeof Answer> | Failure> {
  const { host } = new URL(url);
  const signed = signAliyun({ id, secret }, { host, action, params, now: clock.now(), nonce: randomUUID() });
  const headers = { ...signed.headers, accept: 'application/json' };
  const reply = await providerHttp.request({ url: `${url}/?${signed.query}`, headers, signal });
  if (reply.kind !== 'answered') return reply;

  const answer = readJson(reply, Answer);
  if (!answer) return unusableReply(provider, reply, clock.now());
  const { Code: code, Message: message } = answer;
  if (code === 'OK') return answer;

  // The service refuses with HTTP 200. Other statuses come from the gateway, whose words quote the whole request.
  const said = quote(provider, code, reply.ok ? message : undefined, [id, secret, ...secrets]);
  if (THROTTLED.test(code)) {
    return LONG_LIMIT.test(message)
      ? rejected({ code: 'quota_spent', ...said })
      : retry({ code: 'throttled', ...said }, MINUTE);
  }
  if (code === 'isp.SYSTEM_ERROR' || isTemporary(reply)) return retry({ code: 'provider_busy', ...said });
  return rejected({ code: VARIABLE_REFUSED.test(code) ? 'content_refused' : 'refused', ...said });
}

export async function callAliyun(...request: Parameters<typeof askAliyun>): Promise<Outcome> {
  const answer = await askAliyun(...request);
  if ('kind' in answer) return answer;
  return { kind: 'delivered', providerMessageId: answer.BizId ?? answer.CallId ?? answer.Model?.BizId };
}

export function aliyunSms(settings: SmsSettings, access: ProviderAccess) {
  const { ALIYUN_SMS_ACCESS_KEY_ID: id, ALIYUN_SMS_ACCESS_KEY_SECRET: secret, ALIYUN_SMS_SERVICE: service } = settings;
  if (!id || !secret) return undefined;
  const { action, numberParam } = SERVICES[service];
  const url = settings.ALIYUN_SMS_URL ?? SERVICES[service].url;

  return templateSender(settings, async ({ to, signName, templateId, variables, secrets }, signal) => {
    if (service === 'verification' && !to.startsWith('+86')) {
      return rejected({ code: 'country_not_allowed', provider: 'Aliyun' });
    }
    const values = Object.fromEntries(variables.map(([name, text]) => [name, withoutRareSymbols(text)]));
    const params = {
      // +1 keeps its plus: without it, the number would be some stranger's mainland mobile.
      [numberParam]: to.replace(/^\+(?!1)(86)?/, ''),
      SignName: signName,
      TemplateCode: templateId,
      ...(variables.length > 0 && { TemplateParam: JSON.stringify(values) }),
    };
    return callAliyun(access, { provider: 'Aliyun', url, id, secret, action, params, secrets }, signal);
  });
}
