import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { PaymentForm } from '@src/models/ledger/ledgerForms';
import { findAmountError } from '@src/models/ledger/splitDraft';
import { Chip, Sheet } from '@src/ui';

import { AmountInput } from './AmountInput';
import { CurrencyList } from './CurrencyList';

interface Props {
  values: PaymentForm;
  hasError: boolean;
  onChange: (changes: Partial<PaymentForm>) => void;
  autoFocus: boolean;
}

/** A payment's amount and currency. */
export function AmountField({
  values: { amountText, currency },
  hasError,
  onChange,
  autoFocus,
}: Props) {
  const { t } = useTranslation('ledger');
  const [isChoosingCurrency, setChoosingCurrency] = useState(false);
  const title = t('columns.currency');

  function openCurrencyList() {
    Keyboard.dismiss();
    setChoosingCurrency(true);
  }

  function selectCurrency(code: string) {
    onChange({ currency: code });
    setChoosingCurrency(false);
  }

  return (
    <>
      <AmountInput
        value={amountText}
        currency={currency}
        error={hasError ? findAmountError(amountText, currency) : null}
        onChange={(text) => onChange({ amountText: text })}
        autoFocus={autoFocus}
        trailing={
          <Chip
            variant="tonal"
            label={currency}
            accessibilityLabel={`${title}, ${currency}`}
            trailingIcon="chevron-down"
            onPress={openCurrencyList}
          />
        }
      />
      <Sheet
        isVisible={isChoosingCurrency}
        isScrollable={false}
        title={title}
        onClose={() => setChoosingCurrency(false)}
      >
        <CurrencyList value={currency} onSelect={selectCurrency} />
      </Sheet>
    </>
  );
}
