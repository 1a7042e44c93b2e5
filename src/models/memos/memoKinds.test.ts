import { matchesKindQuery, suggestKind } from './kindKeywords';
import { getKind, getKindByKey, KIND_GROUPS, listGroupKinds } from './memoKinds';

describe('memo kinds', () => {
  it('has 39 kinds with distinct icons', () => {
    expect(new Set(KIND_GROUPS.flatMap(listGroupKinds).map((kind) => kind.icon)).size).toBe(39);
  });

  it('keeps the stored number of the first kind in each group', () => {
    expect([1, 10, 18, 24, 33, 37].map((id) => getKind(id).key)).toEqual([
      'general',
      'medicine',
      'schoolRun',
      'familyMeal',
      'trip',
      'bill',
    ]);
  });

  it('falls back to the general kind for an unknown number', () => {
    expect(getKind(40).key).toBe('general');
  });
});

describe('suggestKind', () => {
  it.each([
    ['Dentist Tue 3pm', 'dentist'],
    ['Grandma’s evening pills', 'medicine'],
    ['Buy a birthday present', 'gift'],
    ['明天下午三点看牙医', 'dentist'],
    ['奶奶吃降壓藥', 'medicine'],
    ['带Leo买鞋', 'shopping'],
    ['Carpet and cardigan', undefined],
  ])('maps "%s" to %s', (title, expectedKey) => {
    expect(suggestKind(title)?.key).toBe(expectedKey);
  });
});

describe('matchesKindQuery', () => {
  it.each(['MED', ' pill', '藥'])('finds medicine by "%s"', (query) => {
    expect(matchesKindQuery(getKindByKey('medicine'), 'Medicine', query)).toBe(true);
  });

  it('rejects an unrelated query', () => {
    expect(matchesKindQuery(getKindByKey('medicine'), 'Medicine', 'school')).toBe(false);
  });
});
