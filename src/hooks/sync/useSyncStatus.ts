import { useState } from 'react';
import { useStore } from 'zustand';

import { isTypeLoaded, type FirstLoadType } from '@domain/first-load';
import { useSession } from '@src/hooks/auth/useSession';
import { useSpaceId } from '@src/hooks/spaces/useSpaceId';
import { findSpaceState } from '@src/store/spaceStateTable';

import { useDatabaseQuery } from './useDatabaseQuery';

export function useIsOffline(): boolean {
  return useStore(useSession().sync.statusStore, (status) => status.isOffline);
}

/** True while an upload waits for disk space on the server. */
export function useIsServerDiskFull(): boolean {
  return useStore(useSession().sync.uploader.diskFullStore, ({ mediaId }) => mediaId !== null);
}

/** False until the open space's first load has passed `lastType`: an empty list may not be empty. */
export function useIsSpaceLoaded(lastType: FirstLoadType): boolean {
  const spaceId = useSpaceId();
  const query = useDatabaseQuery({
    key: ['isSpaceLoaded', lastType],
    spaceId,
    topics: ['spaceState'],
    readData: async (database) => {
      const state = await findSpaceState(database, spaceId);
      return state !== undefined && isTypeLoaded(lastType, state.nextPage);
    },
  });
  return query.data ?? false;
}

/** Returns the pull-to-refresh props of a list. A failure shows in the offline banner. */
export function useRefreshProps(): { refreshing: boolean; onRefresh: () => void } {
  const { sync } = useSession();
  const [refreshing, setRefreshing] = useState(false);
  const stopRefreshing = () => setRefreshing(false);
  return {
    refreshing,
    onRefresh: () => {
      setRefreshing(true);
      sync.pullAccount().then(stopRefreshing, stopRefreshing);
    },
  };
}
