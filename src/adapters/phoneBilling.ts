import type { Billing } from './billing';

/** No store is connected, so nothing is on sale, and the operator sets plans on the server. */
export const phoneBilling: Billing = {
  getStatus: async () => ({ priceByPlan: {} }),
  purchasePlan: (plan) => Promise.reject(new Error(`plan ${plan} is not on sale`)),
};
