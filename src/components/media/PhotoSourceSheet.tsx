import { useTranslation } from 'react-i18next';

import { usePickMedia } from '@src/hooks/media/usePickMedia';
import type { Attachment } from '@src/lib/media/attachments';
import { ActionSheet, type SheetAction } from '@src/ui';

interface Props {
  isVisible: boolean;
  title: string;
  onPick: (photo: Attachment) => void;
  onClose: () => void;
  /** Listed after the camera and the library. */
  extraActions?: SheetAction[];
}

/** Asks whether to take a photo or choose one. Keep it mounted while the picker is open. */
export function PhotoSourceSheet({ onPick, extraActions = [], ...sheetProps }: Props) {
  const { t } = useTranslation('media');
  const { takePhoto, pickFromLibrary } = usePickMedia();
  const handlePick = ([photo]: Attachment[]) => photo && onPick(photo);
  return (
    <ActionSheet
      {...sheetProps}
      actions={[
        {
          label: t('source.camera'),
          icon: 'camera-outline',
          onPress: () => takePhoto().then(handlePick),
        },
        {
          label: t('source.library'),
          icon: 'images-outline',
          onPress: () => pickFromLibrary().then(handlePick),
        },
        ...extraActions,
      ]}
    />
  );
}
