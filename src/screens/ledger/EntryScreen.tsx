import { useTranslation } from 'react-i18next';

import { EntryDetails } from '@src/components/ledger/EntryDetails';
import { MissingRecordScreen } from '@src/components/ledger/MissingRecordScreen';
import { RefusalBanner } from '@src/components/sync/RefusalBanner';
import { useCanEdit } from '@src/hooks/ledger/useCanEdit';
import { useEntryActions } from '@src/hooks/ledger/useEntryActions';
import { useIsMonthClosed } from '@src/hooks/ledger/useIsMonthClosed';
import { useRecord } from '@src/hooks/sync/useRecords';
import { useFormat } from '@src/i18n';
import type { ScreenProps } from '@src/navigation/routes';
import {
  Banner,
  BarHeader,
  CardGroup,
  IconButton,
  ListRow,
  Screen,
  showConfirmDialog,
} from '@src/ui';

/** One entry, with Edit, Refund and Delete where they are allowed. */
export function EntryScreen({ navigation, route }: ScreenProps<'LedgerEntry'>) {
  const { t } = useTranslation(['ledger', 'common']);
  const { formatMonthYear } = useFormat();
  const { entryId } = route.params;
  const query = useRecord('ledgerEntry', entryId);
  const entry = query.data ?? null;
  const { deleteEntry, refusedMutations } = useEntryActions(entry);
  const isPermitted = useCanEdit(entry);
  const isClosed = useIsMonthClosed(entry);
  if (!entry) return <MissingRecordScreen query={query} title={t('detail.missingTitle')} />;

  // A refused entry stays editable, so that it can be moved out of a closed month.
  const isRefused = entry.syncState === 'failed';
  const canEdit = isPermitted && (isRefused || !isClosed);
  const canDelete = canEdit && !isRefused;
  const canRefund = entry.kind === 'expense' && !isRefused;

  async function confirmDelete() {
    const dialog = {
      title: t('detail.deleteTitle'),
      message: t('detail.deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    };
    if (!(await showConfirmDialog(dialog))) return;
    await deleteEntry();
    navigation.goBack();
  }

  const editButton = (
    <IconButton
      icon="create-outline"
      label={t('common:actions.edit')}
      onPress={() => navigation.navigate('LedgerEntryEditor', { entryId })}
    />
  );
  return (
    <Screen
      header={
        <BarHeader title={t(`kinds.${entry.kind}`)} action={canEdit ? editButton : undefined} />
      }
    >
      <RefusalBanner mutations={refusedMutations} onDiscarded={navigation.goBack} />
      {isClosed && !isRefused && (
        <Banner
          variant="info"
          icon="lock-closed-outline"
          message={t('month.closedNotice', { month: formatMonthYear(entry.date) })}
        />
      )}
      <EntryDetails entry={entry} />
      {(canRefund || canDelete) && (
        <CardGroup>
          {canRefund && (
            <ListRow
              icon="return-down-back-outline"
              title={t('detail.refund')}
              onPress={() => navigation.navigate('LedgerEntryEditor', { entryId, isRefund: true })}
            />
          )}
          {canDelete && (
            <ListRow
              isDestructive
              icon="trash-outline"
              title={t('detail.delete')}
              onPress={confirmDelete}
            />
          )}
        </CardGroup>
      )}
    </Screen>
  );
}
