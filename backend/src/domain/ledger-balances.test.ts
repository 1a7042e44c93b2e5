import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { listBalanceChanges, planRepayments, sumBalances } from './ledger-balances.ts';
import { createWeightedSplits, type EntryKind, type Payment } from './ledger.ts';
import { sumAmounts } from './money.ts';

const PROPERTY_OPTIONS = { seed: 20270112, numRuns: 200 };
const PERSON_IDS = ['a', 'b', 'c', 'd', 'e', 'f'];
const CURRENCIES = ['GBP', 'JPY'];

function createPayment(
  kind: EntryKind,
  amountMinor: number,
  payerPersonId: string,
  personIds: string[],
  currency = 'GBP',
): Payment {
  const shares = personIds.map((personId) => ({ personId, shareCount: 1 }));
  return {
    kind,
    amountMinor,
    currency,
    payerPersonId,
    splits: createWeightedSplits(amountMinor, shares),
  };
}

function getBalances(payments: Payment[]) {
  return sumBalances(payments.flatMap(listBalanceChanges));
}

const paymentsArbitrary = fc.array(
  fc
    .tuple(
      fc.constantFrom<EntryKind>('expense', 'refund'),
      fc.integer({ min: 1, max: 1_000_000 }),
      fc.constantFrom(...PERSON_IDS),
      fc.subarray(PERSON_IDS, { minLength: 1 }),
      fc.constantFrom(...CURRENCIES),
    )
    .map((parameters) => createPayment(...parameters)),
);

describe('sumBalances', () => {
  it('credits the payer with the parts of the others', () => {
    expect(getBalances([createPayment('expense', 2000, 'a', ['a', 'b', 'c'])])).toEqual([
      { personId: 'a', currency: 'GBP', amountMinor: 1333 },
      { personId: 'c', currency: 'GBP', amountMinor: -666 },
      { personId: 'b', currency: 'GBP', amountMinor: -667 },
    ]);
  });

  it('cancels an expense with its refund', () => {
    const expense = createPayment('expense', 2000, 'a', ['a', 'b', 'c']);

    expect(getBalances([expense, { ...expense, kind: 'refund' }])).toEqual([]);
  });

  it('sums to zero in each currency', () => {
    fc.assert(
      fc.property(paymentsArbitrary, fc.constantFrom(...CURRENCIES), (payments, currency) => {
        const balances = getBalances(payments).filter((balance) => balance.currency === currency);

        expect(sumAmounts(balances.map((balance) => balance.amountMinor))).toBe(0);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('planRepayments', () => {
  it('pairs equal debts and credits first', () => {
    const balances = Object.entries({ a: 500, b: 400, c: -400, d: -300, e: -200 }).map(
      ([personId, amountMinor]) => ({ personId, currency: 'GBP', amountMinor }),
    );

    expect(planRepayments(balances)).toEqual([
      { fromPersonId: 'c', toPersonId: 'b', currency: 'GBP', amountMinor: 400 },
      { fromPersonId: 'd', toPersonId: 'a', currency: 'GBP', amountMinor: 300 },
      { fromPersonId: 'e', toPersonId: 'a', currency: 'GBP', amountMinor: 200 },
    ]);
  });

  it('clears every balance with fewer repayments than balances', () => {
    fc.assert(
      fc.property(paymentsArbitrary, (payments) => {
        const balances = getBalances(payments);
        const repayments = planRepayments(balances).map(
          ({ amountMinor, fromPersonId, toPersonId, currency }) =>
            createPayment('repayment', amountMinor, fromPersonId, [toPersonId], currency),
        );

        expect(getBalances([...payments, ...repayments])).toEqual([]);
        expect(repayments.length).toBeLessThan(Math.max(balances.length, 1));
      }),
      PROPERTY_OPTIONS,
    );
  });
});
