import { createInstance } from 'i18next';

import { createFormatter, type FormatSettings } from './formatter';
import { resources } from './resources';

const NOW = new Date('2027-01-12T09:45:00Z');

function createTestFormatter(overrides: Partial<FormatSettings> = {}) {
  const settings: FormatSettings = {
    language: 'en',
    regionCode: 'GB',
    uses24HourClock: null,
    firstWeekday: 1,
    ...overrides,
  };
  const i18n = createInstance();
  void i18n.init({ resources, defaultNS: 'common', initAsync: false });
  return createFormatter(settings, i18n.getFixedT(settings.language));
}

const british = createTestFormatter();
const american = createTestFormatter({ regionCode: 'US' });
const chinese = createTestFormatter({ language: 'zh-Hans', regionCode: 'CN' });

describe('formatTime', () => {
  it.each([
    ['00:05', '12:05 am'],
    ['12:00', '12:00 pm'],
    ['2027-01-12T17:30', '5:30 pm'],
  ])('shows %s as %s in a 12-hour region', (value, expected) => {
    expect(american.formatTime(value)).toBe(expected);
  });

  it("prefers the device's clock setting to the region's", () => {
    const formatter = createTestFormatter({ regionCode: 'US', uses24HourClock: true });

    expect(formatter.formatTime('09:00')).toBe('09:00');
  });

  it("converts an instant to the device's zone", () => {
    expect(british.formatTime('2027-01-12T09:00:00+08:00')).toBe('01:00');
  });
});

describe('days', () => {
  it("follows the region's order", () => {
    expect(british.formatMonthDay(2, 29)).toBe('29 Feb');
    expect(american.formatMonthDay(2, 29)).toBe('Feb 29');
  });

  it('adds the year only outside the current one', () => {
    expect(chinese.formatShortDay('2027-01-12', NOW)).toBe('1月12日 周二');
    expect(chinese.formatShortDay('2026-12-31', NOW)).toBe('2026年12月31日 周四');
  });

  it.each([
    ['2027-01-11', 'Yesterday'],
    ['2027-01-12T23:59', 'Today'],
    ['2027-01-13', 'Tomorrow'],
    ['2027-01-14', null],
  ])('names %s as %s', (value, expected) => {
    expect(british.getRelativeDayName(value, NOW)).toBe(expected);
  });

  it('accepts a month without a day', () => {
    expect(british.formatMonthYear('2027-01')).toBe('January 2027');
  });
});

describe('formatRelativeTime', () => {
  it.each([
    ['2027-01-12T09:45:10Z', 'now'],
    ['2027-01-12T10:30:00Z', 'in 45 min'],
    ['2027-01-12T11:15:00Z', 'in 1 hour 30 min'],
    ['2027-01-12T06:40:00Z', '3 hours ago'],
    ['2027-01-14T12:00:00Z', 'in 2 days'],
  ])('shows %s as %s', (instant, expected) => {
    expect(british.formatRelativeTime(instant, NOW)).toBe(expected);
  });
});

describe('formatBytes', () => {
  it.each([
    [0, '0 B'],
    [999_999, '1 MB'],
    [3_240_000_000, '3.2 GB'],
  ])('shows %d as %s', (byteCount, expected) => {
    expect(british.formatBytes(byteCount)).toBe(expected);
  });
});

describe('formatList', () => {
  it("joins names with the language's separators", () => {
    expect(british.formatList(['Mei', 'Wei', 'Anna'])).toBe('Mei, Wei and Anna');
    expect(chinese.formatList(['林美', '张伟', '安安'])).toBe('林美、张伟和安安');
  });
});
