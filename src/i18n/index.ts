export type { Formatter } from './formatter';
export { getDeviceLanguage, getLanguage, i18n, setLanguage } from './i18n';
export { LANGUAGE_NAMES, LANGUAGES, type Language } from './languages';
export { getTextIssueMessage } from './textIssues';
export { getFormatter, useFormat } from './useFormat';
export { useLanguage } from './useLanguage';
