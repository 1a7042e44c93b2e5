import { parseAlbumQuery } from './albumQuery';

it.each([
  ['March', ['____-03-__']],
  ['mar 2026', ['2026-03-__']],
  ['5th March, 2026', ['2026-03-05']],
  ['March 5 2026', ['2026-03-05']],
  ['2026', ['2026-__-__']],
  ['2026-03', ['2026-03-__']],
  ['2026/3/5', ['2026-03-05']],
  ['3/2026', ['2026-03-__']],
  ['5/3/2026', ['2026-03-05', '2026-05-03']],
  ['2026年3月', ['2026-03-__']],
  ['２０２６年', ['2026-__-__']],
  ['3月5號', ['____-03-05']],
  ['十二月二十五日', ['____-12-25']],
])('reads %s as one date', (query, expected) => {
  expect(parseAlbumQuery(query, []).map((term) => term.datePatterns)).toEqual([expected]);
});

it('does not read a month in the start of a longer word', () => {
  expect(parseAlbumQuery('market', [])).toEqual([
    { text: 'market', adderIds: [], datePatterns: [] },
  ]);
});

it('separates a date from the words around it, and finds adders by address term', () => {
  const adders = [
    { userId: 'xiulan', names: ['Xiulan', '奶奶'] },
    { userId: 'wei', names: ['Wei'] },
  ];

  expect(parseAlbumQuery('奶奶2026年3月餃子', adders)).toEqual([
    { text: '2026年3月', adderIds: [], datePatterns: ['2026-03-__'] },
    { text: '奶奶', adderIds: ['xiulan'], datePatterns: [] },
    { text: '饺子', adderIds: [], datePatterns: [] },
  ]);
});

it('reads May as a month, a name and a caption word', () => {
  expect(parseAlbumQuery('May', [{ userId: 'may', names: ['May'] }])).toEqual([
    { text: 'may', adderIds: ['may'], datePatterns: ['____-05-__'] },
  ]);
});
