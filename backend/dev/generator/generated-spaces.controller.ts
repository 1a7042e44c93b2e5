import { Body, Controller, Post } from '@nestjs/common';
import { z } from 'zod';

import { Public } from '../../src/http/route-decorators.ts';
import { SpaceGenerator } from './space-generator.ts';
import { SPACE_SIZE_NAMES } from './space-sizes.ts';

const requestSchema = z.object({
  size: z.enum(SPACE_SIZE_NAMES),
  /** Defaults to `size`. */
  name: z
    .string()
    .regex(/^[a-z0-9-]{1,40}$/)
    .optional(),
});

@Controller('dev/generated-spaces')
export class GeneratedSpacesController {
  constructor(private readonly generator: SpaceGenerator) {}

  @Post()
  @Public()
  ensureSpace(@Body({ schema: requestSchema }) { size, name }: z.infer<typeof requestSchema>) {
    return this.generator.ensureSpace(size, name ?? size);
  }
}
