import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { BudgetLimit } from '@domain/ledger';
import { useLedgerText } from '@src/hooks/ledger/useLedgerText';
import { Icon, ProgressBar, Text } from '@src/ui';

interface Props {
  budget: BudgetLimit;
  spentMinor: number;
  /** Text at the end of the caption, such as the days left. */
  detail?: string;
}

/** The spent bar on the hero card, with what is left or how far spending has gone over. */
export function BudgetMeter({ budget: { currency, limitMinor }, spentMinor, detail }: Props) {
  const { t } = useTranslation('ledger');
  const { formatAmount } = useLedgerText();
  const isOver = spentMinor > limitMinor;
  const amounts = {
    amount: formatAmount(Math.abs(limitMinor - spentMinor), currency),
    limit: formatAmount(limitMinor, currency, true),
  };
  return (
    <View className="gap-2 pt-1.5">
      <View>
        <ProgressBar
          progress={spentMinor / limitMinor}
          label={t('budget.progress')}
          tone="inverse"
        />
        {isOver && (
          <View
            className="absolute inset-y-0 right-0 min-w-2 rounded-r-full bg-highlight"
            style={{ width: `${(1 - limitMinor / spentMinor) * 100}%` }}
          />
        )}
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <View className="max-w-full flex-row items-center gap-1">
          {isOver && <Icon name="alert-circle" size={15} tone="inverse" />}
          <Text
            variant={isOver ? 'secondaryStrong' : 'secondary'}
            tone="inverse"
            className="shrink"
          >
            {t(isOver ? 'budget.over' : 'budget.left', amounts)}
          </Text>
        </View>
        {detail !== undefined && (
          <Text variant="secondary" tone="inverse">
            {detail}
          </Text>
        )}
      </View>
    </View>
  );
}
