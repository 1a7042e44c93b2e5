import { useTranslation } from 'react-i18next';

import { useFormat, useLanguage } from '@src/i18n';
import type { TextContext } from '@src/models/memos/scheduleText';

/** Returns the memo translations, the formatter and the language. */
export function useTextContext(): TextContext {
  const { t } = useTranslation('memos');
  return { t, format: useFormat(), language: useLanguage() };
}
