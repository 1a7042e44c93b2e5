import type { Language } from '@domain/fields';
import type { Person, Relation } from '@src/lib/api/generated';
import { createPerson } from '@test/fakes/fakeFamily';

import { createFamilyDirectory, type FamilyRecords } from './familyDirectory';

function createDirectory(
  people: Person[],
  overrides: Partial<FamilyRecords> = {},
  language: Language = 'en',
) {
  const relations = people.map(({ id }): Relation => ({
    id,
    type: 'parent',
    fromPersonId: 'mei',
    toPersonId: id,
    isFormer: false,
  }));
  const records = {
    people: [createPerson({ id: 'mei', name: 'Mei' }), ...people],
    relations,
    ageOrders: [],
    customTerms: [],
    members: [],
  };
  return createFamilyDirectory({ ...records, ...overrides }, 'mei', language);
}

const LEO = createPerson({ id: 'leo', name: 'Leo', gender: 'm' });
const MAX = createPerson({ id: 'max', name: 'Max', gender: 'm' });

describe('createFamilyDirectory', () => {
  it('shows a term alone only where it fits one person', () => {
    expect(createDirectory([LEO]).peopleById.get('leo')?.shortLabel).toBe('Son');
    expect(createDirectory([LEO, MAX]).peopleById.get('leo')?.shortLabel).toBe('Leo');
  });

  it("prefers the viewer's own term", () => {
    const customTerms = [{ id: 'term', personId: 'leo', term: 'Lele' }];

    expect(createDirectory([LEO], { customTerms }).peopleById.get('leo')?.label).toBe('Leo · Lele');
  });

  it.each([
    ['a son', 'parent', 'mei', 'leo', 'Leo'],
    ['a husband', 'spouse', 'mei', 'leo', 'Leo'],
    ['a father', 'parent', 'leo', 'mei', '爸爸'],
  ] as const)('names %s in a Chinese sentence', (_, type, fromPersonId, toPersonId, expected) => {
    const relations = [{ id: 'relation', type, fromPersonId, toPersonId, isFormer: false }];
    const directory = createDirectory([LEO], { relations }, 'zh-Hans');

    expect(directory.peopleById.get('leo')?.spokenName).toBe(expected);
  });

  it('labels an unlinked person by name alone', () => {
    expect(createDirectory([LEO], { relations: [] }).peopleById.get('leo')).toMatchObject({
      term: 'Relative',
      label: 'Leo',
    });
  });

  it('still names a removed relative, but does not list them', () => {
    const directory = createDirectory([{ ...LEO, isRemoved: true }]);

    expect(directory.peopleById.get('leo')?.label).toBe('Leo');
    expect(directory.people.map(({ id }) => id)).toEqual(['mei']);
  });
});
