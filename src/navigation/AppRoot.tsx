import { hideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { useAuthenticator, useAuthState } from '@src/hooks/auth/useAuthenticator';
import { useInviteLinks } from '@src/hooks/members/useInviteLinks';
import { usePreference } from '@src/hooks/usePreference';
import { getDeviceLanguage, setLanguage, useLanguage } from '@src/i18n';
import { preferencesStore } from '@src/store/preferences';
import { loadThemeFonts, ThemeProvider } from '@src/theme';
import { ConfirmDialogHost, ErrorState, Screen, SnackbarHost } from '@src/ui';

import { AuthNavigator } from './AuthNavigator';
import { SignedInApp } from './SignedInApp';

async function loadAppearance(): Promise<void> {
  await preferencesStore.persist.rehydrate();
  const { language, theme } = preferencesStore.getState();
  await setLanguage(language ?? getDeviceLanguage());
  await loadThemeFonts(theme, language ?? getDeviceLanguage());
}

/** Keeps the splash screen up until the preferences, fonts and sign-in are loaded, then shows the app. */
export function AppRoot() {
  const authenticator = useAuthenticator();
  const { status, session } = useAuthState();
  const [isLoaded, setIsLoaded] = useState(false);
  const language = useLanguage();
  const theme = usePreference('theme');
  const textSize = usePreference('textSize');
  useInviteLinks({ arePreferencesLoaded: isLoaded, isSignedIn: Boolean(session) });

  useEffect(() => {
    void Promise.allSettled([loadAppearance(), authenticator.restoreSession()]).then(() => {
      setIsLoaded(true);
      return hideAsync();
    });
    return preferencesStore.subscribe((preferences, previous) => {
      if (preferences.language !== previous.language)
        void setLanguage(preferences.language ?? getDeviceLanguage());
    });
  }, [authenticator]);

  if (!isLoaded) return null;
  return (
    <ThemeProvider themeName={theme} language={language} textSize={textSize}>
      {session ? (
        <SignedInApp key={session.userId} session={session} />
      ) : status === 'unreadable' ? (
        <Screen>
          <ErrorState onRetry={() => void authenticator.restoreSession()} />
        </Screen>
      ) : (
        <AuthNavigator />
      )}
      <ConfirmDialogHost />
      <SnackbarHost />
    </ThemeProvider>
  );
}
