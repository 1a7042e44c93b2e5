import { useTranslation } from 'react-i18next';

import type { Language } from '@domain/fields';

import { getLanguage, i18n } from './i18n';

/** Returns the interface language, and renders again when it changes. */
export function useLanguage(): Language {
  useTranslation(undefined, { i18n });
  return getLanguage();
}
