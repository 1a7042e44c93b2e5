import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getMonthOfDate } from '@domain/local-date';
import { BalanceCard } from '@src/components/ledger/BalanceCard';
import { BudgetForm } from '@src/components/ledger/BudgetForm';
import { LedgerMenu } from '@src/components/ledger/LedgerMenu';
import { MonthEntryList } from '@src/components/ledger/MonthEntryList';
import { MonthHero } from '@src/components/ledger/MonthHero';
import { MonthStepper } from '@src/components/ledger/MonthStepper';
import { ScopeTabs } from '@src/components/ledger/ScopeTabs';
import { UpcomingBills } from '@src/components/ledger/UpcomingBills';
import { SpaceHeader } from '@src/components/spaces/SpaceHeader';
import { useLedgerMonth } from '@src/hooks/ledger/useLedgerMonth';
import { useIsSpaceLoaded } from '@src/hooks/sync/useSyncStatus';
import { useToday } from '@src/hooks/useClock';
import { useFormat } from '@src/i18n';
import { useAppNavigation } from '@src/navigation/routes';
import { AddButton, EmptyState, IconButton, QueryFallback, Screen, Sheet } from '@src/ui';

/** The Ledger tab: one month of the shared or the private ledger. */
export function LedgerScreen() {
  const { t } = useTranslation(['ledger', 'common']);
  const navigation = useAppNavigation();
  const { formatMonthYear } = useFormat();
  const currentMonth = getMonthOfDate(useToday());
  const [shared, setShared] = useState(true);
  // Null follows the calendar into the next month.
  const [chosenMonth, setChosenMonth] = useState<string | null>(null);
  const [openSheet, setOpenSheet] = useState<'menu' | 'budget' | null>(null);

  const view = { shared, month: chosenMonth ?? currentMonth };
  const query = useLedgerMonth(view);
  const data = useIsSpaceLoaded('ledgerEntry') ? query.data : undefined;
  const monthName = formatMonthYear(view.month);
  const closeSheet = () => setOpenSheet(null);
  const openBudget = () => setOpenSheet('budget');
  const addEntry = () =>
    navigation.navigate(
      'LedgerEntryEditor',
      data?.closedMonth ? { shared, month: currentMonth } : view,
    );

  const actions = (
    <>
      <IconButton
        icon="pie-chart-outline"
        label={t('summary.title')}
        onPress={() => navigation.navigate('LedgerSummary', view)}
      />
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common:actions.more')}
        onPress={() => setOpenSheet('menu')}
      />
    </>
  );

  return (
    <Screen
      isScrollable={false}
      header={<SpaceHeader title={t('common:tabs.ledger')} actions={actions} />}
      floatingAction={<AddButton label={t('list.add')} onPress={addEntry} />}
    >
      <View className="flex-row flex-wrap items-center px-1 pb-2">
        <ScopeTabs shared={shared} onChange={setShared} />
        <MonthStepper
          month={view.month}
          onChange={(month) => setChosenMonth(month === currentMonth ? null : month)}
        />
      </View>
      {data ? (
        <MonthEntryList
          key={`${data.view.shared} ${data.view.month}`}
          entries={data.entries}
          header={
            <>
              <MonthHero data={data} onSetBudget={openBudget} />
              {data.view.shared && <BalanceCard />}
              {data.view.month === currentMonth && <UpcomingBills shared={data.view.shared} />}
            </>
          }
          emptyState={
            <EmptyState
              isCompact
              illustration="ledger"
              title={t('list.emptyTitle', { month: monthName })}
              message={t(shared ? 'list.emptyShared' : 'list.emptyPrivate')}
              action={
                data.closedMonth ? undefined : { label: t('list.addFirst'), onPress: addEntry }
              }
            />
          }
        />
      ) : (
        <QueryFallback query={query} hasHero className="px-4" />
      )}
      <LedgerMenu
        isVisible={openSheet === 'menu'}
        view={view}
        isMonthClosed={Boolean(data?.closedMonth)}
        onSetBudget={openBudget}
        onClose={closeSheet}
      />
      <Sheet
        isVisible={openSheet === 'budget'}
        title={t('budget.title')}
        message={t('budget.carriesOver', { month: monthName })}
        onClose={closeSheet}
      >
        {data && <BudgetForm data={data} onSaved={closeSheet} />}
      </Sheet>
    </Screen>
  );
}
