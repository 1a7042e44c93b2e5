import { z } from 'zod';

import { createTextSchema } from './fields.ts';

export const MINIMUM_AGE = 13;
export const MAX_NAME_LENGTH = 50;
export const EMAIL_CODE_LENGTH = 6;
const MAXIMUM_AGE = 120;

export const displayNameSchema = createTextSchema(1, MAX_NAME_LENGTH);

/** Accepts an address as people type it: any case, surrounding spaces, full-width characters. */
export const emailSchema = z
  .string()
  .max(254, 'invalidEmail')
  .normalize('NFKC')
  .overwrite((text) => text.replaceAll('。', '.'))
  .trim()
  .toLowerCase()
  .regex(z.regexes.email, 'invalidEmail');

export const emailCodeSchema = z
  .string()
  .max(32)
  .normalize('NFKC')
  .overwrite((text) => text.replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/);

export function isPlausibleBirthYear(birthYear: number, currentYear: number): boolean {
  return birthYear <= currentYear && birthYear >= currentYear - MAXIMUM_AGE;
}

/** The year alone cannot tell 12 from 13 in the year of the thirteenth birthday. */
export function needsBirthdayQuestion(birthYear: number, currentYear: number): boolean {
  return currentYear - birthYear === MINIMUM_AGE;
}

export function isOldEnough(
  birthYear: number,
  currentYear: number,
  hasHadBirthdayThisYear?: boolean,
): boolean {
  if (needsBirthdayQuestion(birthYear, currentYear)) return hasHadBirthdayThisYear !== false;
  return currentYear - birthYear > MINIMUM_AGE;
}
