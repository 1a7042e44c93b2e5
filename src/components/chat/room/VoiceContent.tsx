import { useTranslation } from 'react-i18next';

import { Waveform } from '@src/components/chat/Waveform';
import { useVoicePlayer } from '@src/hooks/chat/useVoicePlayer';
import { useFormat } from '@src/i18n';
import type { Message } from '@src/lib/api/generated';
import { createWaveform } from '@src/models/chat/waveform';
import { useTheme } from '@src/theme';
import { Icon, Text, Touchable } from '@src/ui';

import type { MenuProps } from './roomContext';

interface Props {
  message: Message;
  isOwn: boolean;
  menuProps: MenuProps;
}

/** A voice message with its waveform, which fills as it plays. */
export function VoiceContent({ message, isOwn, menuProps }: Props) {
  const { t } = useTranslation('chat');
  const { formatSeconds } = useFormat();
  const { colors } = useTheme();
  const player = useVoicePlayer();
  const isActive = player.messageId === message.id;
  const isPlaying = isActive && player.isPlaying;
  const durationMs = message.media?.durationMs ?? 0;
  const duration = formatSeconds(durationMs / 1000);
  const color = isOwn ? colors.inverse : colors.primary;

  return (
    <Touchable
      {...menuProps}
      aria-label={isPlaying ? t('voice.pause') : t('voice.play', { duration })}
      onPress={() => player.togglePlayback(message.id)}
      className="min-h-11 w-56 max-w-full flex-row items-center gap-2.5 py-2 pl-3 pr-3.5"
    >
      <Icon name={isPlaying ? 'pause' : 'play'} size={20} color={color} />
      <Waveform
        levels={createWaveform(message.waveform ?? [])}
        color={color}
        progress={isActive ? player.positionMs / durationMs : 1}
      />
      <Text variant="callout" tone={isOwn ? 'inverse' : 'muted'} className="min-w-8 text-right">
        {isActive ? formatSeconds(Math.floor(player.positionMs / 1000)) : duration}
      </Text>
    </Touchable>
  );
}
