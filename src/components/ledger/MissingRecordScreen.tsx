import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { BarHeader, EmptyState, QueryFallback, Screen } from '@src/ui';

interface Props {
  query: UseQueryResult<unknown>;
  /** Says that the record is gone. */
  title: string;
}

/** Stands in for the screen of an entry or bill that is loading, unreadable or gone. */
export function MissingRecordScreen({ query, title }: Props) {
  const { t } = useTranslation('ledger');
  return (
    <Screen header={<BarHeader />}>
      {query.data === null ? (
        <EmptyState illustration="search" title={title} message={t('detail.missingMessage')} />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
