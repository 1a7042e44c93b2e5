import type { ComponentProps } from 'react';

import { ErrorState } from './ErrorState';
import { ListSkeleton } from './ListSkeleton';

interface Props extends ComponentProps<typeof ListSkeleton> {
  query: { isError: boolean; refetch: () => unknown };
}

/** What a screen shows in place of its query's data: a skeleton, or the error with Retry. */
export function QueryFallback({ query, ...skeletonProps }: Props) {
  return query.isError ? (
    <ErrorState onRetry={query.refetch} />
  ) : (
    <ListSkeleton {...skeletonProps} />
  );
}
