import { useRecords } from '@src/hooks/sync/useRecords';
import { useSetting } from '@src/hooks/sync/useSetting';
import type { Invitation, OwnInvitation } from '@src/lib/api/generated';
import { INVITATIONS_SETTING_KEY } from '@src/lib/sync/syncEngine';

/** The open space's invitations, oldest first: all of them for an admin, and a member's own. */
export function useInvitations(): { requests: Invitation[]; unusedInvitations: Invitation[] } {
  const { data = [], dataUpdatedAt } = useRecords('invitation');
  const invitations = [...data].sort((first, second) =>
    first.createdAt.localeCompare(second.createdAt),
  );
  return {
    requests: invitations.filter(({ status }) => status === 'awaitingApproval'),
    unusedInvitations: invitations.filter(
      ({ status, expiresAt }) => status === 'pending' && Date.parse(expiresAt) > dataUpdatedAt,
    ),
  };
}

/** Returns the number of people who wait for approval to join the open space. */
export function useWaitingCount(): number {
  return useInvitations().requests.length;
}

/** Returns the invitations to the signed-in user, and their requests to join other spaces. */
export function useOwnInvitations(): OwnInvitation[] {
  return useSetting<OwnInvitation[]>(INVITATIONS_SETTING_KEY).data ?? [];
}
