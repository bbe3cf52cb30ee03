import type { User } from '@multipush/contract/account';
import type { Session, SessionTokens } from '@multipush/contract/sign-in';
import { create } from 'zustand';
import { changeSettings, useSettings } from './settings.ts';

export interface EndingSignIn {
  serverUrl: string;
  tokens: SessionTokens;
}

interface SessionState {
  session?: Session;
  /** The one server that may see the session's tokens. */
  serverUrl?: string;
  /** From a sign-out until this device has left its push service. */
  mustUnregister?: boolean;
  /** Sign-ins that are over on this device, and that their server has yet to be told about. */
  ending: EndingSignIn[];
}

export const SESSION_KEY = 'multipush.session';

export const useSession = create<SessionState>(() => ({ ending: [] }));

const SIGNED_OUT = { session: undefined, serverUrl: undefined, mustUnregister: true };

export const startSession = (session: Session, serverUrl: string) =>
  useSession.setState({ session, serverUrl, mustUnregister: undefined });

/** Runs once both stores are restored. The iOS keychain outlives a reinstall, and the settings do not. */
export function resumeSession(defaultServerUrl: string) {
  const { session, serverUrl } = useSession.getState();
  const settings = useSettings.getState();
  const chosenUrl = settings.serverUrl ?? defaultServerUrl;
  if (!session || serverUrl === chosenUrl) return;
  if (serverUrl) changeSettings({ serverUrl });
  // Version 0.3.0 kept the address in the settings alone. If those are gone, nobody knows whose the tokens are.
  else if (settings.consentAt) startSession(session, chosenUrl);
  else useSession.setState(SIGNED_OUT);
}

export const setUser = (user: User) =>
  useSession.setState(({ session }) => (session?.user.id === user.id ? { session: { ...session, user } } : {}));

/** For a sign-in that the server has already ended. The cache, the queue and the notifications go with it. */
export const forgetSession = () => useSession.setState(SIGNED_OUT);

/** Takes effect here at once, even offline. The server is told as soon as it can be reached. */
export function signOut(serverUrl: string) {
  const { session, ending } = useSession.getState();
  if (!session) return;
  const tokens = { accessToken: session.accessToken, refreshToken: session.refreshToken };
  useSession.setState({ ...SIGNED_OUT, ending: [...ending, { serverUrl, tokens }] });
}
