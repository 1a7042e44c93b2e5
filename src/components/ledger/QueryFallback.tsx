import type { UseQueryResult } from '@tanstack/react-query';

import { ErrorState, ListSkeleton } from '@src/ui';

interface Props {
  query: Pick<UseQueryResult, 'isError' | 'refetch'>;
  hasHero?: boolean;
  className?: string;
}

/** What a screen shows while its query has no data: a skeleton, or the error with Retry. */
export function QueryFallback({ query, ...skeletonProps }: Props) {
  return query.isError ? (
    <ErrorState onRetry={() => void query.refetch()} />
  ) : (
    <ListSkeleton {...skeletonProps} />
  );
}
