import type { MutationStatus } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Text } from '@src/ui';

interface Props {
  hasOlderMessages: boolean;
  /** Whether the group has messages from before the user joined it. */
  hasJoinedLate: boolean;
  status: MutationStatus;
  onLoad: () => void;
}

/** The top of a room. It keeps one height while paging, so that the messages do not move. */
export function HistoryHeader({ hasOlderMessages, hasJoinedLate, status, onLoad }: Props) {
  const { t } = useTranslation('chat');
  const hasFailed = status === 'error';
  return (
    <View className="min-h-12 items-center justify-center px-4">
      {hasOlderMessages && (
        <Button
          size="small"
          variant={hasFailed ? 'dangerPlain' : 'plain'}
          icon={hasFailed ? 'refresh' : undefined}
          label={t(hasFailed ? 'room.historyFailed' : 'room.loadEarlier')}
          isLoading={status === 'pending'}
          onPress={onLoad}
        />
      )}
      {!hasOlderMessages && hasJoinedLate && (
        <Text variant="secondary" tone="muted" className="text-center">
          {t('room.joinedHere')}
        </Text>
      )}
    </View>
  );
}
