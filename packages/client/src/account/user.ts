import type { User } from '@multipush/contract/account';
import { createContext, use } from 'react';

export const UserContext = createContext<User | undefined>(undefined);

/** The signed-in account, which the app and the console each keep fresh. */
export function useUser() {
  const user = use(UserContext);
  if (!user) throw new Error('useUser is for signed-in screens');
  return user;
}
