import '../global.css';

import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { Adapters } from './adapters/adapters';
import { AdaptersContext } from './adapters/AdaptersContext';
import { Authenticator } from './auth/authenticator';
import { AuthenticatorContext } from './hooks/auth/useAuthenticator';
import { startNotifications } from './lib/notifications/startNotifications';
import { AppRoot } from './navigation/AppRoot';

/** Called as the bundle loads, also when the system starts it for a background task and draws nothing. */
export function createApp(
  adapters: Adapters,
  authenticator = new Authenticator(adapters),
): ComponentType {
  void preventAutoHideAsync();
  startNotifications(adapters, authenticator);

  return function App() {
    return (
      <AdaptersContext value={adapters}>
        <AuthenticatorContext value={authenticator}>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <KeyboardProvider>
                <AppRoot />
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </AuthenticatorContext>
      </AdaptersContext>
    );
  };
}
