import { useTranslation } from 'react-i18next';

import type { Birthday } from '@domain/tree/person';
import { useFormat, useLanguage } from '@src/i18n';
import { formatLunarDay, formatLunarMonth } from '@src/models/memos/lunarLabels';

/** Words a birthday and its parts in either calendar. Chinese has names for lunar months and days. */
export function useBirthdayText() {
  const { t } = useTranslation('tree');
  const language = useLanguage();
  const format = useFormat();
  const isChinese = language !== 'en';

  const getLunarMonth = (month: number) => (isChinese ? formatLunarMonth(month, language) : month);
  const formatDay = (day: number, isLunar: boolean) =>
    isLunar && isChinese ? formatLunarDay(day) : String(day);

  return {
    formatDay,
    formatMonth: (month: number, isLunar: boolean, width: 'short' | 'long') =>
      isLunar
        ? t('birthday.lunarMonth', { month: getLunarMonth(month) })
        : format.formatMonth(month, width),
    formatBirthday: ({ month, day, isLunar }: Birthday) =>
      isLunar
        ? t('birthday.lunarDate', { month: getLunarMonth(month), day: formatDay(day, true) })
        : format.formatMonthDay(month, day, 'long'),
  };
}
