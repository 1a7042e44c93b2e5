import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useMessageText } from '@src/hooks/chat/useMessageText';
import { useFormat } from '@src/i18n';
import type { RoomRow } from '@src/models/chat/roomRows';
import type { StoredRecord } from '@src/store/records';
import { Text } from '@src/ui';

import { MessageRow } from './MessageRow';

export type StoredRoomRow = RoomRow<StoredRecord<'message'>>;

interface Props {
  row: StoredRoomRow;
  isHighlighted: boolean;
}

/** One row of a room: a message, a notice, a day's heading or the unread marker. */
export function RoomRowView({ row, isHighlighted }: Props) {
  const { t } = useTranslation('chat');
  const { formatRelativeDay } = useFormat();
  const { getSummary } = useMessageText();

  switch (row.type) {
    case 'bubble': {
      const { message, isRunStart, isRunEnd } = row;
      return <MessageRow {...{ message, isRunStart, isRunEnd, isHighlighted }} />;
    }
    case 'notice':
      return (
        <Text variant="secondary" tone="muted" className="px-8 pb-1 pt-3 text-center">
          {getSummary(row.message)}
        </Text>
      );
    case 'day':
      return (
        <Text role="heading" variant="label" tone="muted" className="px-4 pb-1 pt-4 text-center">
          {formatRelativeDay(row.sentAt)}
        </Text>
      );
    case 'unreadMarker':
      return (
        <View className="flex-row items-center gap-3 px-4 pb-1 pt-3">
          <View className="h-px flex-1 bg-warning opacity-40" />
          <Text role="heading" variant="label" tone="warning">
            {t('room.newMessages')}
          </Text>
          <View className="h-px flex-1 bg-warning opacity-40" />
        </View>
      );
  }
}
