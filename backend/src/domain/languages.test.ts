import { describe, expect, it } from 'vitest';

import { resolveLanguage } from './languages.ts';

describe('resolveLanguage', () => {
  it.each([
    [['en-GB', 'zh-CN'], 'en'],
    [['zh-CN'], 'zh-Hans'],
    [['zh-TW'], 'zh-Hant'],
    [['zh-hk'], 'zh-Hant'],
    [['zh-Hans-HK'], 'zh-Hans'],
    [['fr-FR', 'zh-Hant-US'], 'zh-Hant'],
    [['fr-FR'], 'en'],
  ])('resolves %j to %s', (languageTags, expected) => {
    expect(resolveLanguage(languageTags)).toBe(expected);
  });
});
