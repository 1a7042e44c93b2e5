import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { shiftMonth } from '@domain/local-date';
import { useFormat } from '@src/i18n';
import { IconButton, Text } from '@src/ui';

interface Props {
  /** 'YYYY-MM'. */
  month: string;
  onChange: (month: string) => void;
}

/** The month on show, between buttons for the previous and the next one. */
export function MonthStepper({ month, onChange }: Props) {
  const { t } = useTranslation('ledger');
  const { formatMonthYear } = useFormat();
  return (
    <View className="grow flex-row items-center justify-between">
      <IconButton
        icon="chevron-back"
        variant="plain"
        label={t('month.previous')}
        onPress={() => onChange(shiftMonth(month, -1))}
        className="-ml-1 -mr-3"
      />
      <Text variant="amount" aria-live="polite">
        {formatMonthYear(month, 'short')}
      </Text>
      <IconButton
        icon="chevron-forward"
        variant="plain"
        label={t('month.next')}
        onPress={() => onChange(shiftMonth(month, 1))}
        className="-ml-3"
      />
    </View>
  );
}
