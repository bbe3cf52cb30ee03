import type { ProviderAccess } from '../http/provider-http.ts';
import { aliyunSms } from './aliyun.ts';
import type { SmsSettings } from './settings.ts';
import type { SmsSender } from './sms-sender.ts';
import { tencentSms } from './tencent.ts';
import { twilioSms } from './twilio.ts';

/** One provider takes every number. Beside a mainland provider, Twilio takes those outside +86. */
export function connectSms(settings: SmsSettings, access: ProviderAccess): SmsSender | undefined {
  const mainland = aliyunSms(settings, access) ?? tencentSms(settings, access);
  const abroad = twilioSms(settings, access);
  if (!mainland || !abroad) return mainland ?? abroad;
  return {
    kinds: abroad.kinds,
    send: (sms, signal) => (sms.to.startsWith('+86') ? mainland : abroad).send(sms, signal),
  };
}
