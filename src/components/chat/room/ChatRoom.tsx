import { selectionAsync } from 'expo-haptics';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Composer, type ComposerHandle } from '@src/components/chat/composer/Composer';
import { MemberMenu } from '@src/components/chat/MemberMenu';
import type { JoinedChat } from '@src/hooks/chat/useChat';
import { useChatCommands, useNudgeHaptics } from '@src/hooks/chat/useChatCommands';
import { useMarkRead } from '@src/hooks/chat/useMarkRead';
import { useMessageText } from '@src/hooks/chat/useMessageText';
import { useRoomMessages } from '@src/hooks/chat/useRoomMessages';
import { useOpenChatNotifications } from '@src/hooks/reminders/useOpenChatNotifications';
import { showErrorSnackbar } from '@src/hooks/showErrorSnackbar';
import { useIsOffline, useIsServerDiskFull } from '@src/hooks/sync/useSyncStatus';
import type { Message } from '@src/lib/api/generated';
import { useAppNavigation } from '@src/navigation/routes';
import {
  Banner,
  BarHeader,
  EmptyState,
  ErrorState,
  IconButton,
  Screen,
  showConfirmDialog,
} from '@src/ui';

import { HistoryHeader } from './HistoryHeader';
import { MessageList } from './MessageList';
import { MessageMenu } from './MessageMenu';
import { RoomContext, type RoomActions } from './roomContext';
import { RoomSkeleton } from './RoomSkeleton';
import { VoicePlayerProvider } from './VoicePlayerProvider';

/** A quoted message this many messages above the loaded history shows in a dialog instead. */
const MAX_JUMP_DISTANCE = 1000;

interface Props {
  joinedChat: JoinedChat;
}

/** A chat's messages and its composer. */
export function ChatRoom({ joinedChat }: Props) {
  const { chat, state, title, members } = joinedChat;
  const { t } = useTranslation(['chat', 'common', 'sync']);
  const navigation = useAppNavigation();
  const isOffline = useIsOffline();
  const isDiskFull = useIsServerDiskFull();
  const { sendNudge } = useChatCommands();
  const { getSpokenName, getSummary } = useMessageText();
  const { room, isError, refetch, historyStatus, loadBackTo, loadOlderPage } =
    useRoomMessages(state);
  const composerRef = useRef<ComposerHandle>(null);
  const [menu, setMenu] = useState<{ message: Message; openedAt: Date | null } | null>(null);
  const [menuUserId, setMenuUserId] = useState<string | null>(null);
  const [highlightedId, setHighlightedId] = useState<string | null>(null);
  useMarkRead(joinedChat, room?.lastReceivedSequence ?? 0);
  useNudgeHaptics(chat.id);
  useOpenChatNotifications(chat.id);

  const actions: RoomActions = {
    openMessageMenu(message) {
      void selectionAsync();
      setMenu({ message, openedAt: new Date() });
    },
    openMemberMenu: setMenuUserId,
    nudgeMember: (userId) => sendNudge(chat.id, userId),
    showOriginal(original) {
      if ((room?.oldestSequence ?? 0) - original.sequence <= MAX_JUMP_DISTANCE) {
        loadBackTo(original.sequence).then(() => setHighlightedId(original.id), showErrorSnackbar);
        return;
      }
      void showConfirmDialog({
        title: getSpokenName(original.senderId),
        message: getSummary(original),
        confirmLabel: t('common:actions.close'),
        cancelLabel: null,
      });
    },
  };

  function renderHistory() {
    if (isError) return <ErrorState onRetry={refetch} />;
    if (!room) return <RoomSkeleton />;
    if (room.rows.length === 0 && !room.hasOlderMessages) {
      const emptyText = { title: t('room.emptyTitle'), message: t('room.emptyMessage') };
      return <EmptyState isCompact illustration="chat" {...emptyText} />;
    }
    const header = (
      <HistoryHeader
        hasOlderMessages={room.hasOlderMessages}
        hasJoinedLate={state.firstSequence > 1}
        status={historyStatus}
        onLoad={loadOlderPage}
      />
    );
    return (
      <MessageList
        rows={room.rows}
        header={header}
        isLoadingHistory={historyStatus === 'pending'}
        highlightedId={highlightedId}
        onHighlightEnd={() => setHighlightedId(null)}
        onStartReached={loadOlderPage}
      />
    );
  }

  const detailsButton = (
    <IconButton
      icon="ellipsis-horizontal"
      label={t('room.details')}
      onPress={() => navigation.navigate('ChatDetails', { chatId: chat.id })}
    />
  );
  const subtitle = t('memberCount', { count: members.length });
  return (
    <Screen
      isScrollable={false}
      header={<BarHeader title={title} subtitle={subtitle} action={detailsButton} />}
    >
      {isOffline && <Banner variant="offline" message={t('room.offline')} className="mx-4 mb-2" />}
      {!isOffline && isDiskFull && <Banner message={t('sync:diskFull')} className="mx-4 mb-2" />}
      <VoicePlayerProvider>
        <RoomContext value={actions}>
          <View className="flex-1 overflow-hidden border-t border-border">{renderHistory()}</View>
        </RoomContext>
        <Composer ref={composerRef} joinedChat={joinedChat} />
      </VoicePlayerProvider>
      {menu && (
        <MessageMenu
          {...menu}
          onReply={(messageId) => composerRef.current?.startReply(messageId)}
          onClose={() => setMenu({ ...menu, openedAt: null })}
        />
      )}
      <MemberMenu
        joinedChat={joinedChat}
        userId={menuUserId}
        onMention={(name) => composerRef.current?.mentionPerson(name)}
        onClose={() => setMenuUserId(null)}
      />
    </Screen>
  );
}
