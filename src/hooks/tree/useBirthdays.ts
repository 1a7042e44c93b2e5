import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { listBirthdays, type BirthdayOccurrence } from '@src/models/tree/birthdays';
import type { Relative } from '@src/models/tree/familyDirectory';

import { usePeople } from './usePeople';

export interface TitledBirthday extends BirthdayOccurrence<Relative> {
  /** "Uncle Guo's birthday". */
  title: string;
}

/** Lists living relatives' birthdays from `firstDate` to `lastDate` inclusive, by date. */
export function useBirthdays(firstDate: string, lastDate: string): TitledBirthday[] {
  const { t } = useTranslation('tree');
  const { people } = usePeople();
  return useMemo(
    () =>
      listBirthdays(people, firstDate, lastDate).map(({ person, date }) => ({
        person,
        date,
        title: person.isViewer
          ? t('birthday.ownTitle')
          : t('birthday.title', { name: person.spokenName }),
      })),
    [people, firstDate, lastDate, t],
  );
}
