import { z } from 'zod';
import { SECOND } from '../clock.ts';
import type { ProviderAccess } from '../http/provider-http.ts';
import { quote, readJson, unusableReply } from '../http/replies.ts';
import { rejected, retry } from '../outcome.ts';
import type { SmsSettings } from './settings.ts';
import { signTencent } from './signatures.ts';
import { templateSender } from './templates.ts';

const Status = z.object({ Code: z.string(), Message: z.string().catch(''), SerialNo: z.string().optional() });
const Answer = z.object({
  Response: z.object({ Error: Status.optional(), SendStatusSet: z.array(Status).optional() }),
});

/** Hourly and daily limits are left out: they outlast our retries. */
const THROTTLED = /^(RequestLimitExceeded|LimitExceeded\.(PhoneNumberThirtySecondLimit|DeliveryFrequencyLimit))/;
/** Some other internal errors are faults of setup. */
const TEMPORARY = /^(ServiceUnavailable|InternalError(\.(Timeout|SendAndRecvFail))?)$/;

export function tencentSms(settings: SmsSettings, { providerHttp, clock }: ProviderAccess) {
  const { TENCENT_SMS_SECRET_ID: id, TENCENT_SMS_SECRET_KEY: secret, TENCENT_SMS_URL: url } = settings;
  if (!id || !secret) return undefined;
  const { host } = new URL(url);

  return templateSender(settings, async ({ to, signName, templateId, variables, secrets }, signal) => {
    const body = JSON.stringify({
      PhoneNumberSet: [to],
      SmsSdkAppId: settings.TENCENT_SMS_APP_ID,
      SignName: signName,
      TemplateId: templateId,
      TemplateParamSet: variables.map(([, text]) => text),
    });
    const headers = {
      ...signTencent({ id, secret }, { host, body, now: clock.now() }),
      'x-tc-action': 'SendSms',
      'x-tc-version': '2021-01-11',
      'x-tc-region': settings.TENCENT_SMS_REGION,
    };
    const reply = await providerHttp.request({ url, headers, body, signal });
    if (reply.kind !== 'answered') return reply;

    // Tencent refuses with HTTP 200, either the whole call or its one number.
    const answer = readJson(reply, Answer)?.Response;
    const status = answer?.Error ?? answer?.SendStatusSet?.[0];
    if (!status) return unusableReply('Tencent Cloud', reply, clock.now());
    if (status.Code === 'Ok') return { kind: 'delivered', providerMessageId: status.SerialNo };

    const said = quote('Tencent Cloud', status.Code, status.Message, [id, secret, ...secrets]);
    if (THROTTLED.test(status.Code)) return retry({ code: 'throttled', ...said }, 30 * SECOND);
    if (status.Code.endsWith('.TemplateParameterLengthLimit')) return rejected({ code: 'too_long', ...said });
    if (TEMPORARY.test(status.Code)) return retry({ code: 'provider_busy', ...said });
    return rejected({ code: 'refused', ...said });
  });
}
