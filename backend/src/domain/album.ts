import { z } from 'zod';

import { createTextSchema } from './fields.ts';
import { hasAdminPowers, type Role } from './spaces.ts';

export const MAX_CAPTION_LENGTH = 500;
export const RECENTLY_DELETED_DAYS = 30;

export const captionSchema = createTextSchema(0, MAX_CAPTION_LENGTH);

/** A wall-clock time without a zone, so that every viewer sees the same date. */
export const takenLocalSchema = z.iso
  .datetime({ local: true, precision: 0 })
  .regex(/^(18|19|2\d).{17}$/, 'invalidDate');

/** The adder or an admin edits and deletes an album item. */
export function canManageAlbumItem(
  item: { adderId: string },
  member: { userId: string; role: Role },
): boolean {
  return item.adderId === member.userId || hasAdminPowers(member.role);
}
