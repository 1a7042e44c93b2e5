import { useTranslation } from 'react-i18next';

import { RefusalBanner } from '@src/components/sync/RefusalBanner';
import { PersonFallback } from '@src/components/tree/PersonFallback';
import { AgeOrderCard } from '@src/components/tree/profile/AgeOrderCard';
import { CloseFamily } from '@src/components/tree/profile/CloseFamily';
import { LinkActions } from '@src/components/tree/profile/LinkActions';
import { ProfileDetails } from '@src/components/tree/profile/ProfileDetails';
import { ProfileHeader } from '@src/components/tree/profile/ProfileHeader';
import { RemoveRelativeRow } from '@src/components/tree/profile/RemoveRelativeRow';
import { SafetyActions } from '@src/components/tree/profile/SafetyActions';
import { useFailedMutations } from '@src/hooks/sync/useOutbox';
import { useRecord } from '@src/hooks/sync/useRecords';
import { usePeople } from '@src/hooks/tree/usePeople';
import type { ScreenProps } from '@src/navigation/routes';
import { BarHeader, Button, CardGroup, IconButton, Screen } from '@src/ui';

/** One person: who they are to the viewer, their birthday, their close family and what can be done. */
export function ProfileScreen({ navigation, route }: ScreenProps<'Profile'>) {
  const { t } = useTranslation('tree');
  const { personId } = route.params;
  const person = usePeople().getPerson(personId);
  const isPending = useRecord('person', personId).data?.syncState === 'pending';
  const failedMutations = useFailedMutations('person', personId);
  if (!person || person.isRemoved) return <PersonFallback />;

  const isEditable = person.isViewer || !person.isActiveMember;
  const isNamedRelative = !person.isActiveMember && !person.isPlaceholder;
  const ageComparison = person.kinship?.ageComparison;
  const openEditor = () => navigation.navigate('PersonEditor', { personId });
  const editButton = isEditable && (
    <IconButton icon="create-outline" label={t('editor.editTitle')} onPress={openEditor} />
  );

  return (
    <Screen header={<BarHeader leading="back" action={editButton} />}>
      <RefusalBanner mutations={failedMutations} />
      <ProfileHeader person={person} isPending={isPending} />
      {person.isPlaceholder && (
        <Button icon="create-outline" label={t('addName')} onPress={openEditor} />
      )}
      {isNamedRelative && !person.isDeceased && (
        <Button
          variant="tonal"
          icon="paper-plane-outline"
          label={t('profile.invite', { name: person.name })}
          onPress={() => navigation.navigate('Invite', { personId })}
        />
      )}
      {ageComparison && <AgeOrderCard comparison={ageComparison} />}
      <ProfileDetails person={person} onEdit={isEditable ? openEditor : undefined} />
      <CloseFamily person={person} />
      <LinkActions person={person} />
      <CardGroup>{isNamedRelative && <RemoveRelativeRow person={person} />}</CardGroup>
      {!isEditable && person.userId && <SafetyActions userId={person.userId} name={person.name} />}
    </Screen>
  );
}
