import { listAlbumRows } from './albumRows';

const months = [
  { month: '2027-01', itemCount: 4 },
  { month: '2026-12', itemCount: 2 },
];

it('opens a month of three or more items with a feature row', () => {
  expect(listAlbumRows(months, 'grid')).toEqual([
    { type: 'heading', month: '2027-01', offset: 0 },
    { type: 'feature', month: '2027-01', offset: 0 },
    { type: 'tiles', month: '2027-01', offset: 3 },
    { type: 'heading', month: '2026-12', offset: 0 },
    { type: 'tiles', month: '2026-12', offset: 0 },
  ]);
});

it('gives each item its own timeline row', () => {
  const entries = listAlbumRows(months, 'timeline').filter((row) => row.type === 'entry');

  expect(entries.map((row) => row.offset)).toEqual([0, 1, 2, 3, 0, 1]);
});
