import type { User } from '@multipush/contract/account';
import { create } from 'zustand';

/** The folder of this page, so that the console works under any path that a proxy gives it. */
export const serverUrl = new URL('.', location.origin + location.pathname).href.slice(0, -1);

/** Scripts cannot read the cookie, so `user` is undefined until the server has said whose it is. */
export const useSession = create<{ user?: User | null }>(() => ({}));

// Tabs share the cookie, so they sign in and out together.
const tabs = new BroadcastChannel(`multipush.console ${serverUrl}`);
tabs.onmessage = ({ data }: MessageEvent<User | null>) => useSession.setState({ user: data });

export function changeUser(user: User | null) {
  useSession.setState({ user });
  tabs.postMessage(user);
}

/** For the answer of a route that has set the cookie. */
export const enter = ({ user }: { user: User }) => changeUser(user);
