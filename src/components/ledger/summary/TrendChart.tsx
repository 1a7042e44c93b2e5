import { View } from 'react-native';

import { getCurrencyExponent } from '@domain/currency';
import { useLedgerText } from '@src/hooks/ledger/useLedgerText';
import { useFormat } from '@src/i18n';
import type { SpendingTotal } from '@src/models/ledger/spending';
import { Card, Text } from '@src/ui';

const MAX_BAR_HEIGHT = 104;
const MIN_BAR_HEIGHT = 3;

interface Props {
  /** By month, oldest first. The last one is highlighted. */
  totals: readonly SpendingTotal<string>[];
  currency: string;
}

/** A column for each month, under its spending in whole units. */
export function TrendChart({ totals, currency }: Props) {
  const { formatMonth, formatMonthYear, formatNumber } = useFormat();
  const { formatAmount } = useLedgerText();
  const maxMinor = Math.max(1, ...totals.map((total) => total.amountMinor));
  return (
    <Card className="flex-row items-end gap-1">
      {totals.map(({ key: month, amountMinor }, index) => {
        const isLatest = index === totals.length - 1;
        const tone = isLatest ? 'default' : 'muted';
        return (
          <View
            key={month}
            accessible
            role="img"
            aria-label={`${formatMonthYear(month)}, ${formatAmount(amountMinor, currency)}`}
            className="flex-1 items-center gap-1.5"
          >
            <Text variant="caption" tone={tone} numberOfLines={1} adjustsFontSizeToFit>
              {formatNumber(Math.round(amountMinor / 10 ** getCurrencyExponent(currency)))}
            </Text>
            <View
              className={`w-7 rounded-t-md ${isLatest ? 'bg-primary' : 'bg-primary-soft'}`}
              style={{
                height: Math.max((amountMinor / maxMinor) * MAX_BAR_HEIGHT, MIN_BAR_HEIGHT),
              }}
            />
            <Text
              variant={isLatest ? 'secondaryStrong' : 'secondary'}
              tone={tone}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {formatMonth(Number(month.slice(5)), 'short')}
            </Text>
          </View>
        );
      })}
    </Card>
  );
}
