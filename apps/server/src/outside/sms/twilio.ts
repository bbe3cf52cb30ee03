import { clip } from '@multipush/render';
import { z } from 'zod';
import { basicAuth } from '../http/basic-auth.ts';
import type { ProviderAccess } from '../http/provider-http.ts';
import { failureByStatus, quote, readJson, retryAfterMs, unusableReply } from '../http/replies.ts';
import { withoutLinks } from './notice-title.ts';
import type { SmsSettings } from './settings.ts';
import type { SmsSender } from './sms-sender.ts';

const LONGEST_BODY = 1600;
const MESSAGING_SERVICE = /^MG[0-9a-f]{32}$/i;

const Accepted = z.object({ sid: z.string() });
const Refused = z.object({ code: z.number(), message: z.string() });

export function twilioSms(settings: SmsSettings, { providerHttp, clock }: ProviderAccess): SmsSender | undefined {
  const { TWILIO_ACCOUNT_SID: account, TWILIO_AUTH_TOKEN: token, TWILIO_FROM: from } = settings;
  if (!account || !token || !from) return undefined;
  const url = `${settings.TWILIO_URL}/2010-04-01/Accounts/${account}/Messages.json`;
  const headers = { authorization: basicAuth(account, token) };
  const fromField = MESSAGING_SERVICE.test(from) ? 'MessagingServiceSid' : 'From';

  return {
    kinds: ['code', 'notice'],
    async send({ to, text, kind, params }, signal) {
      const fitted = clip(to.startsWith('+86') ? withoutLinks(text) : text, { max: LONGEST_BODY, unit: 'utf16' });
      const body = new URLSearchParams({ To: to, [fromField]: from, Body: fitted });
      const reply = await providerHttp.request({ url, headers, body, signal });
      if (reply.kind !== 'answered') return reply;

      const accepted = reply.ok && readJson(reply, Accepted);
      if (accepted) return { kind: 'delivered', providerMessageId: accepted.sid };
      const refused = readJson(reply, Refused);
      if (!refused) return unusableReply('Twilio', reply, clock.now());

      const secrets = [account, token, ...(kind === 'code' ? [params.code] : [])];
      const said = quote('Twilio', refused.code, refused.message, secrets);
      return failureByStatus(reply, said, retryAfterMs(reply, clock.now()));
    },
  };
}
