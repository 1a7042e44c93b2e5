import { useTranslation } from 'react-i18next';

import { usePeople } from '@src/hooks/tree/usePeople';
import { useFormat } from '@src/i18n';
import type { AlbumItem } from '@src/lib/api/generated';

/** Returns the function that describes an item to a screen reader. */
export function useItemLabel(): (item: AlbumItem) => string {
  const { t } = useTranslation(['album', 'media']);
  const { formatDate } = useFormat();
  const { getUserLabel } = usePeople();
  return ({ caption, media, takenLocal, adderId }) =>
    t('itemLabel', {
      name: caption ?? t(`media:kinds.${media.kind}`),
      date: formatDate(takenLocal),
      adder: getUserLabel(adderId),
    });
}
