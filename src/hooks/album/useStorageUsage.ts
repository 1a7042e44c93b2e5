import { getPlanLimits } from '@domain/plans';
import { useSpace } from '@src/hooks/spaces/useSpace';
import { useMutations } from '@src/hooks/sync/useOutbox';

const ALMOST_FULL_FRACTION = 0.9;

/** The open space's storage, and the writes that were refused for want of it. */
export function useStorageUsage() {
  const { space } = useSpace();
  const refusedMutations = useMutations('failed').filter(
    (mutation) => mutation.spaceId === space.id && mutation.errorCode === 'STORAGE_FULL',
  );
  const usedBytes = space.storageUsedBytes;
  const limitBytes = getPlanLimits(space, new Date()).storageLimitBytes;
  const fraction = usedBytes / limitBytes;
  const isAlmostFull = fraction >= ALMOST_FULL_FRACTION;
  const isFull = fraction >= 1 || refusedMutations.length > 0;
  const warning = isFull ? ('full' as const) : isAlmostFull ? ('almostFull' as const) : null;
  return { usedBytes, limitBytes, fraction, warning, refusedMutations };
}
