import { parseKinCode } from '@domain/tree/kin-path';

import { getRelationshipFromPath } from './relationshipFromPath';

describe('getRelationshipFromPath', () => {
  it.each([
    ['S', { kind: 'son' }],
    ['MM', { kind: 'grandmother', side: 'mother' }],
    ['FBD', { kind: 'femaleCousin', side: 'fathersBrother' }],
    ['FFF', { kind: 'relative' }],
    ['', { kind: 'relative' }],
  ])('names the path %j', (kinCode, expected) => {
    expect(getRelationshipFromPath(parseKinCode(kinCode))).toEqual(expected);
  });

  it("keeps a sibling's relative age", () => {
    const path = [{ step: 'sibling', gender: 'm', age: 'older' }] as const;

    expect(getRelationshipFromPath(path)).toEqual({ kind: 'brother', age: 'older' });
  });

  it('does not call a former spouse a spouse', () => {
    const path = [{ step: 'spouse', gender: 'm', isFormer: true }] as const;

    expect(getRelationshipFromPath(path)).toEqual({ kind: 'relative' });
  });
});
