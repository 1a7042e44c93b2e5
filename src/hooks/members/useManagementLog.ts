import { useInfiniteQuery } from '@tanstack/react-query';

import { useSession } from '@src/hooks/auth/useSession';
import { useSpaceId } from '@src/hooks/spaces/useSpaceId';

/** Pages the open space's management log from the server, newest first. */
export function useManagementLog() {
  const { api } = useSession();
  const spaceId = useSpaceId();
  return useInfiniteQuery({
    queryKey: ['managementLog', spaceId],
    queryFn: ({ pageParam: beforeId }) =>
      api.sendRequest('listLogEntries', { path: { spaceId }, query: { beforeId } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextBeforeId }) => nextBeforeId,
    select: ({ pages }) => pages.flatMap(({ entries }) => entries),
    retry: false,
  });
}
