import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Relative } from '@src/models/tree/familyDirectory';
import { filterPeople } from '@src/models/tree/peopleList';
import { CardGroupItem, getGroupPosition, LIST_CONTENT_STYLE, SearchField, Sheet } from '@src/ui';

import { NoPeopleFound } from './NoPeopleFound';
import { PersonRow } from './PersonRow';

interface Props {
  isVisible: boolean;
  title: string;
  people: readonly Relative[];
  selectedId?: string | null;
  onSelect: (personId: string) => void;
  /** Also called before `onSelect`. */
  onClose: () => void;
}

/** A searchable sheet for choosing one person. */
export function PersonListSheet({
  isVisible,
  title,
  people,
  selectedId,
  onSelect,
  onClose,
}: Props) {
  const { t } = useTranslation('tree');
  const [query, setQuery] = useState('');
  const matches = isVisible ? filterPeople(people, query) : [];

  function closeSheet() {
    setQuery('');
    onClose();
  }

  return (
    <Sheet isVisible={isVisible} isScrollable={false} title={title} onClose={closeSheet}>
      <View className="px-4 pb-3">
        <SearchField label={t('search.label')} value={query} onChangeText={setQuery} />
      </View>
      <FlashList
        data={matches}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={LIST_CONTENT_STYLE}
        ListEmptyComponent={NoPeopleFound}
        renderItem={({ item, index }) => (
          <CardGroupItem position={getGroupPosition(index, matches.length)}>
            <PersonRow
              person={item}
              isChecked={item.id === selectedId}
              onPress={() => {
                closeSheet();
                onSelect(item.id);
              }}
            />
          </CardGroupItem>
        )}
      />
    </Sheet>
  );
}
