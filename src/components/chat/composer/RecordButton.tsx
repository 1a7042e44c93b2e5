import { useTranslation } from 'react-i18next';

import { useVoicePlayer } from '@src/hooks/chat/useVoicePlayer';
import { IconButton } from '@src/ui';

interface Props {
  onPress: () => void;
}

/** Starts a voice message, after stopping the one that is playing. */
export function RecordButton({ onPress }: Props) {
  const { t } = useTranslation('chat');
  const { stopPlayback } = useVoicePlayer();
  return (
    <IconButton
      icon="mic-outline"
      variant="plain"
      label={t('composer.record')}
      onPress={() => {
        stopPlayback();
        onPress();
      }}
    />
  );
}
