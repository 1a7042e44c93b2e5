import { useTranslation } from 'react-i18next';

import { useUnreadCount } from '@src/hooks/chat/useUnreadCount';
import { useTodayPlanCount } from '@src/hooks/memos/useTodayPlanCount';
import type { Space } from '@src/lib/api/generated';

import { SpaceCoverCard } from './SpaceCoverCard';

interface Props {
  space: Space;
  onPress: () => void;
}

/** A space's cover, name, members and what waits in it today. */
export function SpaceCard({ space, onPress }: Props) {
  const { t } = useTranslation('spaces');
  const planCount = useTodayPlanCount(space.id);
  const unreadCount = useUnreadCount(space.id);
  const summary = [
    planCount ? t('list.planCount', { count: planCount }) : t('list.noPlans'),
    ...(unreadCount ? [t('list.unreadCount', { count: unreadCount })] : []),
  ].join(' · ');

  return <SpaceCoverCard space={space} summary={summary} onPress={onPress} />;
}
