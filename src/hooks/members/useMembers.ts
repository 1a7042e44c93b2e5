import { getPlanLimits } from '@domain/plans';
import { ROLES } from '@domain/spaces';
import { useSpace } from '@src/hooks/spaces/useSpace';
import { useRecords } from '@src/hooks/sync/useRecords';

/** The open space's active members, by role and then by joining date, and the plan's room for more. */
export function useMembers() {
  const { space } = useSpace();
  const { data } = useRecords('member');
  const members = (data ?? [])
    .filter(({ status }) => status === 'active')
    .sort(
      (first, second) =>
        ROLES.indexOf(first.role) - ROLES.indexOf(second.role) ||
        first.joinedAt.localeCompare(second.joinedAt),
    );
  const { memberLimit } = getPlanLimits(space, new Date());
  return { members, memberLimit, isFull: members.length >= memberLimit };
}
