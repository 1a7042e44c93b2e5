import { z } from 'zod';

export const MAX_PERSON_COUNT = 1000;
export const MAX_PERSON_NAME_LENGTH = 50;
export const MAX_CUSTOM_TERM_LENGTH = 20;

/** February has 29 days, since a birthday has no year. */
const GREGORIAN_DAY_COUNTS = [31, 29, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];
const LUNAR_DAY_COUNT = 30;

export function getMaxBirthDay(month: number, isLunar: boolean): number {
  return isLunar ? LUNAR_DAY_COUNT : (GREGORIAN_DAY_COUNTS[month - 1] ?? 0);
}

export const personNameSchema = z.string().trim().min(1).max(MAX_PERSON_NAME_LENGTH);

export const customTermSchema = z.string().trim().min(1).max(MAX_CUSTOM_TERM_LENGTH);

export const birthdaySchema = z
  .object({ month: z.int().min(1).max(12), day: z.int().min(1), isLunar: z.boolean() })
  .refine(({ month, day, isLunar }) => day <= getMaxBirthDay(month, isLunar), {
    path: ['day'],
    message: 'day does not exist in month',
  })
  .meta({ id: 'Birthday' });

export type Birthday = z.infer<typeof birthdaySchema>;
