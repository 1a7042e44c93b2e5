import { useTranslation } from 'react-i18next';

import { SpaceCoverCard } from '@src/components/spaces/SpaceCoverCard';
import { usePlanUsage } from '@src/hooks/settings/usePlanUsage';
import { useSpace } from '@src/hooks/spaces/useSpace';
import { useAppNavigation } from '@src/navigation/routes';

/** The open space's cover, name, plan and members. It opens the space's settings. */
export function SpaceSummaryCard() {
  const { t } = useTranslation('settings');
  const navigation = useAppNavigation();
  const { space } = useSpace();
  const { isLoading, activePlan, members, memberLimit } = usePlanUsage();
  const plan = t(`plan.names.${activePlan}`);
  return (
    <SpaceCoverCard
      space={space}
      summary={
        isLoading
          ? plan
          : t('more.peopleCount', { plan, people: members.length, limit: memberLimit })
      }
      onPress={() => navigation.navigate('SpaceSettings')}
    />
  );
}
