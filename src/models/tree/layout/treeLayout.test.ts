import { FamilyGraph, type FamilyTree } from '@domain/tree/family-graph';
import { STEP_TYPES } from '@domain/tree/kin-path';
import { applyTreeChanges } from '@domain/tree/tree-changes';
import { TreeRuleError } from '@domain/tree/tree-draft';
import { planTreeEdit } from '@domain/tree/tree-edits';
import { createFamilyGraph, createLargeFamilyGraph, LIN_FAMILY } from '@test/support/familyGraphs';
import fc from 'fast-check';
import { COLUMN_PITCH, NODE_WIDTH } from './geometry';
import { layOutTree, type TreeLayout } from './treeLayout';

function listRows({ centres }: TreeLayout): string[][] {
  const entries = [...centres].sort(([, first], [, second]) => first.x - second.x);
  const rowYs = [...new Set(entries.map(([, { y }]) => y))].sort((first, second) => first - second);
  return rowYs.map((rowY) => entries.filter(([, { y }]) => y === rowY).map(([id]) => id));
}

function countOverlaps({ centres }: TreeLayout): number {
  const points = [...centres.values()];
  return points.filter((point) =>
    points.some(
      (other) => other !== point && other.y === point.y && Math.abs(other.x - point.x) < NODE_WIDTH,
    ),
  ).length;
}

const PERSON_COUNT = 14;
const personIdArbitrary = fc.nat(PERSON_COUNT - 1).map(String);

/** Any tree that the editing rules allow. */
const treeArbitrary = fc
  .array(fc.tuple(personIdArbitrary, fc.constantFrom(...STEP_TYPES), personIdArbitrary), {
    maxLength: 30,
    size: 'max',
  })
  .map((links) => {
    const people = Array.from({ length: PERSON_COUNT }, (_, index) => ({
      id: String(index),
      gender: index % 2 ? ('m' as const) : ('f' as const),
      isPlaceholder: false,
    }));
    return links.reduce<FamilyTree>(
      (tree, [personId, step, otherId]) => {
        try {
          const edit = { type: 'link', personId, link: { step, personId: otherId } } as const;
          return applyTreeChanges(tree, planTreeEdit(tree, edit, crypto.randomUUID()));
        } catch (error) {
          if (error instanceof TreeRuleError) return tree;
          throw error;
        }
      },
      { people, relations: [], ageOrders: [] },
    );
  });

describe('layOutTree', () => {
  it('arranges generations in rows, with older siblings first', () => {
    expect(listRows(layOutTree(LIN_FAMILY, 'mei'))).toEqual([
      ['deming', 'xiulan'],
      ['guo', 'fang', 'ping', 'hui'],
      ['jun', 'mei', 'wei'],
      ['anna', 'leo'],
    ]);
  });

  it("puts the father's family on the left and the mother's on the right", () => {
    const graph = createFamilyGraph({
      men: ['me', 'dad', 'uncle', 'paternalCousin'],
      women: ['mum', 'aunt', 'maternalCousin'],
      households: [
        [['mum', 'dad'], ['me']],
        [['uncle'], ['paternalCousin']],
        [['aunt'], ['maternalCousin']],
      ],
      siblings: [
        ['dad', 'uncle'],
        ['mum', 'aunt'],
      ],
    });

    expect(listRows(layOutTree(graph, 'me'))).toEqual([
      ['uncle', 'dad', 'mum', 'aunt'],
      ['paternalCousin', 'me', 'maternalCousin'],
    ]);
  });

  it('puts a person between a former and a current spouse', () => {
    const graph = createFamilyGraph({
      men: ['dad'],
      women: ['me', 'mum', 'stepmother', 'halfSister'],
      households: [
        [['dad', 'mum'], ['me']],
        [['dad', 'stepmother'], ['halfSister']],
      ],
      marriages: [['dad', 'stepmother']],
      formerMarriages: [['dad', 'mum']],
    });

    expect(listRows(layOutTree(graph, 'me'))).toEqual([
      ['stepmother', 'dad', 'mum'],
      ['halfSister', 'me'],
    ]);
  });

  it("puts the mother's other children on her side of the viewer", () => {
    const graph = createFamilyGraph({
      men: ['dad', 'stepfather', 'brother', 'halfBrother'],
      women: ['me', 'mum'],
      households: [
        [
          ['dad', 'mum'],
          ['me', 'brother'],
        ],
        [['mum', 'stepfather'], ['halfBrother']],
      ],
    });

    expect(listRows(layOutTree(graph, 'me'))).toEqual([
      ['dad', 'mum', 'stepfather'],
      ['brother', 'me', 'halfBrother'],
    ]);
  });

  it('keeps 100 couples side by side without overlap', () => {
    const layout = layOutTree(createLargeFamilyGraph(100), 'man-20');
    const getX = (personId: string) => layout.centres.get(personId)?.x ?? NaN;
    const distances = Array.from({ length: 100 }, (_, index) =>
      Math.abs(getX(`man-${index}`) - getX(`woman-${index}`)),
    );

    expect(new Set(distances)).toEqual(new Set([COLUMN_PITCH]));
    expect(countOverlaps(layout)).toBe(0);
  });

  it('places everyone once, without overlap, in any valid tree', () => {
    fc.assert(
      fc.property(treeArbitrary, (tree) => {
        const layout = layOutTree(new FamilyGraph(tree), '0');

        expect(layout.centres.size).toBe(PERSON_COUNT);
        expect(countOverlaps(layout)).toBe(0);
        expect(
          layout.connectors.every(({ x, y, width, height }) =>
            Number.isFinite(x + y + width + height),
          ),
        ).toBe(true);
      }),
    );
  });
});
