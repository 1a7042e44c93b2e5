import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useIsSpaceLoaded } from '@src/hooks/sync/useSyncStatus';
import { useAppNavigation } from '@src/navigation/routes';
import { BarHeader, EmptyState, QueryFallback, Screen } from '@src/ui';

interface Props {
  /** The read that has given no memo. */
  query: UseQueryResult<unknown>;
}

/** The screen of a memo that is loading, could not be read or no longer exists. */
export function MemoPlaceholder({ query }: Props) {
  const { t } = useTranslation(['memos', 'common']);
  const navigation = useAppNavigation();
  const isSpaceLoaded = useIsSpaceLoaded('memoEvent');

  function renderContent() {
    if (query.isError || query.isFetching || !isSpaceLoaded) return <QueryFallback query={query} />;
    return (
      <EmptyState
        illustration="search"
        title={t('detail.missingTitle')}
        message={t('detail.missingMessage')}
        action={{ label: t('common:actions.ok'), onPress: navigation.goBack }}
      />
    );
  }

  return <Screen header={<BarHeader />}>{renderContent()}</Screen>;
}
