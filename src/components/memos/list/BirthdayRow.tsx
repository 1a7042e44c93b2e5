import { useTranslation } from 'react-i18next';

import { getMemoKindNumber } from '@domain/memos/memo-kinds';
import { PersonAvatar } from '@src/components/tree/PersonAvatar';
import type { BirthdayPlan } from '@src/models/memos/dayPlans';
import { useAppNavigation } from '@src/navigation/routes';
import { ListRow } from '@src/ui';

import { KindTile } from '../KindTile';

interface Props {
  birthday: BirthdayPlan;
}

/** A relative's birthday among a day's memos. It opens their profile. */
export function BirthdayRow({ birthday: { person, title } }: Props) {
  const { t } = useTranslation('memos');
  const navigation = useAppNavigation();
  return (
    <ListRow
      leading={<KindTile kind={getMemoKindNumber('birthday')} />}
      title={title}
      subtitle={[t('row.allDay'), person.isLunarBirthday && t('row.lunarBirthday')]
        .filter(Boolean)
        .join(' · ')}
      trailing={<PersonAvatar person={person} size={28} />}
      onPress={() => navigation.navigate('Profile', { personId: person.id })}
    />
  );
}
