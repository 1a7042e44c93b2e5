import { getLunarDateNames, getLunarDayLabel } from './lunarLabels';

describe('getLunarDayLabel', () => {
  it.each([
    ['2027-01-01', '廿四', false],
    ['2027-01-05', '小寒', true],
    ['2027-01-07', '三十', false],
    ['2027-01-08', '腊月', true],
    ['2027-01-15', '腊八', true],
    ['2027-01-17', '初十', false],
    ['2027-01-18', '十一', false],
    ['2027-01-20', '大寒', true],
    ['2027-01-27', '二十', false],
    ['2027-02-05', '除夕', true],
    ['2027-02-06', '春节', true],
    ['2028-05-28', '端午', true],
    ['2028-06-23', '闰五月', true],
    ['2028-06-27', '初五', false],
  ])('labels %s as %s', (date, text, isNotable) => {
    expect(getLunarDayLabel(date, 'zh-Hans')).toEqual({ text, isNotable });
  });

  it('uses Traditional characters for Traditional Chinese', () => {
    expect(getLunarDayLabel('2027-03-06', 'zh-Hant').text).toBe('驚蟄');
  });
});

describe('getLunarDateNames', () => {
  it('names the month and the day', () => {
    expect(getLunarDateNames('2027-01-12', 'zh-Hant')).toEqual({ month: '臘月', day: '初五' });
  });
});
