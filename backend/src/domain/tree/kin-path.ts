export const GENDERS = ['m', 'f', 'unknown'] as const;
export const RELATIVE_AGES = ['older', 'younger'] as const;
export const STEP_TYPES = ['parent', 'child', 'spouse', 'sibling'] as const;

export type Gender = (typeof GENDERS)[number];
export type RelativeAge = (typeof RELATIVE_AGES)[number];
export type StepType = (typeof STEP_TYPES)[number];

/** One step from a person to a relative. `gender` and `age` describe the relative. */
export interface PathStep {
  step: StepType;
  gender: Gender;
  /** Age of a sibling relative to the previous person on the path. */
  age?: RelativeAge;
  /** A sibling who shares exactly one of two known parents. */
  isHalf?: boolean;
  /** A spouse from a marriage that has ended. */
  isFormer?: boolean;
}

/**
 * Kin-type notation, one letter a step: Father, Mother, Parent, Son, Daughter, Child, Husband,
 * Wife, E (spouse), Brother, Z (sister), G (sibling). "FBD" is a father's brother's daughter.
 */
const LETTERS: Record<StepType, Record<Gender, string>> = {
  parent: { m: 'F', f: 'M', unknown: 'P' },
  child: { m: 'S', f: 'D', unknown: 'C' },
  spouse: { m: 'H', f: 'W', unknown: 'E' },
  sibling: { m: 'B', f: 'Z', unknown: 'G' },
};

const STEP_BY_LETTER = new Map<string, PathStep>(
  STEP_TYPES.flatMap((step) => GENDERS.map((gender) => [LETTERS[step][gender], { step, gender }])),
);

export function formatKinCode(path: readonly PathStep[]): string {
  return path.map(({ step, gender }) => LETTERS[step][gender]).join('');
}

export function parseKinCode(kinCode: string): PathStep[] {
  return [...kinCode].map((letter) => {
    const step = STEP_BY_LETTER.get(letter);
    if (!step) throw new RangeError(`kinCode ${kinCode} contains unknown letter ${letter}`);
    return step;
  });
}
