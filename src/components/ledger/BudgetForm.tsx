import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatAmountText, parseAmount } from '@domain/money';
import type { LedgerMonthData } from '@src/hooks/ledger/useLedgerMonth';
import { useSaveBudget } from '@src/hooks/ledger/useSaveBudget';
import { useSpace } from '@src/hooks/spaces/useSpace';
import { listActiveCurrencies } from '@src/models/ledger/spending';
import { findAmountError } from '@src/models/ledger/splitDraft';
import { Button, Card, showSnackbar } from '@src/ui';

import { CurrencyChips } from './CurrencyChips';
import { AmountInput } from './editor/AmountInput';

interface Props {
  data: LedgerMonthData;
  onSaved: () => void;
}

/** Sets or removes the budget of one of the currencies in use. */
export function BudgetForm({ data: { view, budgetLimits, spendingRows }, onSaved }: Props) {
  const { t } = useTranslation(['ledger', 'common']);
  const { space } = useSpace();
  const saveBudget = useSaveBudget(view);
  const currencies = listActiveCurrencies(
    [space, ...budgetLimits, ...spendingRows],
    space.currency,
  );
  const [currency, setCurrency] = useState(currencies[0]);
  const [typedTexts, setTypedTexts] = useState<Record<string, string>>({});
  const [isSubmitted, setSubmitted] = useState(false);

  const budget = budgetLimits.find((limit) => limit.currency === currency);
  const amountText =
    typedTexts[currency] ?? (budget ? formatAmountText(budget.limitMinor, currency) : '');
  const error = findAmountError(amountText, currency);

  function saveLimit(limitMinor: number | null) {
    saveBudget(currency, limitMinor).then(onSaved, () =>
      showSnackbar({ message: t('editor.saveFailed') }),
    );
  }

  function submitForm() {
    setSubmitted(true);
    if (!error) saveLimit(parseAmount(amountText, currency));
  }

  return (
    <>
      <CurrencyChips currencies={currencies} value={currency} onChange={setCurrency} />
      <Card isPadded={false}>
        <AmountInput
          autoFocus
          value={amountText}
          currency={currency}
          error={isSubmitted ? error : null}
          onChange={(text) => setTypedTexts({ ...typedTexts, [currency]: text })}
        />
      </Card>
      <Button label={t('common:actions.save')} onPress={submitForm} />
      {budget && (
        <Button variant="dangerPlain" label={t('budget.remove')} onPress={() => saveLimit(null)} />
      )}
    </>
  );
}
