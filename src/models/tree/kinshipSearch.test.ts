import type { Language } from '@domain/fields';
import type { FamilyGraph } from '@domain/tree/family-graph';
import { createFamilyGraph, LIN_FAMILY } from '@test/support/familyGraphs';
import { getReducedPathTerm } from './addressTerm';
import { findKinships } from './kinshipSearch';

function getTerms(graph: FamilyGraph, viewerId: string, language: Language = 'zh-Hans') {
  return Object.fromEntries(
    [...findKinships(graph, viewerId)].map(([id, kinship]) => [
      id,
      getReducedPathTerm(kinship, language),
    ]),
  );
}

describe('findKinships', () => {
  it.each([
    [
      'mei',
      {
        deming: '爷爷',
        guo: '伯父',
        fang: '姑姑',
        hui: '妈妈',
        jun: '哥哥',
        wei: '丈夫',
        leo: '儿子',
      },
    ],
    ['wei', { xiulan: '岳家奶奶', ping: '岳父', jun: '大舅子', mei: '妻子', anna: '女儿' }],
    [
      'anna',
      { xiulan: '外太婆', guo: '伯外公', ping: '外公', jun: '舅舅', wei: '爸爸', leo: '弟弟' },
    ],
    ['xiulan', { guo: '儿子', hui: '儿媳', mei: '孙女', wei: '孙女婿', anna: '曾外孙女' }],
  ])('names the family from the side of %s', (viewerId, expected) => {
    expect(getTerms(LIN_FAMILY, viewerId)).toMatchObject(expected);
  });

  describe("with the father's brothers a, b and c", () => {
    const createGraph = (ageOrders: [string, string][]) =>
      createFamilyGraph({
        men: ['a', 'b', 'c', 'dad'],
        women: ['me'],
        households: [[['dad'], ['me']]],
        siblings: [
          ['a', 'dad'],
          ['b', 'a'],
          ['c', 'a'],
        ],
        ageOrders: [['a', 'dad'], ['a', 'b'], ['a', 'c'], ...ageOrders],
      });

    it('shows both terms while the order against the father is unknown', () => {
      expect(getTerms(createGraph([]), 'me')).toMatchObject({
        a: '伯父',
        b: '伯父/叔叔',
        c: '伯父/叔叔',
      });
    });

    it('names the pair whose order is missing', () => {
      expect(findKinships(createGraph([]), 'me').get('b')?.ageComparison).toEqual({
        subjectId: 'b',
        referenceId: 'dad',
      });
    });

    it('shows one term once the order is given', () => {
      const graph = createGraph([
        ['b', 'dad'],
        ['dad', 'c'],
      ]);

      expect(getTerms(graph, 'me')).toMatchObject({ b: '伯父', c: '叔叔' });
    });
  });

  describe('after a divorce and a second marriage', () => {
    const graph = createFamilyGraph({
      men: ['dad'],
      women: ['me', 'mum', 's', 'k'],
      households: [
        [['dad', 'mum'], ['me']],
        [['dad', 's'], ['k']],
      ],
      marriages: [['dad', 's']],
      formerMarriages: [['dad', 'mum']],
      ageOrders: [['me', 'k']],
    });

    it("names the child's relatives", () => {
      expect(getTerms(graph, 'me')).toMatchObject({ mum: '妈妈', s: '继母', k: '妹妹' });
      expect(getTerms(graph, 'me', 'en')).toMatchObject({ s: 'Stepmother', k: 'Half-sister' });
    });

    it("names the second wife's relatives", () => {
      expect(getTerms(graph, 's', 'en')).toMatchObject({
        me: 'Stepdaughter',
        k: 'Daughter',
        mum: "Husband's ex-wife",
      });
    });

    it('names the former spouse', () => {
      expect(getTerms(graph, 'dad')).toMatchObject({ mum: '前妻', s: '妻子' });
    });
  });

  it('names same-sex spouses and parents', () => {
    const graph = createFamilyGraph({
      men: ['son'],
      women: ['ann', 'bea'],
      households: [[['ann', 'bea'], ['son']]],
      marriages: [['ann', 'bea']],
    });

    expect(getTerms(graph, 'ann', 'en')).toMatchObject({ bea: 'Wife' });
    expect(getTerms(graph, 'son', 'en')).toMatchObject({ ann: 'Mum', bea: 'Mum' });
  });

  it('prefers blood to marriage', () => {
    const graph = createFamilyGraph({
      men: ['me', 'dad', 'uncle', 'cousin'],
      women: ['wife', 'wifesSister'],
      households: [
        [['dad'], ['me']],
        [['uncle'], ['cousin']],
      ],
      siblings: [
        ['dad', 'uncle'],
        ['wife', 'wifesSister'],
      ],
      marriages: [
        ['me', 'wife'],
        ['cousin', 'wifesSister'],
      ],
    });

    expect(getTerms(graph, 'me', 'en')).toMatchObject({ cousin: 'Cousin' });
  });
});
