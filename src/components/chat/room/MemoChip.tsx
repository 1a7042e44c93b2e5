import { useTranslation } from 'react-i18next';

import { useMakeMemo } from '@src/hooks/chat/useMessageSharing';
import { useFormat } from '@src/i18n';
import type { Message } from '@src/lib/api/generated';
import { Chip } from '@src/ui';

interface Props {
  message: Message;
}

/** Makes a memo in one tap. It shows only under a text that names an upcoming time. */
export function MemoChip({ message }: Props) {
  const { t } = useTranslation('chat');
  const { formatDayAndTime } = useFormat();
  const { startLocal, makeMemo } = useMakeMemo(message);
  if (!startLocal) return null;
  return (
    <Chip
      variant="tonal"
      icon="add-circle-outline"
      label={t('message.memoChip', { time: formatDayAndTime(startLocal) })}
      onPress={makeMemo}
    />
  );
}
