import type { User } from '@multipush/contract/account';
import type { Session, SessionTokens } from '@multipush/contract/sign-in';
import { create } from 'zustand';

export interface EndingSignIn {
  serverUrl: string;
  tokens: SessionTokens;
}

interface SessionState {
  session?: Session;
  /** Sign-ins that are over on this device, and that their server has yet to be told about. */
  ending: EndingSignIn[];
}

export const SESSION_KEY = 'multipush.session';

export const useSession = create<SessionState>(() => ({ ending: [] }));

export const startSession = (session: Session) => useSession.setState({ session });

export const setUser = (user: User) =>
  useSession.setState(({ session }) => (session?.user.id === user.id ? { session: { ...session, user } } : {}));

/** For a sign-in that the server has already ended. The cache, the queue and the notifications go with it. */
export const forgetSession = () => useSession.setState({ session: undefined });

/** Takes effect here at once, even offline. The server is told as soon as it can be reached. */
export function signOut(serverUrl: string) {
  const { session, ending } = useSession.getState();
  if (!session) return;
  const tokens = { accessToken: session.accessToken, refreshToken: session.refreshToken };
  useSession.setState({ session: undefined, ending: [...ending, { serverUrl, tokens }] });
}
