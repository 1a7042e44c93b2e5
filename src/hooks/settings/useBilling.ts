import { useMutation, useQuery } from '@tanstack/react-query';

import type { PlanName } from '@domain/plans';
import { useAdapters } from '@src/adapters/AdaptersContext';
import { useSession } from '@src/hooks/auth/useSession';
import { useSpaceId } from '@src/hooks/spaces/useSpaceId';

/** What the store offers to the open space, and the purchase of a plan for it. */
export function useBilling() {
  const { billing } = useAdapters();
  const { sync } = useSession();
  const spaceId = useSpaceId();
  const status = useQuery({
    queryKey: ['billingStatus', spaceId],
    queryFn: () => billing.getStatus(spaceId),
  });
  const purchase = useMutation({
    async mutationFn(plan: PlanName) {
      const result = await billing.purchasePlan(plan, spaceId);
      // A failed pull does not fail the purchase: the next sync brings the plan.
      if (result === 'purchased') await sync.pullSpace(spaceId).catch(() => undefined);
      return result;
    },
  });
  return { status, purchase };
}
