import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BarHeader, Card, EmptyState, IconTile, Screen, Text } from '@src/ui';

const TOPICS = [
  { name: 'invited', icon: 'people-outline', tone: 'teal' },
  { name: 'tracking', icon: 'eye-off-outline', tone: 'violet' },
  { name: 'permissions', icon: 'location-outline', tone: 'rose' },
  { name: 'stored', icon: 'server-outline', tone: 'blue' },
  { name: 'receipts', icon: 'receipt-outline', tone: 'amber' },
  { name: 'leaving', icon: 'download-outline', tone: 'green' },
] as const;

/** What the app stores and who can see it, in plain words. */
export function PrivacyScreen() {
  const { t } = useTranslation('settings');
  return (
    <Screen header={<BarHeader title={t('privacy.title')} />}>
      <View className="-mt-3">
        <EmptyState isCompact illustration="shield" title={t('privacy.headline')} />
      </View>
      {TOPICS.map(({ name, icon, tone }) => (
        <Card key={name} className="flex-row gap-3">
          <IconTile icon={icon} tone={tone} />
          <View className="flex-1 gap-1">
            <Text role="heading" variant="bodyStrong">
              {t(`privacy.topics.${name}.title`)}
            </Text>
            <Text variant="callout" tone="muted">
              {t(`privacy.topics.${name}.body`)}
            </Text>
          </View>
        </Card>
      ))}
    </Screen>
  );
}
