import { parseKinCode, type RelativeAge } from '@domain/tree/kin-path';
import { describePath, getAddressTerm, type Kinship } from './addressTerm';

function listTerms(kinship: Kinship): string[] {
  return (['en', 'zh-Hans', 'zh-Hant'] as const).map((language) =>
    getAddressTerm(kinship, language),
  );
}

function createKinship(kinCode: string, age?: RelativeAge): Kinship {
  const path = parseKinCode(kinCode).map((step) =>
    step.step === 'sibling' ? { ...step, age } : step,
  );
  return { viewerGender: kinCode.startsWith('H') ? 'f' : 'm', path, targetRelativeAge: age };
}

describe('getAddressTerm', () => {
  it.each<[string, RelativeAge | undefined, string, string, string]>([
    ['', undefined, 'Me', '我', '我'],
    ['M', undefined, 'Mum', '妈妈', '媽媽'],
    ['C', undefined, 'Child', '孩子', '孩子'],
    ['B', 'younger', 'Brother', '弟弟', '弟弟'],
    ['Z', undefined, 'Sister', '姐姐/妹妹', '姐姐/妹妹'],
    ['FF', undefined, 'Grandpa', '爷爷', '爺爺'],
    ['MM', undefined, 'Grandma', '外婆', '外婆'],
    ['FB', 'older', 'Uncle', '伯父', '伯父'],
    ['FB', 'younger', 'Uncle', '叔叔', '叔叔'],
    ['FB', undefined, 'Uncle', '伯父/叔叔', '伯父/叔叔'],
    ['MB', undefined, 'Uncle', '舅舅', '舅舅'],
    ['FBW', 'younger', 'Aunt', '婶婶', '嬸嬸'],
    ['BD', 'older', 'Niece', '侄女', '姪女'],
    ['ZSS', 'older', 'Great-nephew', '外甥孙', '外甥孫'],
    ['BSW', 'older', "Nephew's wife", '侄媳妇', '姪媳婦'],
    ['FBS', 'older', 'Cousin', '堂哥', '堂哥'],
    ['MZD', 'younger', 'Cousin', '表妹', '表妹'],
    ['FZSW', 'older', "Cousin's wife", '表嫂', '表嫂'],
    ['FBDS', undefined, "Cousin's son", '堂外甥', '堂外甥'],
    ['FFZS', undefined, "Father's cousin", '表伯/表叔', '表伯/表叔'],
    ['MFBD', undefined, "Mother's cousin", '堂姨', '堂姨'],
    ['FMZ', 'older', 'Great-aunt', '姨奶奶', '姨奶奶'],
    ['MFZH', 'older', 'Great-uncle', '姑外公', '姑外公'],
    ['FFFF', undefined, 'Great-great-grandfather', '高祖父', '高祖父'],
    ['DSD', undefined, 'Great-granddaughter', '外曾孙女', '外曾孫女'],
    ['SSSD', undefined, 'Great-great-granddaughter', '玄孙女', '玄孫女'],
    ['SWF', undefined, "Daughter-in-law's father", '亲家公', '親家公'],
    ['HB', 'younger', 'Brother-in-law', '小叔子', '小叔子'],
    ['WZH', 'older', 'Brother-in-law', '连襟', '連襟'],
    ['HFB', 'older', "Husband's uncle", '婆家伯父', '婆家伯父'],
    ['BWB', 'older', "Sister-in-law's brother", '嫂子的哥哥', '嫂子的哥哥'],
    ['FW', undefined, 'Stepmother', '继母', '繼母'],
    ['FWS', 'older', 'Stepbrother', '继兄', '繼兄'],
    ['SH', undefined, 'Son-in-law', '儿子的丈夫', '兒子的丈夫'],
    ['FFFFF', undefined, 'Relative', '亲戚', '親戚'],
  ])('names %s (%s) as %s', (kinCode, age, ...expected) => {
    expect(listTerms(createKinship(kinCode, age))).toEqual(expected);
  });

  it("takes a cousin's age from the cousin, not from the uncle", () => {
    const kinship = { ...createKinship('FBS', 'older'), targetRelativeAge: 'younger' } as const;

    expect(getAddressTerm(kinship, 'zh-Hans')).toBe('堂弟');
  });

  it.each([
    ['FS', '哥哥'],
    ['BM', '妈妈'],
    ['SZ', '女儿'],
    ['FFSBS', '堂哥'],
  ])('reduces %s before naming it %s', (kinCode, expected) => {
    expect(getAddressTerm(createKinship(kinCode, 'older'), 'zh-Hans')).toBe(expected);
  });

  it('never leaks a missing table entry into a term', () => {
    const letters = [...'FMPSDCHWEBZG'];
    const extendCodes = (codes: string[]) =>
      codes.flatMap((code) => letters.map((letter) => code + letter));
    const kinCodes = extendCodes(extendCodes(extendCodes(letters)));

    const faultyCodes = kinCodes.filter((kinCode) =>
      /[a-z]/.test(getAddressTerm(createKinship(kinCode), 'zh-Hans')),
    );

    expect(faultyCodes).toEqual([]);
  });
});

describe('describePath', () => {
  it('spells out each step', () => {
    expect(describePath(parseKinCode('FBW'), 'en')).toBe("Father's brother's wife");
    expect(describePath(parseKinCode('MZ'), 'zh-Hant')).toBe('媽媽的姐妹');
  });
});
