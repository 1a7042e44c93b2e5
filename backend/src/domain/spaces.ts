import { z } from 'zod';

import { MAX_NAME_LENGTH } from './accounts.ts';
import { createTextSchema } from './fields.ts';

export const ROLES = ['creator', 'admin', 'member'] as const;
export type Role = (typeof ROLES)[number];

export const COVER_PRESET_COUNT = 6;

export const spaceNameSchema = createTextSchema(1, MAX_NAME_LENGTH);
export const coverPresetSchema = z
  .int()
  .min(0)
  .max(COVER_PRESET_COUNT - 1);

export function hasAdminPowers(role: Role): boolean {
  return role !== 'member';
}
