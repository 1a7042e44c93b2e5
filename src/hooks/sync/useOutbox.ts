import { useCallback } from 'react';
import { useStore } from 'zustand';

import { useSession } from '@src/hooks/auth/useSession';
import { useSpaceId } from '@src/hooks/spaces/useSpaceId';
import type { NewMutation } from '@src/lib/sync/outbox';
import { listMutations, type Mutation } from '@src/store/outboxTable';
import type { RecordType } from '@src/store/records';

import { useDatabaseQuery } from './useDatabaseQuery';

const NO_MUTATIONS: Mutation[] = [];

/** Returns the function that queues writes to the open space, committed together. */
export function useEnqueueMutation(): (...mutations: NewMutation[]) => Promise<void> {
  const { outbox } = useSession().sync;
  const spaceId = useSpaceId();
  return useCallback(
    (...mutations) => outbox.enqueueMutations(spaceId, mutations),
    [outbox, spaceId],
  );
}

/** Returns the mutations of every space that are in `state`, oldest first. */
export function useMutations(state: 'pending' | 'failed'): Mutation[] {
  const query = useDatabaseQuery({
    key: ['mutations', state],
    topics: ['outbox'],
    readData: (database) => listMutations(database, 'state = ?', state),
  });
  return query.data ?? NO_MUTATIONS;
}

/** Returns the refused writes to one record, for `outbox.retryMutations` and `discardMutations`. */
export function useFailedMutations(type: RecordType, id: string | undefined): Mutation[] {
  return useMutations('failed').filter((mutation) =>
    mutation.recordKeys.some((key) => key.type === type && key.id === id),
  );
}

/** Returns the fraction uploaded of a queued attachment, or undefined before its upload starts. */
export function useUploadProgress(mediaId: string): number | undefined {
  return useStore(useSession().sync.uploader.progressStore, (progress) => progress[mediaId]);
}
