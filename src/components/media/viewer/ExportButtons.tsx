import { useTranslation } from 'react-i18next';

import { useExportMedia } from '@src/hooks/media/useExportMedia';
import { isAttachment } from '@src/lib/media/attachments';
import type { MediaReference } from '@src/lib/media/mediaSource';

import { ViewerButton } from './ViewerButton';

interface Props {
  media: MediaReference;
}

/** Share and Save, which a file that has not reached the server yet does not offer. */
export function ExportButtons({ media }: Props) {
  const { t } = useTranslation(['media', 'common']);
  const { shareMedia, isSharing, saveMedia, isSaving } = useExportMedia(media);
  if (isAttachment(media)) return null;
  return (
    <>
      <ViewerButton
        icon="share-outline"
        label={t('common:actions.share')}
        onPress={shareMedia}
        isLoading={isSharing}
      />
      <ViewerButton
        icon="download-outline"
        label={t('viewer.save')}
        onPress={saveMedia}
        isLoading={isSaving}
      />
    </>
  );
}
