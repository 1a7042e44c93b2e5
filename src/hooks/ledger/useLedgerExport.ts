import { useTranslation } from 'react-i18next';

import { formatLedgerCsv } from '@domain/ledger-csv';
import { useAdapters } from '@src/adapters/AdaptersContext';
import { useSession } from '@src/hooks/auth/useSession';
import { useSpaceId } from '@src/hooks/spaces/useSpaceId';
import { usePeople } from '@src/hooks/tree/usePeople';
import { listCountedEntries } from '@src/store/ledger/ledgerQueries';
import { RecordReader } from '@src/store/recordReader';
import { showSnackbar } from '@src/ui';

import { useLedgerKey } from './useLedgerKey';

/** Returns the function that shares a ledger as CSV: one `month`, or without it all of them. */
export function useLedgerExport(shared: boolean): (month?: string) => Promise<void> {
  const { t } = useTranslation('ledger');
  const { files, sharing } = useAdapters();
  const reader = new RecordReader(useSession().database, useSpaceId());
  const ledgerKey = useLedgerKey(shared);
  const { getPerson } = usePeople();

  return async (month) => {
    try {
      const csv = formatLedgerCsv(await listCountedEntries(reader, ledgerKey, month), {
        getPersonName: (personId) => getPerson(personId)?.name ?? '',
        getLabel: (key) => t(key),
      });
      const fileName = `kinyard-${shared ? 'shared' : 'private'}-${month ?? 'all'}.csv`;
      await sharing.shareFile(await files.writeTextFile(fileName, csv), 'text/csv');
    } catch {
      showSnackbar({ message: t('export.failed') });
    }
  };
}
