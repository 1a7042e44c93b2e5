import { useTranslation } from 'react-i18next';

import { PLAN_LIMITS, PLAN_NAMES, type PlanName } from '@domain/plans';
import { useAdapters } from '@src/adapters/AdaptersContext';
import { CurrentPlan } from '@src/components/settings/CurrentPlan';
import { PlanRow } from '@src/components/settings/PlanRow';
import { useBilling } from '@src/hooks/settings/useBilling';
import { usePlanUsage } from '@src/hooks/settings/usePlanUsage';
import { useSpace } from '@src/hooks/spaces/useSpace';
import type { ScreenProps } from '@src/navigation/routes';
import {
  Banner,
  BarHeader,
  CardGroup,
  Footnote,
  ListRow,
  Screen,
  SectionHeader,
  showConfirmDialog,
  showSnackbar,
} from '@src/ui';

/** The space's usage and the five plans. Only the creator can buy one. */
export function PlanScreen({ navigation }: ScreenProps<'Plan'>) {
  const { t } = useTranslation(['settings', 'common']);
  const { Checkout } = useAdapters().billing;
  const { space, member } = useSpace();
  const { activePlan, members, storageUsedBytes } = usePlanUsage();
  const { status, purchase } = useBilling();
  const isCreator = member.role === 'creator';

  async function confirmCapacity(plan: PlanName): Promise<boolean> {
    const { memberLimit, storageLimitBytes } = PLAN_LIMITS[plan];
    if (members.length <= memberLimit && storageUsedBytes <= storageLimitBytes) return true;
    return showConfirmDialog({
      title: t('plan.smallerTitle'),
      message: t('plan.smallerMessage'),
      confirmLabel: t('common:actions.continue'),
    });
  }

  async function purchasePlan(plan: PlanName) {
    if (!(await confirmCapacity(plan))) return;
    const message = t('plan.purchased', { plan: t(`plan.names.${plan}`) });
    purchase.mutate(plan, {
      onSuccess: (result) => result === 'purchased' && showSnackbar({ message }),
    });
  }

  function renderNotice() {
    if (purchase.isError) return <Banner variant="danger" message={t('plan.purchaseFailed')} />;
    if (status.isError) {
      const action = { label: t('common:actions.retry'), onPress: () => void status.refetch() };
      return <Banner message={t('plan.storeUnavailable')} action={action} />;
    }
    if (status.data && Object.keys(status.data.priceByPlan).length === 0) {
      return <Banner variant="info" message={t('plan.notOpen')} />;
    }
    const creator = members.find(({ userId }) => userId === space.creatorId);
    if (isCreator || !creator) return null;
    return <Banner variant="info" message={t('plan.creatorOnly', { name: creator.name })} />;
  }

  return (
    <Screen header={<BarHeader title={t('plan.title')} subtitle={space.name} />}>
      <CurrentPlan />
      <SectionHeader title={t('plan.allPlans')} className="-mb-1 mt-1" />
      {renderNotice()}
      <CardGroup>
        {PLAN_NAMES.map((plan) => (
          <PlanRow
            key={plan}
            plan={plan}
            isCurrent={plan === activePlan}
            price={isCreator ? status.data?.priceByPlan[plan] : undefined}
            isPurchasing={purchase.isPending && purchase.variables === plan}
            isDisabled={purchase.isPending}
            onPurchase={() => purchasePlan(plan)}
          />
        ))}
      </CardGroup>
      <Footnote>{t('plan.note')}</Footnote>
      <CardGroup>
        <ListRow
          icon="server-outline"
          title={t('plan.manageStorage')}
          onPress={() => navigation.navigate('Storage')}
        />
      </CardGroup>
      {Checkout && <Checkout />}
    </Screen>
  );
}
