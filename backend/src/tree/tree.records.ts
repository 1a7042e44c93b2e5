import { z } from 'zod';

import { idSchema } from '../domain/fields.ts';

const personRecordSchema = z
  .object({
    id: idSchema,
    userId: idSchema.nullable(),
    name: z.string(),
    gender: z.enum(['m', 'f', 'unknown']),
    colorIndex: z.int(),
    birthMonth: z.int().nullable(),
    birthDay: z.int().nullable(),
    isLunarBirthday: z.boolean(),
    isDeceased: z.boolean(),
    isPlaceholder: z.boolean(),
  })
  .meta({ id: 'Person' });

const relationRecordSchema = z
  .object({
    id: idSchema,
    type: z.enum(['parent', 'spouse', 'sibling']),
    fromPersonId: idSchema,
    toPersonId: idSchema,
    isFormer: z.boolean(),
  })
  .meta({ id: 'Relation' });

/** Record schemas by type, in first-load order. */
export const TREE_RECORDS = { person: personRecordSchema, relation: relationRecordSchema };
