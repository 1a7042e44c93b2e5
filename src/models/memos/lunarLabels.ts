import solarLunar from 'solarlunar';

import { addDays, parseDateParts } from '@domain/local-date';
import { convertGregorianToLunar } from '@domain/lunar';
import type { Language } from '@src/i18n/languages';

export interface LunarDayLabel {
  text: string;
  /** True for a festival, a solar term or the first day of a month. */
  isNotable: boolean;
}

const DIGITS = '一二三四五六七八九十';
const MONTH_NAMES = '正二三四五六七八九十冬腊';

/** Two per Gregorian month, from January. */
const SOLAR_TERMS =
  '小寒 大寒 立春 雨水 惊蛰 春分 清明 谷雨 立夏 小满 芒种 夏至 小暑 大暑 立秋 处暑 白露 秋分 寒露 霜降 立冬 小雪 大雪 冬至'.split(
    ' ',
  );

/** By lunar `month-day`. New Year's Eve has no fixed day. */
const FESTIVALS: Record<string, string | undefined> = {
  '1-1': '春节',
  '1-15': '元宵',
  '5-5': '端午',
  '7-7': '七夕',
  '7-15': '中元',
  '8-15': '中秋',
  '9-9': '重阳',
  '12-8': '腊八',
  '12-23': '小年',
};

const SIMPLIFIED_CHARACTERS = '腊闰惊蛰谷满种处节阳';
const TRADITIONAL_CHARACTERS = '臘閏驚蟄穀滿種處節陽';

function convertScript(text: string, language: Language): string {
  if (language !== 'zh-Hant') return text;
  return text.replace(
    /./g,
    (character) => TRADITIONAL_CHARACTERS[SIMPLIFIED_CHARACTERS.indexOf(character)] ?? character,
  );
}

/** 腊月, for `month` 12. */
export function formatLunarMonth(month: number, language: Language, isLeapMonth = false): string {
  return convertScript(`${isLeapMonth ? '闰' : ''}${MONTH_NAMES.charAt(month - 1)}月`, language);
}

/** 初五, for `day` 5. */
export function formatLunarDay(day: number): string {
  if (day === 20) return '二十';
  if (day === 30) return '三十';
  return '初十廿'.charAt(Math.floor((day - 1) / 10)) + DIGITS.charAt((day - 1) % 10);
}

function findSolarTerm(date: string): string | undefined {
  const { year, month, day } = parseDateParts(date);
  const termNumber = [month * 2 - 1, month * 2].find(
    (candidate) => solarLunar.getTerm(year, candidate) === day,
  );
  return termNumber === undefined ? undefined : SOLAR_TERMS[termNumber - 1];
}

function findFestival(date: string): string | undefined {
  const { year, month, day, isLeapMonth } = convertGregorianToLunar(date);
  if (convertGregorianToLunar(addDays(date, 1)).year > year) return '除夕';
  return isLeapMonth ? undefined : FESTIVALS[`${month}-${day}`];
}

/** The lunar month and day of a Gregorian `date`: numerals in English, and 腊月 and 初五 in Chinese. */
export function getLunarDateNames(date: string, language: Language) {
  const { month, day, isLeapMonth } = convertGregorianToLunar(date);
  return language === 'en'
    ? { month: String(month), day: String(day) }
    : { month: formatLunarMonth(month, language, isLeapMonth), day: formatLunarDay(day) };
}

/** What a printed Chinese calendar shows under `date`: festival, solar term, month or day. */
export function getLunarDayLabel(date: string, language: Language): LunarDayLabel {
  const { month, day, isLeapMonth } = convertGregorianToLunar(date);
  const notableText =
    findFestival(date) ??
    findSolarTerm(date) ??
    (day === 1 && formatLunarMonth(month, language, isLeapMonth));
  return {
    text: convertScript(notableText || formatLunarDay(day), language),
    isNotable: Boolean(notableText),
  };
}
