import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Relative } from '@src/models/tree/familyDirectory';
import { Tag, Text } from '@src/ui';

import { PersonAvatar } from '../PersonAvatar';

const STATUS_TAGS = {
  member: { icon: 'checkmark-circle', tone: 'primary' },
  noAccount: { icon: 'person-outline', tone: 'muted' },
  deceased: { icon: 'flower-outline', tone: 'muted' },
} as const;

interface Props {
  person: Relative;
  /** True while a change to the person waits to be sent. */
  isPending: boolean;
}

/** The avatar, name, term and status at the top of a profile. */
export function ProfileHeader({ person, isPending }: Props) {
  const { t } = useTranslation('tree');
  const livingStatus = person.isActiveMember ? 'member' : 'noAccount';
  const status = person.isDeceased ? 'deceased' : livingStatus;
  return (
    <View className="items-center gap-2 pb-2">
      <PersonAvatar person={person} size={88} />
      <View className="max-w-full">
        <Text role="heading" variant="title" className="text-center">
          {person.name || t('profile.unnamed')}
        </Text>
        <Text variant="barTitle" tone="primary" className="text-center">
          {person.term}
        </Text>
      </View>
      <View className="flex-row flex-wrap justify-center gap-2">
        <Tag label={t(`status.${status}`)} {...STATUS_TAGS[status]} />
        {isPending && <Tag label={t('status.pending')} icon="time-outline" tone="warning" />}
      </View>
    </View>
  );
}
