import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getDaysInMonth, getMonthOfDate, parseDateParts } from '@domain/local-date';
import type { LedgerMonthData } from '@src/hooks/ledger/useLedgerMonth';
import { useLedgerText } from '@src/hooks/ledger/useLedgerText';
import { useSpace } from '@src/hooks/spaces/useSpace';
import { useToday } from '@src/hooks/useClock';
import { useFormat } from '@src/i18n';
import { findTotal, listActiveCurrencies, sumSpendingBy } from '@src/models/ledger/spending';
import { Button, HeroCard, Icon, Text } from '@src/ui';

import { BudgetMeter } from './BudgetMeter';

interface Props {
  data: LedgerMonthData;
  /** Without it, a month with no budget does not offer one. */
  onSetBudget?: () => void;
}

/** The month's spending against its budget, with one block for each currency in use. */
export function MonthHero({
  data: { view, spendingRows, budgetLimits, closedMonth },
  onSetBudget,
}: Props) {
  const { t } = useTranslation('ledger');
  const { formatMonthYear } = useFormat();
  const { formatAmount } = useLedgerText();
  const { space } = useSpace();
  const today = useToday();

  const rows = spendingRows.filter((row) => row.month === view.month);
  const totals = sumSpendingBy(rows, 'currency');
  const isCurrentMonth = view.month === getMonthOfDate(today);
  const { year, month, day } = parseDateParts(today);
  const dayCount = getDaysInMonth(year, month) - day;
  const daysLeft = dayCount === 0 ? t('month.lastDay') : t('month.daysLeft', { count: dayCount });

  return (
    <HeroCard>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="overline" tone="inverse">
          {isCurrentMonth
            ? t('month.spentThisMonth')
            : t('month.spentIn', { month: formatMonthYear(view.month) })}
        </Text>
        {closedMonth && (
          <View className="flex-row items-center gap-1">
            <Icon name="lock-closed" size={12} tone="inverse" />
            <Text variant="overline" tone="inverse">
              {t('month.closed')}
            </Text>
          </View>
        )}
      </View>
      {listActiveCurrencies([...rows, ...budgetLimits], space.currency).map((currency, index) => {
        const spentMinor = findTotal(totals, currency);
        const budget = budgetLimits.find((limit) => limit.currency === currency);
        const isPrimary = index === 0;
        return (
          <View key={currency} className={isPrimary ? '' : 'pt-2'}>
            <Text
              variant={isPrimary ? 'display' : 'heroTitle'}
              tone="inverse"
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {isPrimary ? '' : '+ '}
              {formatAmount(spentMinor, currency)}
            </Text>
            {budget && (
              <BudgetMeter
                budget={budget}
                spentMinor={spentMinor}
                detail={isPrimary && isCurrentMonth ? daysLeft : undefined}
              />
            )}
          </View>
        );
      })}
      {onSetBudget && budgetLimits.length === 0 && !closedMonth && (
        <Button
          size="small"
          variant="translucent"
          icon="flag-outline"
          label={t('budget.set')}
          onPress={onSetBudget}
          className="self-start"
        />
      )}
    </HeroCard>
  );
}
