import { useSyncExternalStore } from 'react';

import type { Language } from '@domain/fields';

import { getLanguage, i18n } from './i18n';

function subscribeToLanguage(listener: () => void): () => void {
  i18n.on('languageChanged', listener);
  return () => i18n.off('languageChanged', listener);
}

/** Returns the interface language, and renders again when it changes. */
export function useLanguage(): Language {
  return useSyncExternalStore(subscribeToLanguage, getLanguage);
}
