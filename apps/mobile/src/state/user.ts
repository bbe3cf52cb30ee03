import type { User } from '@multipush/contract/account';
import { createContext, use } from 'react';

export const UserContext = createContext<User | undefined>(undefined);

/** The signed-in account, kept fresh and available offline. `setUser` shows a change at once. */
export function useUser() {
  const user = use(UserContext);
  if (!user) throw new Error('useUser is for signed-in screens');
  return user;
}
