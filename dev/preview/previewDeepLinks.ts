import type { DeepLinks } from '@src/adapters/deepLinks';

/** Treats a page address with a fragment as a link, once: a reload does not open it again. */
export const previewDeepLinks: DeepLinks = {
  subscribeToUrls(listener) {
    function reportAddress(): void {
      if (!location.hash) return;
      listener(location.href);
      history.replaceState(null, '', '/');
    }
    reportAddress();
    addEventListener('hashchange', reportAddress);
    return () => removeEventListener('hashchange', reportAddress);
  },
};
