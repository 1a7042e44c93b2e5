import { useMutation, useQuery } from '@tanstack/react-query';

import { useSession } from '@src/hooks/auth/useSession';
import { useSpaces } from '@src/hooks/spaces/useSpaces';
import { toApiError } from '@src/lib/api/apiError';
import type { JoinKey, JoinPreview, Relationship } from '@src/lib/api/generated';

import { useOwnInvitations } from './useInvitations';

/** The refusals that have a screen of their own. */
const REFUSAL_CODES = [
  'EXPIRED',
  'ALREADY_USED',
  'REVOKED',
  'PLAN_FULL',
  'INVITATION_NOT_FOUND',
] as const;

export type JoinOutcome =
  Exclude<JoinPreview['status'], 'pending'> | 'alreadyMember' | (typeof REFUSAL_CODES)[number];

function findRefusal(error: unknown): JoinOutcome | undefined {
  return error ? REFUSAL_CODES.find((code) => code === toApiError(error).code) : undefined;
}

/** One attempt to join. `outcome` is undefined until the user has confirmed or been refused. */
export function useJoin(key: JoinKey) {
  const { api, sync } = useSession();
  const spaces = useSpaces().data ?? [];
  const ownInvitations = useOwnInvitations();
  const lookup = useQuery({
    queryKey: ['joinPreview', key],
    queryFn: () => api.sendRequest('previewJoin', { body: { key } }),
    // Each lookup of a code counts against the user's hourly attempts.
    retry: false,
    staleTime: Infinity,
    gcTime: 0,
  });
  const confirmation = useMutation({
    mutationFn: (relationship: Relationship) =>
      api.sendRequest('confirmJoin', { body: { key, relationship } }),
    // The sync engine repeats a pull that fails.
    onSuccess: () => sync.pullAccount().catch(() => undefined),
  });
  const preview = confirmation.data ?? lookup.data;

  /** A request follows the account, so that an admin's decision shows while the screen is open. */
  function getOutcome(): JoinOutcome | undefined {
    const refusal = findRefusal(confirmation.error ?? lookup.error);
    if (refusal || !preview || preview.status === 'pending') return refusal;
    if (lookup.data?.status === 'joined') return 'alreadyMember';
    if (spaces.some(({ space }) => space.id === preview.spaceId)) return 'joined';
    const request = ownInvitations.find(({ id }) => id === preview.invitationId);
    return request?.status === 'rejected' ? 'rejected' : preview.status;
  }

  return { preview, outcome: getOutcome(), lookup, confirmation };
}
