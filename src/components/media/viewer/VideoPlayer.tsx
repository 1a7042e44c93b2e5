import { useIsFocused } from '@react-navigation/native';
import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { FileSource } from '@src/adapters/files';

interface Props {
  source: FileSource;
  onError: () => void;
}

/** Plays a video with the system's controls while its screen is in front. */
export function VideoPlayer({ source, onError }: Props) {
  const { t } = useTranslation('media');
  const player = useVideoPlayer(source);
  const isFocused = useIsFocused();

  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onError();
  });
  useEffect(() => (isFocused ? player.play() : player.pause()), [player, isFocused]);

  return (
    <VideoView
      player={player}
      aria-label={t('kinds.video')}
      contentFit="contain"
      fullscreenOptions={{ enable: false }}
      // A surface view would ignore the page's transform.
      surfaceType="textureView"
      style={{ width: '100%', height: '100%' }}
    />
  );
}
