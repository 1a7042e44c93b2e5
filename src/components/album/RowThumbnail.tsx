import { View } from 'react-native';

import { MediaImage } from '@src/components/media/MediaImage';
import type { MediaSummary } from '@src/lib/api/generated';
import { Icon } from '@src/ui';

const FRAME_CLASSES = 'h-14 w-14 rounded-tile';

interface Props {
  media: MediaSummary;
}

/** A file's small picture, at the start of a `ListRow`. */
export function RowThumbnail({ media }: Props) {
  if (media.kind === 'voice') {
    return (
      <View className={`items-center justify-center bg-primary-tint ${FRAME_CLASSES}`}>
        <Icon name="mic-outline" tone="primary" />
      </View>
    );
  }
  return (
    <MediaImage media={media} className={FRAME_CLASSES}>
      {media.kind === 'video' && (
        <View className="h-6 w-6 items-center justify-center rounded-full bg-scrim pl-0.5">
          <Icon name="play" size={12} tone="inverse" />
        </View>
      )}
    </MediaImage>
  );
}
