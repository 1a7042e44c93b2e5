import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useWaitingCount } from '@src/hooks/members/useInvitations';
import { usePlanUsage } from '@src/hooks/settings/usePlanUsage';
import { useSpace } from '@src/hooks/spaces/useSpace';
import { useFormat } from '@src/i18n';
import { useAppNavigation } from '@src/navigation/routes';
import { FeatureTile } from '@src/ui';

/** The four entries to running a space. Members see Storage where admins see the log. */
export function SpaceTiles() {
  const { t } = useTranslation('settings');
  const { formatBytes } = useFormat();
  const navigation = useAppNavigation();
  const { isAdmin } = useSpace();
  const { isLoading, members, hasLapsed, storageUsedBytes, storageLimitBytes } = usePlanUsage();
  const waitingCount = useWaitingCount();
  const memberSummary = isLoading ? undefined : t('more.memberCount', { count: members.length });
  const storageSummary = t('more.storageUsed', {
    used: formatBytes(storageUsedBytes),
    limit: formatBytes(storageLimitBytes),
  });

  return (
    <View className="flex-row flex-wrap gap-2.5">
      <FeatureTile
        icon="people-outline"
        tone="blue"
        title={t('more.members')}
        subtitle={
          waitingCount > 0 ? t('more.waitingCount', { count: waitingCount }) : memberSummary
        }
        badgeCount={waitingCount}
        onPress={() => navigation.navigate('Members')}
      />
      <FeatureTile
        icon="person-add-outline"
        tone="green"
        title={t('more.invite')}
        subtitle={t('more.inviteHint')}
        onPress={() => navigation.navigate('Invite')}
      />
      <FeatureTile
        icon="cloud-outline"
        tone={hasLapsed ? 'warning' : 'violet'}
        title={t('plan.title')}
        subtitle={hasLapsed ? t('plan.ended') : storageSummary}
        onPress={() => navigation.navigate('Plan')}
      />
      {isAdmin ? (
        <FeatureTile
          icon="reader-outline"
          tone="amber"
          title={t('more.log')}
          subtitle={t('more.logHint')}
          onPress={() => navigation.navigate('ManagementLog')}
        />
      ) : (
        <FeatureTile
          icon="images-outline"
          tone="amber"
          title={t('more.storage')}
          subtitle={t('more.storageHint')}
          onPress={() => navigation.navigate('Storage')}
        />
      )}
    </View>
  );
}
