import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { RefusalBanner } from '@src/components/sync/RefusalBanner';
import { PersonAvatar } from '@src/components/tree/PersonAvatar';
import { useFailedMutations } from '@src/hooks/sync/useOutbox';
import { usePeople } from '@src/hooks/tree/usePeople';
import type { AlbumItem } from '@src/lib/api/generated';
import { Text } from '@src/ui';

interface Props {
  item: AlbumItem;
}

/** An item's caption and adder, and any refusal, in the viewer's bottom bar. */
export function ItemDetails({ item }: Props) {
  const { t } = useTranslation('album');
  const { getPersonByUserId, getUserLabel } = usePeople();
  const failedMutations = useFailedMutations('albumItem', item.id);
  return (
    <View className="gap-2.5 px-1 pb-1">
      <RefusalBanner mutations={failedMutations} />
      {item.caption !== null && (
        <ScrollView className="max-h-28" alwaysBounceVertical={false}>
          <Text variant="bodyStrong" tone="inverse">
            {item.caption}
          </Text>
        </ScrollView>
      )}
      <View className="flex-row items-center gap-2">
        <PersonAvatar person={getPersonByUserId(item.adderId)} size={26} />
        <Text variant="callout" tone="inverse" className="flex-1">
          {t('addedBy', { adder: getUserLabel(item.adderId) })}
        </Text>
      </View>
    </View>
  );
}
