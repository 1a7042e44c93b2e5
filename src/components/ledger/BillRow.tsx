import { useTranslation } from 'react-i18next';

import { useLedgerText } from '@src/hooks/ledger/useLedgerText';
import { useAppNavigation } from '@src/navigation/routes';
import type { StoredRecord } from '@src/store/records';

import { AmountRow } from './AmountRow';
import { CategoryTile } from './CategoryTile';

interface Props {
  bill: StoredRecord<'recurringBill'>;
}

/** A recurring bill with its schedule. It opens the bill's editor. */
export function BillRow({ bill }: Props) {
  const { t } = useTranslation('ledger');
  const navigation = useAppNavigation();
  const { formatAmount } = useLedgerText();
  const day = t('bills.dayNumber', { count: bill.dayOfMonth, ordinal: true });
  return (
    <AmountRow
      leading={<CategoryTile category={bill.category} />}
      title={bill.name}
      subtitle={bill.active ? t('bills.schedule', { day }) : t('bills.paused')}
      amount={formatAmount(bill.amountMinor, bill.currency)}
      amountTone={bill.active ? 'default' : 'muted'}
      syncState={bill.syncState}
      onPress={() =>
        navigation.navigate('LedgerBillEditor', { shared: bill.shared, billId: bill.id })
      }
    />
  );
}
