import { useEffect } from 'react';

import { parseInviteLink } from '@domain/invitations';
import { useAdapters } from '@src/adapters/AdaptersContext';
import { usePreference } from '@src/hooks/usePreference';
import { openAccountScreen } from '@src/store/navigationRequest';
import { updatePreferences } from '@src/store/preferences';

interface AppState {
  /** Loading the preferences would overwrite a link that was stored earlier. */
  arePreferencesLoaded: boolean;
  isSignedIn: boolean;
}

/** Opens each invitation link. One that arrives while signed out is stored until after sign-in. */
export function useInviteLinks({ arePreferencesLoaded, isSignedIn }: AppState): void {
  const { deepLinks } = useAdapters();
  const pendingJoinKey = usePreference('pendingJoinKey');

  useEffect(() => {
    if (!arePreferencesLoaded) return;
    return deepLinks.subscribeToUrls((url) => {
      const joinKey = parseInviteLink(url);
      if (joinKey) updatePreferences({ pendingJoinKey: joinKey });
      else if (/\/join\b/.test(url))
        openAccountScreen({ name: 'JoinSpace', params: { isLinkDamaged: true } });
    });
  }, [arePreferencesLoaded, deepLinks]);

  useEffect(() => {
    if (!isSignedIn || !pendingJoinKey) return;
    openAccountScreen({ name: 'JoinConfirm', params: { joinKey: pendingJoinKey } });
    updatePreferences({ pendingJoinKey: null });
  }, [isSignedIn, pendingJoinKey]);
}
