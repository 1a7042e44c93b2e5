import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SpaceHeader } from '@src/components/spaces/SpaceHeader';
import { GenderPrompt } from '@src/components/tree/GenderPrompt';
import { NextBirthdayCard } from '@src/components/tree/NextBirthdayCard';
import { TreeCanvas } from '@src/components/tree/TreeCanvas';
import { TreeList } from '@src/components/tree/TreeList';
import { useIsSpaceLoaded } from '@src/hooks/sync/useSyncStatus';
import { usePeople } from '@src/hooks/tree/usePeople';
import { useAppNavigation } from '@src/navigation/routes';
import { AddButton, EmptyState, ErrorState, IconButton, ListSkeleton, Screen } from '@src/ui';

/** The Tree tab: the family around the viewer, as a diagram or a list. */
export function TreeScreen() {
  const { t } = useTranslation('tree');
  const navigation = useAppNavigation();
  const { people, viewer, directory, isError, refetch } = usePeople();
  const isSpaceLoaded = useIsSpaceLoaded('customTerm');
  const [isListShown, setIsListShown] = useState(false);
  const openProfile = useCallback(
    (personId: string) => navigation.navigate('Profile', { personId }),
    [navigation],
  );
  const addRelative = () => navigation.navigate('NewRelative');
  const inviteFamily = () => navigation.navigate('Invite');
  const hasRelatives = people.length > 1;

  const header = (
    <SpaceHeader
      title={t('title')}
      actions={
        <>
          {hasRelatives && (
            <IconButton
              icon={isListShown ? 'git-network-outline' : 'list-outline'}
              label={t(isListShown ? 'showTree' : 'showList')}
              onPress={() => setIsListShown(!isListShown)}
            />
          )}
          <IconButton icon="person-add-outline" label={t('invite')} onPress={inviteFamily} />
        </>
      }
    />
  );

  if (!viewer || !hasRelatives) {
    return (
      <Screen header={header}>
        {isError && <ErrorState onRetry={refetch} />}
        {!isError && (!viewer || !isSpaceLoaded) && <ListSkeleton rowCount={5} />}
        {!isError && viewer && isSpaceLoaded && (
          <EmptyState
            illustration="tree"
            title={t('empty.title')}
            message={t('empty.message')}
            action={{ label: t('addRelative'), icon: 'add', onPress: addRelative }}
            secondaryAction={{ label: t('empty.invite'), onPress: inviteFamily }}
          />
        )}
      </Screen>
    );
  }

  const viewProps = { directory, viewerId: viewer.id, onPersonPress: openProfile };
  return (
    <Screen
      isScrollable={false}
      header={header}
      floatingAction={<AddButton label={t('addRelative')} onPress={addRelative} />}
    >
      <GenderPrompt viewer={viewer} />
      {isListShown ? (
        <TreeList {...viewProps} />
      ) : (
        <>
          <TreeCanvas {...viewProps} />
          <NextBirthdayCard onPersonPress={openProfile} />
        </>
      )}
    </Screen>
  );
}
