import type { ProviderAccess } from '../http/provider-http.ts';
import { rejected } from '../outcome.ts';
import { callAliyun } from '../sms/aliyun.ts';
import { plainTitle } from '../sms/notice-title.ts';
import type { SmsSettings } from '../sms/settings.ts';
import type { VoiceSender } from './voice-sender.ts';

const provider = 'Aliyun Voice';

export function aliyunVoice(settings: SmsSettings, access: ProviderAccess): VoiceSender | undefined {
  const { ALIYUN_VOICE_ACCESS_KEY_ID: id, ALIYUN_VOICE_ACCESS_KEY_SECRET: secret, ALIYUN_VOICE_URL: url } = settings;
  const { ALIYUN_VOICE_TEMPLATE: template, ALIYUN_VOICE_VARIABLE: variable, ALIYUN_VOICE_FROM: from } = settings;
  if (!id || !secret || !template) return undefined;

  return {
    async send({ to, title }, signal) {
      if (!to.startsWith('+86')) return rejected({ code: 'country_not_allowed', provider });
      const params = {
        CalledNumber: to.replace('+86', ''),
        TtsCode: template,
        TtsParam: JSON.stringify({ [variable]: plainTitle(title, settings.ALIYUN_VOICE_TITLE_LENGTH) }),
        PlayTimes: '3',
        ...(from && { CalledShowNumber: from }),
      };
      return callAliyun(access, { provider, url, id, secret, action: 'SingleCallByTts', params }, signal);
    },
  };
}
