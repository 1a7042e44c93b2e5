export type { DateInput } from './dateFormatter';
export type { Formatter } from './formatter';
export { getDeviceLanguage, getLanguage, i18n, setLanguage } from './i18n';
export { LANGUAGE_NAMES, LANGUAGES, type Language } from './languages';
export { getFormatter, useFormat } from './useFormat';
export { useLanguage } from './useLanguage';
