import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { Authenticator, AuthState } from '@src/auth/authenticator';

export const AuthenticatorContext = createContext<Authenticator | null>(null);

export function useAuthenticator(): Authenticator {
  const authenticator = use(AuthenticatorContext);
  if (!authenticator) throw new Error('useAuthenticator was called outside AuthenticatorContext');
  return authenticator;
}

export function useAuthState(): AuthState {
  return useStore(useAuthenticator().stateStore);
}
