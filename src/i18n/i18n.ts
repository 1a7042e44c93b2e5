// Hermes has no Intl.PluralRules, which i18next uses to select `_one` and `_other` keys.
import 'intl-pluralrules';

import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { LANGUAGES, type Language } from '@domain/fields';
import { resolveLanguage } from '@domain/languages';

import { resources } from './resources';

export function getDeviceLanguage(): Language {
  return resolveLanguage(getLocales().map((locale) => locale.languageTag));
}

/** The app's i18next instance, for code outside React. Components use `useTranslation`. */
export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources,
  lng: getDeviceLanguage(),
  supportedLngs: LANGUAGES,
  fallbackLng: 'en',
  load: 'currentOnly',
  ns: Object.keys(resources.en),
  defaultNS: 'common',
  initAsync: false,
  // Translations are rendered as text nodes, never as HTML.
  interpolation: { escapeValue: false },
});

export function getLanguage(): Language {
  return resolveLanguage([i18n.language]);
}

export async function setLanguage(language: Language): Promise<void> {
  await i18n.changeLanguage(language);
}
