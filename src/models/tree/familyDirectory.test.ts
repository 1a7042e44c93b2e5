import type { Person, Relation } from '@src/lib/api/generated';
import { createPerson } from '@test/fakes/fakeFamily';

import { createFamilyDirectory, type FamilyRecords } from './familyDirectory';

function createDirectory(people: Person[], overrides: Partial<FamilyRecords> = {}) {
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
  return createFamilyDirectory({ ...records, ...overrides }, 'mei', 'en');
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
