import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatAmountText } from '@domain/money';
import { useLedgerText } from '@src/hooks/ledger/useLedgerText';
import type { AmountInputError } from '@src/models/ledger/splitDraft';
import { FieldError, Input, Text } from '@src/ui';

interface Props {
  value: string;
  currency: string;
  error: AmountInputError | null;
  onChange: (text: string) => void;
  autoFocus?: boolean;
  /** Replaces the currency's code after the input. */
  trailing?: ReactNode;
}

/** The large amount field at the top of a card. */
export function AmountInput({ value, currency, error, onChange, autoFocus, trailing }: Props) {
  const { t } = useTranslation('ledger');
  const { describeAmountError } = useLedgerText();
  return (
    <View className="px-3.5 pb-1.5 pt-3.5">
      <Text variant="overline" tone={error ? 'danger' : 'muted'}>
        {t('columns.amount')}
      </Text>
      <View className="flex-row items-center gap-3">
        <Input
          label={t('columns.amount')}
          variant="display"
          inputMode="decimal"
          autoFocus={autoFocus}
          placeholder={formatAmountText(0, currency)}
          value={value}
          onChangeText={onChange}
          className="min-h-[52px] flex-1 p-0"
        />
        {trailing ?? (
          <Text variant="label" tone="muted">
            {currency}
          </Text>
        )}
      </View>
      <FieldError message={error && describeAmountError(error, currency)} className="pb-2" />
    </View>
  );
}
