import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAlbumUploads } from '@src/hooks/album/useAlbumUploads';
import { useIsOffline } from '@src/hooks/sync/useSyncStatus';
import { Button, Card, IconTile, ProgressBar, showConfirmDialog, Text } from '@src/ui';

interface Props {
  /** Picked files are still being copied. */
  isPreparing: boolean;
}

/** The progress of all the album's uploads together. With none, it draws nothing. */
export function UploadStatus({ isPreparing }: Props) {
  const { t } = useTranslation('album');
  const isOffline = useIsOffline();
  const { remainingCount, finishedCount, totalCount, progress, cancelUploads } = useAlbumUploads();
  if (remainingCount === 0 && !isPreparing) return null;

  function getMessage(): string {
    if (isPreparing) return t('upload.preparing');
    if (isOffline) return t('upload.waiting', { count: remainingCount });
    return t('upload.progress', { current: finishedCount + 1, total: totalCount });
  }

  async function confirmStop() {
    const isConfirmed = await showConfirmDialog({
      title: t('upload.stopTitle'),
      message: t('upload.stopMessage'),
      confirmLabel: t('upload.stop'),
      cancelLabel: t('upload.keepAdding'),
      isDestructive: true,
    });
    if (isConfirmed) await cancelUploads();
  }

  return (
    <Card isPadded={false} className="flex-row items-center gap-3 py-2.5 pl-3.5 pr-1">
      <IconTile icon="cloud-upload-outline" tone="primary" />
      <View className="flex-1 gap-1.5">
        <Text variant="calloutStrong" aria-live="polite">
          {getMessage()}
        </Text>
        <ProgressBar progress={progress} label={getMessage()} />
      </View>
      <Button
        size="small"
        variant="plain"
        label={t('upload.stop')}
        isDisabled={isPreparing}
        onPress={confirmStop}
      />
    </Card>
  );
}
