import type { Tokens } from '@src/lib/api/generated';
import { updatePreferences } from '@src/store/preferences';

import { useAuthenticator } from './useAuthenticator';

/** Returns the function that starts a sign-in, and takes over the account's theme. */
export function useSignIn(): (tokens: Tokens) => Promise<void> {
  const authenticator = useAuthenticator();
  return async (tokens) => {
    updatePreferences({ lastSpaceId: null });
    const { sync } = await authenticator.signIn(tokens);
    const unsubscribe = sync.onPulled.subscribe(({ user }) => {
      unsubscribe();
      updatePreferences({ theme: user.theme });
    });
  };
}
