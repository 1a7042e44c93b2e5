import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { DurationBadge } from '@src/components/media/DurationBadge';
import { MediaImage } from '@src/components/media/MediaImage';
import { isAttachment } from '@src/lib/media/attachments';
import type { StoredAlbumItem } from '@src/store/album/albumQueries';
import { Icon, Text, Touchable } from '@src/ui';

import type { ItemInteraction } from './itemInteraction';

interface Props {
  item: StoredAlbumItem;
  /** The screen-reader label. */
  label: string;
  interaction: ItemInteraction;
  /** Sizes and rounds the picture. */
  style: StyleProp<ViewStyle>;
  /** Drawn over the picture. */
  children?: ReactNode;
}

/** An item's picture, which opens it or, while selecting, toggles it. */
export function AlbumTile({ item, label, interaction, style, children }: Props) {
  const { t } = useTranslation('album');
  const { selection, canSelectItem, toggleItem, openItem } = interaction;
  const { media, syncState } = item;
  const isSelectable = canSelectItem(item);
  const isSelected = selection?.has(item.id);

  return (
    <Touchable
      role={selection ? 'checkbox' : 'button'}
      aria-label={label}
      aria-checked={isSelected}
      isDisabled={selection !== null && !isSelectable}
      onPress={() => (selection ? toggleItem(item) : openItem(item))}
      onLongPress={isSelectable ? () => toggleItem(item) : undefined}
    >
      <MediaImage
        media={media}
        isUploading={syncState === 'pending' && isAttachment(media)}
        style={style}
      >
        {media.kind === 'video' && <DurationBadge durationMs={media.durationMs} />}
        {syncState === 'failed' ? (
          <View className="absolute inset-0 items-center justify-center gap-0.5 bg-scrim">
            <Icon name="alert-circle-outline" size={26} tone="inverse" />
            <Text variant="secondaryStrong" tone="inverse" maxFontSizeMultiplier={1.3}>
              {t('notSaved')}
            </Text>
          </View>
        ) : (
          children
        )}
        {isSelected && <View className="absolute inset-0 bg-scrim opacity-40" />}
        {selection && isSelectable && (
          <View
            className={`absolute bottom-1.5 right-1.5 h-7 w-7 items-center justify-center rounded-full border-2 border-inverse ${isSelected ? 'bg-primary' : 'bg-scrim opacity-70'}`}
          >
            {isSelected && <Icon name="checkmark" size={18} tone="inverse" />}
          </View>
        )}
      </MediaImage>
    </Touchable>
  );
}
