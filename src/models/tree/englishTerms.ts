/** Lower-case terms by the kin code's last letter (see @domain/tree/kin-path). */
type TermByLetter = Record<string, string>;

const PARENT: TermByLetter = { F: 'father', M: 'mother', P: 'parent' };
const CHILD: TermByLetter = { S: 'son', D: 'daughter', C: 'child' };
const SPOUSE: TermByLetter = { H: 'husband', W: 'wife', E: 'spouse' };
const SIBLING: TermByLetter = { B: 'brother', Z: 'sister', G: 'sibling' };
const PARENTS_SIBLING: TermByLetter = { B: 'uncle', Z: 'aunt', H: 'uncle', W: 'aunt' };
const SIBLINGS_CHILD: TermByLetter = { S: 'nephew', D: 'niece' };
const COUSIN: TermByLetter = { S: 'cousin', D: 'cousin', C: 'cousin' };

/** Reuses the nouns of `terms` for the male, female and unknown-gender `letters` of another step. */
function rekeyTerms(terms: TermByLetter, letters: string): TermByLetter {
  return Object.fromEntries(
    Object.values(terms).map((term, index) => [letters.charAt(index), term]),
  );
}

interface Rule {
  /** Each letter of the first capture group adds one "great-". */
  pattern: RegExp;
  nouns: TermByLetter;
  prefix?: string;
  suffix?: string;
}

const RULES: Rule[] = [
  { pattern: /^.$/, nouns: { ...PARENT, ...CHILD, ...SPOUSE, ...SIBLING } },
  { pattern: /^([FMP]*)[FMP]{2}$/, nouns: PARENT, prefix: 'grand' },
  { pattern: /^([SDC]*)[SDC]{2}$/, nouns: CHILD, prefix: 'grand' },
  { pattern: /^([FMP]*)[FMP][BZG][HW]?$/, nouns: PARENTS_SIBLING },
  { pattern: /^[BZG]([SDC]*)[SD]$/, nouns: SIBLINGS_CHILD },
  { pattern: /^[FMP][BZG][SDC]$/, nouns: COUSIN },
  { pattern: /^[HWE][FMP]$/, nouns: PARENT, suffix: '-in-law' },
  { pattern: /^[SDC][HWE]$/, nouns: rekeyTerms(CHILD, 'HWE'), suffix: '-in-law' },
  { pattern: /^[HWE][BZG]$/, nouns: SIBLING, suffix: '-in-law' },
  { pattern: /^[HWE]?[BZG][HWE]$/, nouns: rekeyTerms(SIBLING, 'HWE'), suffix: '-in-law' },
  { pattern: /^[FMP][HWE]$/, nouns: rekeyTerms(PARENT, 'HWE'), prefix: 'step' },
  { pattern: /^[HWE][SDC]$/, nouns: CHILD, prefix: 'step' },
  { pattern: /^[FMP][HWE][SDC]$/, nouns: rekeyTerms(SIBLING, 'SDC'), prefix: 'step' },
];

/** What a family says for a term that stands alone. Longer phrases keep the formal noun. */
const INFORMAL_TERMS: Record<string, string> = {
  father: 'dad',
  mother: 'mum',
  grandfather: 'grandpa',
  grandmother: 'grandma',
};

/** Returns the lower-case formal term for a reduced path, if English has a single one. */
export function findEnglishTerm(kinCode: string): string | undefined {
  for (const { pattern, nouns, prefix = '', suffix = '' } of RULES) {
    const match = pattern.exec(kinCode);
    const noun = nouns[kinCode.slice(-1)];
    if (match && noun) return 'great-'.repeat(match[1]?.length ?? 0) + prefix + noun + suffix;
  }
  return undefined;
}

export function getInformalTerm(term: string): string {
  return INFORMAL_TERMS[term] ?? term;
}
