import { useTranslation } from 'react-i18next';

import { EmptyState } from '@src/ui';

/** The result of a search for people that matches nobody. */
export function NoPeopleFound() {
  const { t } = useTranslation('tree');
  return (
    <EmptyState
      isCompact
      illustration="search"
      title={t('search.emptyTitle')}
      message={t('search.emptyMessage')}
    />
  );
}
