import { MAX_RECORDING_BYTES } from '@domain/media-limits';
import { getPlanLimits } from '@domain/plans';
import { useSpace } from '@src/hooks/spaces/useSpace';
import { useMutations } from '@src/hooks/sync/useOutbox';

const ALMOST_FULL_FRACTION = 0.9;

function getWarning(fraction: number, isRefusing: boolean): 'full' | 'almostFull' | null {
  if (fraction >= 1 || isRefusing) return 'full';
  return fraction >= ALMOST_FULL_FRACTION ? 'almostFull' : null;
}

/** The open space's storage, and the writes that were refused for want of it. */
export function useStorageUsage() {
  const { space } = useSpace();
  const refusedMutations = useMutations('failed').filter(
    (mutation) => mutation.spaceId === space.id && mutation.errorCode === 'STORAGE_FULL',
  );
  const usedBytes = space.storageUsedBytes;
  const limitBytes = getPlanLimits(space, new Date()).storageLimitBytes;
  const fraction = usedBytes / limitBytes;
  // A refusal stands until there is room for a file of any size.
  const isRefusing = refusedMutations.length > 0 && limitBytes - usedBytes < MAX_RECORDING_BYTES;
  const warning = getWarning(fraction, isRefusing);
  return { usedBytes, limitBytes, fraction, warning, refusedMutations };
}
