import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';

import { BillRow } from '@src/components/ledger/BillRow';
import { SyncBanner } from '@src/components/sync/SyncBanner';
import { useBills } from '@src/hooks/ledger/useBills';
import { useLedgerText } from '@src/hooks/ledger/useLedgerText';
import { sumSpendingBy } from '@src/models/ledger/spending';
import type { ScreenProps } from '@src/navigation/routes';
import {
  AddButton,
  BarHeader,
  CardGroupItem,
  EmptyState,
  getGroupPosition,
  LIST_CONTENT_STYLE,
  QueryFallback,
  Screen,
  SectionHeader,
} from '@src/ui';

/** Every recurring bill of one ledger. */
export function BillsScreen({ navigation, route }: ScreenProps<'LedgerBills'>) {
  const { t } = useTranslation('ledger');
  const { shared } = route.params;
  const query = useBills(shared);
  const bills = query.data;
  const { formatTotals } = useLedgerText();
  const activePayments = (bills ?? [])
    .filter((bill) => bill.active)
    .map((bill) => ({ ...bill, kind: 'expense' as const }));
  const addBill = {
    label: t('bills.add'),
    onPress: () => navigation.navigate('LedgerBillEditor', { shared }),
  };

  function renderBills() {
    if (!bills) return <QueryFallback query={query} className="px-4" />;
    if (bills.length === 0) {
      return (
        <EmptyState
          illustration="calendar"
          title={t('bills.emptyTitle')}
          message={t('bills.emptyMessage')}
          action={{ ...addBill, icon: 'add' }}
        />
      );
    }
    return (
      <FlashList
        data={bills}
        keyExtractor={(bill) => bill.id}
        contentContainerStyle={LIST_CONTENT_STYLE}
        ListHeaderComponent={
          <SectionHeader
            title={t('bills.everyMonth')}
            detail={formatTotals(sumSpendingBy(activePayments, 'currency'))}
          />
        }
        renderItem={({ item, index }) => (
          <CardGroupItem position={getGroupPosition(index, bills.length)}>
            <BillRow bill={item} />
          </CardGroupItem>
        )}
      />
    );
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <BarHeader
          title={t('bills.title')}
          subtitle={t(shared ? 'sharedLedger' : 'privateLedger')}
        />
      }
      floatingAction={bills?.length ? <AddButton {...addBill} /> : undefined}
    >
      <SyncBanner />
      {renderBills()}
    </Screen>
  );
}
