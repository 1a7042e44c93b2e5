import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MemberAvatars } from '@src/components/settings/MemberAvatars';
import { useUnreadCount } from '@src/hooks/chat/useUnreadCount';
import { useTodayPlanCount } from '@src/hooks/memos/useTodayPlanCount';
import { useMemberPersons } from '@src/hooks/spaces/useMemberPersons';
import type { Space } from '@src/lib/api/generated';
import { Card, Text } from '@src/ui';

import { SpaceCover } from './SpaceCover';

interface Props {
  space: Space;
  onPress: () => void;
}

/** A space's cover, name, members and what waits in it today. */
export function SpaceCard({ space, onPress }: Props) {
  const { t } = useTranslation('spaces');
  const persons = useMemberPersons(space.id);
  const planCount = useTodayPlanCount(space.id);
  const unreadCount = useUnreadCount(space.id);
  const summary = [
    planCount ? t('list.planCount', { count: planCount }) : t('list.noPlans'),
    ...(unreadCount ? [t('list.unreadCount', { count: unreadCount })] : []),
  ].join(' · ');

  return (
    <Card isPadded={false} onPress={onPress} accessibilityLabel={`${space.name}, ${summary}`}>
      <SpaceCover space={space} className="h-28" />
      <View className="flex-row items-center gap-3 px-3.5 py-3">
        <View className="flex-1 gap-0.5">
          <Text variant="barTitle" numberOfLines={2}>
            {space.name}
          </Text>
          <Text variant="secondary" tone="muted">
            {summary}
          </Text>
        </View>
        <MemberAvatars persons={persons} />
      </View>
    </Card>
  );
}
