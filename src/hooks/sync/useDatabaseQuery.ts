import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useSession } from '@src/hooks/auth/useSession';
import type { QueryScope } from '@src/lib/sync/queryClient';
import type { LocalDatabase } from '@src/store/localDatabase';

export interface LocalQueryOptions {
  /** Names the query, with every value that it reads from its closure. */
  key: readonly unknown[];
  isEnabled?: boolean;
  /** Shows the previous key's result while the new one is read, as for a search or a growing list. */
  keepsPreviousData?: boolean;
}

interface Options<Data> extends LocalQueryOptions, Partial<QueryScope> {
  topics: QueryScope['topics'];
  readData: (database: LocalDatabase) => Promise<Data>;
}

/** Reads from the local database, and again whenever one of `topics` changes. */
export function useDatabaseQuery<Data>({
  key,
  spaceId = null,
  topics,
  readData,
  isEnabled = true,
  keepsPreviousData,
}: Options<Data>): UseQueryResult<Data> {
  const { database } = useSession();
  return useQuery({
    queryKey: ['local', { spaceId, topics } satisfies QueryScope, ...key],
    queryFn: () => readData(database),
    enabled: isEnabled,
    staleTime: Infinity,
    retry: false,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}
