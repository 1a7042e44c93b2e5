import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MonthHero } from '@src/components/ledger/MonthHero';
import { MonthStepper } from '@src/components/ledger/MonthStepper';
import { MonthClosing } from '@src/components/ledger/summary/MonthClosing';
import { SpendingCharts, TREND_MONTH_COUNT } from '@src/components/ledger/summary/SpendingCharts';
import { useLedgerMonth } from '@src/hooks/ledger/useLedgerMonth';
import { useIsSpaceLoaded } from '@src/hooks/sync/useSyncStatus';
import type { ScreenProps } from '@src/navigation/routes';
import { BarHeader, QueryFallback, Screen } from '@src/ui';

/** A month's charts, and where the month is closed or reopened. */
export function LedgerSummaryScreen({ route: { params } }: ScreenProps<'LedgerSummary'>) {
  const { t } = useTranslation('ledger');
  const [month, setMonth] = useState(params.month);
  const query = useLedgerMonth({ shared: params.shared, month }, TREND_MONTH_COUNT);
  const data = useIsSpaceLoaded('ledgerEntry') ? query.data : undefined;
  return (
    <Screen
      header={
        <BarHeader
          title={t('summary.title')}
          subtitle={t(params.shared ? 'sharedLedger' : 'privateLedger')}
        />
      }
      footer={data && <MonthClosing key={data.view.month} data={data} />}
    >
      <View className="-my-2 items-center">
        <MonthStepper month={month} onChange={setMonth} />
      </View>
      {data ? (
        <>
          <MonthHero data={data} />
          <SpendingCharts data={data} />
        </>
      ) : (
        <QueryFallback query={query} hasHero />
      )}
    </Screen>
  );
}
