import type { Gender } from '@domain/tree/kin-path';

/** A term, or the pair of terms for an older and a younger person. */
export type ChineseTerm = string | readonly [older: string, younger: string];

/** Simplified terms by kin code (see @domain/tree/kin-path), where no rule below derives them. */
const TERMS: Record<string, ChineseTerm> = {
  F: '爸爸',
  M: '妈妈',
  P: '家长',
  S: '儿子',
  D: '女儿',
  C: '孩子',
  H: '丈夫',
  W: '妻子',
  E: '爱人',
  B: ['哥哥', '弟弟'],
  Z: ['姐姐', '妹妹'],
  G: '兄弟姐妹',

  FF: '爷爷',
  FM: '奶奶',
  MF: '外公',
  MM: '外婆',
  FFF: '太爷爷',
  FFM: '太奶奶',
  FMF: '太外公',
  FMM: '太外婆',
  MFF: '外太公',
  MFM: '外太婆',
  MMF: '太姥爷',
  MMM: '太姥姥',

  FB: ['伯父', '叔叔'],
  FBW: ['伯母', '婶婶'],
  FZ: '姑姑',
  FZH: '姑父',
  MB: '舅舅',
  MBW: '舅妈',
  MZ: '姨妈',
  MZH: '姨父',
  FFB: ['伯公', '叔公'],
  FFBW: ['伯婆', '叔婆'],

  BW: ['嫂子', '弟妹'],
  ZH: ['姐夫', '妹夫'],
  BS: '侄子',
  BD: '侄女',
  BSW: '侄媳妇',
  BDH: '侄女婿',
  ZS: '外甥',
  ZD: '外甥女',
  ZSW: '外甥媳妇',
  ZDH: '外甥女婿',
  BWF: '兄弟眷父',
  BWM: '兄弟眷母',
  ZHF: '姊妹姻父',
  ZHM: '姊妹姻母',

  SS: '孙子',
  SW: '儿媳',
  DH: '女婿',
  SSSW: '重孙媳妇',

  HF: '公公',
  HM: '婆婆',
  WF: '岳父',
  WM: '岳母',
  HB: ['大伯子', '小叔子'],
  HZ: ['大姑子', '小姑子'],
  WB: ['大舅子', '小舅子'],
  WZ: ['大姨子', '小姨子'],
  WBW: '舅嫂',
  WBS: '内侄',
  WBD: '内侄女',
};

/** Terms that only a viewer of one gender uses. */
const TERMS_BY_VIEWER_GENDER: Record<Gender, Record<string, ChineseTerm>> = {
  f: { HBW: '妯娌' },
  m: { WZH: '连襟' },
  unknown: {},
};

/** Generation prefixes by the people between viewer and target: `a` is male, `b` is female. */
const LINEAGE_PREFIXES: Record<string, string> = {
  a: '',
  b: '外',
  aa: '曾',
  ab: '曾外',
  ba: '外曾',
  bb: '外曾外',
  aaa: '高',
  aab: '高外',
  aba: '曾外曾',
  abb: '曾外曾外',
  baa: '外高',
  bab: '外高外',
  bba: '外曾外曾',
  bbb: '外曾外曾外',
};

const DESCENDANT_SUFFIXES: Record<string, string> = { S: '', D: '女', SW: '媳妇', DH: '女婿' };

/** Prefixes for the sibling of an ancestor, by that ancestor's and the sibling's letter. */
const COLLATERAL_PREFIXES: Record<string, ChineseTerm> = {
  FB: ['伯', '叔'],
  FZ: '姑',
  MB: '舅',
  MZ: '姨',
};

/** What follows 堂 or 表, by the steps from the cousin onwards. */
const COUSIN_SUFFIXES: Record<string, ChineseTerm> = {
  S: ['哥', '弟'],
  D: ['姐', '妹'],
  SW: ['嫂', '弟媳'],
  DH: ['姐夫', '妹夫'],
  SS: '侄',
  SD: '侄女',
  DS: '甥男',
  DD: '甥女',
};

const STEP_RELATIVE_TERMS: Record<string, ChineseTerm> = {
  H: '继父',
  W: '继母',
  S: ['继兄', '继弟'],
  D: ['继姐', '继妹'],
};

function mapTerm(term: ChineseTerm | undefined, transform: (text: string) => string) {
  if (term === undefined) return undefined;
  return typeof term === 'string'
    ? transform(term)
    : ([transform(term[0]), transform(term[1])] as const);
}

