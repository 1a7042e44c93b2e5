import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SpaceCover } from '@src/components/spaces/SpaceCover';
import { usePlanUsage } from '@src/hooks/settings/usePlanUsage';
import { useSpace } from '@src/hooks/spaces/useSpace';
import { useAppNavigation } from '@src/navigation/routes';
import { Card, Text } from '@src/ui';

import { MemberAvatars } from './MemberAvatars';

/** The open space's cover, name, plan and members. It opens the space's settings. */
export function SpaceSummaryCard() {
  const { t } = useTranslation('settings');
  const navigation = useAppNavigation();
  const { space } = useSpace();
  const { activePlan, members, memberLimit } = usePlanUsage();
  const summary = t('more.peopleCount', {
    plan: t(`plan.names.${activePlan}`),
    people: members.length,
    limit: memberLimit,
  });
  return (
    <Card
      isPadded={false}
      onPress={() => navigation.navigate('SpaceSettings')}
      accessibilityLabel={`${space.name}, ${summary}`}
    >
      <SpaceCover space={space} className="h-[104px]" />
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-2 px-3.5 py-3">
        <View className="shrink grow basis-36 gap-0.5">
          <Text variant="barTitle" numberOfLines={2}>
            {space.name}
          </Text>
          <Text variant="secondary" tone="muted">
            {summary}
          </Text>
        </View>
        <MemberAvatars persons={members} />
      </View>
    </Card>
  );
}
