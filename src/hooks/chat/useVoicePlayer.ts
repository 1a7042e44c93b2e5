import { setAudioModeAsync, useAudioPlayer } from 'expo-audio';
import { createContext, use, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlaybackSource } from '@src/hooks/media/usePlaybackSource';
import { useRecord } from '@src/hooks/sync/useRecords';
import { showSnackbar } from '@src/ui';

import { useIsOnScreen } from './useIsOnScreen';

const STATUS_INTERVAL_MS = 100;

interface VoicePlayer {
  /** The message that is playing or paused. */
  messageId: string | null;
  isPlaying: boolean;
  positionMs: number;
  togglePlayback(messageId: string): void;
  stopPlayback(): void;
}

export const VoicePlayerContext = createContext<VoicePlayer | null>(null);

export function useVoicePlayer(): VoicePlayer {
  const player = use(VoicePlayerContext);
  if (!player) throw new Error('useVoicePlayer was called outside VoicePlayerProvider');
  return player;
}

/** A room's one player. Playback outlasts its row, and ends when the message is recalled. */
export function useVoicePlayerState(): VoicePlayer {
  const { t } = useTranslation('chat');
  const isOnScreen = useIsOnScreen();
  const [messageId, setMessageId] = useState<string | null>(null);
  const [isPaused, setIsPaused] = useState(false);
  const mediaId = useRecord('message', messageId).data?.media?.id;
  const sourceQuery = usePlaybackSource(mediaId ?? '', mediaId !== undefined);
  const source = sourceQuery.data ?? null;
  const player = useAudioPlayer(source, { updateInterval: STATUS_INTERVAL_MS });
  const [positionMs, setPositionMs] = useState(0);
  const shouldPlay = messageId !== null && !isPaused && isOnScreen && !sourceQuery.isError;

  useEffect(() => {
    if (!source) return;
    if (shouldPlay) player.play();
    else player.pause();
  }, [player, shouldPlay, source]);

  useEffect(() => {
    if (!source) return;
    const subscription = player.addListener('playbackStatusUpdate', (status) => {
      setPositionMs(status.currentTime * 1000);
      if (status.error) showSnackbar({ message: t('voice.playFailed') });
      if (status.error || status.didJustFinish) setMessageId(null);
    });
    return () => subscription.remove();
  }, [player, source, t]);

  useEffect(() => {
    if (sourceQuery.error) showSnackbar({ message: t('voice.playFailed') });
  }, [sourceQuery.error, t]);

  return {
    messageId,
    isPlaying: shouldPlay,
    positionMs,
    togglePlayback(toggledId) {
      void setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'doNotMix' });
      if (toggledId !== messageId) setPositionMs(0);
      else if (sourceQuery.isError) void sourceQuery.refetch();
      setIsPaused(toggledId === messageId && shouldPlay);
      setMessageId(toggledId);
    },
    stopPlayback: () => setMessageId(null),
  };
}
