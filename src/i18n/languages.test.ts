import { resolveLanguage } from './languages';

describe('resolveLanguage', () => {
  it.each([
    [['en-GB', 'zh-CN'], 'en'],
    [['zh-CN'], 'zh-Hans'],
    [['zh-TW'], 'zh-Hant'],
    [['zh-Hans-HK'], 'zh-Hans'],
    [['fr-FR', 'zh-Hant-US'], 'zh-Hant'],
    [['fr-FR'], 'en'],
  ])('resolves %j to %s', (languageTags, expected) => {
    expect(resolveLanguage(languageTags)).toBe(expected);
  });
});
