import type { User } from '@hemstund/contract';
import { createContext, use } from 'react';

export const UserContext = createContext<User | null>(null);

/** The signed-in person, for anything drawn behind Sign-in. */
export function useUser(): User {
  const user = use(UserContext);
  if (!user) throw new Error('Nobody is signed in.');
  return user;
}
