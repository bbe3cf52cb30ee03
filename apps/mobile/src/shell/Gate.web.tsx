import { ApiError } from '@multipush/client/api/api-error';
import type { User } from '@multipush/contract/account';
import { type ComponentType, useEffect } from 'react';
import { create } from 'zustand';
import { Awaiting, Loading } from '../ui/QueryState.tsx';
import { SignedOut } from './SignedOut.tsx';

// React's `lazy` would hold each start's spinner for 300 ms, even with the code in the cache.
const useCode = create<{ SignedIn: ComponentType<{ user: User }> }>(() => ({ SignedIn: Loading }));

/** Consent and Sign-In show without the other screens' code, which arrives while the user signs in. */
export function Gate({ user }: { user?: User }) {
  const { SignedIn } = useCode();

  useEffect(() => {
    import('./SignedIn.tsx').then(
      (loaded) => useCode.setState({ SignedIn: loaded.SignedIn }),
      () => useCode.setState({ SignedIn: NotLoaded }),
    );
  }, []);

  return user ? <SignedIn user={user} /> : <SignedOut />;
}

const reload = () => location.reload();

/** The code may be out of reach, or gone after an upgrade. */
function NotLoaded() {
  useEffect(() => {
    addEventListener('online', reload);
    return () => removeEventListener('online', reload);
  }, []);
  const error = new ApiError({ code: 'network', message: 'the app did not load' });
  return <Awaiting query={{ error, refetch: reload }} />;
}
