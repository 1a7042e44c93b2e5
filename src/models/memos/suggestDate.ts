import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc';

import { chineseGrammar } from './dateText/chineseGrammar';
import { englishGrammar } from './dateText/englishGrammar';
import type { ClockMatch, DayPeriod, Rule } from './dateText/grammar';
import { numericDateRules } from './dateText/numericDateRules';

dayjs.extend(utc);

export interface DateSuggestion {
  /** Wall-clock time, 'YYYY-MM-DDTHH:mm', in the zone of `nowLocal`. */
  startLocal: string;
  /** False where the text names only a day; `startLocal` is then 09:00 on that day. */
  hasTime: boolean;
}

const GRAMMARS = [englishGrammar, chineseGrammar];
const DELAY_RULES = GRAMMARS.flatMap((grammar) => grammar.delayRules);
const DAY_RULES = [...numericDateRules, ...GRAMMARS.flatMap((grammar) => grammar.dayRules)];
const CLOCK_RULES = GRAMMARS.flatMap((grammar) => grammar.clockRules);
const PERIOD_PATTERNS = GRAMMARS.flatMap((grammar) => grammar.periodPatterns);

const MAX_SCANNED_LENGTH = 500;
const FIRST_MORNING_HOUR = 7;
const DEFAULT_HOUR = 9;
const DEFAULT_HOUR_BY_PERIOD: Record<DayPeriod, number> = {
  earlyMorning: 6,
  morning: 9,
  noon: 12,
  afternoon: 15,
  evening: 19,
};

/** Applies the first matching rule. `remainingText` is `text` without the match. */
function applyRules<Result>(rules: Rule<Result>[], text: string, today: Dayjs) {
  for (const { pattern, resolve } of rules) {
    const match = pattern.exec(text);
    if (match) {
      return { result: resolve(match.slice(1), today), remainingText: text.replace(pattern, ';') };
    }
  }
  return null;
}

/** Returns the possible hours since midnight, most likely first. 24 or more is the next day. */
function listCandidateHours({ hour, is24Hour }: ClockMatch, period?: DayPeriod): number[] {
  if (is24Hour || hour === 0 || hour > 12) return [hour];
  switch (period) {
    case 'earlyMorning':
      return [hour % 12];
    case 'morning':
      return [hour];
    case 'noon':
      return [hour < 10 ? hour + 12 : hour];
    case 'afternoon':
      return [(hour % 12) + 12];
    case 'evening':
      return [hour < 4 ? hour + 24 : hour + 12];
    case undefined:
      if (hour === 12) return [hour];
      return hour < FIRST_MORNING_HOUR ? [hour + 12] : [hour, hour + 12];
  }
}

function createSuggestion(start: Dayjs, hasTime: boolean): DateSuggestion {
  return { startLocal: start.format('YYYY-MM-DDTHH:mm'), hasTime };
}

/**
 * Finds an upcoming date and time in English, Simplified Chinese or Traditional Chinese text.
 * Returns null where there is none, or where it is past or impossible.
 *
 * @param nowLocal The wall-clock time at which `text` was written, 'YYYY-MM-DDTHH:mm'.
 */
export function suggestDate(text: string, nowLocal: string): DateSuggestion | null {
  const normalizedText = text
    .slice(0, MAX_SCANNED_LENGTH)
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\s+/g, ' ');
  if (GRAMMARS.some((grammar) => grammar.exclusionPattern.test(normalizedText))) return null;

  // UTC mode makes the arithmetic independent of the device's daylight-saving rules.
  const now = dayjs.utc(nowLocal);
  const today = now.startOf('day');
  const delayMinutes = applyRules(DELAY_RULES, normalizedText, today)?.result;
  if (delayMinutes) return createSuggestion(now.add(delayMinutes, 'minute'), true);

  const dayMatch = applyRules(DAY_RULES, normalizedText, today);
  if (dayMatch?.result === null) return null;
  const namedDay = dayMatch?.result;
  const clock = applyRules(CLOCK_RULES, dayMatch?.remainingText ?? normalizedText, today)?.result;
  const period = PERIOD_PATTERNS.find(([pattern]) => pattern.test(normalizedText))?.[1];

  if (!clock) {
    if (!namedDay) return null;
    const start = namedDay.day.hour(period ? DEFAULT_HOUR_BY_PERIOD[period] : DEFAULT_HOUR);
    return period && start.isAfter(now)
      ? createSuggestion(start, true)
      : createSuggestion(start.hour(DEFAULT_HOUR), false);
  }

  if (clock.hour > 24 || clock.minute > 59) return null;
  const days = namedDay ? [namedDay.day] : [today, today.add(1, 'day')];
  if (namedDay?.isWeekly) days.push(namedDay.day.add(1, 'week'));
  const hours = listCandidateHours(clock, clock.period ?? period);
  const start = days
    .flatMap((day) => hours.map((hour) => day.add(hour * 60 + clock.minute, 'minute')))
    .find((candidate) => candidate.isAfter(now));
  return start ? createSuggestion(start, true) : null;
}
