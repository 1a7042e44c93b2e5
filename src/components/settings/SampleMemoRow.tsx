import { useTranslation } from 'react-i18next';

import { Card, IconTile, ListRow, StatusBadge } from '@src/ui';

/** An inert memo that shows the effect of a theme or a text size. */
export function SampleMemoRow() {
  const { t } = useTranslation('settings');
  return (
    <Card isPadded={false}>
      <ListRow
        leading={<IconTile icon="call-outline" tone="rose" />}
        title={t('sample.title')}
        subtitle={t('sample.subtitle')}
        trailing={<StatusBadge label={t('sample.status')} />}
      />
    </Card>
  );
}
