import { useTranslation } from 'react-i18next';

import { SpaceHeader } from '@src/components/spaces/SpaceHeader';
import { Screen } from '@src/ui';

export function LedgerScreen() {
  const { t } = useTranslation('common');
  return <Screen header={<SpaceHeader title={t('tabs.ledger')} />}>{null}</Screen>;
}
