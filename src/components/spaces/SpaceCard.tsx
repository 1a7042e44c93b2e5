import { useTranslation } from 'react-i18next';

import { useUnreadCount } from '@src/hooks/chat/useUnreadCount';
import { useTodayPlanCount } from '@src/hooks/memos/useTodayPlanCount';
import { useMemberPersons } from '@src/hooks/spaces/useMemberPersons';
import type { Space } from '@src/lib/api/generated';

import { SpaceCoverCard } from './SpaceCoverCard';

interface Props {
  space: Space;
  onPress: () => void;
}

/** A space's cover, name, members and what waits in it today. */
export function SpaceCard({ space, onPress }: Props) {
  const { t } = useTranslation(['spaces', 'common']);
  const planCount = useTodayPlanCount(space.id);
  const unreadCount = useUnreadCount(space.id);
  // Every space has a member, so an empty list means that its records are still loading.
  const isLoading = useMemberPersons(space.id).length === 0;
  const activity = [
    planCount ? t('list.planCount', { count: planCount }) : t('list.noPlans'),
    ...(unreadCount ? [t('list.unreadCount', { count: unreadCount })] : []),
  ].join(' · ');
  const summary = isLoading ? t('common:states.loading') : activity;

  return <SpaceCoverCard space={space} summary={summary} onPress={onPress} />;
}
