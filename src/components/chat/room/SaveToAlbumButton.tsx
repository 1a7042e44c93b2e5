import { useTranslation } from 'react-i18next';

import { useSaveMessageToAlbum } from '@src/hooks/chat/useMessageSharing';
import type { Message } from '@src/lib/api/generated';
import { IconButton } from '@src/ui';

interface Props {
  message: Message;
}

/** Saves a photo or video to the album in one tap, and then shows that it is there. */
export function SaveToAlbumButton({ message }: Props) {
  const { t } = useTranslation('chat');
  const { isSaved, saveToAlbum } = useSaveMessageToAlbum(message);
  return (
    <IconButton
      icon={isSaved ? 'checkmark' : 'images-outline'}
      variant={isSaved ? 'tonal' : 'secondary'}
      tone="primary"
      label={t(isSaved ? 'message.savedToAlbum' : 'actions.saveToAlbum')}
      onPress={saveToAlbum}
    />
  );
}
