import type { LedgerCategory } from '../../src/domain/ledger.ts';
import type { MemoKindKey } from '../../src/domain/memos/memo-kinds.ts';
import { getItem, type Random } from './random.ts';

const NAMES = {
  m: 'Wei Jun Leo Ping Guo Hao Tom Kai Oliver Ming Daniel Bo Henry Lei Sam 志强 建军 文杰'.split(
    ' ',
  ),
  f: 'Mei Anna Hui Fang Lily Yan Grace Xin Emma Ling Chloe Na Ruby Jia Sophie 秀英 雅婷 小雨'.split(
    ' ',
  ),
};
const SURNAMES = 'Lin Chen Zhang Wong Taylor Liu Evans Ho Huang'.split(' ');

const PLACES = [
  'Riverside Clinic',
  'Oakfield Primary School',
  'Grandma’s flat',
  'the garden centre',
  'Victoria Park',
  'the library',
  'Golden Lotus',
  'the station',
  'the swimming pool',
  '人民公园',
];
const ITEMS = [
  'rice',
  'milk and eggs',
  'school shoes',
  'dumplings',
  'the prescription',
  'a birthday cake',
  'train tickets',
  'batteries',
  'mooncakes',
  'the parcel',
  'flowers',
  'jasmine tea',
];
const TIMES = ['tonight', 'tomorrow', 'on Saturday', 'after school', 'next week', 'at six'];

/** In a template, `{name}`, `{place}`, `{item}` and `{time}` stand for a random one. */
export const MEMO_TEMPLATES: [kind: MemoKindKey, title: string][] = [
  ['shopping', 'Buy {item}'],
  ['shopping', 'Get {item} for {name}'],
  ['schoolRun', 'Collect {name} from {place}'],
  ['medicine', 'Blood pressure tablets for {name}'],
  ['doctor', 'Take {name} to the doctor'],
  ['dentist', 'Dentist for {name}'],
  ['familyMeal', 'Dinner with {name}'],
  ['call', 'Call {name}'],
  ['call', '给{name}打电话'],
  ['visit', 'Meet {name} at {place}'],
  ['lesson', 'Piano lesson for {name}'],
  ['cleaning', 'Put the bins out'],
  ['delivery', 'Wait in for {item}'],
  ['bill', 'Pay the water bill'],
  ['gift', 'Find a present for {name}'],
  ['checkUp', '陪{name}去体检'],
];

export const NOTE_TEMPLATES = [
  'Bring {item}, and ask {name} about the keys.',
  'Park behind {place}. {name} has the booking reference.',
  'If it rains, we go {time} instead. Tell {name} either way, and remember {item}.',
  '记得带医保卡，出门前告诉{name}。',
];

export const MESSAGE_TEMPLATES = [
  'OK',
  'Thank you!',
  '👍',
  '好的，知道了',
  'On my way',
  'Can someone pick up {item} {time}?',
  'We have just arrived at {place}',
  '{name}, are you free {time}?',
  'I left {item} with {name}',
  'Shall we meet at {place} {time}? {name} is coming too 😊',
  '{name}今天回家吃饭吗？',
  '天冷了，大家多穿点衣服。',
  '{name} rang this morning. Everything went well at {place}, so nobody needs to worry. We will bring {item} {time} and tell you the rest then.',
];

export const CAPTION_TEMPLATES = ['{name} at {place}', 'A day out with {name}', '和{name}一起散步'];

export const EXPENSE_TEMPLATES: [category: LedgerCategory, note: string, maxMinor: number][] = [
  ['groceries', 'Weekly shop', 14_000],
  ['groceries', 'Market: {item}', 3000],
  ['dining', 'Lunch with {name}', 8000],
  ['transport', 'Taxi to {place}', 3500],
  ['utilities', 'Gas and electricity', 22_000],
  ['health', 'Pharmacy for {name}', 4000],
  ['education', 'Lessons for {name}', 18_000],
  ['shopping', '给{name}买衣服', 9000],
  ['home', 'Plumber', 25_000],
  ['leisure', 'Cinema with {name}', 4500],
  ['gifts', 'Present for {name}', 6000],
  ['travel', 'Weekend away', 60_000],
];

const VALUES: Record<string, readonly string[]> = {
  name: [...NAMES.m, ...NAMES.f],
  place: PLACES,
  item: ITEMS,
  time: TIMES,
};

export function fillTemplate(random: Random, template: string): string {
  return template.replaceAll(/\{(\w+)\}/g, (_, key: string) => random.pickItem(VALUES[key] ?? []));
}

export function pickText(random: Random, templates: readonly string[]): string {
  return fillTemplate(random, random.pickItem(templates));
}

export function getPersonName(gender: 'm' | 'f', index: number): string {
  const pairIndex = Math.floor(index / 2);
  const surnameIndex = Math.floor(pairIndex / NAMES[gender].length);
  return `${getItem(NAMES[gender], pairIndex)} ${getItem(SURNAMES, surnameIndex)}`;
}
