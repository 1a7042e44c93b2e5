import { updatePreferences } from '@src/store/preferences';

import { useAuthenticator } from './useAuthenticator';

/** Returns the function that signs out and erases this user's data from the device, without asking. */
export function useSignOut(): () => Promise<void> {
  const authenticator = useAuthenticator();
  return async () => {
    await authenticator.signOut();
    updatePreferences({ lastSpaceId: null });
  };
}
