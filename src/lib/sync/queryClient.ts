import { QueryClient, type Query } from '@tanstack/react-query';

import { toApiError } from '@src/lib/api/apiError';
import type { LocalDatabase, StoreChange, Topic } from '@src/store/localDatabase';

const MAX_RETRY_COUNT = 2;

/** What a local query reads: `topics` of one space, or of all spaces when `spaceId` is null. */
export interface QueryScope {
  spaceId: string | null;
  topics: readonly Topic[];
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // React Query's own offline pause is off: a request fails at once, and the screen says why.
      queries: {
        networkMode: 'always',
        retry: (failureCount, error) =>
          failureCount < MAX_RETRY_COUNT && toApiError(error).isTransient,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

function isAffected(query: Query, changes: StoreChange[]): boolean {
  if (query.queryKey[0] !== 'local') return false;
  const { spaceId, topics } = query.queryKey[1] as QueryScope;
  return changes.some(
    (change) => topics.includes(change.topic) && (spaceId === null || spaceId === change.spaceId),
  );
}

/** Reads each local query again when a transaction changes one of its topics. */
export function watchLocalQueries(queryClient: QueryClient, database: LocalDatabase): () => void {
  return database.onChange.subscribe((changes) => {
    const predicate = (query: Query) => isAffected(query, changes);
    // Invalidation alone lets a query's first read finish, and keep a result from before the change.
    void queryClient
      .cancelQueries({ predicate })
      .then(() => queryClient.invalidateQueries({ predicate }));
  });
}
