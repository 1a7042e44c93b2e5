import { useState } from 'react';
import { useStore } from 'zustand';

import { useSession } from '@src/hooks/auth/useSession';
import { useSpaceId } from '@src/hooks/spaces/useSpaceId';
import { useMutations } from '@src/hooks/sync/useOutbox';

/** The album's queued uploads, and their progress since the queue was last empty. */
export function useAlbumUploads() {
  const { outbox, uploader } = useSession().sync;
  const spaceId = useSpaceId();
  const uploads = useMutations('pending').filter(
    (mutation) => mutation.spaceId === spaceId && mutation.operation === 'addAlbumItem',
  );
  const remainingCount = uploads.length;

  const [batch, setBatch] = useState({ remainingCount, totalCount: remainingCount });
  if (batch.remainingCount !== remainingCount) {
    const addedCount = Math.max(0, remainingCount - batch.remainingCount);
    setBatch({
      remainingCount,
      totalCount: remainingCount === 0 ? 0 : batch.totalCount + addedCount,
    });
  }

  const partialCount = useStore(uploader.progressStore, (progressById) =>
    uploads
      .flatMap((upload) => upload.attachmentIds)
      .reduce((sum, id) => sum + (progressById[id] ?? 0), 0),
  );
  const finishedCount = batch.totalCount - remainingCount;
  return {
    remainingCount,
    finishedCount,
    totalCount: batch.totalCount,
    progress: (finishedCount + partialCount) / Math.max(1, batch.totalCount),
    cancelUploads: () => outbox.discardMutations(uploads),
  };
}
