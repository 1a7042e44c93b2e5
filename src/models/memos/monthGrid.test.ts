import { buildDayMarks, buildMonthGrid } from './monthGrid';

describe('buildMonthGrid', () => {
  it('starts January 2027 on Friday in a week that begins on Monday', () => {
    const grid = buildMonthGrid('2027-01-12', 1);

    expect(grid).toHaveLength(5);
    expect(grid[0]).toEqual([null, null, null, null, '2027-01-01', '2027-01-02', '2027-01-03']);
  });

  it('needs a sixth row for the same month in a week that begins on Sunday', () => {
    expect(buildMonthGrid('2027-01-12', 0)[5]).toEqual(['2027-01-31', ...Array(6).fill(null)]);
  });
});

describe('buildDayMarks', () => {
  it('counts every plan of a day and keeps three colours', () => {
    const plans = [4, 1, 2, 3].map((colorIndex) => ({ date: '2027-01-12', colorIndex }));

    expect(buildDayMarks(plans).get('2027-01-12')).toEqual({
      planCount: 4,
      colorIndexes: [4, 1, 2],
    });
  });
});
