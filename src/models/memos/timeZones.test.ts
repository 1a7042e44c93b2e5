import { getZoneCity, getZoneRegion, searchZones } from './timeZones';

describe('getZoneCity', () => {
  it.each([
    ['Europe/London', 'en', 'London'],
    ['Europe/London', 'zh-Hans', '伦敦'],
    ['Australia/Sydney', 'zh-Hant', '雪梨'],
    ['Asia/Calcutta', 'en', 'Kolkata'],
    ['Antarctica/South_Pole', 'zh-Hans', 'South Pole'],
  ] as const)('names %s in %s', (zone, language, expectedName) => {
    expect(getZoneCity(zone, language)).toBe(expectedName);
  });
});

describe('getZoneRegion', () => {
  it('names the region of a zone', () => {
    expect(getZoneRegion('Asia/Tokyo', 'en')).toBe('Japan');
  });
});

describe('searchZones', () => {
  it.each([
    ['beijing', 'Asia/Shanghai'],
    ['北京', 'Asia/Shanghai'],
    ['倫敦', 'Europe/London'],
    [' sao paulo ', 'America/Sao_Paulo'],
    ['San Francisco', 'America/Los_Angeles'],
    ['norway', 'Europe/Oslo'],
  ])('finds "%s"', (query, expectedZone) => {
    expect(searchZones(query, [])[0]).toBe(expectedZone);
  });

  it('lists a preferred zone first and only once, under either of its names', () => {
    expect(searchZones('kolkata', ['Asia/Calcutta'])).toEqual(['Asia/Calcutta']);
  });

  it('lists only zones that Intl accepts', () => {
    const formatInEveryZone = () =>
      searchZones('', []).map((timeZone) => new Intl.DateTimeFormat('en', { timeZone }));

    expect(formatInEveryZone).not.toThrow();
  });
});
