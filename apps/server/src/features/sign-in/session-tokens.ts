import { jwtVerify, SignJWT } from 'jose';
import type { Core } from '../../core.ts';
import { ApiError } from '../../http/api-error.ts';
import { currentDate, dateIn, DAY, MINUTE } from '../../outside/clock.ts';

export const LIFETIMES = { access: 15 * MINUTE, refresh: 400 * DAY, cookie: 30 * DAY };

type TokenKind = keyof typeof LIFETIMES;

export interface Claims {
  deviceId: string;
  generation: number;
  /** Tells why the sign-in ended once its device is gone. Tokens from before 0.4 have none. */
  userId?: string;
}

/** Signs and reads the tokens of a sign-in. Each is good only while its device's row exists. */
export function createSessionTokens({ vault, clock }: Pick<Core, 'vault' | 'clock'>) {
  // Any other kind of key would be imported afresh for each token.
  const key = crypto.subtle.importKey('raw', vault.keyFor('sessions'), { name: 'HMAC', hash: 'SHA-256' }, false, [
    'sign',
    'verify',
  ]);
  return {
    sign: async (kind: TokenKind, claims: Claims) =>
      new SignJWT({ ...claims })
        .setProtectedHeader({ alg: 'HS256' })
        .setAudience(kind)
        .setExpirationTime(dateIn(clock, LIFETIMES[kind]))
        .sign(await key),

    async read(kind: TokenKind, token = ''): Promise<Claims & { exp?: number }> {
      try {
        const expected = { algorithms: ['HS256'], audience: kind, currentDate: currentDate(clock) };
        return (await jwtVerify<Claims>(token, await key, expected)).payload;
      } catch {
        throw new ApiError('not_signed_in');
      }
    },
  };
}
