import { getActivePlan, PLAN_LIMITS } from '@domain/plans';
import { useMemberPersons } from '@src/hooks/spaces/useMemberPersons';
import { useSpace } from '@src/hooks/spaces/useSpace';

/** The open space's plan in force, which is the free one after a lapse, and what it uses of it. */
export function usePlanUsage() {
  const { space } = useSpace();
  const members = useMemberPersons(space.id);
  const activePlan = getActivePlan(space, new Date());
  return {
    activePlan,
    hasLapsed: activePlan !== space.plan,
    ...PLAN_LIMITS[activePlan],
    members,
    /** True until the members have been read, since the user is always one. */
    isLoading: members.length === 0,
    storageUsedBytes: space.storageUsedBytes,
  };
}
