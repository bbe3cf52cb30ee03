import { SignJWT } from 'jose';
import { z } from 'zod';
import { currentDate, dateIn, MINUTE, SECOND } from '../clock.ts';
import type { ProviderAccess } from '../http/provider-http.ts';
import { isTemporary, quote, readJson, unusableReply } from '../http/replies.ts';
import { rejected } from '../outcome.ts';
import { tokenCache } from '../token-cache.ts';
import type { ServiceAccount } from './settings.ts';

const SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';
const RENEW_EARLY = 5 * MINUTE;

const Granted = z.object({ access_token: z.string(), expires_in: z.number() });
const Refused = z.object({ error: z.string(), error_description: z.string().default('') });

/** Access tokens for FCM, each traded at `url` for a claim that the service account has signed. */
export const fcmTokens = (account: ServiceAccount, url: string, { providerHttp, clock }: ProviderAccess) =>
  tokenCache(clock, async (signal) => {
    const assertion = await new SignJWT({ iss: account.client_email, aud: account.token_uri, scope: SCOPE })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuedAt(currentDate(clock))
      .setExpirationTime(dateIn(clock, 30 * MINUTE))
      .sign(account.private_key);
    const body = new URLSearchParams({ grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer', assertion });
    const reply = await providerHttp.request({ url, body, signal });
    if (reply.kind !== 'answered') return reply;

    const granted = readJson(reply, Granted);
    if (granted) {
      const renewAt = clock.now() + granted.expires_in * SECOND - RENEW_EARLY;
      return { kind: 'token', value: granted.access_token, renewAt };
    }
    const refused = readJson(reply, Refused);
    if (!refused || isTemporary(reply)) return unusableReply('Google', reply, clock.now());
    const said = quote('Google', refused.error, refused.error_description, [assertion]);
    return rejected({ code: 'setting_refused', setting: 'FCM_SERVICE_ACCOUNT', ...said });
  });
