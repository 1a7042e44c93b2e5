import { useTranslation } from 'react-i18next';

import { useLedgerText } from '@src/hooks/ledger/useLedgerText';
import { useAppNavigation } from '@src/navigation/routes';
import type { StoredRecord } from '@src/store/records';

import { AmountRow } from './AmountRow';
import { CategoryTile } from './CategoryTile';

const AMOUNT_TONES = { expense: 'default', refund: 'success', repayment: 'muted' } as const;

interface Props {
  entry: StoredRecord<'ledgerEntry'>;
}

/** An entry in the month's list. It opens the entry's detail. */
export function EntryRow({ entry }: Props) {
  const { t } = useTranslation('ledger');
  const navigation = useAppNavigation();
  const { formatAmount, getEntryTitle, describeEntry } = useLedgerText();
  const { kind, amountMinor, currency } = entry;
  return (
    <AmountRow
      leading={<CategoryTile category={entry.category} kind={kind} />}
      title={getEntryTitle(entry)}
      subtitle={describeEntry(entry)}
      marks={[
        ...(entry.receipt
          ? [{ icon: 'receipt-outline', label: t('list.hasReceipt') } as const]
          : []),
        ...(entry.recurringBillId ? [{ icon: 'repeat', label: t('list.fromBill') } as const] : []),
      ]}
      amount={formatAmount(kind === 'refund' ? -amountMinor : amountMinor, currency)}
      amountTone={AMOUNT_TONES[kind]}
      syncState={entry.syncState}
      onPress={() => navigation.navigate('LedgerEntry', { entryId: entry.id })}
    />
  );
}
