import { useTranslation } from 'react-i18next';

import { BillEditor } from '@src/components/ledger/editor/BillEditor';
import { MissingRecordScreen } from '@src/components/ledger/MissingRecordScreen';
import { useOpenedRecord } from '@src/hooks/ledger/useOpenedRecord';
import type { ScreenProps } from '@src/navigation/routes';

/** Opens the bill editor once its bill, if it has one, has been read. */
export function BillEditorScreen({ route: { params } }: ScreenProps<'LedgerBillEditor'>) {
  const { t } = useTranslation('ledger');
  const { record: bill, query } = useOpenedRecord('recurringBill', params.billId);
  if (params.billId && !bill)
    return <MissingRecordScreen query={query} title={t('bills.missingTitle')} />;
  return <BillEditor bill={bill} shared={params.shared} />;
}
