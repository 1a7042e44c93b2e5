import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSavedDraft } from '@src/hooks/chat/useDraft';
import { useMessageText } from '@src/hooks/chat/useMessageText';
import { useToday } from '@src/hooks/useClock';
import { useFormat } from '@src/i18n';
import type { ChatSummary } from '@src/store/chat/chatQueries';
import { CountBadge, Icon, Text, Touchable } from '@src/ui';

import { ChatAvatar } from './ChatAvatar';

interface Props {
  summary: ChatSummary;
  onPress: () => void;
}

/** A chat with its last message or draft, and its unread count. */
export function ChatListRow({ summary, onPress }: Props) {
  const { chat, isMuted, lastMessage, unreadCount, hasUnreadMention } = summary;
  const { t } = useTranslation('chat');
  const { formatRelativeDay, formatTime } = useFormat();
  const { getPreview } = useMessageText();
  const today = useToday();
  const draft = useSavedDraft(chat.id);

  function getPreviewParts(): { flag?: string; text: string } {
    if (draft && unreadCount === 0) return { flag: t('list.draft'), text: draft };
    if (!lastMessage) return { text: t('list.noMessages') };
    const text = getPreview(lastMessage);
    if (lastMessage.syncState === 'failed') return { flag: t('list.notSent'), text };
    return hasUnreadMention ? { flag: t('list.mentioned'), text } : { text };
  }

  const title = chat.name ?? t('familyChat');
  const { flag, text } = getPreviewParts();
  const formatSentAt = dayjs(lastMessage?.sentAt).isSame(today, 'day')
    ? formatTime
    : formatRelativeDay;
  const time = lastMessage && formatSentAt(lastMessage.sentAt);
  const unreadLabel = unreadCount > 0 && t('list.unreadCount', { count: unreadCount });
  const labelParts = [title, unreadLabel, isMuted && t('list.muted'), flag, text, time];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={onPress}
      className="flex-row items-center gap-3 px-3.5 py-3"
    >
      <ChatAvatar chat={chat} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          <Text variant="bodyStrong" numberOfLines={1} className="flex-1">
            {title}
          </Text>
          <Text variant="secondary" tone="muted">
            {time}
          </Text>
        </View>
        <View className="flex-row items-center gap-2">
          <Text variant="callout" tone="muted" numberOfLines={1} className="flex-1">
            {flag && <Text variant="calloutStrong" tone="warning">{`${flag} · `}</Text>}
            {text}
          </Text>
          {isMuted && <Icon name="notifications-off-outline" size={16} tone="muted" />}
          <CountBadge count={unreadCount} isMuted={isMuted} />
        </View>
      </View>
    </Touchable>
  );
}
