import { z } from 'zod';

import { idSchema } from '../domain/fields.ts';
import { customTermSchema, personDetailsSchema } from '../domain/tree/person.ts';
import { relationshipSchema } from '../domain/tree/relationship.ts';
import { treeEditSchema } from '../domain/tree/tree-edits.ts';
import { createEditSchema } from '../sync/write-schemas.ts';

const MAX_COLOR_INDEX = 32_767;

/** `id` also seeds the IDs of the relations and placeholders that the relationship needs. */
export const newRelativeSchema = personDetailsSchema
  .extend({
    id: idSchema,
    colorIndex: z.int().min(0).max(MAX_COLOR_INDEX).optional(),
    anchorPersonId: idSchema,
    relationship: relationshipSchema,
  })
  .meta({ id: 'NewRelative' });
export type NewRelative = z.infer<typeof newRelativeSchema>;

export const personEditSchema = createEditSchema(personDetailsSchema.partial());
export type PersonEdit = z.infer<typeof personEditSchema>;

export const treeEditRequestSchema = z.object({ idSeed: idSchema, edit: treeEditSchema });
export type TreeEditRequest = z.infer<typeof treeEditRequestSchema>;

/** An empty term restores the computed one. */
export const customTermInputSchema = z.object({ term: customTermSchema });
export type CustomTermInput = z.infer<typeof customTermInputSchema>;
