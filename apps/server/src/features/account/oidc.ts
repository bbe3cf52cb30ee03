import { z } from 'zod';
import { NATIVE_OIDC_RETURN, OidcClient, returnFromOidc, startOidc, type Arrival } from '@multipush/contract/sign-in';
import { inTransaction } from '../../db/database.ts';
import { ApiError } from '../../http/api-error.ts';
import type { Api } from '../../http/api.ts';
import { MINUTE } from '../../outside/clock.ts';
import type { OidcChecks } from '../../outside/identity/oidc-client.ts';
import { admit, findUserBy, insertMethod, lockIdentity, maySignUp } from '../sign-in/users.ts';
import type { AccountParts } from './parts.ts';
import type { ProvenIdentity } from './proofs.ts';

const TIME_AT_PROVIDER = 10 * MINUTE;

/** Sealed and kept by the client that started the sign-in, so the provider's answer is of no use to anyone else. */
interface Flow extends OidcChecks {
  expiresAt: number;
}

type Needs = Pick<AccountParts, 'db' | 'clock' | 'vault' | 'settings' | 'providers'>;

function loadClient({ providers }: Needs) {
  if (!providers.oidc) throw new ApiError('method_unavailable');
  return providers.oidc();
}

function openFlow({ vault, clock }: Needs, sealed: string) {
  try {
    const flow = vault.open<Flow>(sealed);
    return flow.expiresAt > clock.now() ? flow : undefined;
  } catch {
    return undefined;
  }
}

export async function checkOidcProof(needs: Needs, proof: { flow: string; answer: string }): Promise<ProvenIdentity> {
  const client = await loadClient(needs);
  const flow = openFlow(needs, proof.flow);
  if (!flow) throw new ApiError('proof_refused');
  const { id, verifiedEmail = '' } = await client.finish(proof.answer, flow);
  // Not tidied as a typed address is, which could turn a look-alike into someone else's.
  const isPlain = z.regexes.html5Email.test(verifiedEmail);
  return {
    kind: 'oidc',
    value: id,
    email: isPlain ? { kind: 'email', value: verifiedEmail.toLowerCase() } : undefined,
  };
}

/** A newcomer whose email the provider has verified is admitted as that address would be, and then has both. */
export const admitByProvider = (needs: Needs, identity: ProvenIdentity, arrival: Arrival) =>
  inTransaction(needs.db, async (db) => {
    const { kind, value: subject, email } = identity;
    const terms = { allowsSignUp: maySignUp(needs.settings, email?.value) };
    await lockIdentity(db, subject);
    if (!email || (await findUserBy(db, identity))) return admit({ ...needs, db }, identity, arrival, terms);

    const userId = await admit({ ...needs, db }, email, arrival, terms);
    await insertMethod(db, { userId, kind, subject }, 'address_taken');
    return userId;
  });

export function addOidc(api: Api, needs: Needs) {
  const { clock, vault, settings } = needs;
  const returnUrls: Record<OidcClient, string> = {
    console: `${settings.PUBLIC_URL}/#oidc`,
    app: `${settings.PUBLIC_URL}/app/#oidc`,
    native: NATIVE_OIDC_RETURN,
  };

  api.on(startOidc, async ({ body }) => {
    const { url, checks } = await (await loadClient(needs)).start(body.client);
    return { url, flow: vault.seal({ ...checks, expiresAt: clock.now() + TIME_AT_PROVIDER } satisfies Flow) };
  });

  api.raw(returnFromOidc, ({ request, reply }) => {
    const { search, searchParams } = new URL(request.url, settings.PUBLIC_URL);
    const client = OidcClient.catch('console').parse(searchParams.get('state')?.split('.')[0]);
    return reply.redirect(returnUrls[client] + search);
  });
}
