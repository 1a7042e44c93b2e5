import { useState, type ReactNode } from 'react';

import { useMonthPlans } from '@src/hooks/memos/useMonthPlans';
import { useTextContext } from '@src/hooks/memos/useTextContext';
import { useClock } from '@src/hooks/useClock';
import { getDefaultStart } from '@src/models/memos/memoDraft';
import { useAppNavigation } from '@src/navigation/routes';
import { AddButton, ErrorState, Screen } from '@src/ui';

import { PlanList, type PlanSection } from '../list/PlanList';
import { MonthCalendar } from './MonthCalendar';

interface Props {
  header: ReactNode;
}

/** The Memos tab as a month grid above the selected day's plans. */
export function CalendarView({ header }: Props) {
  const { t, format } = useTextContext();
  const navigation = useAppNavigation();
  const clock = useClock();
  const [selectedDate, setSelectedDate] = useState(clock.today);
  const { query, plansByDate, marksByDate } = useMonthPlans(selectedDate, clock.zone);
  const plans = plansByDate.get(selectedDate) ?? [];

  function addMemo() {
    navigation.navigate('MemoEditor', {
      startLocal: getDefaultStart(selectedDate, clock.nowLocal),
    });
  }

  const section: PlanSection = {
    key: 'selectedDay',
    heading: {
      title: format.formatLongDay(selectedDate, clock.today),
      detail: plans.length > 0 ? t('calendar.planCount', { count: plans.length }) : undefined,
    },
    plans,
    lastRow:
      query.isSuccess && plans.length === 0
        ? {
            icon: 'add-circle-outline',
            title: t('calendar.emptyDay'),
            subtitle: t('calendar.addForDay'),
            hasChevron: false,
            onPress: addMemo,
          }
        : undefined,
  };

  return (
    <Screen
      header={header}
      isScrollable={false}
      floatingAction={<AddButton label={t('add')} onPress={addMemo} />}
    >
      <PlanList
        sections={[section]}
        clock={clock}
        header={
          <MonthCalendar
            selectedDate={selectedDate}
            today={clock.today}
            marksByDate={marksByDate}
            onSelect={setSelectedDate}
          />
        }
        footer={query.isError ? <ErrorState onRetry={() => void query.refetch()} /> : null}
      />
    </Screen>
  );
}
