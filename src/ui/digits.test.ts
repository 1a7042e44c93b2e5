import { extractDigits } from './digits';

describe('extractDigits', () => {
  it.each([
    ['１２３４５６', '123456'],
    ['123 456', '123456'],
    ['Valid for 10 minutes: 482913', '482913'],
    ['1234567', '123456'],
    ['abc', ''],
  ])('reads %j as %j', (text, expected) => {
    expect(extractDigits(text, 6)).toBe(expected);
  });
});
