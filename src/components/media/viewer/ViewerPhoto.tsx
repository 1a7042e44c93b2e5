import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MediaImage } from '@src/components/media/MediaImage';
import { useImageSource } from '@src/hooks/media/useImageSource';
import type { MediaReference } from '@src/lib/media/mediaSource';

/** Android cannot draw a bitmap of over 100 MB, which is 25 megapixels. */
const MAX_FULL_RESOLUTION_PIXELS = 24_000_000;

interface Props {
  media: MediaReference;
  /** A neighbouring page loads only its thumbnail. */
  isCurrent: boolean;
}

/** A photo at full resolution, over its thumbnail, which remains when the original cannot load. */
export function ViewerPhoto({ media, isCurrent }: Props) {
  const { t } = useTranslation('media');
  const { source, handleError } = useImageSource(media, 'original');
  const pixelCount = (media.width ?? Infinity) * (media.height ?? Infinity);
  return (
    <View pointerEvents="none" className="flex-1">
      <MediaImage media={media} contentFit="contain" label={t('kinds.photo')} className="flex-1" />
      {isCurrent && (
        <Image
          source={source}
          contentFit="contain"
          allowDownscaling={pixelCount > MAX_FULL_RESOLUTION_PIXELS}
          onError={handleError}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
