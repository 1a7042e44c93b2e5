import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { addDays } from '@domain/local-date';
import { useSpace } from '@src/hooks/spaces/useSpace';
import { useBirthdayText } from '@src/hooks/tree/useBirthdayText';
import { usePeople } from '@src/hooks/tree/usePeople';
import { useToday } from '@src/hooks/useClock';
import { useFormat, useLanguage } from '@src/i18n';
import { describePath } from '@src/models/tree/addressTerm';
import { getBirthday, listBirthdays, MAX_DAYS_BETWEEN_BIRTHDAYS } from '@src/models/tree/birthdays';
import type { Relative } from '@src/models/tree/familyDirectory';
import { findGenerations } from '@src/models/tree/generations';
import { CardGroup, ListRow } from '@src/ui';

import { CustomTermSheet } from './CustomTermSheet';
import { PlacementSheet } from './PlacementSheet';

interface Props {
  person: Relative;
  /** Undefined where the viewer may not edit the person. */
  onEdit: (() => void) | undefined;
}

/** A profile's rows: relationship, birthday and the viewer's own term. */
export function ProfileDetails({ person, onEdit }: Props) {
  const { t } = useTranslation('tree');
  const language = useLanguage();
  const { formatRelativeDay } = useFormat();
  const { formatBirthday } = useBirthdayText();
  const { directory } = usePeople();
  const viewerId = useSpace().member.personId;
  const today = useToday();
  const [openSheet, setOpenSheet] = useState<'customTerm' | 'placement' | null>(null);

  const path = person.kinship?.path ?? [];
  const isLinked =
    person.kinship !== undefined || findGenerations(directory.graph, viewerId).has(person.id);
  const birthday = getBirthday(person);
  const [nextBirthday] = listBirthdays([person], today, addDays(today, MAX_DAYS_BETWEEN_BIRTHDAYS));
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <CardGroup>
        {path.length > 1 && (
          <ListRow
            icon="git-network-outline"
            title={t('profile.relationship')}
            value={describePath(path, language)}
          />
        )}
        {!isLinked && (
          <ListRow
            icon="git-network-outline"
            title={t('profile.place')}
            subtitle={t('profile.unlinked')}
            onPress={() => setOpenSheet('placement')}
          />
        )}
        {!person.isPlaceholder && (
          <ListRow
            icon="gift-outline"
            title={t('birthday.label')}
            value={birthday ? formatBirthday(birthday) : t('birthday.notSet')}
            subtitle={
              nextBirthday && t('birthday.next', { date: formatRelativeDay(nextBirthday.date) })
            }
            onPress={onEdit}
          />
        )}
        {!person.isViewer && !person.isPlaceholder && (
          <ListRow
            icon="chatbubble-ellipses-outline"
            title={t('profile.customTerm')}
            value={person.term}
            onPress={() => setOpenSheet('customTerm')}
          />
        )}
      </CardGroup>
      <CustomTermSheet
        isVisible={openSheet === 'customTerm'}
        person={person}
        onClose={closeSheet}
      />
      <PlacementSheet isVisible={openSheet === 'placement'} person={person} onClose={closeSheet} />
    </>
  );
}
