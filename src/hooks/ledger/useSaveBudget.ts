import { useTranslation } from 'react-i18next';

import { getBudgetId } from '@domain/ledger';
import { useEnqueueMutation } from '@src/hooks/sync/useOutbox';
import type { LedgerView } from '@src/models/ledger/ledgerView';

import { useLedgerKey } from './useLedgerKey';

/** Returns the function that sets a budget from `month` on. A null `limitMinor` removes it. */
export function useSaveBudget({ shared, month }: LedgerView) {
  const { t } = useTranslation('ledger');
  const enqueueMutation = useEnqueueMutation();
  const ledgerKey = useLedgerKey(shared);
  return (currency: string, limitMinor: number | null) => {
    const record = {
      id: getBudgetId(ledgerKey, month, currency),
      ledgerKey,
      month,
      currency,
      limitMinor,
    };
    return enqueueMutation({
      operation: 'setBudget',
      body: { shared, month, currency, limitMinor },
      label: t('budget.title'),
      effects: [{ action: 'put', type: 'budget', record }],
      replacesFailed: true,
    });
  };
}
