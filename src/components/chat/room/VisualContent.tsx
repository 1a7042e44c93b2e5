import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { DurationBadge } from '@src/components/media/DurationBadge';
import { MediaImage } from '@src/components/media/MediaImage';
import { usePeople } from '@src/hooks/tree/usePeople';
import { useFormat } from '@src/i18n';
import type { MediaSummary } from '@src/lib/api/generated';
import { isDelivered } from '@src/models/chat/messageRules';
import { useAppNavigation } from '@src/navigation/routes';
import type { StoredRecord } from '@src/store/records';
import { Touchable } from '@src/ui';

import type { MenuProps } from './roomContext';

const MAX_SIDE = 240;
const MAX_SIDE_PER_WINDOW_WIDTH = 0.56;
const MAX_ASPECT_RATIO = 1.8;
/** A video from the camera has no known size until the server has measured it. */
const DEFAULT_ASPECT_RATIO = 9 / 16;

interface Props {
  message: StoredRecord<'message'>;
  media: MediaSummary;
  menuProps: MenuProps;
}

/** A photo or a video's frame, which opens full screen. */
export function VisualContent({ message, media, menuProps }: Props) {
  const { t } = useTranslation('chat');
  const { formatDayAndTime } = useFormat();
  const navigation = useAppNavigation();
  const name = usePeople().getUserLabel(message.senderId);
  const longSide = Math.min(useWindowDimensions().width * MAX_SIDE_PER_WINDOW_WIDTH, MAX_SIDE);
  const naturalRatio =
    media.width && media.height ? media.width / media.height : DEFAULT_ASPECT_RATIO;
  const aspectRatio = Math.min(Math.max(naturalRatio, 1 / MAX_ASPECT_RATIO), MAX_ASPECT_RATIO);

  function openViewer() {
    const subtitle = formatDayAndTime(message.sentAt);
    navigation.navigate('MediaViewer', { media, title: name, subtitle });
  }

  return (
    <Touchable
      {...menuProps}
      aria-label={t('message.from', { kind: t(`kinds.${media.kind}`), name })}
      onPress={openViewer}
    >
      <MediaImage
        media={media}
        isUploading={!isDelivered(message) && message.syncState === 'pending'}
        style={{ width: longSide * Math.min(aspectRatio, 1), aspectRatio }}
      >
        {media.kind === 'video' && <DurationBadge durationMs={media.durationMs} />}
      </MediaImage>
    </Touchable>
  );
}
