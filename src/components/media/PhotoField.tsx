import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Attachment } from '@src/lib/media/attachments';
import type { MediaReference } from '@src/lib/media/mediaSource';
import { useAppNavigation } from '@src/navigation/routes';
import { Button, IconButton, ListRow, Touchable } from '@src/ui';

import { MediaImage } from './MediaImage';
import { PhotoSourceSheet } from './PhotoSourceSheet';

interface Props {
  value: MediaReference | null;
  /** A new photo's `id` must go in the mutation's `attachmentIds`. */
  onChange: (photo: Attachment | null) => void;
  /** The row's text while there is no photo; "Add a photo" by default. */
  addLabel?: string;
}

/** An editor's optional photo, as a row of a `CardGroup`. */
export function PhotoField({ value, onChange, addLabel }: Props) {
  const { t } = useTranslation('media');
  const navigation = useAppNavigation();
  const [isChoosing, setIsChoosing] = useState(false);
  const title = addLabel ?? t('field.add');
  const openSheet = () => setIsChoosing(true);

  return (
    <>
      {value ? (
        <View className="flex-row items-center gap-3 py-3 pl-3.5 pr-2">
          <Touchable
            aria-label={t('field.view')}
            onPress={() => navigation.navigate('MediaViewer', { media: value })}
          >
            <MediaImage media={value} className="h-[72px] w-24 rounded-tile" />
          </Touchable>
          <View className="flex-1 items-start">
            <Button size="small" variant="tonal" label={t('field.replace')} onPress={openSheet} />
          </View>
          <IconButton
            icon="trash-outline"
            variant="plain"
            tone="muted"
            label={t('field.remove')}
            onPress={() => onChange(null)}
          />
        </View>
      ) : (
        <ListRow icon="image-outline" title={title} onPress={openSheet} />
      )}
      <PhotoSourceSheet
        isVisible={isChoosing}
        title={value ? t('field.replace') : title}
        onPick={onChange}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}
