import type { ComponentType } from 'react';

import type { PlanName } from '@domain/plans';

export interface BillingStatus {
  /** The localized price of each plan on sale. Empty while purchases are not open. */
  priceByPlan: Partial<Record<PlanName, string>>;
}

/** An app store's purchases. The plan itself reaches the app on the space's record. */
export interface Billing {
  getStatus(spaceId: string): Promise<BillingStatus>;
  /** Resolves once the server has applied the plan or the buyer has cancelled. Rejects on failure. */
  purchasePlan(plan: PlanName, spaceId: string): Promise<'purchased' | 'cancelled'>;
  /** Mounted on the Plan screen, for a store that has no system sheet. */
  Checkout?: ComponentType;
}
