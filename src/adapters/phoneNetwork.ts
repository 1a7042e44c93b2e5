import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { Network } from './network';

export function createPhoneNetwork(apiUrl: string): Network {
  // NetInfo would otherwise probe a Google address. The app's own requests show reachability.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/health`, reachabilityShouldRun: () => false });

  return {
    apiUrl,
    openSocket: (url) => new WebSocket(url),
    subscribeToDeviceEvents(listener) {
      let wasConnected = true;
      const unsubscribeFromNetInfo = NetInfo.addEventListener((state) => {
        const isConnected = state.isConnected !== false;
        if (isConnected !== wasConnected) listener(isConnected ? 'online' : 'offline');
        wasConnected = isConnected;
      });
      const appStateSubscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') listener('foreground');
      });
      return () => {
        unsubscribeFromNetInfo();
        appStateSubscription.remove();
      };
    },
  };
}
