import {
  createRelativeDayRule,
  resolveDayOfMonth,
  resolveMonthDay,
  resolveWeekday,
  type DateGrammar,
  type DayPeriod,
} from './grammar';

const NUMBER_WORDS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');
const MONTH_PREFIXES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const WEEKDAY_PREFIXES = 'mon tue wed thu fri sat sun'.split(' ');
const SATURDAY_INDEX = 5;

const NUMBER = `\\d{1,3}|${NUMBER_WORDS.join('|')}`;
const MONTH =
  'jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?';
const WEEKDAY =
  'mon(?:day)?|tue(?:s|sday)?|wed(?:s|nesday)?|thu(?:r|rs|rsday)?|fri(?:day)?|saturday|sunday';
/** "sat" and "sun" are ordinary words, so they count only after a preposition or before a time. */
const WEEKEND_ABBREVIATION =
  '(?<=\\b(?:on|by|this|next|every) )(?:sat|sun)|(?:sat|sun)(?= (?:\\d|at \\d|morning|afternoon|evening|night))';
const ORDINAL_SUFFIX = '(?:st|nd|rd|th)';
const MERIDIEM = ' ?([ap])\\.?m\\b';
const CLOCK = '(\\d{1,2})(?:[:.](\\d{2}))?';
const OPTIONAL_YEAR = '(?:,? (20\\d\\d)\\b)?';
/** What may follow a bare number for it to be a time or a day: "at 3", but not "at 3 Oak Lane". */
const PHRASE_END = '(?= *(?:$|[,;!?]|\\.(?!\\d)|(?:on|in|at|to|for|with|and|this|next)\\b))';

function parseNumber(text = ''): number {
  if (text === 'a' || text === 'an') return 1;
  return NUMBER_WORDS.includes(text) ? NUMBER_WORDS.indexOf(text) + 1 : Number(text);
}

function parseMonth(text = ''): number {
  return MONTH_PREFIXES.indexOf(text.slice(0, 3)) + 1;
}

function parseMeridiem(letter: string | undefined): DayPeriod {
  return letter === 'p' ? 'afternoon' : 'earlyMorning';
}

/** Matches lower-case text. */
export const englishGrammar: DateGrammar = {
  exclusionPattern: new RegExp(`\\b(?:yesterday|ago|last (?:night|week|month|${WEEKDAY}))\\b`),
  delayRules: [
    { pattern: /\bin half an hour\b/, resolve: () => 30 },
    {
      pattern: new RegExp(`\\bin (an?|${NUMBER}) ?(min(?:ute)?|h(?:ou)?r)s?\\b`),
      resolve: ([count, unit]) => parseNumber(count) * (unit?.startsWith('h') ? 60 : 1),
    },
  ],
  dayRules: [
    {
      pattern: new RegExp(
        `(?<![\\d:.])\\b(\\d{1,2})${ORDINAL_SUFFIX}? (?:of )?(${MONTH})\\b${OPTIONAL_YEAR}`,
      ),
      resolve: ([day, month, year], today) =>
        resolveMonthDay(today, parseMonth(month), Number(day), year),
    },
    {
      pattern: new RegExp(
        `\\b(${MONTH})\\.? (\\d{1,2})${ORDINAL_SUFFIX}?\\b(?!:| ?[ap]m\\b)${OPTIONAL_YEAR}`,
      ),
      resolve: ([month, day, year], today) =>
        resolveMonthDay(today, parseMonth(month), Number(day), year),
    },
    {
      pattern: new RegExp(
        `\\b(?:the|${WEEKDAY}) (\\d{1,2})${ORDINAL_SUFFIX}(?:${PHRASE_END}|(?= \\d))`,
      ),
      resolve: ([day], today) => resolveDayOfMonth(today, Number(day)),
    },
    createRelativeDayRule(/\bday after tomorrow\b/, 2),
    createRelativeDayRule(/\b(?:tomorrow|tmrw?)\b/, 1),
    createRelativeDayRule(/\b(?:today|tonight|this (?:morning|afternoon|evening))\b/, 0),
    {
      pattern: new RegExp(`\\bin (a|${NUMBER}) (day|week)s?\\b`),
      resolve: ([count, unit], today) => ({
        day: today.add(parseNumber(count) * (unit === 'week' ? 7 : 1), 'day'),
      }),
    },
    {
      pattern: new RegExp(
        `\\b(next (?:week,? )?(?:on )?)?(${WEEKDAY}|${WEEKEND_ABBREVIATION})\\b( next week)?`,
      ),
      resolve: ([prefix, weekday = '', suffix], today) =>
        resolveWeekday(
          today,
          WEEKDAY_PREFIXES.indexOf(weekday.slice(0, 3)),
          prefix || suffix ? 1 : 0,
        ),
    },
    {
      pattern: /\b(this|next) weekend\b/,
      resolve: ([week], today) => resolveWeekday(today, SATURDAY_INDEX, week === 'next' ? 1 : 0),
    },
  ],
  clockRules: [
    {
      // The start of a range: "5-6pm" is 17:00, and "11-1pm" is 11:00.
      pattern: new RegExp(`\\b${CLOCK} ?(?:-|–|to) ?${CLOCK}${MERIDIEM}`),
      resolve: ([hour, minute, endHour, , meridiem]) => ({
        hour: Number(hour),
        minute: Number(minute ?? 0),
        period: Number(hour) % 12 > Number(endHour) % 12 ? undefined : parseMeridiem(meridiem),
      }),
    },
    {
      pattern: new RegExp(`\\b${CLOCK}${MERIDIEM}`),
      resolve: ([hour, minute, meridiem]) => ({
        hour: Number(hour),
        minute: Number(minute ?? 0),
        period: parseMeridiem(meridiem),
      }),
    },
    {
      pattern: /(?:\b|^)(?:(\d{1,2}):|at (\d{1,2})\.)(\d{2})(?!\d)/,
      resolve: ([colonHour, dotHour, minute]) => {
        const hour = colonHour ?? dotHour ?? '';
        return { hour: Number(hour), minute: Number(minute), is24Hour: hour.startsWith('0') };
      },
    },
    {
      pattern: new RegExp(`\\b(half past|quarter past|quarter to) (${NUMBER})\\b`),
      resolve: ([fraction, hour]) =>
        fraction === 'quarter to'
          ? { hour: parseNumber(hour) - 1 || 12, minute: 45 }
          : { hour: parseNumber(hour), minute: fraction === 'half past' ? 30 : 15 },
    },
    {
      pattern: new RegExp(`\\b(${NUMBER}) o['’]?clock\\b|\\bat (${NUMBER})\\b${PHRASE_END}`),
      resolve: ([clockHour, bareHour]) => ({ hour: parseNumber(clockHour ?? bareHour), minute: 0 }),
    },
    { pattern: /\b(?:noon|midday)\b/, resolve: () => ({ hour: 12, minute: 0, period: 'noon' }) },
    { pattern: /\bmidnight\b/, resolve: () => ({ hour: 12, minute: 0, period: 'evening' }) },
  ],
  periodPatterns: [
    [/\b(?:(?<!good )morning|breakfast|wake)\b/, 'morning'],
    [/\blunch\b/, 'noon'],
    [/\b(?<!good )afternoon\b/, 'afternoon'],
    [/\b(?:(?<!good )(?:evening|night)|tonight|dinner|supper)\b/, 'evening'],
  ],
};
