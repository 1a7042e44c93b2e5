import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { parseAmount } from '@domain/money';
import { useLedgerText } from '@src/hooks/ledger/useLedgerText';
import type { ReceiptReading } from '@src/hooks/ledger/useReceiptReading';
import type { PaymentForm } from '@src/models/ledger/ledgerForms';
import { Banner, Button, Card, ProgressBar, Text } from '@src/ui';

interface Props {
  reading: ReceiptReading;
  values: PaymentForm;
  onChange: (changes: Partial<PaymentForm>) => void;
}

/** The progress of a receipt's reading, then its suggestion or its failure. */
export function ReadingStatus({
  reading: { state, readPhoto, cancelReading },
  values,
  onChange,
}: Props) {
  const { t } = useTranslation(['ledger', 'common']);
  const { formatAmount } = useLedgerText();

  if (state.status === 'reading') {
    const label = t(`receipt.reading.${state.readerName}`);
    return (
      <Card className="flex-row items-center gap-3">
        <View className="flex-1 gap-2">
          <Text variant="callout">{label}</Text>
          <ProgressBar progress={state.progress} label={label} />
        </View>
        <Button
          size="small"
          variant="plain"
          label={t('common:actions.cancel')}
          onPress={cancelReading}
          className="-my-2"
        />
      </Card>
    );
  }

  if (state.status === 'failed') {
    const label = t(
      state.readerName === 'server' ? 'receipt.readOnDevice' : 'common:actions.retry',
    );
    const action = { label, onPress: () => void readPhoto(state.photo, 'device') };
    return (
      <Banner variant="warning" message={t(`receipt.failed.${state.readerName}`)} action={action} />
    );
  }

  if (state.status !== 'done') return null;
  const { amountText, currency } = state;
  if (amountText === null) return <Banner variant="info" message={t('receipt.notFound')} />;

  const amountMinor = parseAmount(amountText, currency) ?? 0;
  return amountMinor === parseAmount(values.amountText, currency) ? (
    <Banner variant="success" message={t('receipt.suggested')} />
  ) : (
    <Banner
      variant="info"
      message={t('receipt.differs', { amount: formatAmount(amountMinor, currency) })}
      action={{ label: t('receipt.use'), onPress: () => onChange({ amountText }) }}
    />
  );
}
