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

/**
 * Reads each local query again when a transaction changes one of its topics. A read in progress
 * finishes first and is then repeated once: cancelling it would show nothing new, and queue one more
 * read per transaction, for as long as a burst of writes lasts.
 */
export function watchLocalQueries(queryClient: QueryClient, database: LocalDatabase): () => void {
  const queryCache = queryClient.getQueryCache();
  const outdatedQueries = new Set<Query>();

  function refetchIdleQueries(): void {
    const idleQueries = [...outdatedQueries].filter(({ state }) => state.fetchStatus === 'idle');
    if (idleQueries.length === 0) return;
    for (const query of idleQueries) outdatedQueries.delete(query);
    void queryClient.invalidateQueries({ predicate: (query) => idleQueries.includes(query) });
  }

  const stopWatchingCache = queryCache.subscribe(({ query }) => {
    // Deferred, so that the query finishes its own state change before the next read starts.
    if (outdatedQueries.has(query)) void Promise.resolve().then(refetchIdleQueries);
  });
  const stopWatchingDatabase = database.onChange.subscribe((changes) => {
    for (const query of queryCache.getAll()) {
      if (isAffected(query, changes)) outdatedQueries.add(query);
    }
    refetchIdleQueries();
  });
  return () => {
    stopWatchingCache();
    stopWatchingDatabase();
  };
}
