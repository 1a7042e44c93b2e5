import { getInitial } from './initial';

describe('getInitial', () => {
  it.each([
    [' mei Lin', 'M'],
    ['E\u0301lodie', 'É'],
    ['王秀兰', '兰'],
    ['林美 (妈妈)', '美'],
    ['😀 Leo', '😀'],
    ['', ''],
  ])('returns for %j the initial %j', (name, expected) => {
    expect(getInitial(name)).toBe(expected);
  });
});
