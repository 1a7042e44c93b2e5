import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStorageUsage } from '@src/hooks/album/useStorageUsage';
import { useFormat } from '@src/i18n';
import { HeroCard, ProgressBar, Text } from '@src/ui';

/** How much of the plan's storage the family uses. */
export function StorageMeter() {
  const { t } = useTranslation('album');
  const { formatBytes } = useFormat();
  const { usedBytes, limitBytes, fraction, warning } = useStorageUsage();
  return (
    <HeroCard>
      <Text variant="overline" tone="inverse">
        {t(`storage.${warning ?? 'shared'}`)}
      </Text>
      <Text variant="display" tone="inverse">
        {formatBytes(usedBytes)}
      </Text>
      <ProgressBar
        progress={fraction}
        label={t('storage.title')}
        tone="inverse"
        className="my-1.5"
      />
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="callout" tone="inverse">
          {t('storage.limit', { limit: formatBytes(limitBytes) })}
        </Text>
        <Text variant="callout" tone="inverse">
          {t('storage.free', { size: formatBytes(Math.max(0, limitBytes - usedBytes)) })}
        </Text>
      </View>
    </HeroCard>
  );
}
