import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '@src/i18n';
import type { Message } from '@src/lib/api/generated';
import { isDelivered } from '@src/models/chat/messageRules';
import { Icon, Text } from '@src/ui';

interface Props {
  message: Message;
}

/** "Sending", or the time and a check mark, under the user's own message. */
export function DeliveryStatus({ message }: Props) {
  const { t } = useTranslation('chat');
  const { formatTime } = useFormat();
  const isSent = isDelivered(message);
  return (
    <View className="flex-row items-center gap-1 pt-1">
      <Text variant="secondary" tone="muted">
        {isSent ? formatTime(message.sentAt) : t('message.sending')}
      </Text>
      <Icon
        name={isSent ? 'checkmark' : 'time-outline'}
        label={isSent ? t('message.sent') : undefined}
        size={14}
        tone="muted"
      />
    </View>
  );
}
