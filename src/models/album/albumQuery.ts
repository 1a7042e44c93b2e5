import { padNumber } from '@domain/local-date';
import { parseChineseNumeral } from '@src/models/chineseNumerals';

import { normalizeSearchText } from '../searchText';

/** One word or date of a query. An item matches it through any of the three fields. */
export interface AlbumSearchTerm {
  /** A substring of the normalized caption. */
  text: string;
  adderIds: string[];
  /** `YYYY-MM-DD` with `_` for each unspecified digit, as in SQL's LIKE. */
  datePatterns: string[];
}

export interface SearchableAdder {
  userId: string;
  /** The display name and the viewer's address terms. */
  names: string[];
}

type DateParts = Partial<Record<'year' | 'month' | 'day', string>>;

const MONTH_NAMES = [
  'january',
  'february',
  'march',
  'april',
  'may',
  'june',
  'july',
  'august',
  'september',
  'october',
  'november',
  'december',
];
const CHINESE_DIGITS = '一二三四五六七八九';

const YEAR = '(?<year>(?:18|19|20)\\d\\d)';
const MONTH = '(?<month>\\d\\d?)';
const DAY = '(?<day>\\d\\d?)';
const ORDINAL_DAY = `${DAY}(?:st|nd|rd|th)?`;
const MONTH_NAME = `(?<month>${MONTH_NAMES.map((name) => `${name}|${name.slice(0, 3)}`).join('|')}|sept)\\.?`;
const CHINESE_NUMBER = `\\d\\d?|[${CHINESE_DIGITS}十]{1,3}`;
const SEPARATOR = '[-/.]';

/** Longest first. The formats of one row read the same text in different orders. */
const DATE_FORMATS = [
  [`(?:${YEAR} ?年 ?)?(?<month>${CHINESE_NUMBER}) ?月份?(?: ?(?<day>${CHINESE_NUMBER}) ?[日号])?`],
  [`${YEAR} ?年`],
  [`\\b${YEAR}${SEPARATOR}${MONTH}(?:${SEPARATOR}${DAY})?\\b`],
  [`(?<![-/.\\d])${MONTH}${SEPARATOR}${YEAR}\\b`],
  [`${DAY}${SEPARATOR}${MONTH}`, `${MONTH}${SEPARATOR}${DAY}`].map(
    (format) => `\\b${format}(?:${SEPARATOR}${YEAR})?\\b`,
  ),
  [`\\b${ORDINAL_DAY} (?:of )?${MONTH_NAME}(?:,? ${YEAR})?\\b`],
  [`\\b${MONTH_NAME}(?: ${ORDINAL_DAY})?(?:,? ${YEAR})?\\b`],
  [`\\b${YEAR}\\b`],
].map((formats) => formats.map((format) => new RegExp(format)));

/** Reads digits, an English month name, or a Chinese numeral up to 三十一. */
function parseNumber(text: string): number {
  if (/^\d/.test(text)) return Number(text);
  if (/^[a-z]/.test(text)) return MONTH_NAMES.findIndex((name) => name.startsWith(text)) + 1;
  return parseChineseNumeral(text);
}

function createDatePattern({ year = '____', month, day }: DateParts): string {
  const formatPart = (part?: string) => (part ? padNumber(parseNumber(part)) : '__');
  return `${year}-${formatPart(month)}-${formatPart(day)}`;
}

/** Splits `query` into terms, all of which an item must match. */
export function parseAlbumQuery(query: string, adders: SearchableAdder[]): AlbumSearchTerm[] {
  const createTerm = (text: string, datePatterns: string[]): AlbumSearchTerm => ({
    text,
    datePatterns,
    adderIds: adders
      .filter(({ names }) => names.some((name) => normalizeSearchText(name).includes(text)))
      .map(({ userId }) => userId),
  });

  const dateTerms: AlbumSearchTerm[] = [];
  let remainingText = normalizeSearchText(query);
  for (const formats of DATE_FORMATS) {
    const matches = formats.flatMap((format) => {
      const match = format.exec(remainingText);
      return match ? [match] : [];
    });
    const dateText = matches[0]?.[0];
    if (dateText === undefined) continue;
    dateTerms.push(
      createTerm(
        dateText,
        matches.map(({ groups }) => createDatePattern(groups ?? {})),
      ),
    );
    remainingText = remainingText.replace(dateText, ' ');
  }

  const words = remainingText.split(/[ ,、。]/).filter(Boolean);
  return [...dateTerms, ...words.map((word) => createTerm(word, []))];
}
