import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { WAVEFORM_BAR_COUNT } from '@domain/chat';
import { Waveform } from '@src/components/chat/Waveform';
import type { RecordingProgress } from '@src/hooks/chat/useVoiceRecording';
import { useFormat } from '@src/i18n';
import { useTheme } from '@src/theme';
import { IconButton, Text } from '@src/ui';

interface Props {
  progress: RecordingProgress;
  onDiscard: () => void;
  onSend: () => void;
}

/** Replaces the composer's controls while a voice message is recorded. */
export function RecordingBar({ progress, onDiscard, onSend }: Props) {
  const { t } = useTranslation('chat');
  const { formatSeconds } = useFormat();
  const { colors } = useTheme();
  const silence = Array<number>(WAVEFORM_BAR_COUNT).fill(0);
  return (
    <View className="flex-row items-center gap-1.5 py-2.5 pl-1.5 pr-4">
      <IconButton
        icon="trash-outline"
        variant="plain"
        tone="danger"
        label={t('voice.discard')}
        onPress={onDiscard}
      />
      <View
        accessible
        role="timer"
        aria-label={t('voice.recording')}
        className="mr-1.5 min-h-11 flex-1 flex-row items-center gap-2.5 rounded-chip bg-primary-tint px-4"
      >
        <View className="h-2.5 w-2.5 rounded-full bg-danger" />
        <Text variant="calloutStrong" tone="primary" className="min-w-8">
          {formatSeconds(Math.floor(progress.durationMs / 1000))}
        </Text>
        <Waveform
          levels={[...silence, ...progress.levels].slice(-WAVEFORM_BAR_COUNT)}
          color={colors.primary}
        />
      </View>
      <IconButton icon="arrow-up" variant="primary" label={t('voice.send')} onPress={onSend} />
    </View>
  );
}
