import { useTranslation } from 'react-i18next';

import { useMembers } from '@src/hooks/members/useMembers';
import { useAppNavigation } from '@src/navigation/routes';
import { Banner } from '@src/ui';

/** Says that nobody more can join the open space, and otherwise draws nothing. */
export function PlanFullBanner() {
  const { t } = useTranslation('members');
  const navigation = useAppNavigation();
  const { isFull, memberLimit } = useMembers();
  if (!isFull) return null;
  return (
    <Banner
      icon="people-outline"
      message={t('planFull.message', { limit: memberLimit })}
      action={{ label: t('planFull.action'), onPress: () => navigation.navigate('Plan') }}
    />
  );
}
