import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { MediaImage } from '@src/components/media/MediaImage';
import { usePlaybackSource } from '@src/hooks/media/usePlaybackSource';
import type { MediaReference } from '@src/lib/media/mediaSource';
import { useTheme } from '@src/theme';
import { Button, Text } from '@src/ui';

import { VideoPlayer } from './VideoPlayer';

interface Props {
  media: MediaReference;
  /** A neighbouring page shows only its thumbnail. */
  isCurrent: boolean;
}

/** A video's player, or its thumbnail while it loads or after it has failed. */
export function ViewerVideo({ media, isCurrent }: Props) {
  const { t } = useTranslation(['media', 'common']);
  const { colors } = useTheme();
  const source = usePlaybackSource(media.id, isCurrent);
  const [hasPlayerFailed, setHasPlayerFailed] = useState(false);
  const hasFailed = !source.isFetching && (source.isError || hasPlayerFailed);

  if (isCurrent && source.data && !source.isFetching && !hasFailed) {
    return <VideoPlayer source={source.data} onError={() => setHasPlayerFailed(true)} />;
  }

  function retryPlayback() {
    setHasPlayerFailed(false);
    void source.refetch();
  }

  return (
    <MediaImage media={media} contentFit="contain" className="flex-1">
      {source.isFetching && (
        <ActivityIndicator
          aria-label={t('common:states.loading')}
          size="large"
          color={colors.inverse}
        />
      )}
      {hasFailed && (
        <View className="absolute mx-16 items-center gap-3 rounded-card bg-scrim p-4">
          <Text role="alert" tone="inverse" className="text-center">
            {t('viewer.playbackFailed')}
          </Text>
          <Button
            size="small"
            variant="inverse"
            label={t('common:actions.retry')}
            onPress={retryPlayback}
          />
        </View>
      )}
    </MediaImage>
  );
}
