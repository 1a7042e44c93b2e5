import { create } from 'zustand';

import { useSession } from '@src/hooks/auth/useSession';
import type { ApiClient } from '@src/lib/api/apiClient';
import { CardGroup, ListRow, Sheet } from '@src/ui';

const OUTCOME_LABELS = {
  success: 'Pay',
  lapse: 'Pay, then let the plan lapse',
  failure: 'Decline the card',
  cancel: 'Cancel',
};
type Outcome = keyof typeof OUTCOME_LABELS;

interface Choice {
  outcome: Outcome;
  /** The buyer's client, since the development server checks who buys. */
  api: ApiClient;
}

const useCheckoutStore = create<{ resolve: ((choice: Choice) => void) | null }>(() => ({
  resolve: null,
}));

export function showTestCheckout(): Promise<Choice> {
  return new Promise((resolve) => useCheckoutStore.setState({ resolve }));
}

/** Stands in for the app store's payment sheet. */
export function TestCheckout() {
  const { api } = useSession();
  const { resolve } = useCheckoutStore();

  function selectOutcome(outcome: Outcome) {
    useCheckoutStore.setState({ resolve: null });
    resolve?.({ outcome, api });
  }

  return (
    <Sheet
      isVisible={resolve !== null}
      title="Test store"
      message="No money is taken."
      onClose={() => selectOutcome('cancel')}
    >
      <CardGroup>
        {Object.entries(OUTCOME_LABELS).map(([outcome, label]) => (
          <ListRow key={outcome} title={label} onPress={() => selectOutcome(outcome as Outcome)} />
        ))}
      </CardGroup>
    </Sheet>
  );
}
