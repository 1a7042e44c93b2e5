import { Image, type ImageContentFit } from 'expo-image';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { MediaVariant } from '@src/adapters/files';
import { useImageSource } from '@src/hooks/media/useImageSource';
import { useUploadProgress } from '@src/hooks/sync/useOutbox';
import type { MediaReference } from '@src/lib/media/mediaSource';
import { Icon } from '@src/ui';

import { UploadProgress } from './UploadProgress';

const FADE_DURATION_MS = 150;

interface Props {
  media: MediaReference;
  /** The thumbnail, at most 720 pixels a side, suits anything but a full screen. */
  variant?: MediaVariant;
  contentFit?: Extract<ImageContentFit, 'cover' | 'contain'>;
  /** The screen-reader label. Without it the image is decorative. */
  label?: string;
  /** Shows the upload ring while the file is still queued. By default it shows once sending starts. */
  isUploading?: boolean;
  /** Sets the size and corners. */
  className?: string;
  style?: StyleProp<ViewStyle>;
  /** Badges drawn over the image. */
  children?: ReactNode;
}

/** A photo or a video's frame, over its blurred placeholder, with its upload progress. */
export function MediaImage({
  media,
  variant = 'thumbnail',
  contentFit = 'cover',
  label,
  isUploading,
  className = '',
  style,
  children,
}: Props) {
  const { t } = useTranslation('media');
  const { source, hasFailed, handleError } = useImageSource(media, variant);
  const progress = useUploadProgress(media.id);
  const { thumbhash } = media;
  const placeholder = useMemo(() => (thumbhash ? { thumbhash } : undefined), [thumbhash]);

  return (
    <View
      accessible={Boolean(label)}
      role={label ? 'img' : undefined}
      aria-label={label}
      className={`items-center justify-center overflow-hidden ${contentFit === 'cover' ? 'bg-border' : ''} ${className}`}
      style={style}
    >
      <Image
        source={source}
        recyclingKey={media.id}
        placeholder={placeholder}
        contentFit={contentFit}
        placeholderContentFit={contentFit}
        transition={FADE_DURATION_MS}
        cachePolicy="memory-disk"
        onError={handleError}
        accessibilityLabel=""
        style={StyleSheet.absoluteFill}
      />
      {hasFailed && !thumbhash && (
        <Icon
          name={media.kind === 'video' ? 'videocam-outline' : 'image-outline'}
          size={28}
          tone="muted"
          label={t('unavailable')}
        />
      )}
      {(isUploading ?? (progress !== undefined && progress < 1)) && (
        <UploadProgress progress={progress ?? 0} />
      )}
      {children}
    </View>
  );
}
