import { memo } from 'react';
import { View } from 'react-native';

import { useSession } from '@src/hooks/auth/useSession';
import { usePeople } from '@src/hooks/tree/usePeople';
import { useFormat } from '@src/i18n';
import { isDelivered } from '@src/models/chat/messageRules';
import type { StoredRecord } from '@src/store/records';
import { Text } from '@src/ui';

import { DeliveryStatus } from './DeliveryStatus';
import { MemoChip } from './MemoChip';
import { MessageBubble } from './MessageBubble';
import { MessageRefusal } from './MessageRefusal';
import { SaveToAlbumButton } from './SaveToAlbumButton';
import { SenderAvatar } from './SenderAvatar';

interface Props {
  message: StoredRecord<'message'>;
  /** Whether the message is the first, or the last, of one sender's consecutive messages. */
  isRunStart: boolean;
  isRunEnd: boolean;
  /** Marks the original of a tapped quote. */
  isHighlighted: boolean;
}

/** A message with its sender, its one-tap actions and its delivery state. */
export const MessageRow = memo(function MessageRow({
  message,
  isRunStart,
  isRunEnd,
  isHighlighted,
}: Props) {
  const { formatTime } = useFormat();
  const { getUserLabel } = usePeople();
  const isOwn = message.senderId === useSession().userId;
  const isSent = isDelivered(message);
  const hasFailed = message.syncState === 'failed';
  const canSaveToAlbum = isSent && message.media !== null && message.type !== 'voice';

  return (
    <View className={isRunStart ? 'pt-2' : ''}>
      <View className={`flex-row px-4 py-0.5 ${isHighlighted ? 'bg-primary-soft' : ''}`}>
        <View className="w-11">
          {!isOwn && isRunStart && <SenderAvatar userId={message.senderId} />}
        </View>
        <View className={`flex-1 ${isOwn ? 'items-end' : 'items-start pr-6'}`}>
          {!isOwn && isRunStart && (
            <Text variant="secondary" tone="muted" className="px-0.5 pb-1">
              {`${getUserLabel(message.senderId)} · ${formatTime(message.sentAt)}`}
            </Text>
          )}
          <View
            className={`max-w-full items-center gap-2 ${isOwn ? 'flex-row-reverse' : 'flex-row'}`}
          >
            <MessageBubble message={message} isOwn={isOwn} hasTail={isRunStart} />
            {canSaveToAlbum && <SaveToAlbumButton message={message} />}
          </View>
          {message.body !== null && <MemoChip message={message} />}
          {hasFailed && <MessageRefusal messageId={message.id} />}
          {isOwn && !hasFailed && (isRunEnd || !isSent) && <DeliveryStatus message={message} />}
        </View>
      </View>
    </View>
  );
});
