import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import type { Relative } from '@src/models/tree/familyDirectory';
import { ListRow } from '@src/ui';

import { PersonAvatar } from './PersonAvatar';

interface Props extends Omit<ComponentProps<typeof ListRow>, 'title' | 'leading'> {
  person: Relative;
}

/** A row with a person's avatar and name. Its subtitle is the viewer's term by default. */
export function PersonRow({ person, ...rowProps }: Props) {
  const { t } = useTranslation('tree');
  return (
    <ListRow
      leading={<PersonAvatar person={person} />}
      title={person.name || t('profile.unnamed')}
      subtitle={person.term}
      {...rowProps}
    />
  );
}
