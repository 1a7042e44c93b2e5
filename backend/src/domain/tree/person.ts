import { z } from 'zod';

import { displayNameSchema } from '../accounts.ts';
import { createTextSchema } from '../fields.ts';
import { GENDERS } from './kin-path.ts';

export const MAX_PERSON_COUNT = 1000;
export const MAX_CUSTOM_TERM_LENGTH = 20;

/** February has 29 days, since a birthday has no year. */
const GREGORIAN_DAY_COUNTS = [31, 29, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];
const LUNAR_DAY_COUNT = 30;

export function getMaxBirthDay(month: number, isLunar: boolean): number {
  return isLunar ? LUNAR_DAY_COUNT : (GREGORIAN_DAY_COUNTS[month - 1] ?? 0);
}

const birthdaySchema = z
  .object({ month: z.int().min(1).max(12), day: z.int().min(1), isLunar: z.boolean() })
  .refine(({ month, day, isLunar }) => day <= getMaxBirthDay(month, isLunar), 'noSuchDay')
  .meta({ id: 'Birthday' });

/** The fields of a person that users edit. */
export const personDetailsSchema = z.object({
  name: displayNameSchema,
  gender: z.enum(GENDERS),
  birthday: birthdaySchema.nullable(),
  isDeceased: z.boolean(),
});

export const customTermSchema = createTextSchema(0, MAX_CUSTOM_TERM_LENGTH);

export type Birthday = z.infer<typeof birthdaySchema>;
export type PersonDetails = z.infer<typeof personDetailsSchema>;

export function toBirthdayFields(birthday: Birthday | null) {
  return {
    birthMonth: birthday?.month ?? null,
    birthDay: birthday?.day ?? null,
    isLunarBirthday: birthday?.isLunar ?? false,
  };
}

/** Returns the record fields that `changes` sets. A name turns a placeholder into a person. */
export function toPersonFields({ birthday, ...changes }: Partial<PersonDetails>) {
  return {
    ...changes,
    ...(birthday !== undefined && toBirthdayFields(birthday)),
    ...(changes.name !== undefined && { isPlaceholder: false }),
  };
}

/** The ID is derived, so that two devices of one user write the same record. */
export function getCustomTermId(userId: string, personId: string): string {
  return `${userId}:${personId}`;
}
