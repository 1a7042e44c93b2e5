import { resources } from './resources';

const PLURAL_SUFFIX = /_(zero|one|other)$/;
const PLACEHOLDER = /\{\{\s*(\w+)[^}]*\}\}/g;

function flattenMessages(messages: object, prefix = ''): [key: string, text: string][] {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

/** Returns each key with its placeholder names. Chinese has only the `_other` plural form. */
function listSignatures(messages: object): string[] {
  return flattenMessages(messages)
    .filter(([key]) => !/_(one|two|few)$/.test(key))
    .map(([key, text]) => {
      const names = new Set(Array.from(text.matchAll(PLACEHOLDER), (match) => match[1]));
      return `${key.replace(PLURAL_SUFFIX, '')}(${[...names].sort().join(', ')})`;
    })
    .sort();
}

describe('locales', () => {
  it.each(['zh-Hans', 'zh-Hant'] as const)('%s has the keys and placeholders of en', (language) => {
    expect(listSignatures(resources[language])).toEqual(listSignatures(resources.en));
  });

  it('has both plural forms of each English plural', () => {
    const keys = flattenMessages(resources.en).map(([key]) => key);

    const missingKeys = keys
      .filter((key) => key.endsWith('_one'))
      .map((key) => key.replace(PLURAL_SUFFIX, '_other'))
      .filter((key) => !keys.includes(key));

    expect(missingKeys).toEqual([]);
  });

  it('has no empty message', () => {
    expect(flattenMessages(resources).filter(([, text]) => text === '')).toEqual([]);
  });
});
