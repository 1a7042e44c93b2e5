import {
  FamilyGraph,
  type TreePerson,
  type TreeRelation,
} from '../../backend/src/domain/tree/family-graph.ts';

interface FamilyDescription {
  men: string[];
  women: string[];
  /** Parents, then their children. */
  households?: [parentIds: string[], childIds: string[]][];
  marriages?: [string, string][];
  formerMarriages?: [string, string][];
  siblings?: [string, string][];
  ageOrders?: [olderId: string, youngerId: string][];
}

export function createFamilyGraph(family: FamilyDescription): FamilyGraph {
  const createPeople = (ids: string[], gender: TreePerson['gender']) =>
    ids.map((id) => ({ id, gender, isPlaceholder: false }));
  const createRelations = (
    type: TreeRelation['type'],
    pairs: [string, string][] = [],
    isFormer = false,
  ) =>
    pairs.map(([fromPersonId, toPersonId]) => ({
      id: `${fromPersonId}-${toPersonId}`,
      type,
      fromPersonId,
      toPersonId,
      isFormer,
    }));
  const parentPairs = family.households?.flatMap(([parentIds, childIds]) =>
    parentIds.flatMap((parentId) =>
      childIds.map((childId): [string, string] => [parentId, childId]),
    ),
  );

  return new FamilyGraph({
    people: [...createPeople(family.men, 'm'), ...createPeople(family.women, 'f')],
    relations: [
      ...createRelations('parent', parentPairs),
      ...createRelations('spouse', family.marriages),
      ...createRelations('spouse', family.formerMarriages, true),
      ...createRelations('sibling', family.siblings),
    ],
    ageOrders: (family.ageOrders ?? []).map(([olderPersonId, youngerPersonId]) => ({
      id: `${olderPersonId}-${youngerPersonId}`,
      olderPersonId,
      youngerPersonId,
    })),
  });
}

/** Four generations around `mei`. */
export const LIN_FAMILY = createFamilyGraph({
  men: ['deming', 'guo', 'ping', 'jun', 'wei', 'leo'],
  women: ['xiulan', 'fang', 'hui', 'mei', 'anna'],
  households: [
    [
      ['deming', 'xiulan'],
      ['guo', 'fang', 'ping'],
    ],
    [
      ['ping', 'hui'],
      ['jun', 'mei'],
    ],
    [
      ['mei', 'wei'],
      ['anna', 'leo'],
    ],
  ],
  marriages: [
    ['deming', 'xiulan'],
    ['ping', 'hui'],
    ['mei', 'wei'],
  ],
  ageOrders: [
    ['guo', 'fang'],
    ['fang', 'ping'],
    ['jun', 'mei'],
    ['anna', 'leo'],
  ],
});

/** Returns `coupleCount` couples. Couple `n` is `man-n` and `woman-n`; each has three children. */
export function createLargeFamilyGraph(coupleCount: number): FamilyGraph {
  const indexes = Array.from({ length: coupleCount }, (_, index) => index);
  const getCouple = (index: number): [string, string] => [`man-${index}`, `woman-${index}`];
  return createFamilyGraph({
    men: indexes.map((index) => `man-${index}`),
    women: indexes.map((index) => `woman-${index}`),
    marriages: indexes.map(getCouple),
    households: indexes
      .slice(1)
      .map((index) => [
        getCouple(Math.floor((index - 1) / 3)),
        [`${index % 2 ? 'man' : 'woman'}-${index}`],
      ]),
  });
}
