import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { LedgerCategory } from '@domain/ledger';
import { sumAmounts } from '@domain/money';
import { useLedgerText } from '@src/hooks/ledger/useLedgerText';
import { CATEGORY_STYLES } from '@src/models/ledger/categories';
import type { SpendingTotal } from '@src/models/ledger/spending';
import { Card, ProgressBar, Text } from '@src/ui';

import { CategoryTile } from '../CategoryTile';

interface Props {
  /** Largest first. A category with more refunds than expenses is negative and has no bar. */
  totals: readonly SpendingTotal<LedgerCategory>[];
  currency: string;
}

/** A bar for each category, with its amount and its part of the month's spending. */
export function CategoryChart({ totals, currency }: Props) {
  const { t } = useTranslation('ledger');
  const { formatAmount } = useLedgerText();
  const positiveMinor = sumAmounts(totals.map(({ amountMinor }) => Math.max(amountMinor, 0)));
  return (
    <Card className="gap-3.5">
      {totals.map(({ key: category, amountMinor }) => {
        const fraction = amountMinor > 0 ? amountMinor / positiveMinor : 0;
        const label = t(`categories.${category}`);
        return (
          <View key={category} className="flex-row items-center gap-3">
            <CategoryTile category={category} size={34} />
            <View className="flex-1 gap-1.5">
              <View className="flex-row flex-wrap items-baseline gap-x-2">
                <Text variant="calloutStrong">{label}</Text>
                <Text variant="secondary" tone="muted" className="grow">
                  {Math.round(fraction * 100)}%
                </Text>
                <Text variant="calloutStrong">{formatAmount(amountMinor, currency)}</Text>
              </View>
              <ProgressBar
                progress={fraction}
                label={label}
                tone={CATEGORY_STYLES[category].tone}
              />
            </View>
          </View>
        );
      })}
    </Card>
  );
}
