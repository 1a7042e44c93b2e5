import { useTranslation } from 'react-i18next';

import type { Language } from '@domain/fields';

import { resolveLanguage } from './languages';

/** Returns the interface language, and renders again when it changes. */
export function useLanguage(): Language {
  const { i18n } = useTranslation();
  return resolveLanguage([i18n.language]);
}
