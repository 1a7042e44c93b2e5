import { z } from 'zod';

import { idSchema } from '../domain/fields.ts';
import { currencySchema } from '../domain/ledger.ts';
import { coverPresetSchema, spaceNameSchema } from '../domain/spaces.ts';

export const newSpaceSchema = z
  .object({
    id: idSchema,
    name: spaceNameSchema,
    coverPreset: coverPresetSchema.default(0),
    /** The ledger's default ISO 4217 currency. */
    currency: currencySchema.default('USD'),
  })
  .meta({ id: 'NewSpace' });
export type NewSpace = z.infer<typeof newSpaceSchema>;
