import { parseChineseNumeral } from '@src/models/chineseNumerals';

import {
  createRelativeDayRule,
  resolveDayOfMonth,
  resolveMonthDay,
  resolveWeekday,
  type DateGrammar,
} from './grammar';

const NUMBER = '\\d{1,3}|[二三四五]?十[一二三四五六七八九]?|零?[一二两兩三四五六七八九]|零';
const WEEK = '(?:周|週|星期|礼拜|禮拜)';
const CLASSIFIER = '[个個]?';
const LATER = '[以之]?[后後]';
const DAY_SUFFIX = '[日号號]';
const HOUR_SUFFIX = '[点點]';
const MINUTES = `(半|一刻|三刻|(?:${NUMBER}) ?分|\\d\\d|[二三四五]?十[一二三四五六七八九]?|零[一二三四五六七八九])`;
/** Nouns after which 号 is a label and not a day: 3号线 is metro line 3. */
const NUMBERED_NOUN = '[线線楼樓门門床房院口厅廳桌馆館窗站]|出口|电池|電池|诊室|診室';
const SATURDAY_INDEX = 5;
const SUNDAY_INDEX = 6;
const MINUTES_BY_FRACTION: Record<string, number> = { 半: 30, 一刻: 15, 三刻: 45 };

/** Parses Arabic digits, or Chinese numerals below 100. */
function parseNumber(text = ''): number {
  return /^\d/.test(text) ? parseInt(text, 10) : parseChineseNumeral(text);
}

function parseMinutes(text: string | undefined): number {
  if (text === undefined) return 0;
  return MINUTES_BY_FRACTION[text] ?? parseNumber(text.replace(/ ?分/, ''));
}

/** Matches Simplified and Traditional text alike. */
export const chineseGrammar: DateGrammar = {
  exclusionPattern: new RegExp(
    `昨[天晚日]|前天|(?<![早晚马馬])上${CLASSIFIER}(?:${WEEK}|月)|[农農阴陰旧舊][历曆]`,
  ),
  delayRules: [
    { pattern: new RegExp(`(?<![个個])半${CLASSIFIER}小[时時]${LATER}`), resolve: () => 30 },
    {
      pattern: new RegExp(`(${NUMBER}) ?${CLASSIFIER}(半)?小[时時]${LATER}`),
      resolve: ([count, half]) => parseNumber(count) * 60 + (half ? 30 : 0),
    },
    {
      pattern: new RegExp(`(${NUMBER}) ?分[钟鐘]${LATER}`),
      resolve: ([count]) => parseNumber(count),
    },
  ],
  dayRules: [
    {
      pattern: new RegExp(`(?:(20\\d\\d) ?年 ?)?(${NUMBER}) ?月 ?(${NUMBER}) ?${DAY_SUFFIX}`),
      resolve: ([year, month, day], today) =>
        resolveMonthDay(today, parseNumber(month), parseNumber(day), year),
    },
    {
      pattern: /(\d{1,2})月(\d{1,2})(?!\d)/,
      resolve: ([month, day], today) => resolveMonthDay(today, Number(month), Number(day)),
    },
    {
      pattern: new RegExp(`(下+)${CLASSIFIER}月 ?(${NUMBER}) ?${DAY_SUFFIX}`),
      resolve: ([prefix = '', day], today) =>
        resolveDayOfMonth(today, parseNumber(day), prefix.length),
    },
    createRelativeDayRule(/大[后後]天/, 3),
    createRelativeDayRule(/[后後]天/, 2),
    createRelativeDayRule(/明[天日早晚]/, 1),
    createRelativeDayRule(/今[天日早晚]/, 0),
    {
      pattern: new RegExp(`(${NUMBER}) ?(天|${CLASSIFIER}${WEEK})${LATER}`),
      resolve: ([count, unit], today) => ({
        day: today.add(parseNumber(count) * (unit === '天' ? 1 : 7), 'day'),
      }),
    },
    {
      // The lookahead excludes 每周一次 (once a week) and 这周天气 (this week's weather).
      pattern: new RegExp(`(下*)${CLASSIFIER}${WEEK}([一二三四五六日天末])(?![次气氣])`),
      resolve: ([prefix = '', weekday = ''], today) => {
        const weekendIndex = weekday === '末' ? SATURDAY_INDEX : SUNDAY_INDEX;
        const weekdayIndex = /[日天末]/.test(weekday) ? weekendIndex : parseNumber(weekday) - 1;
        return resolveWeekday(today, weekdayIndex, prefix.length);
      },
    },
    {
      pattern: new RegExp(`(?<![\\d路街道弄巷])(${NUMBER}) ?[号號](?!${NUMBERED_NOUN})`),
      resolve: ([day], today) => resolveDayOfMonth(today, parseNumber(day)),
    },
  ],
  clockRules: [
    {
      pattern: new RegExp(`(${NUMBER}) ?${HOUR_SUFFIX} ?${MINUTES}`),
      resolve: ([hour, minutes]) => ({ hour: parseNumber(hour), minute: parseMinutes(minutes) }),
    },
    {
      // A bare 一点 usually means "a little", and 三点五 is the decimal 3.5.
      pattern: new RegExp(
        `(?:(?<=[午晨])|(?!一${HOUR_SUFFIX}(?![钟鐘整])))(${NUMBER}) ?${HOUR_SUFFIX}(?![\\d五])`,
      ),
      resolve: ([hour]) => ({ hour: parseNumber(hour), minute: 0 }),
    },
  ],
  periodPatterns: [
    [/凌晨|半夜/, 'earlyMorning'],
    [/早上(?!好)|早晨|上午|[今明清]早/, 'morning'],
    [/中午(?!好)/, 'noon'],
    [/下午(?!好)/, 'afternoon'],
    [/晚上(?!好)|[今明傍]晚|夜[里裡]/, 'evening'],
    [/早[饭飯餐]|起床/, 'morning'],
    [/午[饭飯餐]/, 'noon'],
    [/晚[饭飯餐]/, 'evening'],
  ],
};
