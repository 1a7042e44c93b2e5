import { useTranslation } from 'react-i18next';

import { useFormat } from '@src/i18n';
import type { LargeFile } from '@src/lib/api/generated';
import { useAppNavigation } from '@src/navigation/routes';
import { IconButton, ListRow } from '@src/ui';

import { RowThumbnail } from './RowThumbnail';

interface Props {
  file: LargeFile;
  onDelete: () => void;
}

/** A file's size and where it is kept, with a delete button. */
export function LargeFileRow({ file: { media, albumItemId, messageId }, onDelete }: Props) {
  const { t } = useTranslation(['album', 'media']);
  const { formatBytes } = useFormat();
  const navigation = useAppNavigation();
  const size = formatBytes(media.byteCount);
  const kind = t(`media:kinds.${media.kind}`);
  const location = albumItemId && messageId ? 'inBoth' : albumItemId ? 'inAlbum' : 'inChat';
  return (
    <ListRow
      leading={<RowThumbnail media={media} />}
      title={size}
      subtitle={t(`storage.${location}`, { kind })}
      onPress={
        media.kind === 'voice'
          ? undefined
          : () => navigation.navigate('MediaViewer', { media, subtitle: size })
      }
      trailing={
        <IconButton
          icon="trash-outline"
          variant="plain"
          tone="danger"
          label={t('storage.deleteFile', { name: `${kind}, ${size}` })}
          onPress={onDelete}
          className="-mr-2"
        />
      }
    />
  );
}
