import { z } from 'zod';

import { idSchema } from '../domain/fields.ts';
import { RELATION_TYPES } from '../domain/tree/family-graph.ts';
import { GENDERS } from '../domain/tree/kin-path.ts';

const personRecordSchema = z
  .object({
    id: idSchema,
    userId: idSchema.nullable(),
    name: z.string(),
    gender: z.enum(GENDERS),
    colorIndex: z.int(),
    photoId: idSchema.nullable(),
    birthMonth: z.int().nullable(),
    birthDay: z.int().nullable(),
    isLunarBirthday: z.boolean(),
    isDeceased: z.boolean(),
    isPlaceholder: z.boolean(),
    /** Absent from the tree and from pickers, but still named by older memos and ledger entries. */
    isRemoved: z.boolean(),
  })
  .meta({ id: 'Person' });

const relationRecordSchema = z
  .object({
    id: idSchema,
    type: z.enum(RELATION_TYPES),
    fromPersonId: idSchema,
    toPersonId: idSchema,
    isFormer: z.boolean(),
  })
  .meta({ id: 'Relation' });

const ageOrderRecordSchema = z
  .object({ id: idSchema, olderPersonId: idSchema, youngerPersonId: idSchema })
  .meta({ id: 'AgeOrder' });

/** Visible only to the user who set it. `getCustomTermId` gives its ID. */
const customTermRecordSchema = z
  .object({ id: z.string(), personId: idSchema, term: z.string() })
  .meta({ id: 'CustomTerm' });

/** Record schemas by type, in first-load order. */
export const TREE_RECORDS = {
  person: personRecordSchema,
  relation: relationRecordSchema,
  ageOrder: ageOrderRecordSchema,
  customTerm: customTermRecordSchema,
};
