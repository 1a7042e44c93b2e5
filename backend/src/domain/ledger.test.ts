import { describe, expect, it } from 'vitest';

import { listBudgetLimits } from './ledger.ts';

describe('listBudgetLimits', () => {
  const budgets = [
    { month: '2027-03', currency: 'GBP', limitMinor: null },
    { month: '2026-11', currency: 'GBP', limitMinor: 100 },
    { month: '2027-01', currency: 'GBP', limitMinor: 200 },
  ];

  it.each([
    ['2026-10', []],
    ['2026-12', [100]],
    ['2027-02', [200]],
    ['2027-04', []],
  ])('carries the latest budget over into %s', (month, expected) => {
    expect(listBudgetLimits(budgets, month).map((budget) => budget.limitMinor)).toEqual(expected);
  });
});
