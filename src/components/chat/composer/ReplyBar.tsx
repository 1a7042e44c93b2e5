import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useMessageText } from '@src/hooks/chat/useMessageText';
import type { Message } from '@src/lib/api/generated';
import { IconButton, Text } from '@src/ui';

interface Props {
  original: Message;
  onCancel: () => void;
}

/** The message that the composer is replying to. */
export function ReplyBar({ original, onCancel }: Props) {
  const { t } = useTranslation('chat');
  const { getPreview } = useMessageText();
  return (
    <View className="flex-row items-center gap-2.5 pl-4 pr-3 pt-2">
      <View className="w-[3px] self-stretch rounded-full bg-primary" />
      <View className="flex-1">
        <Text variant="secondaryStrong" tone="primary">
          {t('composer.replyingTo')}
        </Text>
        <Text variant="secondary" tone="muted" numberOfLines={1}>
          {getPreview(original)}
        </Text>
      </View>
      <IconButton
        icon="close"
        variant="plain"
        label={t('composer.cancelReply')}
        onPress={onCancel}
      />
    </View>
  );
}
