import type { PlanName } from '@domain/plans';
import type { Billing, BillingStatus } from '@src/adapters/billing';

/** Sells nothing until a test sets `priceByPlan`. */
export class FakeBilling implements Billing {
  priceByPlan: BillingStatus['priceByPlan'] = {};
  purchasePlan: (plan: PlanName, spaceId: string) => Promise<'purchased' | 'cancelled'> =
    async () => 'cancelled';

  async getStatus() {
    return { priceByPlan: this.priceByPlan };
  }
}
