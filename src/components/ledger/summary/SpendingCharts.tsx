import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { shiftMonth } from '@domain/local-date';
import type { LedgerMonthData } from '@src/hooks/ledger/useLedgerMonth';
import { useSpace } from '@src/hooks/spaces/useSpace';
import { findTotal, listActiveCurrencies, sumSpendingBy } from '@src/models/ledger/spending';
import { CardGroup, EmptyState, SectionHeader } from '@src/ui';

import { CurrencyChips } from '../CurrencyChips';
import { PersonAmountRow } from '../PersonAmountRow';
import { CategoryChart } from './CategoryChart';
import { TrendChart } from './TrendChart';

export const TREND_MONTH_COUNT = 6;

interface Props {
  /** Read with `TREND_MONTH_COUNT` months of spending. */
  data: LedgerMonthData;
}

/** One currency's spending by category, over six months and by payer. */
export function SpendingCharts({ data: { view, spendingRows } }: Props) {
  const { t } = useTranslation('ledger');
  const currencies = listActiveCurrencies(spendingRows, useSpace().space.currency);
  const [chosenCurrency, setChosenCurrency] = useState<string>();
  const currency = currencies.find((code) => code === chosenCurrency) ?? currencies[0];

  const rows = spendingRows.filter((row) => row.currency === currency);
  const monthRows = rows.filter((row) => row.month === view.month);
  const categoryTotals = sumSpendingBy(monthRows, 'category');
  const monthTotals = sumSpendingBy(rows, 'month');
  const trend = Array.from({ length: TREND_MONTH_COUNT }, (_, index) => {
    const month = shiftMonth(view.month, index + 1 - TREND_MONTH_COUNT);
    return { key: month, amountMinor: findTotal(monthTotals, month) };
  });

  return (
    <>
      <CurrencyChips currencies={currencies} value={currency} onChange={setChosenCurrency} />
      {monthTotals.length > 0 && (
        <>
          <SectionHeader title={t('summary.sixMonths')} detail={currency} className="-mb-1 mt-1" />
          <TrendChart totals={trend} currency={currency} />
        </>
      )}
      {categoryTotals.length === 0 ? (
        <EmptyState isCompact illustration="ledger" title={t('summary.empty')} />
      ) : (
        <>
          <SectionHeader title={t('summary.byCategory')} className="-mb-1 mt-1" />
          <CategoryChart totals={categoryTotals} currency={currency} />
        </>
      )}
      {view.shared && categoryTotals.length > 0 && (
        <>
          <SectionHeader title={t('summary.byPayer')} className="-mb-1 mt-1" />
          <CardGroup>
            {sumSpendingBy(monthRows, 'payerPersonId').map(({ key, amountMinor }) => (
              <PersonAmountRow
                key={key}
                personId={key}
                amountMinor={amountMinor}
                currency={currency}
              />
            ))}
          </CardGroup>
        </>
      )}
    </>
  );
}
