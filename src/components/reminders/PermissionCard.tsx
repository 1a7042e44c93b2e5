import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { NotificationPermission } from '@src/adapters/notifications';
import { Button, Card, IconTile, Text } from '@src/ui';

interface Props {
  permission: NotificationPermission;
  onEnable: () => void;
}

/** Says whether this phone may notify, and offers the way to allow it. */
export function PermissionCard({ permission, onEnable }: Props) {
  const { t } = useTranslation(['reminders', 'common']);
  const isGranted = permission === 'granted';

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile
          icon={isGranted ? 'notifications-outline' : 'notifications-off-outline'}
          tone={isGranted ? 'success' : 'warning'}
          size={48}
        />
        <View className="flex-1 gap-0.5">
          <Text variant="bodyStrong">{t(`settings.status.${permission}.title`)}</Text>
          <Text variant="secondary" tone="muted">
            {t(`settings.status.${permission}.message`)}
          </Text>
        </View>
      </View>
      {!isGranted && (
        <Button
          label={t(permission === 'denied' ? 'common:actions.openSettings' : 'settings.allow')}
          onPress={onEnable}
        />
      )}
    </Card>
  );
}
