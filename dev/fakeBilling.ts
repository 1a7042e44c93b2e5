import type { Billing } from '@src/adapters/billing';

import { showTestCheckout, TestCheckout } from './TestCheckout';

/** A store that takes no money. The developer picks each purchase's outcome in `TestCheckout`. */
export const fakeBilling: Billing = {
  Checkout: TestCheckout,

  getStatus: async () => ({
    priceByPlan: { household: '£2.99', ext10: '£5.99', ext30: '£9.99', ext50: '£14.99' },
  }),

  async purchasePlan(plan, spaceId) {
    const { outcome, api } = await showTestCheckout();
    if (outcome === 'cancel') return 'cancelled';
    const response = await api.runAuthorized((headers) =>
      fetch(`${api.apiUrl}/dev/spaces/${spaceId}/purchases`, {
        method: 'POST',
        headers: { ...headers, 'Content-Type': 'application/json' },
        body: JSON.stringify({ plan, outcome }),
      }),
    );
    if (!response.ok) throw new Error(`The purchase of plan ${plan} answered ${response.status}`);
    return 'purchased';
  },
};
