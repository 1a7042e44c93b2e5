import { normalizeSearchText } from './searchText';

it.each([
  ['奶奶在家包餃子', '奶奶在家包饺子'],
  ['家裡', '家里'],
  ['２０２７', '2027'],
  ['  Café\n Crème ', 'cafe creme'],
  ['Leo’s', "leo's"],
])('normalizes %j to %j', (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});
