import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { StoredRecord } from '@src/store/records';
import { useTheme } from '@src/theme';

import { MessageQuote } from './MessageQuote';
import { createMenuProps, useRoomActions } from './roomContext';
import { TextContent } from './TextContent';
import { VisualContent } from './VisualContent';
import { VoiceContent } from './VoiceContent';

const TAIL_RADIUS = 6;

interface Props {
  message: StoredRecord<'message'>;
  isOwn: boolean;
  /** The first of a sender's messages points at the sender with a sharper corner. */
  hasTail: boolean;
}

/** A message's content on its sender's colour. */
export function MessageBubble({ message, isOwn, hasTail }: Props) {
  const { t } = useTranslation('chat');
  const { colors, edgeStyle, radii } = useTheme();
  const { openMessageMenu } = useRoomActions();
  const { media, replyToId } = message;
  const menuProps = createMenuProps(t('message.options'), () => openMessageMenu(message));
  const contentProps = { message, isOwn, menuProps };
  const isVisual = media !== null && media.kind !== 'voice';
  const tailRadius = hasTail && !isVisual ? Math.min(TAIL_RADIUS, radii.card) : radii.card;

  return (
    <View
      className={`shrink overflow-hidden ${isVisual && replyToId ? 'gap-3.5' : ''}`}
      style={[
        !isOwn && !isVisual && edgeStyle,
        (!isVisual || replyToId !== null) && {
          backgroundColor: isOwn ? colors.primary : colors.surface,
        },
        { borderRadius: radii.card },
        isOwn ? { borderTopRightRadius: tailRadius } : { borderTopLeftRadius: tailRadius },
      ]}
    >
      {replyToId && <MessageQuote originalId={replyToId} isOwn={isOwn} menuProps={menuProps} />}
      {isVisual && <VisualContent message={message} media={media} menuProps={menuProps} />}
      {media?.kind === 'voice' && <VoiceContent {...contentProps} />}
      {!media && <TextContent {...contentProps} />}
    </View>
  );
}
