import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MediaImage } from '@src/components/media/MediaImage';
import { useLedgerText } from '@src/hooks/ledger/useLedgerText';
import { usePeople } from '@src/hooks/tree/usePeople';
import { useFormat } from '@src/i18n';
import { useAppNavigation } from '@src/navigation/routes';
import type { StoredRecord } from '@src/store/records';
import { Card, CardGroup, ListRow, SectionHeader, Tag, Text } from '@src/ui';

import { CategoryTile } from './CategoryTile';
import { PersonAmountRow } from './PersonAmountRow';

interface Props {
  entry: StoredRecord<'ledgerEntry'>;
}

/** Everything that an entry holds: its amount, facts, split and receipt. */
export function EntryDetails({ entry }: Props) {
  const { t } = useTranslation('ledger');
  const navigation = useAppNavigation();
  const { formatLongDay } = useFormat();
  const { formatAmount, getEntryTitle } = useLedgerText();
  const { getPerson, getUserLabel } = usePeople();
  const { kind, category, currency, shared, splits, receipt } = entry;

  return (
    <>
      <View className="items-center gap-1 pb-2 pt-1">
        <CategoryTile category={category} kind={kind} size={56} />
        <Text role="heading" variant="barTitle" className="pt-2 text-center">
          {getEntryTitle(entry)}
        </Text>
        <Text
          variant="display"
          tone={kind === 'refund' ? 'success' : 'default'}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {formatAmount(entry.amountMinor, currency)}
        </Text>
        <View className="flex-row flex-wrap justify-center gap-2">
          {kind === 'refund' && <Tag label={t('kinds.refund')} tone="success" />}
          {!shared && <Tag label={t('editor.private')} icon="lock-closed-outline" />}
          {entry.recurringBillId !== null && <Tag label={t('list.fromBill')} icon="repeat" />}
          {entry.syncState === 'pending' && (
            <Tag label={t('list.pending')} icon="time-outline" tone="warning" />
          )}
        </View>
      </View>
      <CardGroup>
        <ListRow
          icon="calendar-outline"
          title={t('columns.date')}
          value={formatLongDay(entry.date)}
        />
        {kind !== 'repayment' && (
          <ListRow
            icon="pricetag-outline"
            title={t('columns.category')}
            value={t(`categories.${category}`)}
          />
        )}
        {shared && (
          <ListRow
            icon="wallet-outline"
            title={t(kind === 'refund' ? 'editor.refundedTo' : 'columns.payer')}
            value={getPerson(entry.payerPersonId)?.label}
          />
        )}
        {shared && (
          <ListRow
            icon="create-outline"
            title={t('detail.addedBy')}
            value={getUserLabel(entry.ownerId)}
          />
        )}
      </CardGroup>
      {splits.length > 0 && (
        <>
          <SectionHeader
            title={t(kind === 'repayment' ? 'editor.paidTo' : 'columns.split')}
            className="-mb-1 mt-1"
          />
          <CardGroup>
            {splits.map(({ personId, amountMinor }) => (
              <PersonAmountRow
                key={personId}
                personId={personId}
                amountMinor={amountMinor}
                currency={currency}
              />
            ))}
          </CardGroup>
        </>
      )}
      {receipt && (
        <>
          <SectionHeader title={t('receipt.title')} className="-mb-1 mt-1" />
          <Card
            isPadded={false}
            accessibilityLabel={t('receipt.title')}
            onPress={() => navigation.navigate('MediaViewer', { media: receipt })}
          >
            <MediaImage media={receipt} className="h-44" />
          </Card>
        </>
      )}
    </>
  );
}
