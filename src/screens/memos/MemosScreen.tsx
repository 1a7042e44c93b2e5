import { useTranslation } from 'react-i18next';

import { SpaceHeader } from '@src/components/spaces/SpaceHeader';
import { Screen } from '@src/ui';

export function MemosScreen() {
  const { t } = useTranslation('common');
  return <Screen header={<SpaceHeader title={t('tabs.memos')} />}>{null}</Screen>;
}
