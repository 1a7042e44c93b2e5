import { isWithinRecallWindow } from '@domain/chat';
import type { Message } from '@src/lib/api/generated';

export interface ChatViewer {
  userId: string;
  blockedUserIds: readonly string[];
}

export type MessageAction =
  | 'reply'
  | 'copy'
  | 'makeMemo'
  | 'saveToAlbum'
  | 'recall'
  | 'report'
  | 'deleteAttachment'
  | 'remove';

/** Whether the server has the message. Until then its `sequence` is 0. */
export function isDelivered(message: Message): boolean {
  return message.sequence > 0;
}

export function isHiddenFrom(message: Message, viewer: ChatViewer): boolean {
  return viewer.blockedUserIds.includes(message.senderId);
}

/** Whether a message past the read cursor counts as unread. A nudge counts for its target only. */
export function countsAsUnread(message: Message, viewer: ChatViewer): boolean {
  return (
    message.state === 'sent' &&
    message.senderId !== viewer.userId &&
    !isHiddenFrom(message, viewer) &&
    (message.type !== 'nudge' || message.nudgedUserId === viewer.userId)
  );
}

/** Lists what the viewer may do with a message, in menu order. */
export function listMessageActions(
  message: Message,
  viewer: { userId: string; isAdmin: boolean },
  now: Date,
): MessageAction[] {
  const isOwn = message.senderId === viewer.userId;
  const hasText = message.body !== null;
  const hasMedia = message.media !== null;
  const isOnServer = isDelivered(message);
  const isRecallable = isOwn && isWithinRecallWindow(new Date(message.sentAt), now);
  const availability: Record<MessageAction, boolean> = {
    reply: isOnServer,
    copy: hasText,
    makeMemo: hasText,
    saveToAlbum: isOnServer && hasMedia && message.type !== 'voice',
    recall: isOnServer && isRecallable,
    report: isOnServer && !isOwn,
    deleteAttachment: isOnServer && hasMedia && (isOwn || viewer.isAdmin),
    remove: isOnServer && viewer.isAdmin && !isRecallable,
  };
  return (Object.keys(availability) as MessageAction[]).filter((action) => availability[action]);
}
