import { z } from 'zod';

import { idSchema } from '../domain/fields.ts';
import { customTermSchema, personDetailsSchema } from '../domain/tree/person.ts';
import { relationshipSchema } from '../domain/tree/relationship.ts';
import { treeEditSchema } from '../domain/tree/tree-edits.ts';
import { createEditSchema } from '../sync/write-schemas.ts';

const MAX_COLOR_INDEX = 32_767;

/** Counting up from the nil or the max UUID, which `idSchema` accepts, gives invalid UUIDs. */
const idSeedSchema = z.uuidv4().toLowerCase();

/** `id` also seeds the IDs of the relations and placeholders that the relationship needs. */
export const newRelativeSchema = personDetailsSchema
  .extend({
    id: idSeedSchema,
    colorIndex: z.int().min(0).max(MAX_COLOR_INDEX).optional(),
    anchorPersonId: idSchema,
    relationship: relationshipSchema,
  })
  .meta({ id: 'NewRelative' });
export type NewRelative = z.infer<typeof newRelativeSchema>;

export const personEditSchema = createEditSchema(personDetailsSchema.partial());
export type PersonEdit = z.infer<typeof personEditSchema>;

export const treeEditRequestSchema = z.object({ idSeed: idSeedSchema, edit: treeEditSchema });
export type TreeEditRequest = z.infer<typeof treeEditRequestSchema>;

/** An empty term restores the computed one. */
export const customTermInputSchema = z.object({ term: customTermSchema });
export type CustomTermInput = z.infer<typeof customTermInputSchema>;
