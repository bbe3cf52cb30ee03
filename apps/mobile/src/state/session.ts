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
  /** The sign-in that the server last ended, kept to ask it why. */
  ended?: { serverUrl: string; refreshToken: string };
  /** Sign-ins that are over on this device, and that their server has yet to be told about. */
  ending: EndingSignIn[];
}

export const SESSION_KEY = 'multipush.session';

export const useSession = create<SessionState>(() => ({ ending: [] }));

const SIGNED_OUT = { session: undefined, serverUrl: undefined, mustUnregister: true };

export const startSession = (session: Session, serverUrl: string) =>
  useSession.setState({ session, serverUrl, mustUnregister: undefined, ended: undefined });

export const setUser = (user: User) =>
  useSession.setState(({ session }) => (session?.user.id === user.id ? { session: { ...session, user } } : {}));

/** For a sign-in that the server has already ended. The cache, the queue and the notifications go with it. */
export const forgetSession = () =>
  useSession.setState(({ session, serverUrl, ended }) => ({
    ...SIGNED_OUT,
    ended: session && serverUrl ? { serverUrl, refreshToken: session.refreshToken } : ended,
  }));

/** Takes effect here at once, even offline. The server is told as soon as it can be reached. */
export function signOut(serverUrl: string) {
  const { session, ending } = useSession.getState();
  if (!session) return;
  const tokens = { accessToken: session.accessToken, refreshToken: session.refreshToken };
  useSession.setState({ ...SIGNED_OUT, ending: [...ending, { serverUrl, tokens }] });
}

/** Runs once both stores are restored, and keeps a sign-in with its server whatever this build's default is. */
export function resumeSession(defaultServerUrl: string) {
  const { session, serverUrl } = useSession.getState();
  const { consentAt, serverUrl: chosenUrl = defaultServerUrl } = useSettings.getState();
  if (!session) return;
  if (serverUrl && serverUrl !== chosenUrl) changeSettings({ serverUrl });

  // The iOS keychain outlives a reinstall. The settings do not, and version 0.3.0 kept the address only there.
  const isReinstall = !consentAt;
  if (!isReinstall) startSession(session, serverUrl ?? chosenUrl);
  else if (serverUrl) signOut(serverUrl);
  else useSession.setState(SIGNED_OUT);
}
