import { z } from 'zod';

import { isValidTimeZone } from './time-zone.ts';

export const LANGUAGES = ['en', 'zh-Hans', 'zh-Hant'] as const;
export type Language = (typeof LANGUAGES)[number];
export const languageSchema = z.enum(LANGUAGES).meta({ id: 'Language' });

export const THEME_NAMES = ['modern', 'heritage', 'archive'] as const;
export const themeNameSchema = z.enum(THEME_NAMES).meta({ id: 'ThemeName' });

export const idSchema = z.uuid().toLowerCase().meta({ id: 'Id' });
export const instantSchema = z.iso.datetime().meta({ id: 'Instant' });

/** NUL, or a surrogate without its pair. PostgreSQL can store neither. */
const UNSTORABLE_CHARACTER = /[\0\p{Surrogate}]/u;

/**
 * Trimmed text, measured in Unicode code points. An issue's message is `required`, `tooLong` or
 * `invalidCharacter`, which forms translate.
 */
export function createTextSchema(
  minLength: number,
  maxLength: number,
  { required = 'required', tooLong = 'tooLong' } = {},
) {
  return z
    .string()
    .trim()
    .min(minLength, required)
    .refine((text) => Array.from(text).length <= maxLength, tooLong)
    .refine((text) => !UNSTORABLE_CHARACTER.test(text), 'invalidCharacter');
}

export const timeZoneSchema = z.string().refine(isValidTimeZone, 'unknownZone');
