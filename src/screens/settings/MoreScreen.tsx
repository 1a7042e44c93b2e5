import { useTranslation } from 'react-i18next';

import { ReceiptReadingRow } from '@src/components/ledger/ReceiptReadingRow';
import { LeaveSpaceRow } from '@src/components/members/LeaveSpaceRow';
import { DataRows } from '@src/components/settings/DataRows';
import { PreferenceRows } from '@src/components/settings/PreferenceRows';
import { SafetyRows } from '@src/components/settings/SafetyRows';
import { SpaceSummaryCard } from '@src/components/settings/SpaceSummaryCard';
import { SpaceTiles } from '@src/components/settings/SpaceTiles';
import { UserAvatar } from '@src/components/settings/UserAvatar';
import { SpaceHeader } from '@src/components/spaces/SpaceHeader';
import { useUser } from '@src/hooks/auth/useUser';
import { useSpace } from '@src/hooks/spaces/useSpace';
import { useAppNavigation } from '@src/navigation/routes';
import { CardGroup, IconButton, ListRow, Screen, SectionHeader } from '@src/ui';

/** The space at a glance, and the way to every setting. */
export function MoreScreen() {
  const { t } = useTranslation(['settings', 'common']);
  const navigation = useAppNavigation();
  const { isAdmin, member } = useSpace();
  const user = useUser();
  const inviteButton = (
    <IconButton
      icon="qr-code-outline"
      label={t('more.showCode')}
      onPress={() => navigation.navigate('Invite')}
    />
  );

  return (
    <Screen header={<SpaceHeader title={t('common:tabs.more')} actions={inviteButton} />}>
      <SpaceSummaryCard />
      <SpaceTiles />
      <PreferenceRows>
        <ReceiptReadingRow />
      </PreferenceRows>
      <CardGroup>
        <ListRow
          icon="home-outline"
          title={t('more.spaceSettings')}
          onPress={() => navigation.navigate('SpaceSettings')}
        />
        {isAdmin && (
          <ListRow
            icon="server-outline"
            title={t('more.storage')}
            onPress={() => navigation.navigate('Storage')}
          />
        )}
        {member.role !== 'creator' && <LeaveSpaceRow />}
      </CardGroup>

      <SectionHeader title={t('more.safety')} className="-mb-1 mt-1" />
      <SafetyRows />

      <SectionHeader title={t('more.you')} className="-mb-1 mt-1" />
      {user && (
        <CardGroup>
          <ListRow
            leading={<UserAvatar user={user} size={44} />}
            title={user.displayName}
            subtitle={t('more.accountHint')}
            onPress={() => navigation.navigate('Account')}
          />
        </CardGroup>
      )}
      <DataRows />
    </Screen>
  );
}
