import {
  createParticipant,
  createSplitDraft,
  EMPTY_SPLIT,
  hasSplitError,
  listSplits,
  replaceParticipant,
} from './splitDraft';

it.each([
  ['equal', [1, 1], [450, 450]],
  ['shares', [2, 1], [600, 300]],
  ['exact', [null, null], [899, 1]],
])('restores a split of method %s from its stored parts', (method, shareCounts, amountsMinor) => {
  const splits = shareCounts.map((shareCount, index) => ({
    personId: `p${index}`,
    shareCount,
    amountMinor: amountsMinor[index] ?? 0,
  }));

  const draft = createSplitDraft(splits, 'GBP');

  expect(draft.method).toBe(method);
  expect(listSplits(draft, 900, 'GBP')).toEqual(splits);
});

it('rejects an invalid exact amount even where the others sum to the total', () => {
  const participants = [
    { ...createParticipant('a'), amountText: '9' },
    { ...createParticipant('b'), amountText: '1,2,3' },
  ];

  expect(hasSplitError({ method: 'exact', participants }, 900, 'GBP')).toBe(true);
});

it('keeps the order of participants when one changes', () => {
  const draft = { ...EMPTY_SPLIT, participants: ['a', 'b'].map(createParticipant) };

  const { participants } = replaceParticipant(draft, 'a', {
    ...createParticipant('a'),
    shareCount: 2,
  });

  expect(participants).toMatchObject([{ personId: 'a', shareCount: 2 }, { personId: 'b' }]);
});
