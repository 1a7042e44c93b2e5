import { useMemo } from 'react';

import { addDays, addMonths, getMonthStart } from '@domain/local-date';
import { useSpaceQuery } from '@src/hooks/sync/useRecords';
import { useBirthdays } from '@src/hooks/tree/useBirthdays';
import { groupPlansByDate } from '@src/models/memos/dayPlans';
import { getKind, getKindByKey } from '@src/models/memos/memoKinds';
import { buildDayMarks } from '@src/models/memos/monthGrid';
import { readOccurrences } from '@src/store/memos/occurrenceQueries';

/** Reads the plans and calendar marks of the month that contains `date`, as seen from `zone`. */
export function useMonthPlans(date: string, zone: string) {
  const firstDate = getMonthStart(date);
  const lastDate = addDays(addMonths(firstDate, 1), -1);
  const birthdays = useBirthdays(firstDate, lastDate);
  const query = useSpaceQuery({
    key: ['monthOccurrences', firstDate, zone],
    topics: ['memo', 'occurrenceState'],
    readData: (reader) => readOccurrences(reader, { firstDate, lastDate }, zone),
  });

  const plans = useMemo(() => {
    const plansByDate = groupPlansByDate(query.data ?? [], birthdays);
    const marks = [...plansByDate.values()].flat().map((plan) => {
      const kind =
        plan.type === 'birthday' ? getKindByKey('birthday') : getKind(plan.occurrence.details.kind);
      return { date: plan.date, colorIndex: kind.colorIndex };
    });
    return { plansByDate, marksByDate: buildDayMarks(marks) };
  }, [query.data, birthdays]);

  return { query, ...plans };
}
