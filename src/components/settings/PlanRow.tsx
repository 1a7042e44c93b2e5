import { useTranslation } from 'react-i18next';

import { PLAN_LIMITS, type PlanName } from '@domain/plans';
import { useFormat } from '@src/i18n';
import type { AccentName } from '@src/theme';
import { Button, IconTile, ListRow, Tag, type IconName } from '@src/ui';

const PLAN_TILES: Record<PlanName, { icon: IconName; tone: AccentName }> = {
  free: { icon: 'leaf-outline', tone: 'green' },
  household: { icon: 'home-outline', tone: 'teal' },
  ext10: { icon: 'people-outline', tone: 'blue' },
  ext30: { icon: 'git-network-outline', tone: 'violet' },
  ext50: { icon: 'earth-outline', tone: 'amber' },
};

interface Props {
  plan: PlanName;
  isCurrent: boolean;
  /** Set when this user can buy the plan. */
  price?: string;
  isPurchasing: boolean;
  isDisabled: boolean;
  onPurchase: () => void;
}

/** A plan with its limits, and its price as the button that buys it. */
export function PlanRow({ plan, isCurrent, price, isPurchasing, isDisabled, onPurchase }: Props) {
  const { t } = useTranslation('settings');
  const { formatBytes } = useFormat();
  const { memberLimit, storageLimitBytes } = PLAN_LIMITS[plan];
  const name = t(`plan.names.${plan}`);
  // A no-break space keeps the size with its unit when the row wraps.
  const storage = formatBytes(storageLimitBytes).replace(' ', '\u00A0');
  const purchaseButton = price && (
    <Button
      size="small"
      variant="tonal"
      label={price}
      accessibilityLabel={`${t('plan.buy', { plan: name })}, ${price}`}
      isLoading={isPurchasing}
      isDisabled={isDisabled}
      onPress={onPurchase}
    />
  );
  return (
    <ListRow
      leading={<IconTile {...PLAN_TILES[plan]} />}
      title={name}
      subtitle={t('plan.limits', { people: memberLimit, storage })}
      trailing={
        isCurrent ? (
          <Tag label={t('plan.current')} icon="checkmark" tone="success" />
        ) : (
          purchaseButton
        )
      }
    />
  );
}
