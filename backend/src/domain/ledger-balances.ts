import type { Payment } from './ledger.ts';

/** Positive where the person is owed money. */
export interface Balance {
  personId: string;
  currency: string;
  amountMinor: number;
}

export interface Repayment {
  fromPersonId: string;
  toPersonId: string;
  currency: string;
  amountMinor: number;
}

/** The effect of `payment` on balances. A payment without splits has none. */
export function listBalanceChanges(payment: Payment): Balance[] {
  const { kind, currency, payerPersonId, splits } = payment;
  const sign = kind === 'refund' ? -1 : 1;
  return splits.flatMap(({ personId, amountMinor }) => [
    { personId: payerPersonId, currency, amountMinor: sign * amountMinor },
    { personId, currency, amountMinor: -sign * amountMinor },
  ]);
}

/** The non-zero sums of `changes` per person and currency, by currency and descending amount. */
export function sumBalances(changes: readonly Balance[]): Balance[] {
  const balanceByKey = new Map<string, Balance>();
  for (const change of changes) {
    const key = `${change.currency}:${change.personId}`;
    const amountMinor = (balanceByKey.get(key)?.amountMinor ?? 0) + change.amountMinor;
    balanceByKey.set(key, { ...change, amountMinor });
  }
  return [...balanceByKey.values()]
    .filter((balance) => balance.amountMinor !== 0)
    .sort(
      (a, b) =>
        a.currency.localeCompare(b.currency) ||
        b.amountMinor - a.amountMinor ||
        a.personId.localeCompare(b.personId),
    );
}

/** Prefers a debt that equals a credit, since that repayment clears two balances. */
function findNextRepayment(sortedBalances: readonly Balance[]): Repayment | null {
  const currency = sortedBalances[0]?.currency;
  const balances = sortedBalances.filter((balance) => balance.currency === currency);
  const findOpposite = ({ amountMinor }: Balance) =>
    balances.find((balance) => balance.amountMinor === -amountMinor);
  const creditor = balances.find(findOpposite) ?? balances[0];
  const debtor = creditor && (findOpposite(creditor) ?? balances.at(-1));
  if (!creditor || !debtor || creditor.amountMinor < 0 || debtor.amountMinor > 0) return null;
  return {
    fromPersonId: debtor.personId,
    toPersonId: creditor.personId,
    currency: creditor.currency,
    amountMinor: Math.min(creditor.amountMinor, -debtor.amountMinor),
  };
}

/** Repayments that clear `balances`: per currency, fewer than there are people with a balance. */
export function planRepayments(balances: readonly Balance[]): Repayment[] {
  const remaining = sumBalances(balances);
  const repayment = findNextRepayment(remaining);
  if (!repayment) return [];
  const { fromPersonId, toPersonId, currency, amountMinor } = repayment;
  return [
    repayment,
    ...planRepayments([
      ...remaining,
      { personId: fromPersonId, currency, amountMinor },
      { personId: toPersonId, currency, amountMinor: -amountMinor },
    ]),
  ];
}
