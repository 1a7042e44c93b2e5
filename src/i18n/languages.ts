import { LANGUAGES, type Language } from '@domain/fields';

export { LANGUAGES, type Language };

/** Each language's name in that language, so that it is readable under any current language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  'zh-Hans': '简体中文',
  'zh-Hant': '繁體中文',
};
