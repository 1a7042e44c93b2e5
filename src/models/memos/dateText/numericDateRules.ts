import { resolveMonthDay, type DayMatch, type Rule } from './grammar';

const MONTH_COUNT = 12;
const NUMBER_START = '(?<![\\d/.:-])';
const NUMBER_END = '(?![\\d/]|\\.\\d)';
const MONTH_NUMBER = '(?:0?[1-9]|1[0-2])';
const DAY_ABOVE_MONTH_COUNT = '(?:1[3-9]|2\\d|3[01])';
/** Units after which two numbers are a fraction: 3/16 inch. */
const UNIT = ' ?(?:"|inch|mm\\b|英?寸|吋)';
/** What follows a date, and not a fraction: a time, punctuation or the end. */
const DATE_END = ' ?(?:$|[,;]|(?:at )?\\d|[上中下]午|[早晚]上)';

/** Two numbers can be day and month, or month and day. Returns null unless one reading remains. */
const resolveDayAndMonth: Rule<DayMatch>['resolve'] = ([first, second, year], today) => {
  const month = Math.min(Number(first), Number(second));
  const day = Math.max(Number(first), Number(second));
  if (day <= MONTH_COUNT && day !== month) return null;
  return resolveMonthDay(today, month, day, year?.padStart(4, '20'));
};

/** Dates in digits alone, which are written alike in every language. */
export const numericDateRules: Rule<DayMatch>[] = [
  {
    pattern: /\b(20\d\d)[-/.](\d{1,2})[-/.](\d{1,2})(?:\b|t(?=\d))/,
    resolve: ([year, month, day], today) =>
      resolveMonthDay(today, Number(month), Number(day), year),
  },
  {
    pattern: new RegExp(
      `${NUMBER_START}(\\d{1,2})[-/.](\\d{1,2})[-/.](20\\d\\d|(?<=/)\\d\\d)${NUMBER_END}`,
    ),
    resolve: resolveDayAndMonth,
  },
  {
    // 24/7 means "always".
    pattern: new RegExp(
      `${NUMBER_START}(?!24/7)(?=${DAY_ABOVE_MONTH_COUNT}/${MONTH_NUMBER}\\b|${MONTH_NUMBER}/${DAY_ABOVE_MONTH_COUNT})(\\d+)/(\\d{1,2})${NUMBER_END}(?!${UNIT})`,
    ),
    resolve: resolveDayAndMonth,
  },
  {
    // An ambiguous date rules out a suggestion: "3/4 at 3pm" does not mean today.
    pattern: new RegExp(
      `${NUMBER_START}${MONTH_NUMBER}/${MONTH_NUMBER}${NUMBER_END}(?=${DATE_END})`,
    ),
    resolve: () => null,
  },
];
