import { createHmac } from 'node:crypto';
import { isSameSecret } from '../../vault.ts';
import type { ProviderAccess } from '../http/provider-http.ts';
import { twilioCallerOf, type SmsSettings } from '../sms/settings.ts';
import { connectTwilio } from '../sms/twilio.ts';
import { callScript } from './twiml.ts';
import type { VoiceSender } from './voice-sender.ts';

const LONGEST_CALL_SECONDS = 120;

export function twilioVoice(settings: SmsSettings, access: ProviderAccess): VoiceSender | undefined {
  const [create, from] = [connectTwilio(settings, access, 'Calls'), twilioCallerOf(settings)];
  if (!create || !from) return undefined;
  return {
    send: (call, signal) =>
      create({ To: call.to, From: from, Twiml: callScript(call), TimeLimit: String(LONGEST_CALL_SECONDS) }, signal),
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
