import { describe, expect, it } from 'vitest';
import { FamilyGraph, type FamilyTree } from './family-graph.ts';
import { parseKinCode } from './kin-path.ts';
import { personDetailsSchema } from './person.ts';
import { getRelationshipGender, relationshipSchema, type Relationship } from './relationship.ts';
import { applyTreeChanges } from './tree-changes.ts';
import { listPeopleAtPath, listSuggestedLinks, planTreeEdit, type TreeEdit } from './tree-edits.ts';

const ID_SEED = '00000000-0000-4000-8000-000000000000';

class TestFamily {
  tree: FamilyTree = {
    people: [{ id: 'me', gender: 'f', isPlaceholder: false }],
    relations: [],
    ageOrders: [],
  };

  get graph() {
    return new FamilyGraph(this.tree);
  }

  applyEdit(edit: TreeEdit) {
    this.tree = applyTreeChanges(this.tree, planTreeEdit(this.tree, edit, crypto.randomUUID()));
    return this;
  }

  addRelative(personId: string, relationship: Relationship, anchorPersonId = 'me') {
    const gender = getRelationshipGender(relationship);
    const people = [...this.tree.people, { id: personId, gender, isPlaceholder: false }];
    this.tree = { ...this.tree, people };
    return this.applyEdit({ type: 'place', personId, anchorPersonId, relationship });
  }

  listIdsAt(kinCode: string) {
    return listPeopleAtPath(this.graph, 'me', parseKinCode(kinCode))
      .map(({ id }) => id)
      .sort();
  }

  countPlaceholders() {
    return this.tree.people.filter(({ isPlaceholder }) => isPlaceholder).length;
  }
}

function createFamilyWithParents() {
  return new TestFamily()
    .addRelative('dad', { kind: 'father' })
    .addRelative('mum', { kind: 'mother' });
}

describe('placing a relative', () => {
  it('stores a daughter as one parent edge', () => {
    const { tree } = new TestFamily().addRelative('anna', { kind: 'daughter' });

    expect(tree.relations).toMatchObject([
      { type: 'parent', fromPersonId: 'me', toPersonId: 'anna' },
    ]);
  });

  it('adds placeholders for the unknown people on a path', () => {
    const family = new TestFamily().addRelative('kai', {
      kind: 'maleCousin',
      side: 'mothersSister',
    });

    expect(family.listIdsAt('MZS')).toEqual(['kai']);
    expect(family.countPlaceholders()).toBe(2);
  });

  it('lets a named parent replace a placeholder and keep its age order', () => {
    const family = new TestFamily()
      .addRelative('guo', { kind: 'uncle', side: 'father', age: 'older' })
      .addRelative('dad', { kind: 'father' });

    expect(family.countPlaceholders()).toBe(0);
    expect(family.listIdsAt('FB')).toEqual(['guo']);
    expect(family.graph.getRelativeAge('guo', 'dad')).toBe('older');
  });

  it('gives a sibling the known parents instead of a sibling edge', () => {
    const family = createFamilyWithParents().addRelative('jun', { kind: 'brother' });

    expect([...family.graph.listParentIds('jun')].sort()).toEqual(['dad', 'mum']);
    expect(family.graph.listLinkedSiblingIds('jun')).toEqual([]);
  });

  it('replaces sibling edges when the first parent becomes known', () => {
    const family = new TestFamily()
      .addRelative('jun', { kind: 'brother' })
      .addRelative('mum', { kind: 'mother' });

    expect(family.graph.listParentIds('jun')).toEqual(['mum']);
    expect(family.graph.listLinkedSiblingIds('jun')).toEqual([]);
  });

  it('suggests a spouse as the second parent but links only on confirmation', () => {
    const family = new TestFamily().addRelative('wei', { kind: 'husband' });
    const links = listSuggestedLinks(family.graph, 'me', { kind: 'son' });

    family.addRelative('unconfirmed', { kind: 'son' }).addRelative('leo', { kind: 'son', links });

    expect(family.graph.listChildIds('wei')).toEqual(['leo']);
  });

  it('skips a confirmed link that no longer fits the tree', () => {
    const family = new TestFamily().addRelative('leo', { kind: 'son' });
    const links = listSuggestedLinks(family.graph, 'me', { kind: 'husband' });

    family
      .addRelative('tom', { kind: 'father' }, 'leo')
      .addRelative('wei', { kind: 'husband', links });

    expect(links).toHaveLength(1);
    expect(family.graph.listChildIds('wei')).toEqual([]);
  });

  it('suggests the marriage and the siblings when a second parent is added', () => {
    const family = new TestFamily()
      .addRelative('dad', { kind: 'father' })
      .addRelative('jun', { kind: 'brother' });

    expect(listSuggestedLinks(family.graph, 'me', { kind: 'mother' })).toEqual([
      { step: 'spouse', personId: 'dad' },
      { step: 'parent', personId: 'jun' },
    ]);
  });

  it('uses viaPersonId where two brothers could be the parent', () => {
    const family = new TestFamily()
      .addRelative('jun', { kind: 'brother' })
      .addRelative('kai', { kind: 'brother' })
      .addRelative('yan', { kind: 'niece', side: 'brother', viaPersonId: 'kai' });

    expect(family.graph.listParentIds('yan')).toEqual(['kai']);
  });

  it('does not guess between two brothers', () => {
    const family = new TestFamily()
      .addRelative('jun', { kind: 'brother' })
      .addRelative('kai', { kind: 'brother' })
      .addRelative('yan', { kind: 'niece', side: 'brother' });

    expect(family.countPlaceholders()).toBe(1);
  });

  it('plans the same IDs whatever the order of the input', () => {
    const { tree } = createFamilyWithParents().addRelative('jun', { kind: 'relative' });
    const edit: TreeEdit = {
      type: 'link',
      personId: 'jun',
      link: { step: 'sibling', personId: 'me' },
    };
    const reversedTree = { ...tree, relations: [...tree.relations].reverse() };

    expect(planTreeEdit(reversedTree, edit, ID_SEED)).toEqual(planTreeEdit(tree, edit, ID_SEED));
  });
});

