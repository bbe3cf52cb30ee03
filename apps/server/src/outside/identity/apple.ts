import { createRemoteJWKSet, customFetch, errors, jwtVerify, SignJWT } from 'jose';
import { z } from 'zod';
import { ApiError } from '../../http/api-error.ts';
import { baseUrl } from '../../settings/types.ts';
import { currentDate, dateIn, MINUTE } from '../clock.ts';
import { setTogether } from '../http/provider-settings.ts';
import { PushSettings } from '../push/settings.ts';
import { askerOf, type IdentityAccess } from './ask.ts';

const ISSUER = 'https://appleid.apple.com';

export const AppleSettings = z
  .object({
    APPLE_BUNDLE_ID: z.string().optional(),
    APPLE_TEAM_ID: z.string().optional(),
    APPLE_KEY_ID: z.string().optional(),
    APPLE_KEY: PushSettings.shape.APNS_KEY,
    APPLE_URL: baseUrl.default(ISSUER),
  })
  .superRefine(setTogether(['APPLE_BUNDLE_ID', 'APPLE_TEAM_ID', 'APPLE_KEY_ID', 'APPLE_KEY']));

const KeySet = z.object({ keys: z.array(z.looseObject({})) });
const Refused = z.object({ error: z.string() });
const Granted = z.object({ refresh_token: z.string(), id_token: z.string() });

export type Apple = NonNullable<ReturnType<typeof connectApple>>;

export function connectApple(settings: z.infer<typeof AppleSettings>, access: IdentityAccess) {
  const { APPLE_BUNDLE_ID: clientId, APPLE_TEAM_ID: teamId, APPLE_KEY_ID: kid, APPLE_KEY: key, APPLE_URL } = settings;
  if (!clientId || !key) return undefined;
  const { clock } = access;
  const { ask, misconfigured } = askerOf('Apple', access);

  const keys = createRemoteJWKSet(new URL(`${APPLE_URL}/auth/keys`), {
    // A key that Apple has just begun to use works at once. Attempts are capped before they get here.
    cooldownDuration: 0,
    [customFetch]: async (url) => Response.json(await ask({ url, method: 'GET' }, KeySet)),
  });

  const post = async <Answer extends z.ZodType>(path: string, fields: Record<string, string>, shape: Answer) => {
    const secret = await new SignJWT({ iss: teamId, sub: clientId, aud: ISSUER })
      .setProtectedHeader({ alg: 'ES256', kid })
      .setIssuedAt(currentDate(clock))
      .setExpirationTime(dateIn(clock, 5 * MINUTE))
      .sign(key);
    const body = new URLSearchParams({ client_id: clientId, client_secret: secret, ...fields });
    return ask({ url: APPLE_URL + path, body }, shape);
  };

  const refusal = (error: string) =>
    error === 'invalid_client'
      ? misconfigured('APPLE_BUNDLE_ID, APPLE_TEAM_ID, APPLE_KEY_ID, APPLE_KEY')
      : new ApiError('proof_refused');

  async function readToken(identityToken: string) {
    try {
      const { payload } = await jwtVerify<{ sub: string; nonce?: string }>(identityToken, keys, {
        algorithms: ['RS256'],
        issuer: ISSUER,
        audience: clientId,
        requiredClaims: ['sub', 'exp'],
        currentDate: currentDate(clock),
      });
      return { subject: payload.sub, nonce: payload.nonce };
    } catch (error) {
      throw error instanceof errors.JOSEError ? new ApiError('proof_refused') : error;
    }
  }

  return {
    readToken,

    /** Gives the refresh token that a later revocation needs. The code is good once and for five minutes. */
    async exchangeCode(code: string, subject: string) {
      const answer = await post('/auth/token', { grant_type: 'authorization_code', code }, Refused.or(Granted));
      if ('error' in answer) throw refusal(answer.error);
      if ((await readToken(answer.id_token)).subject !== subject) throw new ApiError('proof_refused');
      return answer.refresh_token;
    },

    async revoke(token: string) {
      const { error } = await post('/auth/revoke', { token, token_type_hint: 'refresh_token' }, Refused.partial());
      if (error) throw refusal(error);
    },
  };
}
