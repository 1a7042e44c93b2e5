import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressBar, Text } from '@src/ui';

interface Props {
  label: string;
  used: number;
  limit: number;
  formatValue: (value: number) => string;
}

/** One limit of a plan, on a hero card. */
export function UsageMeter({ label, used, limit, formatValue }: Props) {
  const { t } = useTranslation('settings');
  return (
    <View className="mt-2.5 gap-1.5">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="callout" tone="inverse">
          {label}
        </Text>
        <Text variant="calloutStrong" tone="inverse">
          {t('plan.usage', { used: formatValue(used), limit: formatValue(limit) })}
        </Text>
      </View>
      <ProgressBar progress={used / limit} label={label} tone="inverse" />
    </View>
  );
}
