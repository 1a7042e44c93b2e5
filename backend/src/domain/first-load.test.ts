import { expect, it } from 'vitest';

import { RECORD_TYPES } from '../sync/record-types.ts';
import { FIRST_LOAD_ORDER, isTypeLoaded } from './first-load.ts';

it('orders every record type once', () => {
  expect([...FIRST_LOAD_ORDER].sort()).toEqual([...RECORD_TYPES].sort());
});

it.each([
  ['message', true],
  ['memo', false],
  ['ledgerEntry', false],
] as const)('reports %s as loaded: %s, while memos are paged', (type, expected) => {
  expect(isTypeLoaded(type, { type: 'memo' })).toBe(expected);
});

it('reports the last type as loaded after the last page', () => {
  expect(isTypeLoaded('memoEvent', null)).toBe(true);
});
