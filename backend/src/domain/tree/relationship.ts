import { z } from 'zod';

import { idSchema } from '../fields.ts';
import { parseKinCode, RELATIVE_AGES, STEP_TYPES, type Gender, type PathStep } from './kin-path.ts';

export const RELATIONSHIP_KINDS = [
  'mother',
  'father',
  'husband',
  'wife',
  'daughter',
  'son',
  'sister',
  'brother',
  'grandmother',
  'grandfather',
  'granddaughter',
  'grandson',
  'aunt',
  'uncle',
  'niece',
  'nephew',
  'femaleCousin',
  'maleCousin',
  'motherInLaw',
  'fatherInLaw',
  'daughterInLaw',
  'sonInLaw',
  'sisterInLaw',
  'brotherInLaw',
  'stepmother',
  'stepfather',
  'stepdaughter',
  'stepson',
  'relative',
] as const;

/** The relative through whom a relationship of several steps runs. */
const RELATIONSHIP_SIDES = [
  'father',
  'mother',
  'son',
  'daughter',
  'brother',
  'sister',
  'husband',
  'wife',
  'fathersBrother',
  'fathersSister',
  'mothersBrother',
  'mothersSister',
] as const;

export type RelationshipKind = (typeof RELATIONSHIP_KINDS)[number];
export type RelationshipSide = (typeof RELATIONSHIP_SIDES)[number];

type KinCodeBySide = Partial<Record<RelationshipSide, string>>;

/** The path of each kind in kin-type notation (see kin-path.ts). `relative` has no path. */
const KIN_CODES: Record<RelationshipKind, string | KinCodeBySide> = {
  mother: 'M',
  father: 'F',
  husband: 'H',
  wife: 'W',
  daughter: 'D',
  son: 'S',
  sister: 'Z',
  brother: 'B',
  grandmother: { father: 'FM', mother: 'MM' },
  grandfather: { father: 'FF', mother: 'MF' },
  granddaughter: { son: 'SD', daughter: 'DD' },
  grandson: { son: 'SS', daughter: 'DS' },
  aunt: { father: 'FZ', mother: 'MZ', fathersBrother: 'FBW', mothersBrother: 'MBW' },
  uncle: { father: 'FB', mother: 'MB', fathersSister: 'FZH', mothersSister: 'MZH' },
  niece: { brother: 'BD', sister: 'ZD' },
  nephew: { brother: 'BS', sister: 'ZS' },
  femaleCousin: {
    fathersBrother: 'FBD',
    fathersSister: 'FZD',
    mothersBrother: 'MBD',
    mothersSister: 'MZD',
  },
  maleCousin: {
    fathersBrother: 'FBS',
    fathersSister: 'FZS',
    mothersBrother: 'MBS',
    mothersSister: 'MZS',
  },
  motherInLaw: { husband: 'HM', wife: 'WM' },
  fatherInLaw: { husband: 'HF', wife: 'WF' },
  daughterInLaw: { son: 'SW', daughter: 'DW' },
  sonInLaw: { daughter: 'DH', son: 'SH' },
  sisterInLaw: { brother: 'BW', husband: 'HZ', wife: 'WZ', sister: 'ZW' },
  brotherInLaw: { sister: 'ZH', husband: 'HB', wife: 'WB', brother: 'BH' },
  stepmother: { father: 'FW', mother: 'MW' },
  stepfather: { mother: 'MH', father: 'FH' },
  stepdaughter: { husband: 'HD', wife: 'WD' },
  stepson: { husband: 'HS', wife: 'WS' },
  relative: '',
};

const MAX_LINK_COUNT = 50;

/** A direct relation: the subject is the `step` (parent, child, spouse or sibling) of `personId`. */
export const directLinkSchema = z
  .object({ step: z.enum(STEP_TYPES), personId: idSchema })
  .meta({ id: 'DirectLink' });

/** What a person is to an anchor person: "their relationship to you". */
export const relationshipSchema = z
  .object({
    kind: z.enum(RELATIONSHIP_KINDS),
    /** Required for the kinds that have sides, and invalid for the others. */
    side: z.enum(RELATIONSHIP_SIDES).optional(),
    /** Where the last step is a sibling step: the person's age relative to that sibling. */
    age: z.enum(RELATIVE_AGES).optional(),
    /** The last person before the subject on the path, where several people fit. */
    viaPersonId: idSchema.optional(),
    /** The results of `listSuggestedLinks` that the user confirmed, such as a second parent. */
    links: z.array(directLinkSchema).max(MAX_LINK_COUNT).optional(),
  })
  .refine(
    ({ kind, side }) => (side ? listSides(kind).includes(side) : listSides(kind).length === 0),
    { path: ['side'], message: 'side must be one of the sides of kind' },
  )
  .meta({ id: 'Relationship' });

export type DirectLink = z.infer<typeof directLinkSchema>;
export type Relationship = z.infer<typeof relationshipSchema>;

/** Returns the sides that `kind` requires a choice from, most common first; none for one step. */
export function listSides(kind: RelationshipKind): RelationshipSide[] {
  const kinCodes = KIN_CODES[kind];
  return typeof kinCodes === 'string' ? [] : (Object.keys(kinCodes) as RelationshipSide[]);
}

/** Returns the steps from the anchor person to the subject; none for the kind `relative`. */
export function getRelationshipPath({ kind, side, age }: Relationship): PathStep[] {
  const kinCodes = KIN_CODES[kind];
  const kinCode = typeof kinCodes === 'string' ? kinCodes : side && kinCodes[side];
  if (kinCode === undefined) throw new RangeError(`side ${side} is not a side of kind ${kind}`);
  return parseKinCode(kinCode).map((step, index) =>
    age && step.step === 'sibling' && index === kinCode.length - 1 ? { ...step, age } : step,
  );
}

export function getRelationshipGender(relationship: Relationship): Gender {
  return getRelationshipPath(relationship).at(-1)?.gender ?? 'unknown';
}
