import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReportSheet } from '@src/components/safety/ReportSheet';
import { useSession } from '@src/hooks/auth/useSession';
import { useChatCommands } from '@src/hooks/chat/useChatCommands';
import { useMessageDeletion } from '@src/hooks/chat/useMessageDeletion';
import { useMakeMemo, useSaveMessageToAlbum } from '@src/hooks/chat/useMessageSharing';
import { useMessageText } from '@src/hooks/chat/useMessageText';
import type { ReportTarget } from '@src/hooks/safety/useReportActions';
import { useSpace } from '@src/hooks/spaces/useSpace';
import { useRecord } from '@src/hooks/sync/useRecords';
import { useCopyText } from '@src/hooks/useCopyText';
import { useFormat } from '@src/i18n';
import type { Message } from '@src/lib/api/generated';
import { listMessageActions, type MessageAction } from '@src/models/chat/messageRules';
import { ActionSheet, type SheetAction } from '@src/ui';

interface Props {
  /** The message as it was when the menu opened. */
  message: Message;
  /** When the menu opened, which decides whether it offers Recall. Null hides the menu. */
  openedAt: Date | null;
  onReply: (messageId: string) => void;
  onClose: () => void;
}

/** What the viewer can do with a message. It closes if the message is recalled or removed. */
export function MessageMenu({ message: openedMessage, openedAt, onReply, onClose }: Props) {
  const { t } = useTranslation(['chat', 'common']);
  const { formatDayAndTime } = useFormat();
  const viewer = { userId: useSession().userId, isAdmin: useSpace().isAdmin };
  const message = useRecord('message', openedMessage.id).data ?? openedMessage;
  const { getSpokenName } = useMessageText();
  const { recallMessage } = useChatCommands();
  const { startLocal, makeMemo } = useMakeMemo(message);
  const { isSaved, saveToAlbum } = useSaveMessageToAlbum(message);
  const { deleteAttachment, removeMessage } = useMessageDeletion(message);
  const copyText = useCopyText();
  const [reportTarget, setReportTarget] = useState<ReportTarget | null>(null);

  const actions: Record<MessageAction, SheetAction> = {
    reply: {
      label: t('actions.reply'),
      icon: 'arrow-undo-outline',
      onPress: () => onReply(message.id),
    },
    copy: {
      label: t('common:actions.copy'),
      icon: 'copy-outline',
      onPress: () => copyText(message.body ?? ''),
    },
    makeMemo: {
      label: t('actions.makeMemo'),
      description: startLocal && formatDayAndTime(startLocal),
      icon: 'checkbox-outline',
      onPress: makeMemo,
    },
    saveToAlbum: {
      label: t(isSaved ? 'message.savedToAlbum' : 'actions.saveToAlbum'),
      icon: 'images-outline',
      isDisabled: isSaved,
      onPress: saveToAlbum,
    },
    recall: {
      label: t('actions.recall'),
      icon: 'return-up-back-outline',
      onPress: () => recallMessage(message.id),
    },
    report: {
      label: t('safety.report'),
      icon: 'flag-outline',
      onPress: () => setReportTarget({ type: 'message', id: message.id }),
    },
    deleteAttachment: {
      label: t('actions.deleteAttachment'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: deleteAttachment,
    },
    remove: {
      label: t('common:actions.remove'),
      icon: 'remove-circle-outline',
      isDestructive: true,
      onPress: removeMessage,
    },
  };
  const actionNames =
    openedAt && message.state === 'sent' ? listMessageActions(message, viewer, openedAt) : [];

  return (
    <>
      <ActionSheet
        isVisible={actionNames.length > 0}
        title={getSpokenName(message.senderId)}
        message={formatDayAndTime(message.sentAt)}
        actions={actionNames.map((name) => actions[name])}
        onClose={onClose}
      />
      <ReportSheet target={reportTarget} onClose={() => setReportTarget(null)} />
    </>
  );
}
