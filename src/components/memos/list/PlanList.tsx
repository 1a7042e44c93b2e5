import { FlashList } from '@shopify/flash-list';
import type { ComponentProps, ReactElement } from 'react';

import { useRefreshProps } from '@src/hooks/sync/useSyncStatus';
import type { Clock } from '@src/hooks/useClock';
import type { Plan } from '@src/models/memos/dayPlans';
import { useAppNavigation } from '@src/navigation/routes';
import {
  CardGroupItem,
  getGroupPosition,
  LIST_CONTENT_STYLE,
  ListRow,
  SectionHeader,
  type GroupPosition,
} from '@src/ui';

import { BirthdayRow } from './BirthdayRow';
import { OccurrenceRow } from './OccurrenceRow';

export interface PlanSection {
  key: string;
  heading: ComponentProps<typeof SectionHeader>;
  plans: Plan[];
  /** True where the plans fall on several days. */
  showsDates?: boolean;
  /** A last row of the section's card, such as "Show more". */
  lastRow?: ComponentProps<typeof ListRow>;
}

interface Props {
  sections: PlanSection[];
  clock: Clock;
  header?: ReactElement;
  footer?: ReactElement | null;
  onEndReached?: () => void;
}

type Row = { key: string; section: PlanSection } & (
  { type: 'heading' | 'lastRow' } | { type: 'plan'; plan: Plan; position: GroupPosition }
);

function listRows(section: PlanSection): Row[] {
  const { key, plans, lastRow } = section;
  const rowCount = plans.length + (lastRow ? 1 : 0);
  return [
    { type: 'heading', key, section },
    ...plans.map((plan, index): Row => {
      const position = getGroupPosition(index, rowCount);
      return { type: 'plan', key: plan.key, section, plan, position };
    }),
    ...(lastRow ? [{ type: 'lastRow', key: `${key}/last`, section } as const] : []),
  ];
}

/** A virtualized list of plans under section headings, for the list, the calendar and search. */
export function PlanList({ sections, clock, header, footer, onEndReached }: Props) {
  const navigation = useAppNavigation();
  const refreshProps = useRefreshProps();

  function renderRow({ item: row }: { item: Row }) {
    const { heading, plans, lastRow, showsDates = false } = row.section;
    if (row.type === 'plan') {
      return (
        <CardGroupItem position={row.position}>
          {row.plan.type === 'birthday' ? (
            <BirthdayRow birthday={row.plan.birthday} />
          ) : (
            <OccurrenceRow occurrence={row.plan.occurrence} clock={clock} showsDate={showsDates} />
          )}
        </CardGroupItem>
      );
    }
    return row.type === 'lastRow' && lastRow ? (
      <CardGroupItem position={getGroupPosition(plans.length, plans.length + 1)}>
        <ListRow {...lastRow} />
      </CardGroupItem>
    ) : (
      <SectionHeader {...heading} />
    );
  }

  return (
    <FlashList
      {...refreshProps}
      data={sections.flatMap(listRows)}
      keyExtractor={(row) => row.key}
      getItemType={(row) => (row.type === 'plan' ? row.plan.type : row.type)}
      renderItem={renderRow}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      // A covered screen can measure as empty, which would read on without end.
      onEndReached={() => {
        if (navigation.isFocused()) onEndReached?.();
      }}
      onEndReachedThreshold={1}
      // A change of filter or day replaces the rows, so there is no position to keep.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={LIST_CONTENT_STYLE}
    />
  );
}
