import { useTranslation } from 'react-i18next';

import { useMonthItems } from '@src/hooks/album/useAlbumItems';
import { useFormat } from '@src/i18n';
import type { AlbumSearchTerm } from '@src/models/album/albumQuery';
import { SectionHeader, Touchable } from '@src/ui';

interface Props {
  /** `YYYY-MM`. */
  month: string;
  terms: AlbumSearchTerm[];
  onPress: () => void;
}

/** A month's name and counts. A tap opens the month picker. */
export function MonthHeading({ month, terms, onPress }: Props) {
  const { t } = useTranslation('album');
  const { formatMonthYear } = useFormat();
  const items = useMonthItems(month, terms) ?? [];
  const videoCount = items.filter((item) => item.media.kind === 'video').length;
  const photoCount = items.length - videoCount;
  const counts = [
    photoCount > 0 && t('photoCount', { count: photoCount }),
    videoCount > 0 && t('videoCount', { count: videoCount }),
  ];
  return (
    <Touchable
      accessibilityHint={t('jumpToMonth')}
      onPress={onPress}
      className="min-h-11 justify-end"
    >
      <SectionHeader
        title={formatMonthYear(month)}
        detail={counts.filter(Boolean).join(' · ')}
        className="pb-2 pt-3"
      />
    </Touchable>
  );
}
