import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { usePeople } from '@src/hooks/tree/usePeople';
import type { Relative } from '@src/models/tree/familyDirectory';
import { Icon, Text, type IconName } from '@src/ui';

import { AddChildSheet } from './AddChildSheet';
import { PersonAvatar } from './PersonAvatar';
import { PersonChoice } from './PersonChoice';
import { PersonListSheet } from './PersonListSheet';

const AVATAR_SIZE = 44;
const MAX_INLINE_COUNT = 8;

interface Props {
  /** The caption above the people, such as "Who's responsible". */
  title: string;
  /** A person ID. */
  value: string | null;
  /** Receives null when the selected person is pressed again, unless `isRequired`. */
  onChange: (personId: string | null) => void;
  isRequired?: boolean;
  /** Restricts the choice, and hides "Add a child". By default, every living relative. */
  people?: readonly Relative[];
}

/** A row of avatars for choosing one person. It has its own padding: put it in a `CardGroup`. */
export function PersonPicker({ title, value, onChange, isRequired = false, people }: Props) {
  const { t } = useTranslation('tree');
  const { people: allPeople, getPerson } = usePeople();
  const [openSheet, setOpenSheet] = useState<'everyone' | 'addChild' | null>(null);

  const candidates = people ?? allPeople.filter(({ isDeceased }) => !isDeceased);
  const nearest = candidates.slice(0, MAX_INLINE_COUNT);
  const selected = getPerson(value);
  const inlinePeople =
    selected && !nearest.some(({ id }) => id === value) ? [selected, ...nearest] : nearest;
  const closeSheet = () => setOpenSheet(null);

  const renderAction = (
    icon: IconName,
    label: string,
    accessibilityLabel: string,
    onPress: () => void,
  ) => (
    <PersonChoice label={label} accessibilityLabel={accessibilityLabel} onPress={onPress}>
      <View
        className="items-center justify-center rounded-full bg-primary-tint"
        style={{ width: AVATAR_SIZE, height: AVATAR_SIZE }}
      >
        <Icon name={icon} tone="primary" />
      </View>
    </PersonChoice>
  );

  return (
    <View role="radiogroup" aria-label={title} className="gap-1.5 py-3.5">
      <Text variant="overline" tone="muted" className="px-3.5">
        {title}
      </Text>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="px-2"
      >
        {inlinePeople.map((person) => {
          const isSelected = person.id === value;
          return (
            <PersonChoice
              key={person.id}
              label={person.shortLabel}
              accessibilityLabel={person.isViewer ? person.term : person.label}
              isSelected={isSelected}
              onPress={() => onChange(isSelected && !isRequired ? null : person.id)}
            >
              <PersonAvatar
                person={person}
                size={AVATAR_SIZE}
                ring={isSelected ? 'selected' : undefined}
              />
            </PersonChoice>
          );
        })}
        {candidates.length > MAX_INLINE_COUNT &&
          renderAction(
            'ellipsis-horizontal',
            t('personPicker.more'),
            t('personPicker.everyone'),
            () => setOpenSheet('everyone'),
          )}
        {!people &&
          renderAction('add', t('personPicker.addChild'), t('personPicker.addChild'), () =>
            setOpenSheet('addChild'),
          )}
      </ScrollView>
      <PersonListSheet
        isVisible={openSheet === 'everyone'}
        title={title}
        people={candidates}
        selectedId={value}
        onSelect={onChange}
        onClose={closeSheet}
      />
      <AddChildSheet isVisible={openSheet === 'addChild'} onAdded={onChange} onClose={closeSheet} />
    </View>
  );
}
