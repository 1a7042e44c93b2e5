import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useMessageText } from '@src/hooks/chat/useMessageText';
import { useQuotedMessage } from '@src/hooks/chat/useQuotedMessage';
import { Text, Touchable } from '@src/ui';

import { useRoomActions, type MenuProps } from './roomContext';

interface Props {
  originalId: string;
  isOwn: boolean;
  menuProps: MenuProps;
}

/** The message that a reply answers, read live from its record. A tap scrolls to it. */
export function MessageQuote({ originalId, isOwn, menuProps }: Props) {
  const { t } = useTranslation('chat');
  const { getPreview } = useMessageText();
  const { showOriginal } = useRoomActions();
  const original = useQuotedMessage(originalId);
  return (
    <Touchable
      {...menuProps}
      accessibilityHint={original ? t('message.quoteHint') : undefined}
      onPress={() => original && showOriginal(original)}
      hitSlop={{ top: 8, bottom: 8 }}
      className="z-10 -mb-1.5 flex-row gap-2 px-3.5 pt-2.5"
    >
      <View className={`w-[3px] rounded-full ${isOwn ? 'bg-primary-soft' : 'bg-primary-medium'}`} />
      <Text
        variant="secondary"
        tone={isOwn ? 'inverse' : 'muted'}
        numberOfLines={2}
        className="shrink"
      >
        {original ? getPreview(original) : t('message.quoteUnavailable')}
      </Text>
    </Touchable>
  );
}
