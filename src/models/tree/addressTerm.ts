import type { Language } from '@domain/fields';
import { formatKinCode, type Gender, type PathStep, type RelativeAge } from '@domain/tree/kin-path';
import { convertTermToTraditional, findChineseTerm } from './chineseTerms';
import { findEnglishTerm, getInformalTerm } from './englishTerms';
import { reducePath } from './pathReduction';

export const MAX_STEP_COUNT = 4;

export interface Kinship {
  viewerGender: Gender;
  /** The steps from the viewer to the target; none for the viewer. */
  path: readonly PathStep[];
  /**
   * Age of the cousin or step-sibling on the path, relative to the earlier person of the same
   * generation: the viewer for the viewer's own cousin, the father for the father's cousin.
   */
  targetRelativeAge?: RelativeAge;
}

interface Vocabulary {
  self: string;
  generic: string;
  findTerm: (kinship: Kinship) => string | undefined;
  joinTerms: (owner: string, relative: string) => string;
  /** Gives a finished term its display form. */
  formatTerm: (term: string) => string;
}

const ENGLISH: Vocabulary = {
  self: 'me',
  generic: 'relative',
  findTerm: ({ path }) => {
    const term = findEnglishTerm(formatKinCode(path));
    if (path.some(({ isFormer }) => isFormer)) return path.length === 1 ? `ex-${term}` : undefined;
    return path.length === 1 && path[0]?.isHalf ? `half-${term}` : term;
  },
  joinTerms: (owner, relative) => `${owner}'s ${relative}`,
  formatTerm: (term) => getInformalTerm(term).replace(/^./, (letter) => letter.toUpperCase()),
};

const FORMER_SPOUSE_TERMS: Record<string, string> = { H: '前夫', W: '前妻', E: '前配偶' };

const SIMPLIFIED_CHINESE: Vocabulary = {
  self: '我',
  generic: '亲戚',
  findTerm: (kinship) => {
    const kinCode = formatKinCode(kinship.path);
    if (kinship.path.some(({ isFormer }) => isFormer)) return FORMER_SPOUSE_TERMS[kinCode];
    const term = findChineseTerm(kinCode, kinship.viewerGender);
    if (typeof term !== 'object') return term;
    const age = getDecisiveAge(kinship);
    return age ? term[age === 'older' ? 0 : 1] : term.join('/');
  },
  joinTerms: (owner, relative) => `${owner}的${relative}`,
  formatTerm: (term) => term,
};

const VOCABULARIES: Record<Language, Vocabulary> = {
  en: ENGLISH,
  'zh-Hans': SIMPLIFIED_CHINESE,
  'zh-Hant': { ...SIMPLIFIED_CHINESE, formatTerm: convertTermToTraditional },
};

/** Returns what the viewer calls the person at the end of `path`, which need not be reduced. */
export function getAddressTerm(kinship: Kinship, language: Language): string {
  const path = reducePath(kinship.path);
  const [firstStep, ...otherSteps] = path;
  // A parent's child becomes the viewer's sibling, whose age is then `targetRelativeAge`.
  const isDerivedSibling = firstStep?.step === 'sibling' && path.length < kinship.path.length;
  const agedPath = isDerivedSibling
    ? [{ ...firstStep, age: firstStep.age ?? kinship.targetRelativeAge }, ...otherSteps]
    : path;
  return getReducedPathTerm({ ...kinship, path: agedPath }, language);
}

/** As `getAddressTerm`, for a path that the tree has shown to be the shortest. */
export function getReducedPathTerm(kinship: Kinship, language: Language): string {
  const vocabulary = VOCABULARIES[language];
  if (kinship.path.length === 0) return vocabulary.formatTerm(vocabulary.self);
  if (kinship.path.length > MAX_STEP_COUNT) return getGenericTerm(language);
  const term = vocabulary.findTerm(kinship) ?? findCompoundTerm(kinship, vocabulary);
  return vocabulary.formatTerm(term ?? vocabulary.generic);
}

export function getGenericTerm(language: Language): string {
  const { formatTerm, generic } = VOCABULARIES[language];
  return formatTerm(generic);
}

/** Spells a path out step by step: "Father's brother's wife". */
export function describePath(path: readonly PathStep[], language: Language): string {
  const { findTerm, joinTerms, formatTerm, generic } = VOCABULARIES[language];
  const terms = path.map((step) => findTerm({ viewerGender: 'unknown', path: [step] }) ?? generic);
  const phrase = terms.reduce((owner, relative) => joinTerms(owner, relative));
  return formatTerm(phrase.replaceAll('哥哥/弟弟', '兄弟').replaceAll('姐姐/妹妹', '姐妹'));
}

/**
 * Returns the path indexes of the two people whose age order selects between two Chinese terms
 * (伯父 or 叔叔); -1 is the viewer. Returns undefined where age makes no difference.
 */
export function findAgeComparison(
  path: readonly PathStep[],
): { subjectIndex: number; referenceIndex: number } | undefined {
  const kinCode = formatKinCode(path);
  if (typeof findChineseTerm(kinCode, 'unknown') !== 'object') return undefined;
  const peerIndex = kinCode.search(/[FMP][BZGHWE][SDC]/);
  if (peerIndex >= 0) return { subjectIndex: peerIndex + 2, referenceIndex: peerIndex - 1 };
  const siblingIndex = kinCode.search(/[BZG]/);
  return { subjectIndex: siblingIndex, referenceIndex: siblingIndex - 1 };
}

function getDecisiveAge({ path, targetRelativeAge }: Kinship): RelativeAge | undefined {
  const comparison = findAgeComparison(path);
  const subjectStep = comparison && path[comparison.subjectIndex];
  return subjectStep?.step === 'sibling' ? subjectStep.age : targetRelativeAge;
}

/** Splits after a marriage ("Husband's uncle") or a parent ("Father's cousin") where it can. */
function getPreferredSplitIndex(kinCode: string): number {
  if (/^[FMP]{2}.[SDC]/.test(kinCode)) return 1;
  return /^.*[HWE](?=.)/.exec(kinCode)?.[0].length ?? kinCode.length - 1;
}

/** Joins the terms of the two parts of a path that has no term of its own. */
function findCompoundTerm(kinship: Kinship, vocabulary: Vocabulary): string | undefined {
  const { path } = kinship;
  const fallbackIndexes = path.slice(1).map((_, index) => path.length - 1 - index);

  for (const splitIndex of [getPreferredSplitIndex(formatKinCode(path)), ...fallbackIndexes]) {
    const owner = vocabulary.findTerm({ ...kinship, path: path.slice(0, splitIndex) });
    const relative = vocabulary.findTerm({
      ...kinship,
      viewerGender: 'unknown',
      path: path.slice(splitIndex),
    });
    if (owner && relative) return vocabulary.joinTerms(owner, relative);
  }
  return undefined;
}
