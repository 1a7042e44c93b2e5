import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';

import type { DeepLinks } from './deepLinks';

export const phoneDeepLinks: DeepLinks = {
  subscribeToUrls(listener) {
    // The native module keeps the last URL, which a recreated Android activity would open again.
    function reportUrl(url: string | null): void {
      clearInitialURL();
      if (url) listener(url);
    }
    reportUrl(getLinkingURL());
    const subscription = addEventListener('url', ({ url }) => reportUrl(url));
    return () => subscription.remove();
  },
};
