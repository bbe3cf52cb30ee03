import type { ProviderAccess } from '../http/provider-http.ts';
import type { SmsSettings } from '../sms/settings.ts';
import { aliyunVoice } from './aliyun.ts';
import { isTwilioCall, twilioVoice } from './twilio.ts';
import type { VoiceSender } from './voice-sender.ts';

/** Beside Aliyun, Twilio takes the numbers outside +86. */
export function connectVoice(settings: SmsSettings, access: ProviderAccess): VoiceSender | undefined {
  const [mainland, abroad] = [aliyunVoice(settings, access), twilioVoice(settings, access)];
  if (!mainland || !abroad) return mainland ?? abroad;
  return {
    send: (call, signal) => (call.to.startsWith('+86') ? mainland : abroad).send(call, signal),
    check: (call, signal) => (isTwilioCall(call) ? abroad : mainland).check(call, signal),
  };
}
