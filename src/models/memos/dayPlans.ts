import { MINUTE_MS } from '@domain/local-date';
import type { MemoOccurrence } from '@domain/memos/memo-occurrences';
import type { Relative } from '@src/models/tree/familyDirectory';

export interface BirthdayPlan {
  person: Relative;
  date: string;
  title: string;
}

/** A row of the list or the calendar. */
export type Plan = { key: string; date: string } & (
  { type: 'occurrence'; occurrence: MemoOccurrence } | { type: 'birthday'; birthday: BirthdayPlan }
);

/** Birthdays show this far ahead even where no memo does. */
export const MIN_BIRTHDAY_DAY_COUNT = 30;

/** A memo stays "next" this long after its start, since that is when people mark it done. */
const NEXT_UP_GRACE_MS = 30 * MINUTE_MS;

export function toOccurrencePlan(occurrence: MemoOccurrence) {
  return {
    type: 'occurrence',
    key: occurrence.id,
    date: occurrence.viewerDate,
    occurrence,
  } as const;
}

/** Groups plans by ascending day. A day's birthdays precede its `occurrences`, which keep their order. */
export function groupPlansByDate(
  occurrences: MemoOccurrence[],
  birthdays: readonly BirthdayPlan[],
): Map<string, Plan[]> {
  const plans: Plan[] = [
    ...birthdays.map((birthday) => ({
      type: 'birthday' as const,
      key: `${birthday.person.id}_${birthday.date}`,
      date: birthday.date,
      birthday,
    })),
    ...occurrences.map(toOccurrencePlan),
  ];
  const dates = [...new Set(plans.map((plan) => plan.date))].sort();
  const plansByDate = new Map<string, Plan[]>(dates.map((date) => [date, []]));
  for (const plan of plans) plansByDate.get(plan.date)?.push(plan);
  return plansByDate;
}

/**
 * The open occurrence to show first: that of the earliest day, where one with a time precedes an
 * all-day one. `occurrences` are ascending from today.
 */
export function findNextUp(occurrences: MemoOccurrence[], now: Date): MemoOccurrence | null {
  const candidates = occurrences.filter(
    ({ status, details, startAt }) =>
      status === 'open' &&
      (details.isAllDay || Date.parse(startAt) >= now.getTime() - NEXT_UP_GRACE_MS),
  );
  const [first] = candidates;
  if (!first) return null;
  return (
    candidates.find(
      ({ viewerDate, details }) => viewerDate === first.viewerDate && !details.isAllDay,
    ) ?? first
  );
}
