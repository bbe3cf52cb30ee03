import { createHmac } from 'node:crypto';
import { z } from 'zod';
import type { ReasonCode } from '@multipush/contract/reasons';
import { isSameSecret } from '../../vault.ts';
import { basicAuth } from '../http/basic-auth.ts';
import type { ProviderAccess } from '../http/provider-http.ts';
import { readJson, unusableReply } from '../http/replies.ts';
import { delivered, retry } from '../outcome.ts';
import { twilioCallerOf, type SmsSettings } from '../sms/settings.ts';
import { connectTwilio } from '../sms/twilio.ts';
import { callScript } from './twiml.ts';
import type { CallReport, PlacedCall, VoiceSender } from './voice-sender.ts';

const provider = 'Twilio Voice';

// Voicemail takes most calls that nobody answers. Telling it from a person delays the reading by five seconds at most.
const CALL_OPTIONS = {
  TimeLimit: '120',
  MachineDetection: 'Enable',
  MachineDetectionTimeout: '5',
  MachineDetectionSilenceTimeout: '2000',
};

const CallRecord = z.object({ status: z.string(), answered_by: z.string().catch('') });

const MISSES: Partial<Record<string, ReasonCode>> = {
  'no-answer': 'call_unanswered',
  busy: 'call_busy',
  failed: 'call_failed',
  canceled: 'call_failed',
};

function reportOf({ status, answered_by: answerer }: z.infer<typeof CallRecord>): CallReport {
  const code = MISSES[status];
  if (code) return { kind: 'ended', outcome: retry({ code, provider }) };
  if (status !== 'completed') return { kind: 'under_way' };
  const isMachine = /^(machine|fax)/.test(answerer);
  return { kind: 'ended', outcome: isMachine ? retry({ code: 'call_voicemail', provider }) : delivered };
}

export const isTwilioCall = ({ id }: PlacedCall) => id.startsWith('CA');

export function twilioVoice(settings: SmsSettings, access: ProviderAccess): VoiceSender | undefined {
  const { TWILIO_URL, TWILIO_ACCOUNT_SID: account = '', TWILIO_AUTH_TOKEN: token = '' } = settings;
  const [create, from] = [connectTwilio(settings, access, 'Calls'), twilioCallerOf(settings)];
  if (!create || !from) return undefined;
  const headers = { authorization: basicAuth(account, token) };

  return {
    send: (call, signal) => create({ To: call.to, From: from, Twiml: callScript(call), ...CALL_OPTIONS }, signal),

    async check({ id }, signal) {
      const url = `${TWILIO_URL}/2010-04-01/Accounts/${account}/Calls/${encodeURIComponent(id)}.json`;
      const reply = await access.providerHttp.request({ url, method: 'GET', headers, signal });
      if (reply.kind !== 'answered') return reply;
      const record = reply.ok && readJson(reply, CallRecord);
      return record ? reportOf(record) : unusableReply(provider, reply, access.clock.now());
    },
  };
}

/** Twilio signs the address followed by the form, and may write that address with its port or without. */
export function isSignedByTwilio(token: string, url: string, form: URLSearchParams, signature: string) {
  const fields = [...form]
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .flat()
    .join('');
  const { protocol, hostname, port, pathname, search } = new URL(url);
  return ['', `:${port || (protocol === 'https:' ? 443 : 80)}`].some((writtenPort) => {
    const signed = `${protocol}//${hostname}${writtenPort}${pathname}${search}${fields}`;
    return isSameSecret(signature, createHmac('sha1', token).update(signed).digest('base64'));
  });
}
