import { z } from 'zod';
import type { ReasonCode } from '@multipush/contract/reasons';
import type { ProviderAccess } from '../http/provider-http.ts';
import { quote, readJson } from '../http/replies.ts';
import { delivered, rejected, retry } from '../outcome.ts';
import { askAliyun, callAliyun } from '../sms/aliyun.ts';
import { plainTitle } from '../sms/notice-title.ts';
import type { SmsSettings } from '../sms/settings.ts';
import type { CallReport, VoiceSender } from './voice-sender.ts';

const provider = 'Aliyun Voice';

/** Notices and verification codes. Aliyun's pages disagree on which holds a spoken notice, and the other has no record. */
const PRODUCTS = ['11000000300006', '11010000138001'];

const CallRecord = z.object({
  state: z.string().min(1),
  stateDesc: z.string().catch(''),
  duration: z.number().catch(0),
});

/** Heard to the end, or in part. */
const ANSWERED = /^20000[01]$/;
const UNDER_WAY = /^20010[123]$/;
const MISSES: Partial<Record<string, ReasonCode>> = { 200002: 'call_busy', 200003: 'call_unanswered' };

function reportOf({ state, stateDesc, duration }: z.infer<typeof CallRecord>): CallReport {
  if (UNDER_WAY.test(state)) return { kind: 'under_way' };
  if (ANSWERED.test(state) || duration > 0) return { kind: 'ended', outcome: delivered };
  const code = MISSES[state] ?? 'call_failed';
  return { kind: 'ended', outcome: retry({ code, ...quote(provider, state, stateDesc) }) };
}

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

    async check(call, signal) {
      for (const product of PRODUCTS) {
        const params = { CallId: call.id, ProdId: product, QueryDate: String(call.placedAt) };
        const request = { provider, url, id, secret, action: 'QueryCallDetailByCallId', params };
        const answer = await askAliyun(access, request, signal);
        if ('kind' in answer) return answer;
        const record = readJson({ text: answer.Data }, CallRecord);
        if (record) return reportOf(record);
      }
      return { kind: 'under_way' };
    },
  };
}
