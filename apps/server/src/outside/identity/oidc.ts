import { z } from 'zod';
import { setTogether } from '../http/provider-settings.ts';
import type { IdentityAccess } from './ask.ts';
import type { OidcClient } from './oidc-client.ts';

export const OidcSettings = z
  .object({
    // Kept to the letter: some issuers end in a slash.
    OIDC_ISSUER: z.url({ protocol: /^https?$/, error: 'must be an address that starts with https://' }).optional(),
    OIDC_CLIENT_ID: z.string().optional(),
    OIDC_CLIENT_SECRET: z.string().optional(),
    OIDC_NAME: z.string().max(30, 'must be at most 30 characters').optional(),
  })
  .superRefine(setTogether(['OIDC_ISSUER', 'OIDC_CLIENT_ID', 'OIDC_CLIENT_SECRET']));

/** Gives the function that loads the client, so that a server which never uses it does not pay for the library. */
export function connectOidc(settings: z.infer<typeof OidcSettings>, redirectUri: string, access: IdentityAccess) {
  const { OIDC_ISSUER: issuer, OIDC_CLIENT_ID: clientId, OIDC_CLIENT_SECRET: secret } = settings;
  if (!issuer || !clientId || !secret) return undefined;
  let client: Promise<OidcClient> | undefined;
  return () =>
    (client ??= import('./oidc-client.ts').then(({ createOidcClient }) =>
      createOidcClient({ issuer, clientId, secret, redirectUri }, access),
    ));
}
