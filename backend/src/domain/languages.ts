import type { Language } from './fields.ts';

const TRADITIONAL_SUBTAGS = ['hant', 'tw', 'hk', 'mo'];

/** Returns the first supported language among BCP 47 `languageTags`, or English. */
export function resolveLanguage(languageTags: readonly string[]): Language {
  for (const languageTag of languageTags) {
    const [languageCode, ...subtags] = languageTag.toLowerCase().split('-');
    if (languageCode === 'en') return 'en';
    if (languageCode !== 'zh') continue;
    if (subtags.includes('hans')) return 'zh-Hans';
    return subtags.some((subtag) => TRADITIONAL_SUBTAGS.includes(subtag)) ? 'zh-Hant' : 'zh-Hans';
  }
  return 'en';
}
