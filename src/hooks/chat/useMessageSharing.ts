import { useTranslation } from 'react-i18next';

import { getFamilyChatId } from '@domain/chat';
import { useSaveToAlbum } from '@src/hooks/album/useSaveToAlbum';
import { useSpaceId } from '@src/hooks/spaces/useSpaceId';
import type { Message } from '@src/lib/api/generated';
import { removeMentions } from '@src/models/chat/messageText';
import { findUpcomingTime } from '@src/models/chat/messageTime';
import { useAppNavigation } from '@src/navigation/routes';
import { showConfirmDialog, showSnackbar } from '@src/ui';

import { useMessageText } from './useMessageText';

/** Returns a function that, for a sub-group's message, first says that the family will see it. */
function useConfirmSharing({ chatId }: Message) {
  const { t } = useTranslation(['chat', 'common']);
  const isFamilyChat = chatId === getFamilyChatId(useSpaceId());
  return async (messageKey: 'shareMemo' | 'shareAlbum') =>
    isFamilyChat ||
    showConfirmDialog({
      title: t('confirm.shareTitle'),
      message: t(`confirm.${messageKey}`),
      confirmLabel: t('common:actions.continue'),
    });
}

/** `startLocal` is the upcoming time that the text names, if any. */
export function useMakeMemo(message: Message) {
  const navigation = useAppNavigation();
  const confirmSharing = useConfirmSharing(message);
  const { listMentionedPeople } = useMessageText();
  const body = message.body ?? '';
  const title = removeMentions(body, listMentionedPeople(message)) || body;
  const startLocal = findUpcomingTime(title, message.sentAt, new Date());

  async function makeMemo(): Promise<void> {
    if (await confirmSharing('shareMemo')) navigation.navigate('MemoEditor', { title, startLocal });
  }

  return { startLocal, makeMemo };
}

export function useSaveMessageToAlbum(message: Message) {
  const { t } = useTranslation('chat');
  const confirmSharing = useConfirmSharing(message);
  const album = useSaveToAlbum(message);

  async function saveToAlbum(): Promise<void> {
    if (!album.isSaved) {
      if (!(await confirmSharing('shareAlbum'))) return;
      await album.saveToAlbum();
    }
    showSnackbar({ message: t('message.savedToAlbum') });
  }

  return { isSaved: album.isSaved, saveToAlbum };
}
