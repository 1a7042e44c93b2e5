import { useTranslation } from 'react-i18next';

import { EntryEditor } from '@src/components/ledger/editor/EntryEditor';
import { MissingRecordScreen } from '@src/components/ledger/MissingRecordScreen';
import { useOpenedRecord } from '@src/hooks/ledger/useOpenedRecord';
import { useSpace } from '@src/hooks/spaces/useSpace';
import { useToday } from '@src/hooks/useClock';
import {
  createExpenseForm,
  createRefundForm,
  createRepaymentForm,
  toEntryForm,
} from '@src/models/ledger/entryDefaults';
import type { ScreenProps } from '@src/navigation/routes';

/** Opens the entry editor with the values that the route's parameters call for. */
export function EntryEditorScreen({ route: { params } }: ScreenProps<'LedgerEntryEditor'>) {
  const { t } = useTranslation('ledger');
  const { space, member } = useSpace();
  const today = useToday();
  const { record: entry, query } = useOpenedRecord(
    'ledgerEntry',
    'entryId' in params ? params.entryId : undefined,
  );

  if ('month' in params) {
    return (
      <EntryEditor
        entry={null}
        defaultValues={createExpenseForm(params, today, space.currency, member.personId)}
      />
    );
  }
  if ('repayment' in params) {
    return (
      <EntryEditor entry={null} defaultValues={createRepaymentForm(params.repayment, today)} />
    );
  }
  if (!entry) return <MissingRecordScreen query={query} title={t('detail.missingTitle')} />;
  return params.isRefund ? (
    <EntryEditor entry={null} defaultValues={createRefundForm(entry, today)} />
  ) : (
    <EntryEditor entry={entry} defaultValues={toEntryForm(entry)} />
  );
}
