import { createHmac, hash, randomUUID } from 'node:crypto';
import { z } from 'zod';
import { LINK } from './aliyun-sms.ts';
import { type Call, rateLimit, startWire } from './wire.ts';

const SECRET_ID = 'AKID-fake-id';
const APP_ID = '1400000000';
const SIGN_NAME = '多推';
const [CODE_TEMPLATE, NOTICE_TEMPLATE] = ['1001', '1002'];
const VARIABLE_COUNTS: Record<string, number> = { [CODE_TEMPLATE]: 2, [NOTICE_TEMPLATE]: 1 };

const Body = z.strictObject({
  PhoneNumberSet: z.tuple([z.string()]),
  SmsSdkAppId: z.literal(APP_ID),
  SignName: z.string(),
  TemplateId: z.string(),
  TemplateParamSet: z.array(z.string()),
});

export async function startTencentSms({ now }: { now: () => number }) {
  const secret = randomUUID();
  const sent: { to: string; template: string; params: string[] }[] = [];
  const admitsSoon = rateLimit(now, 1, 30_000);
  const admitsThisHour = rateLimit(now, 5, 3_600_000);

  function gatewayFault({ method, url, headers, raw }: Call) {
    const seconds = Number(headers['x-tc-timestamp']);
    if (!(Math.abs(seconds - now() / 1000) <= 300)) return 'AuthFailure.SignatureExpire';
    const scope = [new Date(seconds * 1000).toISOString().split('T')[0], 'sms', 'tc3_request'].join('/');
    const signedHeaders = [`content-type:${headers['content-type']}`, `host:${headers.host}`, '', 'content-type;host'];
    const canonical = [method, url.pathname, '', ...signedHeaders, hash('sha256', raw)].join('\n');
    const toSign = `TC3-HMAC-SHA256\n${seconds}\n${scope}\n${hash('sha256', canonical)}`;
    const signature = [...scope.split('/'), toSign]
      .reduce((key, text) => createHmac('sha256', key).update(text).digest(), Buffer.from(`TC3${secret}`))
      .toString('hex');
    const fields = [`Credential=${SECRET_ID}/${scope}`, 'SignedHeaders=content-type;host', `Signature=${signature}`];

    if (headers.authorization !== `TC3-HMAC-SHA256 ${fields.join(', ')}`) return 'AuthFailure.SignatureFailure';
    if (headers['x-tc-action'] !== 'SendSms') return 'InvalidAction';
    if (headers['x-tc-version'] !== '2021-01-11') return 'NoSuchVersion';
    if (!headers['x-tc-region']) return 'MissingParameter';
    return Body.safeParse(JSON.parse(raw.toString())).success ? undefined : 'InvalidParameter';
  }

  function send({
    PhoneNumberSet: [to],
    SignName,
    TemplateId: template,
    TemplateParamSet: params,
  }: z.infer<typeof Body>) {
    if (!/^\+\d{8,15}$/.test(to)) return 'InvalidParameterValue.IncorrectPhoneNumber';
    if (SignName !== SIGN_NAME) return 'FailedOperation.SignatureIncorrectOrUnapproved';
    if (VARIABLE_COUNTS[template] !== params.length) return 'FailedOperation.TemplateIncorrectOrUnapproved';
    const format = template === CODE_TEMPLATE ? /^\d{1,6}$/ : /./;
    if (!params.every((value) => format.test(value))) return 'InvalidParameterValue.TemplateParameterFormatError';
    if (params.some((value) => value.length > 6)) return 'InvalidParameterValue.TemplateParameterLengthLimit';
    if (params.some((value) => LINK.test(value))) return 'InvalidParameterValue.ProhibitedUseUrlInTemplateParameter';
    if (!admitsSoon(to)) return 'LimitExceeded.PhoneNumberThirtySecondLimit';
    if (!admitsThisHour(to)) return 'LimitExceeded.PhoneNumberOneHourLimit';
    sent.push({ to, template, params });
    return 'Ok';
  }

  const wire = await startWire((call) => {
    const fault = gatewayFault(call);
    const result = fault
      ? { Error: { Code: fault, Message: 'The request was refused.' } }
      : { SendStatusSet: [{ Code: send(call.json()), Message: '', SerialNo: `5000:${sent.length}` }] };
    return { json: { Response: { ...result, RequestId: randomUUID() } } };
  });
  const settings = {
    TENCENT_SMS_URL: wire.url,
    TENCENT_SMS_SECRET_ID: SECRET_ID,
    TENCENT_SMS_SECRET_KEY: secret,
    TENCENT_SMS_APP_ID: APP_ID,
    SMS_SIGN_NAME: SIGN_NAME,
    SMS_CODE_TEMPLATE: CODE_TEMPLATE,
    SMS_CODE_VARIABLES: 'code,minutes',
    SMS_NOTICE_TEMPLATE: NOTICE_TEMPLATE,
  };
  return { ...wire, settings, sent };
}
