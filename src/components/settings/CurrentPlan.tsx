import { useTranslation } from 'react-i18next';

import { isLapsedOverLimit } from '@domain/plans';
import { usePlanUsage } from '@src/hooks/settings/usePlanUsage';
import { useSpace } from '@src/hooks/spaces/useSpace';
import { useFormat } from '@src/i18n';
import { Banner, HeroCard, Skeleton, SkeletonGroup, Text } from '@src/ui';

import { UsageMeter } from './UsageMeter';

function getPausedActivity(isMemberLimitReached: boolean, isStorageFull: boolean) {
  if (isMemberLimitReached) return isStorageFull ? 'both' : 'joins';
  return isStorageFull ? 'uploads' : null;
}

/** The plan in force with its meters, and what a lapse or a reached limit means for the family. */
export function CurrentPlan() {
  const { t } = useTranslation('settings');
  const { formatBytes, formatDate, formatNumber } = useFormat();
  const { space } = useSpace();
  const {
    isLoading,
    activePlan,
    hasLapsed,
    members,
    memberLimit,
    storageUsedBytes,
    storageLimitBytes,
  } = usePlanUsage();
  if (isLoading)
    return (
      <SkeletonGroup>
        <Skeleton className="h-52 rounded-hero" />
      </SkeletonGroup>
    );

  const date = space.planExpiresAt && formatDate(space.planExpiresAt);
  const pausedActivity = isLapsedOverLimit(space, members.length, new Date())
    ? 'both'
    : getPausedActivity(members.length >= memberLimit, storageUsedBytes >= storageLimitBytes);
  const notice = [
    hasLapsed && t('plan.lapsed', { plan: t(`plan.names.${space.plan}`), date }),
    pausedActivity && t(`plan.paused.${pausedActivity}`),
  ]
    .filter(Boolean)
    .join('\n');

  return (
    <>
      <HeroCard>
        <Text variant="overline" tone="inverse">
          {t('plan.yourPlan')}
        </Text>
        <Text variant="pageTitle" tone="inverse">
          {t(`plan.names.${activePlan}`)}
        </Text>
        {Boolean(date) && activePlan !== 'free' && (
          <Text variant="callout" tone="inverse">
            {t('plan.activeUntil', { date })}
          </Text>
        )}
        <UsageMeter
          label={t('plan.people')}
          used={members.length}
          limit={memberLimit}
          formatValue={formatNumber}
        />
        <UsageMeter
          label={t('more.storage')}
          used={storageUsedBytes}
          limit={storageLimitBytes}
          formatValue={formatBytes}
        />
      </HeroCard>
      {Boolean(notice) && <Banner message={notice} />}
    </>
  );
}
