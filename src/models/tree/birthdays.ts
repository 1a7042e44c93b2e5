import { formatDateParts, getDaysInMonth, parseDateParts } from '@domain/local-date';
import { convertLunarToGregorian, MAX_LUNAR_YEAR, MIN_LUNAR_YEAR } from '@domain/lunar';
import type { Birthday } from '@domain/tree/person';

/** A lunar year with a leap month has up to 385 days. */
export const MAX_DAYS_BETWEEN_BIRTHDAYS = 385;

export interface BirthdayPerson {
  birthMonth: number | null;
  birthDay: number | null;
  isLunarBirthday: boolean;
  isDeceased: boolean;
}

export interface BirthdayOccurrence<Person> {
  person: Person;
  /** `YYYY-MM-DD`, the same in every time zone. */
  date: string;
}

export function getBirthday(person: BirthdayPerson): Birthday | null {
  const { birthMonth: month, birthDay: day, isLunarBirthday: isLunar } = person;
  return month === null || day === null ? null : { month, day, isLunar };
}

/** A day that the month lacks in `year` (29 February, lunar day 30) falls on its last day. */
function getDateInYear({ month, day, isLunar }: Birthday, year: number): string {
  return isLunar
    ? convertLunarToGregorian({ year, month, day, isLeapMonth: false })
    : formatDateParts({ year, month, day: Math.min(day, getDaysInMonth(year, month)) });
}

/** Returns the birthdays of living people from `firstDate` to `lastDate` inclusive, by date. */
export function listBirthdays<Person extends BirthdayPerson>(
  people: readonly Person[],
  firstDate: string,
  lastDate: string,
): BirthdayOccurrence<Person>[] {
  // The last months of a lunar year fall in the next Gregorian year.
  const firstYear = Math.max(parseDateParts(firstDate).year - 1, MIN_LUNAR_YEAR);
  const lastYear = Math.min(parseDateParts(lastDate).year, MAX_LUNAR_YEAR);
  const years = Array.from({ length: lastYear - firstYear + 1 }, (_, index) => firstYear + index);

  return people
    .flatMap((person) => {
      const birthday = person.isDeceased ? null : getBirthday(person);
      return birthday ? years.map((year) => ({ person, date: getDateInYear(birthday, year) })) : [];
    })
    .filter(({ date }) => date >= firstDate && date <= lastDate)
    .sort((first, second) => first.date.localeCompare(second.date));
}
