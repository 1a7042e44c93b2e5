export const PLAN_NAMES = ['free', 'household', 'ext10', 'ext30', 'ext50'] as const;
export type PlanName = (typeof PLAN_NAMES)[number];

export interface PlanLimits {
  memberLimit: number;
  storageLimitBytes: number;
}

const GIGABYTE = 1_000_000_000;

export const PLAN_LIMITS: Record<PlanName, PlanLimits> = {
  free: { memberLimit: 2, storageLimitBytes: GIGABYTE },
  household: { memberLimit: 5, storageLimitBytes: 10 * GIGABYTE },
  ext10: { memberLimit: 10, storageLimitBytes: 30 * GIGABYTE },
  ext30: { memberLimit: 30, storageLimitBytes: 50 * GIGABYTE },
  ext50: { memberLimit: 50, storageLimitBytes: 100 * GIGABYTE },
};

interface Subscription {
  plan: PlanName;
  planExpiresAt: Date | string | null;
}

/** A plan past `planExpiresAt` counts as the free plan. */
export function getActivePlan({ plan, planExpiresAt }: Subscription, now: Date): PlanName {
  return planExpiresAt !== null && new Date(planExpiresAt) <= now ? 'free' : plan;
}

export function getPlanLimits(subscription: Subscription, now: Date): PlanLimits {
  return PLAN_LIMITS[getActivePlan(subscription, now)];
}

/** In this state both joins and uploads are refused, whichever of the two limits is exceeded. */
export function isLapsedOverLimit(
  space: Subscription & { storageUsedBytes: number },
  memberCount: number,
  now: Date,
): boolean {
  const { memberLimit, storageLimitBytes } = PLAN_LIMITS.free;
  return (
    getActivePlan(space, now) !== space.plan &&
    (memberCount > memberLimit || space.storageUsedBytes > storageLimitBytes)
  );
}
