import { LANGUAGES, type Language } from '@domain/fields';

export { LANGUAGES, type Language };

/** Each language's name in that language, so that it is readable under any current language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  'zh-Hans': '简体中文',
  'zh-Hant': '繁體中文',
};

const TRADITIONAL_REGION_CODES = ['TW', 'HK', 'MO'];

/** Returns the first supported language among BCP 47 `languageTags`, or English. */
export function resolveLanguage(languageTags: readonly string[]): Language {
  for (const languageTag of languageTags) {
    const [languageCode, ...subtags] = languageTag.split('-');
    if (languageCode === 'en') return 'en';
    if (languageCode !== 'zh') continue;
    if (subtags.includes('Hans')) return 'zh-Hans';
    const isTraditional = subtags.some(
      (subtag) => subtag === 'Hant' || TRADITIONAL_REGION_CODES.includes(subtag),
    );
    return isTraditional ? 'zh-Hant' : 'zh-Hans';
  }
  return 'en';
}
