import { clip } from '@multipush/render';
import { z } from 'zod';
import { basicAuth } from '../http/basic-auth.ts';
import type { ProviderAccess } from '../http/provider-http.ts';
import { failureByStatus, quote, readJson, retryAfterMs, unusableReply } from '../http/replies.ts';
import type { Outcome } from '../outcome.ts';
import { withoutLinks } from './notice-title.ts';
import type { SmsSettings } from './settings.ts';
import type { SmsSender } from './sms-sender.ts';

const LONGEST_BODY = 1600;
const MESSAGING_SERVICE = /^MG[0-9a-f]{32}$/i;

const Accepted = z.object({ sid: z.string() });
const Refused = z.object({ code: z.number(), message: z.string() });

const PROVIDERS = { Messages: 'Twilio', Calls: 'Twilio Voice' };

/** Gives the function that makes a text or a call. `secrets` are what a refusal must not repeat. */
export function connectTwilio(
  settings: SmsSettings,
  { providerHttp, clock }: ProviderAccess,
  resource: keyof typeof PROVIDERS,
) {
  const { TWILIO_ACCOUNT_SID: account, TWILIO_AUTH_TOKEN: token } = settings;
  if (!account || !token) return undefined;
  const url = `${settings.TWILIO_URL}/2010-04-01/Accounts/${account}/${resource}.json`;
  const headers = { authorization: basicAuth(account, token) };

  return async (fields: Record<string, string>, signal: AbortSignal, secrets: string[] = []): Promise<Outcome> => {
    const reply = await providerHttp.request({ url, headers, body: new URLSearchParams(fields), signal });
    if (reply.kind !== 'answered') return reply;

    const accepted = reply.ok && readJson(reply, Accepted);
    if (accepted) return { kind: 'delivered', providerMessageId: accepted.sid };
    const refused = readJson(reply, Refused);
    if (!refused) return unusableReply(PROVIDERS[resource], reply, clock.now());

    const said = quote(PROVIDERS[resource], refused.code, refused.message, [account, token, ...secrets]);
    return failureByStatus(reply, said, retryAfterMs(reply, clock.now()));
  };
}

export function twilioSms(settings: SmsSettings, access: ProviderAccess): SmsSender | undefined {
  const [create, from] = [connectTwilio(settings, access, 'Messages'), settings.TWILIO_FROM];
  if (!create || !from) return undefined;
  const fromField = MESSAGING_SERVICE.test(from) ? 'MessagingServiceSid' : 'From';

  return {
    kinds: ['code', 'notice'],
    send({ to, text, kind, params }, signal) {
      const fitted = clip(to.startsWith('+86') ? withoutLinks(text) : text, { max: LONGEST_BODY, unit: 'utf16' });
      return create({ To: to, [fromField]: from, Body: fitted }, signal, kind === 'code' ? [params.code] : []);
    },
  };
}