function getLineagePrefix(kinCode: string): string {
  return LINEAGE_PREFIXES[kinCode.replace(/[FS]/g, 'a').replace(/[MD]/g, 'b')] ?? '';
}

function getDescendantTerm(lineage: string, target: string): string {
  return `${getLineagePrefix(lineage).replace('高', '玄')}孙${DESCENDANT_SUFFIXES[target]}`;
}

/** Only the children of a father's brother are 堂; every other cousin is 表. */
function getCousinPrefix(uncleOrAunt: string): string {
  return uncleOrAunt === 'FB' ? '堂' : '表';
}

type Rule = [pattern: RegExp, getTerm: (...groups: string[]) => ChineseTerm | undefined];

/** The first rule whose pattern matches the kin code receives its capture groups. */
const RULES: Rule[] = [
  [
    /^([FM]{3})([FM])$/,
    (lineage, target) => `${getLineagePrefix(lineage)}祖${target === 'F' ? '父' : '母'}`,
  ],
  [/^([SD]+)(SW|DH|S|D)$/, getDescendantTerm],
  [
    /^([FM]+)([FM])(BW|ZH|B|Z)$/,
    (lineage, ancestor, target) => {
      const ancestorTerm = TERMS[lineage + (/[BH]$/.test(target) ? 'F' : 'M')];
      return mapTerm(
        COLLATERAL_PREFIXES[ancestor + target.charAt(0)],
        (prefix) => prefix + ancestorTerm,
      );
    },
  ],
  [
    /^([BZ])([SD]+)(SW|DH|S|D)$/,
    (sibling, lineage, target) =>
      (sibling === 'B' ? '侄' : '外甥') +
      getDescendantTerm(lineage, target).replace('媳妇', '妇').replace('女婿', '婿'),
  ],
  [
    /^([FM][BZ])([SD][SDHW]?)$/,
    (uncleOrAunt, target) =>
      mapTerm(COUSIN_SUFFIXES[target], (suffix) =>
        (getCousinPrefix(uncleOrAunt) + suffix)
          .replace('堂甥男', '堂外甥')
          .replace('堂甥女', '堂外甥女'),
      ),
  ],
  [
    /^([FM])([FM][BZ])([SD])$/,
    (parent, uncleOrAunt, cousin) =>
      mapTerm(
        COLLATERAL_PREFIXES[parent + (cousin === 'S' ? 'B' : 'Z')],
        (suffix) => getCousinPrefix(uncleOrAunt) + suffix,
      ),
  ],
  [/^[SD][HWE]([FM])$/, (parent) => (parent === 'F' ? '亲家公' : '亲家母')],
  [/^[FMP](?:[HWE](?=[SD]))?([HWSD])$/, (target) => STEP_RELATIVE_TERMS[target]],
  [/^[HWE]([SD])$/, (child) => (child === 'S' ? '继子' : '继女')],
  [
    // A spouse's relatives take the spouse's own terms, marked with the side of the family.
    /^([HW])([FM]+(?:[BZ][SDHW]?)?|[BZ][SD]+|BW|ZH)$/,
    (spouse, kinCode) =>
      mapTerm(
        findChineseTerm(kinCode, 'unknown'),
        (term) => (spouse === 'H' ? '婆家' : '岳家') + term,
      ),
  ],
];

/** Returns the Simplified term for a reduced path of at most four steps, if Chinese has one. */
export function findChineseTerm(kinCode: string, viewerGender: Gender): ChineseTerm | undefined {
  const term = TERMS_BY_VIEWER_GENDER[viewerGender][kinCode] ?? TERMS[kinCode];
  if (term) return term;
  for (const [pattern, getTerm] of RULES) {
    const match = pattern.exec(kinCode);
    if (match) return getTerm(...match.slice(1));
  }
  return undefined;
}

/** Covers the characters of the terms in this module. */
const TRADITIONAL_CHARACTERS: Record<string, string> = {
  妈: '媽',
  爷: '爺',
  孙: '孫',
  儿: '兒',
  婶: '嬸',
  妇: '婦',
  亲: '親',
  连: '連',
  继: '繼',
  侄: '姪',
  长: '長',
  爱: '愛',
  内: '內',
};

export function convertTermToTraditional(term: string): string {
  return [...term].map((character) => TRADITIONAL_CHARACTERS[character] ?? character).join('');
}
