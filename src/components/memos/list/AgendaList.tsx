import { addDays } from '@domain/local-date';
import { NotificationsDeniedBanner } from '@src/components/reminders/NotificationsDeniedBanner';
import type { useAgenda } from '@src/hooks/memos/useAgenda';
import { useTextContext } from '@src/hooks/memos/useTextContext';
import { useBirthdays } from '@src/hooks/tree/useBirthdays';
import type { Clock } from '@src/hooks/useClock';
import {
  findNextUp,
  groupPlansByDate,
  MIN_BIRTHDAY_DAY_COUNT,
  toOccurrencePlan,
} from '@src/models/memos/dayPlans';
import { MEMO_FILTERS } from '@src/models/memos/memoFilter';
import { describeDay } from '@src/models/memos/scheduleText';
import type { Agenda } from '@src/store/memos/agendaQueries';
import { Button, Chip, ChipRow, EmptyState } from '@src/ui';

import { NextUpCard } from './NextUpCard';
import { PlanList, type PlanSection } from './PlanList';

interface Props extends Omit<ReturnType<typeof useAgenda>, 'query'> {
  agenda: Agenda;
  clock: Clock;
}

function getLastBirthdayDate({ occurrences, continuation }: Agenda, today: string): string {
  const lastDate = occurrences.at(-1)?.viewerDate ?? today;
  const minimumDate = addDays(today, MIN_BIRTHDAY_DAY_COUNT);
  return continuation === 'scroll' || lastDate > minimumDate ? lastDate : minimumDate;
}

/** The next memo, the filters, what is overdue, and the days ahead. */
export function AgendaList({ agenda, unfilteredAgenda, clock, ...controls }: Props) {
  const context = useTextContext();
  const { t } = context;
  const { today } = clock;
  const birthdays = useBirthdays(today, getLastBirthdayDate(agenda, today));
  const nextUp = findNextUp(unfilteredAgenda?.occurrences ?? [], clock.now);
  const isUnfiltered = agenda.filter === 'all';

  const plansByDate = isUnfiltered
    ? groupPlansByDate(
        agenda.occurrences.filter(({ id }) => id !== nextUp?.id),
        birthdays,
      )
    : groupPlansByDate(agenda.occurrences, []);
  const sections = [...plansByDate].map(([date, plans]): PlanSection => ({
    key: date,
    heading: describeDay(date, today, context),
    plans,
  }));
  if (agenda.filter === 'done') sections.reverse();
  if (isUnfiltered && !plansByDate.has(today)) {
    const title = t(nextUp?.viewerDate === today ? 'list.nothingElseToday' : 'list.nothingToday');
    sections.unshift({
      key: today,
      heading: describeDay(today, today, context),
      plans: [],
      lastRow: { icon: 'cafe-outline', iconTone: 'muted', title },
    });
  }
  if (agenda.overdue.length > 0) {
    sections.unshift({
      key: 'overdue',
      heading: { title: t('list.overdue'), tone: 'warning' },
      plans: agenda.overdue.map(toOccurrencePlan),
      showsDates: true,
      lastRow: agenda.hasMoreOverdue
        ? {
            icon: 'chevron-down',
            title: t('list.showMoreOverdue'),
            hasChevron: false,
            onPress: controls.readMoreOverdue,
          }
        : undefined,
    });
  }

  function renderFooter() {
    if (sections.length === 0) {
      return (
        <EmptyState
          isCompact
          illustration="memos"
          title={t(`empty.${agenda.filter}.title`)}
          message={t(`empty.${agenda.filter}.message`)}
          className="mt-6"
        />
      );
    }
    return agenda.continuation === 'request' ? (
      <Button
        variant="plain"
        label={t('list.showLater')}
        onPress={controls.readNextPage}
        className="mt-2"
      />
    ) : null;
  }

  return (
    <PlanList
      sections={sections}
      clock={clock}
      onEndReached={agenda.continuation === 'scroll' ? controls.readNextPage : undefined}
      footer={renderFooter()}
      header={
        <>
          <NotificationsDeniedBanner className="mb-2 mt-1" />
          {nextUp && <NextUpCard occurrence={nextUp} clock={clock} />}
          <ChipRow isScrollable className="-mb-2">
            {MEMO_FILTERS.map((filter) => (
              <Chip
                key={filter}
                role="radio"
                label={t(`filters.${filter}`)}
                isSelected={filter === controls.filter}
                onPress={() => controls.setFilter(filter)}
              />
            ))}
          </ChipRow>
        </>
      }
    />
  );
}
