import { createApi } from '@multipush/client/api/api';
import { hasCode } from '@multipush/client/api/api-error';
import { useOnline } from '@multipush/client/api/use-online';
import { coalesce } from '@multipush/client/live/coalesce';
import { signOut } from '@multipush/contract/sign-in';
import { useEffect } from 'react';
import { type EndingSignIn, useSession } from '../../state/session.ts';

const RETRY_MS = 30_000;

async function end(signIn: EndingSignIn) {
  let { tokens } = signIn;
  try {
    await createApi({ ...signIn, tokens: { get: () => tokens, set: (renewed) => (tokens = renewed) } }).call(signOut);
  } catch (error) {
    if (!hasCode(error, 'not_signed_in', 'account_disabled')) return;
  }
  const isAnother = (other: EndingSignIn) => other.tokens.refreshToken !== signIn.tokens.refreshToken;
  useSession.setState(({ ending }) => ({ ending: ending.filter(isAnother) }));
}

const endAll = coalesce(async () => {
  await Promise.all(useSession.getState().ending.map(end));
});

/** Tells the server of each sign-out, for as long as that takes. */
export function useEndSignIns() {
  const count = useSession(({ ending }) => ending.length);
  const isOnline = useOnline();

  useEffect(() => {
    if (count === 0 || !isOnline) return;
    void endAll();
    const timer = setInterval(endAll, RETRY_MS);
    return () => clearInterval(timer);
  }, [count, isOnline]);
}
