import { useNavigationState } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { OwnInvitationCard } from '@src/components/members/OwnInvitationCard';
import { AccountButton } from '@src/components/spaces/AccountButton';
import { SpaceCard } from '@src/components/spaces/SpaceCard';
import { SyncBanner } from '@src/components/sync/SyncBanner';
import { useSession } from '@src/hooks/auth/useSession';
import { useUser } from '@src/hooks/auth/useUser';
import { useOwnInvitations } from '@src/hooks/members/useInvitations';
import { useSpaces } from '@src/hooks/spaces/useSpaces';
import { useRefreshProps } from '@src/hooks/sync/useSyncStatus';
import { getErrorMessage } from '@src/lib/api/errorMessage';
import type { OwnInvitation } from '@src/lib/api/generated';
import type { ScreenProps } from '@src/navigation/routes';
import { openSpace } from '@src/store/navigationRequest';
import {
  Button,
  EmptyState,
  ErrorState,
  IconButton,
  ListSkeleton,
  PageHeader,
  Screen,
} from '@src/ui';

function getDayPeriod(hour: number): 'morning' | 'afternoon' | 'evening' {
  if (hour >= 5 && hour < 12) return 'morning';
  return hour >= 12 && hour < 18 ? 'afternoon' : 'evening';
}

function renderInvitation(invitation: OwnInvitation) {
  return <OwnInvitationCard key={invitation.id} invitation={invitation} />;
}

/** The user's spaces, and the ways to add one. */
export function SpaceListScreen({ navigation, route }: ScreenProps<'SpaceList'>) {
  const { t } = useTranslation(['spaces', 'common']);
  const user = useUser();
  const spaces = useSpaces().data ?? [];
  const invitations = useOwnInvitations();
  const { hasPulled, pullError } = useStore(useSession().sync.statusStore);
  const { onRefresh } = useRefreshProps();
  const isFirstRoute = useNavigationState((state) => state.routes[0]?.key === route.key);
  const backButton = !isFirstRoute && (
    <IconButton
      icon="chevron-back"
      label={t('common:actions.back')}
      onPress={() => navigation.goBack()}
    />
  );
  const greeting =
    user && t(`list.greeting.${getDayPeriod(new Date().getHours())}`, { name: user.displayName });

  function renderContent() {
    if (spaces.length + invitations.length > 0) {
      return (
        <>
          {invitations.filter(({ status }) => status === 'pending').map(renderInvitation)}
          {spaces.map(({ space }) => (
            <SpaceCard key={space.id} space={space} onPress={() => openSpace(space.id)} />
          ))}
          {invitations.filter(({ status }) => status !== 'pending').map(renderInvitation)}
        </>
      );
    }
    if (hasPulled)
      return (
        <EmptyState
          illustration="spaces"
          title={t('list.emptyTitle')}
          message={t('list.emptyMessage')}
        />
      );
    if (pullError) return <ErrorState message={getErrorMessage(pullError)} onRetry={onRefresh} />;
    return <ListSkeleton rowCount={2} hasHero />;
  }

  return (
    <Screen
      header={
        <>
          <PageHeader
            eyebrow={greeting ?? undefined}
            title={t('list.title')}
            leading={backButton}
            actions={<AccountButton />}
          />
          <SyncBanner />
        </>
      }
      footer={
        <>
          <Button
            label={t('list.create')}
            icon="add"
            onPress={() => navigation.navigate('CreateSpace')}
          />
          <Button
            label={t('list.join')}
            icon="qr-code-outline"
            variant="secondary"
            onPress={() => navigation.navigate('JoinSpace')}
          />
        </>
      }
    >
      {renderContent()}
    </Screen>
  );
}
