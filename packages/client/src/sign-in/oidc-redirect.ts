import type { ProviderProof } from '@multipush/contract/account';
import { useEffect, useEffectEvent } from 'react';

const KEY = 'multipush.oidc';
const RETURN_HASH = '#oidc?';

export type OidcIntent = 'sign_in' | 'link' | 'delete';

let returned: { intent: OidcIntent; proof: ProviderProof } | undefined;

/** Sends this tab to the provider. The page loads afresh when it returns, and `useOidcReturn` carries on. */
export function leaveForOidc({ url, flow }: { url: string; flow: string }, intent: OidcIntent) {
  sessionStorage.setItem(KEY, JSON.stringify({ flow, intent, hash: location.hash }));
  location.assign(url);
}

/** Takes the provider's answer out of the address. Call it before a router reads that. */
export function readOidcReturn() {
  if (!location.hash.startsWith(RETURN_HASH)) return;
  // An answer that this tab did not ask for has no flow, and the server refuses it.
  const { flow = '', intent = 'sign_in', hash = '' } = JSON.parse(sessionStorage.getItem(KEY) ?? '{}');
  returned = { intent, proof: { method: 'oidc', flow, answer: location.hash.slice(RETURN_HASH.length) } };
  sessionStorage.removeItem(KEY);
  history.replaceState(null, '', location.pathname + hash);
}

/** Calls `onProof` once, if this page has just come back from a visit with that intent. */
export function useOidcReturn(intent: OidcIntent, onProof: (proof: ProviderProof) => unknown) {
  const handle = useEffectEvent(onProof);
  useEffect(() => {
    if (returned?.intent !== intent) return;
    const { proof } = returned;
    returned = undefined;
    handle(proof);
  }, [intent]);
}
