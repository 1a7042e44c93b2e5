import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useBirthdayText } from '@src/hooks/tree/useBirthdayText';
import { getBirthday } from '@src/models/tree/birthdays';
import type { FamilyDirectory, Relative } from '@src/models/tree/familyDirectory';
import { findGenerations } from '@src/models/tree/generations';
import { filterPeople, groupPeople } from '@src/models/tree/peopleList';
import {
  CardGroupItem,
  getGroupPosition,
  LIST_CONTENT_STYLE,
  SearchField,
  SectionHeader,
} from '@src/ui';

import { NoPeopleFound } from './NoPeopleFound';
import { PersonRow } from './PersonRow';

interface Props {
  directory: FamilyDirectory;
  viewerId: string;
  onPersonPress: (personId: string) => void;
}

/** The family as a searchable list by generation, which needs no gestures. */
export function TreeList({ directory, viewerId, onPersonPress }: Props) {
  const { t } = useTranslation('tree');
  const { formatBirthday } = useBirthdayText();
  const [query, setQuery] = useState('');
  const generations = useMemo(
    () => findGenerations(directory.graph, viewerId),
    [directory.graph, viewerId],
  );
  const items = groupPeople(filterPeople(directory.people, query), generations);

  function getSubtitle(person: Relative): string {
    const birthday = getBirthday(person);
    const detail = person.isDeceased ? t('status.deceased') : birthday && formatBirthday(birthday);
    return detail ? `${person.term} · ${detail}` : person.term;
  }

  return (
    <>
      <View className="px-4 pb-1">
        <SearchField label={t('search.label')} value={query} onChangeText={setQuery} />
      </View>
      <FlashList
        data={items}
        keyExtractor={(item) => (item.type === 'header' ? item.group : item.person.id)}
        getItemType={({ type }) => type}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={LIST_CONTENT_STYLE}
        ListEmptyComponent={NoPeopleFound}
        renderItem={({ item }) =>
          item.type === 'header' ? (
            <SectionHeader title={t(`generations.${item.group}`)} />
          ) : (
            <CardGroupItem position={getGroupPosition(item.index, item.groupSize)}>
              <PersonRow
                person={item.person}
                subtitle={getSubtitle(item.person)}
                onPress={() => onPersonPress(item.person.id)}
              />
            </CardGroupItem>
          )
        }
      />
    </>
  );
}
