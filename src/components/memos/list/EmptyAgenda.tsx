import type { ReactNode } from 'react';

import { addDays } from '@domain/local-date';
import { useTextContext } from '@src/hooks/memos/useTextContext';
import { useBirthdays } from '@src/hooks/tree/useBirthdays';
import type { Clock } from '@src/hooks/useClock';
import { groupPlansByDate, MIN_BIRTHDAY_DAY_COUNT } from '@src/models/memos/dayPlans';
import { describeDay } from '@src/models/memos/scheduleText';
import { Screen } from '@src/ui';

import { FirstMemoPrompt } from './FirstMemoPrompt';
import { PlanList } from './PlanList';

interface Props {
  header: ReactNode;
  clock: Clock;
}

/** The list of a space without memos: the prompt for the first, then the coming birthdays. */
export function EmptyAgenda({ header, clock }: Props) {
  const context = useTextContext();
  const { today } = clock;
  const birthdays = useBirthdays(today, addDays(today, MIN_BIRTHDAY_DAY_COUNT));
  if (birthdays.length === 0) {
    return (
      <Screen header={header}>
        <FirstMemoPrompt />
      </Screen>
    );
  }

  const sections = [...groupPlansByDate([], birthdays)].map(([date, plans]) => ({
    key: date,
    heading: describeDay(date, today, context),
    plans,
  }));
  return (
    <Screen header={header} isScrollable={false}>
      <PlanList sections={sections} clock={clock} header={<FirstMemoPrompt isCompact />} />
    </Screen>
  );
}
