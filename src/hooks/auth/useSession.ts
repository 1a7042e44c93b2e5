import { createContext, use } from 'react';

import type { UserSession } from '@src/auth/userSession';

export const SessionContext = createContext<UserSession | null>(null);

/** Returns the signed-in user's ID, API client, database and sync engine. */
export function useSession(): UserSession {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession was called while signed out');
  return session;
}