describe('tree rules', () => {
  it('rejects a third parent', () => {
    expect(() => createFamilyWithParents().addRelative('other', { kind: 'mother' })).toThrow(
      expect.objectContaining({ code: 'TOO_MANY_PARENTS' }),
    );
  });

  it.each([
    ['parent', 'me', 'grandpa', 'TREE_CYCLE'],
    ['parent', 'me', 'me', 'TREE_CYCLE'],
    ['spouse', 'me', 'dad', 'TREE_CYCLE'],
    ['sibling', 'me', 'grandpa', 'TREE_CYCLE'],
    ['spouse', 'me', 'jun', 'RELATION_CONFLICT'],
    ['parent', 'jun', 'me', 'RELATION_CONFLICT'],
  ] as const)('rejects %s link from %s to %s', (step, personId, otherId, code) => {
    const family = new TestFamily()
      .addRelative('dad', { kind: 'father' })
      .addRelative('grandpa', { kind: 'grandfather', side: 'father' })
      .addRelative('jun', { kind: 'brother' });

    expect(() =>
      family.applyEdit({ type: 'link', personId, link: { step, personId: otherId } }),
    ).toThrow(expect.objectContaining({ code }));
  });

  it('drops the age orders that contradict a newer answer', () => {
    const family = new TestFamily()
      .addRelative('jun', { kind: 'brother', age: 'older' })
      .addRelative('kai', { kind: 'brother', age: 'younger' })
      .applyEdit({ type: 'orderByAge', olderPersonId: 'kai', youngerPersonId: 'jun' });

    expect(family.graph.getRelativeAge('jun', 'kai')).toBe('younger');
  });
});

describe('removing a relative', () => {
  it('leaves a placeholder where the person connected others', () => {
    const family = createFamilyWithParents()
      .addRelative('grandpa', { kind: 'grandfather', side: 'father' })
      .applyEdit({ type: 'remove', personId: 'dad' });

    expect(family.listIdsAt('FF')).toEqual(['grandpa']);
    expect(family.listIdsAt('F')).not.toContain('dad');
  });

  it('removes the placeholders that led only to the person', () => {
    const family = new TestFamily()
      .addRelative('kai', { kind: 'maleCousin', side: 'mothersSister' })
      .applyEdit({ type: 'remove', personId: 'kai' });

    expect(family.countPlaceholders()).toBe(0);
    expect(family.tree.relations).toEqual([]);
  });

  it('leaves no placeholder where the other parent connects the children', () => {
    const family = createFamilyWithParents()
      .addRelative('jun', { kind: 'brother' })
      .applyEdit({ type: 'remove', personId: 'dad' });

    expect(family.countPlaceholders()).toBe(0);
    expect(family.listIdsAt('B')).toEqual(['jun']);
  });
});

describe('input schemas', () => {
  it.each([
    [{ kind: 'grandmother', side: 'mother' }, true],
    [{ kind: 'grandmother' }, false],
    [{ kind: 'grandmother', side: 'son' }, false],
    [{ kind: 'mother', side: 'father' }, false],
  ])('validates relationship %o as %s', (relationship, expected) => {
    expect(relationshipSchema.safeParse(relationship).success).toBe(expected);
  });

  it.each([
    [{ month: 2, day: 29, isLunar: false }, true],
    [{ month: 2, day: 30, isLunar: false }, false],
    [{ month: 2, day: 30, isLunar: true }, true],
    [{ month: 1, day: 31, isLunar: true }, false],
  ])('validates birthday %o as %s', (birthday, expected) => {
    expect(personDetailsSchema.shape.birthday.safeParse(birthday).success).toBe(expected);
  });
});
